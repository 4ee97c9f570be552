import {
  containsPoint,
  containsRect,
  getCenter,
  getShortestSide,
  intersectRects,
  type Rect,
} from '../geometry'
import { isPositioned } from './element-role'
import { createTextRange } from './text-ranges'

export const MIN_LEGIBLE_SIZE_PX = 4
const OFF_SCREEN_INDENT_PX = -999
const EMPTY_CLIP_PATH = /^(inset\((50|100)%|circle\(0(px|%))/

export interface Clipping {
  /** The area to which the element and its ancestors clip its content. */
  clipRect: Rect
  /** False if the element's own box is clipped away, collapsed or off the page. */
  isBoxVisible: boolean
}

const INFINITE_RECT: Rect = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity }
const EMPTY_RECT: Rect = { left: 0, top: 0, right: 0, bottom: 0 }

export const NO_CLIPPING: Clipping = { clipRect: INFINITE_RECT, isBoxVisible: true }
const FULL_CLIPPING: Clipping = { clipRect: EMPTY_RECT, isBoxVisible: false }

/** The part of `rect` that the user can reach by scrolling vertically. */
function clipToPage(rect: Rect): Rect {
  return intersectRects(rect, {
    left: 0,
    top: -window.scrollY,
    right: window.innerWidth,
    bottom: Infinity,
  })
}

function measureBlockClipping(
  element: Element,
  style: CSSStyleDeclaration,
  parentClipRect: Rect,
): Clipping {
  const escapesParent = isPositioned(style)
  const isFullyClipped =
    (escapesParent && style.clip !== 'auto') ||
    style.contentVisibility === 'hidden' ||
    EMPTY_CLIP_PATH.test(style.clipPath)
  if (isFullyClipped) return FULL_CLIPPING

  const outerClipRect = escapesParent ? INFINITE_RECT : parentClipRect
  const box = intersectRects(element.getBoundingClientRect(), outerClipRect)
  const isBoxVisible =
    getShortestSide(clipToPage(box)) >= MIN_LEGIBLE_SIZE_PX &&
    !(parseFloat(style.textIndent) <= OFF_SCREEN_INDENT_PX) &&
    !(element instanceof HTMLDetailsElement && !element.open)

  // The overflow of the root and of the body applies to the viewport, not to their own boxes.
  const isRoot = element === document.documentElement || element === document.body
  if (isRoot || style.overflow === 'visible') return { clipRect: outerClipRect, isBoxVisible }

  const clipAxis = (overflow: string, hasOverflow: boolean): Rect => {
    if (overflow === 'visible') return outerClipRect
    const isScrollable =
      isBoxVisible && hasOverflow && (overflow === 'auto' || overflow === 'scroll')
    return isScrollable ? INFINITE_RECT : box
  }
  const { left, right } = clipAxis(style.overflowX, element.scrollWidth > element.clientWidth)
  const { top, bottom } = clipAxis(style.overflowY, element.scrollHeight > element.clientHeight)
  return { clipRect: { left, top, right, bottom }, isBoxVisible }
}

/** `display` is `style.display`, which is slow to read twice. */
export function measureClipping(
  element: Element,
  style: CSSStyleDeclaration,
  display: string,
  parentClipping: Clipping,
): Clipping {
  if (display === 'contents' || display === 'none') return parentClipping
  if (display !== 'inline') return measureBlockClipping(element, style, parentClipping.clipRect)
  const isMovedOffPage =
    style.position === 'relative' &&
    getShortestSide(clipToPage(element.getBoundingClientRect())) < 0
  return isMovedOffPage ? FULL_CLIPPING : parentClipping
}

/** Returns `node.data.slice(start, end)`, with a space for each character outside `clipRect`. */
export function maskClippedText(node: Text, start: number, end: number, clipRect: Rect): string {
  const text = node.substringData(start, end - start)
  if (clipRect === INFINITE_RECT || text.trim() === '') return text

  const rect = createTextRange(node, start, end).getBoundingClientRect()
  if (containsRect(clipRect, rect)) return text
  if (getShortestSide(intersectRects(rect, clipRect)) < 0) return ' '.repeat(text.length)
  if (text.length === 1) return containsPoint([clipRect], getCenter(rect)) ? text : ' '

  const middle = Math.floor((start + end) / 2)
  return (
    maskClippedText(node, start, middle, clipRect) + maskClippedText(node, middle, end, clipRect)
  )
}
