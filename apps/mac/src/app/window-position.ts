import type { Rect } from '../macos/core-graphics'

export const WINDOW_SIZE = { width: 360, height: 620 }

const MARGIN_PT = 6

/** Puts the window at the top of `workArea` and inside it, centered horizontally on `anchor`. */
export function getWindowBounds(anchor: Rect, workArea: Rect): Rect {
  const { width, height } = WINDOW_SIZE
  const minX = workArea.x + MARGIN_PT
  const maxX = workArea.x + workArea.width - width - MARGIN_PT
  const centeredX = Math.round(anchor.x + (anchor.width - width) / 2)
  // Just after launch macOS has not positioned the menu bar icon, and reports it at the left edge.
  const isAnchorPositioned = centeredX >= minX
  return {
    x: isAnchorPositioned ? Math.min(centeredX, maxX) : maxX,
    y: workArea.y + MARGIN_PT,
    width,
    height: Math.min(height, workArea.height - 2 * MARGIN_PT),
  }
}
