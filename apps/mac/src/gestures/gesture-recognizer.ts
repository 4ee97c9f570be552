import type { TouchMessage } from '@tellpad/shared/protocol'
import { GestureOutput } from './output/gesture-output'
import { FingerTracker } from './touch/finger-tracker'
import { TouchClock } from './touch/touch-clock'
import type { RecognizerOptions, SurfaceSize } from './types'
import { ZoneRouter } from './zones/zone-router'

/** Turns one phone's touches into input actions and haptics. See docs/gestures.md. */
export class GestureRecognizer {
  private readonly clock = new TouchClock()
  private readonly tracker: FingerTracker
  private readonly output: GestureOutput
  private router: ZoneRouter

  constructor(options: RecognizerOptions) {
    this.output = new GestureOutput(options)
    this.router = new ZoneRouter(this.clock, this.output)
    this.tracker = new FingerTracker(this.clock, (event) => this.router.handleEvent(event))
  }

  /** A new size cancels the current touches, because their coordinates change meaning. */
  setSurfaceSize({ width, height }: SurfaceSize): void {
    const { surfaceSize } = this.tracker
    if (width === surfaceSize.width && height === surfaceSize.height) return
    this.cancelTouches()
    this.tracker.surfaceSize = { width, height }
  }

  handleTouch(message: TouchMessage): void {
    this.tracker.handleMessage(message, { isStale: false })
  }

  /**
   * Handles a message that a network stall delayed. It moves, taps and presses nothing and starts
   * no momentum. Its `ended` still releases, and the next fresh message continues without a jump.
   */
  handleStaleTouch(message: TouchMessage): void {
    this.output.pointer.resetDrift()
    this.output.tapActions.discardPendingTap()
    this.tracker.handleMessage(message, { isStale: true })
  }

  /** Forgets every finger. Afterwards no button is down, no phase is open and no timer remains. */
  cancelTouches(): void {
    this.tracker.clearFingers()
    this.router = new ZoneRouter(this.clock, this.output)
    this.output.cancelActions()
  }
}
