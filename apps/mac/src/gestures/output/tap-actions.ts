import type { RecognizerOptions } from '../types'
import type { MouseButtons } from './mouse-buttons'
import { sendCommand } from './system-commands'

/** The longest gap between the lift and the next landing of a two-finger double tap. */
const SMART_ZOOM_GAP_MS = 200

export interface Tap {
  fingerCount: number
  startTimeMs: number
  endTimeMs: number
}

/**
 * Performs the action of each tap. While smart zoom is on, a two-finger tap is pending until no
 * second one can follow, because its context menu would intercept the zoom.
 */
export class TapActions {
  private pendingTap: Tap | null = null
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly options: RecognizerOptions,
    private readonly buttons: MouseButtons,
  ) {}

  performTap(tap: Tap): void {
    if (tap.fingerCount === 2) return this.performTwoFingerTap(tap)
    this.flushPendingTap()
    const { tapToClick, threeFingerTapLookUp } = this.options.getSettings()
    if (tap.fingerCount === 1 && tapToClick) this.buttons.clickButton('left', tap.startTimeMs)
    if (tap.fingerCount === 3 && threeFingerTapLookUp) sendCommand(this.options, 'lookUp')
  }

  hasPendingTap(): boolean {
    return this.pendingTap !== null
  }

  /** A touch that starts within the gap replaces the timer: its outcome decides the pending tap. */
  handleTouchStart(timeMs: number): void {
    if (!this.pendingTap) return
    if (timeMs - this.pendingTap.endTimeMs <= SMART_ZOOM_GAP_MS) clearTimeout(this.timer)
    else this.flushPendingTap()
  }

  flushPendingTap(): void {
    const tap = this.pendingTap
    if (!tap) return
    this.discardPendingTap()
    this.performSecondaryClick(tap)
  }

  discardPendingTap(): void {
    clearTimeout(this.timer)
    this.pendingTap = null
  }

  private performTwoFingerTap(tap: Tap): void {
    if (!this.options.getSettings().smartZoom) {
      this.flushPendingTap()
      this.performSecondaryClick(tap)
    } else if (this.pendingTap) {
      this.discardPendingTap()
      sendCommand(this.options, 'smartZoom')
    } else {
      this.pendingTap = tap
      // No finger is down, so no message will report the end of the gap.
      this.timer = setTimeout(() => this.flushPendingTap(), SMART_ZOOM_GAP_MS)
    }
  }

  private performSecondaryClick({ startTimeMs }: Tap): void {
    const { tapToClick, secondaryClick } = this.options.getSettings()
    if (tapToClick && secondaryClick) this.buttons.clickButton('right', startTimeMs)
  }
}
