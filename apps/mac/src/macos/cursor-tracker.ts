import type { CoreFoundation } from './core-foundation'
import type { CoreGraphics, Point } from './core-graphics'
import { clampToDisplays } from './displays'

const POSTED_LOCATION_LIFETIME_MS = 100

/**
 * The location that macOS reports lags behind posted moves, so a burst of moves based on it would
 * lose distance. The last posted location is used instead until the phone pauses; after that the
 * reported one is, because a mouse may have moved the cursor.
 */
export class CursorTracker {
  private lastMove: { location: Point; timeMs: number } | null = null

  constructor(
    private readonly coreGraphics: CoreGraphics,
    private readonly coreFoundation: CoreFoundation,
  ) {}

  getLocation(): Point {
    const { lastMove, coreGraphics } = this
    if (lastMove && performance.now() - lastMove.timeMs < POSTED_LOCATION_LIFETIME_MS) {
      return lastMove.location
    }
    return this.coreFoundation.withObject(coreGraphics.createEvent(null), (event) =>
      coreGraphics.getLocation(event),
    )
  }

  /** Returns the location at which the caller must post the move. */
  advanceLocation(delta: Point): Point {
    const origin = this.getLocation()
    const target = { x: origin.x + delta.x, y: origin.y + delta.y }
    const location = clampToDisplays(this.coreGraphics, origin, target)
    this.lastMove = { location, timeMs: performance.now() }
    return location
  }
}
