import { Timer } from '../link/timer'
import { getTouchId, type RawTouch } from './raw-touch'

const HOLD_FINGER_COUNT = 2
const HOLD_DURATION_MS = 1_500
/** A finger that moves farther than this from where it landed is no longer holding. */
const MAX_DRIFT_PT = 20
/** Must be shorter than the 500 ms after which the Mac arms a long-press drag. */
const DRIFT_SUPPRESSION_DELAY_MS = 400

/** Detects a two-finger hold among the fingers that landed in the menu corner. */
export class MenuGesture {
  /** Where each holding finger landed, by touch id. */
  private readonly origins = new Map<number, { x: number; y: number }>()
  private firstLandingTimestamp = 0
  private readonly holdTimer: Timer

  constructor(onHold: () => void) {
    this.holdTimer = new Timer(onHold)
  }

  addFinger(touch: RawTouch, timestamp: number): void {
    if (this.origins.size === 0) this.firstLandingTimestamp = timestamp
    this.origins.set(getTouchId(touch), { x: touch.pageX, y: touch.pageY })
    this.restartHold()
  }

  moveFinger(touch: RawTouch): void {
    const origin = this.origins.get(getTouchId(touch))
    if (origin && Math.hypot(touch.pageX - origin.x, touch.pageY - origin.y) > MAX_DRIFT_PT) {
      this.removeFinger(touch)
    }
  }

  removeFinger(touch: RawTouch): void {
    if (this.origins.delete(getTouchId(touch))) this.restartHold()
  }

  clearFingers(): void {
    this.origins.clear()
    this.holdTimer.stop()
  }

  /**
   * Returns whether the Mac must see `touch` as stationary. A finger that lands well before the
   * other arms a long-press drag. Drift would then press the button, and the `touchCancel` at the
   * end of the hold would release it, which is a click.
   */
  isDriftSuppressed(touch: RawTouch, timestamp: number): boolean {
    return (
      this.origins.has(getTouchId(touch)) &&
      timestamp - this.firstLandingTimestamp >= DRIFT_SUPPRESSION_DELAY_MS
    )
  }

  private restartHold(): void {
    if (this.origins.size === HOLD_FINGER_COUNT) this.holdTimer.start(HOLD_DURATION_MS)
    else this.holdTimer.stop()
  }
}
