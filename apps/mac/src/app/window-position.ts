import type { Point, Rect } from '../macos/core-graphics'

export const WINDOW_SIZE = { width: 360, height: 620 }

const MARGIN_PT = 6

/** Centers the window under the menu bar icon, inside `workArea`. */
export function getWindowPosition(iconBounds: Rect, workArea: Rect): Point {
  const minX = workArea.x + MARGIN_PT
  const maxX = workArea.x + workArea.width - WINDOW_SIZE.width - MARGIN_PT
  const centeredX = Math.round(iconBounds.x + (iconBounds.width - WINDOW_SIZE.width) / 2)
  // Just after launch macOS has not placed the icon, and reports it at the left edge.
  const isIconPlaced = centeredX >= minX
  return { x: isIconPlaced ? Math.min(centeredX, maxX) : maxX, y: workArea.y + MARGIN_PT }
}
