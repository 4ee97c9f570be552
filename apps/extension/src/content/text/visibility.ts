import { intersectRects, type Rect } from '../geometry'
import { isPositioned } from './element-role'

const MIN_LEGIBLE_SIZE_PX = 4
const OFF_SCREEN_INDENT_PX = -999
const TRANSPARENT_COLOR = /^rgba\(.*, 0\)$|\/ 0\)$/
const EMPTY_CLIP_PATH = /^(inset\((50|100)%|circle\(0(px|%))/

export interface Clipping {
  /** The area in which the element's descendants can be seen. */
  clipRect: Rect
  /** False if the element's own box is clipped away, collapsed or off the page. */
  isBoxVisible: boolean
}

const EMPTY_RECT: Rect = { left: 0, top: 0, right: 0, bottom: 0 }

/** The area that the user can reach by scrolling vertically. */
export function getPageRect(): Rect {
  return { left: 0, top: -window.scrollY, right: window.innerWidth, bottom: Infinity }
}

export function isTransparent(color: string): boolean {
  return TRANSPARENT_COLOR.test(color)
}

/** Measures a block-level `element` against the `clipRect` of its parent. */
export function measureClipping(
  element: Element,
  style: CSSStyleDeclaration,
  parentClipRect: Rect,
): Clipping {
  const escapesParent = isPositioned(style)
  const isClippedAway =
    (escapesParent && style.clip !== 'auto') ||
    style.contentVisibility === 'hidden' ||
    EMPTY_CLIP_PATH.test(style.clipPath)
  if (isClippedAway) return { clipRect: EMPTY_RECT, isBoxVisible: false }

  const outerClipRect = escapesParent ? getPageRect() : parentClipRect
  const box = intersectRects(element.getBoundingClientRect(), outerClipRect)
  const isBoxVisible =
    Math.min(box.right - box.left, box.bottom - box.top) >= MIN_LEGIBLE_SIZE_PX &&
    !(parseFloat(style.textIndent) <= OFF_SCREEN_INDENT_PX) &&
    !(element instanceof HTMLDetailsElement && !element.open)

  // The overflow of the root and of the body applies to the viewport, not to their own boxes.
  const isRoot = element === document.documentElement || element === document.body
  const overflow = isRoot ? 'visible' : style.overflowY
  if (overflow === 'visible') return { clipRect: outerClipRect, isBoxVisible }
  const isScrollable = isBoxVisible && (overflow === 'auto' || overflow === 'scroll')
  return { clipRect: isScrollable ? getPageRect() : box, isBoxVisible }
}

/** Tests the inherited properties, which a descendant can set back. */
export function isTextLegible(style: CSSStyleDeclaration): boolean {
  return (
    style.visibility === 'visible' &&
    parseFloat(style.fontSize) >= MIN_LEGIBLE_SIZE_PX &&
    (!isTransparent(style.webkitTextFillColor) || style.backgroundClip === 'text')
  )
}
