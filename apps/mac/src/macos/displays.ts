import type { CoreGraphics, Point } from './core-graphics'

function findDisplayId(coreGraphics: CoreGraphics, point: Point): number | null {
  const displayIds: [number] = [0]
  const count: [number] = [0]
  coreGraphics.getDisplaysAt(point, displayIds.length, displayIds, count)
  return count[0] > 0 ? displayIds[0] : null
}

/** Returns where a cursor that moves from `origin` toward `target` stops. */
export function clampToDisplays(coreGraphics: CoreGraphics, origin: Point, target: Point): Point {
  const displayId =
    findDisplayId(coreGraphics, target) ??
    // One axis alone lets a cursor that slides along an edge cross to the next display.
    findDisplayId(coreGraphics, { x: target.x, y: origin.y }) ??
    findDisplayId(coreGraphics, { x: origin.x, y: target.y }) ??
    findDisplayId(coreGraphics, origin) ??
    coreGraphics.getMainDisplayId()
  const { x, y, width, height } = coreGraphics.getDisplayBounds(displayId)
  return {
    x: Math.min(Math.max(target.x, x), x + width - 1),
    y: Math.min(Math.max(target.y, y), y + height - 1),
  }
}
