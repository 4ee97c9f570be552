import type { GestureOutput } from '../output/gesture-output'
import type { Finger } from '../touch/finger'
import type { FingerEvent, UpEvent } from '../touch/finger-event'
import { isGroupLanding } from '../touch/finger-group'
import type { TouchClock } from '../touch/touch-clock'
import { getLength } from '../vector'
import { endDrag } from './drag-states'
import type { PadState } from './pad-state'
import { runTransition } from './pad-transitions'
import { TapDetector } from './tap-detector'

/** A resting finger that travels this far joins the gesture again. */
const RESTING_DRIFT_MM = 3

/** Runs the tap detector and the pad state machine for every finger that is not a button. */
export class Pad {
  private state: PadState = { name: 'idle' }
  private readonly fingers = new Set<Finger>()
  private readonly tapDetector: TapDetector

  constructor(
    private readonly clock: TouchClock,
    private readonly output: GestureOutput,
  ) {
    this.tapDetector = new TapDetector(clock)
  }

  /** Whether a finger that lands now is part of the pad's gesture, whichever zone it hits. */
  isCapturingFingers(): boolean {
    const fingers = this.getActiveFingers()
    return fingers.length >= 2 || isGroupLanding(fingers)
  }

  addFinger(finger: Finger): void {
    if (finger.hasStoppedMomentum) finger.canClick = false
    this.fingers.add(finger)
    this.dispatchEvent({ type: 'down', finger })
  }

  updateFingers(): void {
    for (const finger of this.fingers) {
      if (finger.isResting && getLength(finger.getTravel()) > RESTING_DRIFT_MM) {
        this.reactivateFinger(finger)
      }
    }
    this.dispatchEvent({ type: 'update' })
  }

  /** Ignores a finger that is not on the pad. */
  removeFinger(event: UpEvent): void {
    if (this.fingers.delete(event.finger) && !event.finger.isResting) this.dispatchEvent(event)
  }

  /** A pressed button zone takes over clicking from the pad, and takes over a locked drag. */
  handleButtonPress(): void {
    for (const finger of this.fingers) finger.canClick = false
    if (this.state.name === 'dragLocked') this.state = endDrag(this.output)
  }

  private reactivateFinger(finger: Finger): void {
    finger.isResting = false
    finger.canClick = false
    finger.resetTravel()
    this.output.momentum.stopMomentum()
    this.dispatchEvent({ type: 'down', finger })
  }

  private dispatchEvent(event: FingerEvent): void {
    const { tapDetector, output } = this
    const fingers = this.getActiveFingers()
    tapDetector.handleEvent(event, fingers)
    // A touch that is not a tap cannot complete a smart zoom.
    if (!tapDetector.isTapPossible() && !tapDetector.getTap()) output.tapActions.flushPendingTap()
    const context = { fingers, timeMs: this.clock.timeMs, tapDetector, output }
    this.state = runTransition(this.state, event, context)
  }

  private getActiveFingers(): Finger[] {
    return [...this.fingers].filter((finger) => !finger.isResting)
  }
}
