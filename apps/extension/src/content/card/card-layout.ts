import { inflateRect, type Point, type Rect } from '../geometry'

export const CARD_GAP_PX = 6
const VIEWPORT_MARGIN_PX = 8
/** The card starts this far left of the cursor, so that a straight move down reaches it. */
const CURSOR_INSET_PX = 64
/** The card shrinks and scrolls to stay clear of its sentence, but not below this height. */
const MIN_CARD_HEIGHT_PX = 220

interface Size {
  width: number
  height: number
}

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(Math.round(value), max))
}

/** Puts a card of `naturalSize` below `sentence`, or else above it, and always inside `viewport`. */
export function getCardLayout(
  sentence: Rect,
  cursor: Point,
  naturalSize: Size,
  viewport: Rect,
): Point & Size {
  const bounds = inflateRect(viewport, -VIEWPORT_MARGIN_PX, -VIEWPORT_MARGIN_PX)
  const anchor = inflateRect(sentence, 0, CARD_GAP_PX)
  const heightBelow = bounds.bottom - anchor.bottom
  const heightAbove = anchor.top - bounds.top
  const isBelow = heightBelow >= Math.min(naturalSize.height, heightAbove)

  const availableHeight = Math.max(isBelow ? heightBelow : heightAbove, MIN_CARD_HEIGHT_PX)
  const height = Math.min(naturalSize.height, availableHeight, bounds.bottom - bounds.top)
  const width = Math.min(naturalSize.width, bounds.right - bounds.left)
  const preferredY = isBelow ? anchor.bottom : anchor.top - height
  return {
    x: clampValue(cursor.x - CURSOR_INSET_PX, bounds.left, bounds.right - width),
    y: clampValue(preferredY, bounds.top, bounds.bottom - height),
    width,
    height,
  }
}
