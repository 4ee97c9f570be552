import type { Point, Rect } from '../geometry'

export const CARD_GAP_PX = 6
const VIEWPORT_MARGIN_PX = 8
/** The card starts this far left of the cursor, so that a straight move down reaches it. */
const CURSOR_INSET_PX = 64

interface Size {
  width: number
  height: number
}

function clampToViewport(position: number, cardLength: number, viewportLength: number): number {
  const maxPosition = viewportLength - cardLength - VIEWPORT_MARGIN_PX
  return Math.round(Math.max(VIEWPORT_MARGIN_PX, Math.min(position, maxPosition)))
}

/**
 * Returns the card's top left corner: below `sentence`, else above it, else beside the cursor.
 * It is always inside `viewport`.
 */
export function getCardPosition(sentence: Rect, cursor: Point, card: Size, viewport: Size): Point {
  const belowY = sentence.bottom + CARD_GAP_PX
  const aboveY = sentence.top - CARD_GAP_PX - card.height
  const fitsBelow = belowY + card.height + VIEWPORT_MARGIN_PX <= viewport.height
  const fitsAbove = aboveY >= VIEWPORT_MARGIN_PX
  const besideX =
    cursor.x < viewport.width / 2
      ? cursor.x + CURSOR_INSET_PX
      : cursor.x - CURSOR_INSET_PX - card.width

  const x = fitsBelow || fitsAbove ? cursor.x - CURSOR_INSET_PX : besideX
  const y = fitsAbove && !fitsBelow ? aboveY : belowY
  return {
    x: clampToViewport(x, card.width, viewport.width),
    y: clampToViewport(y, card.height, viewport.height),
  }
}
