import type { MouseButton } from '../input-action'
import type { GestureOutput } from '../output/gesture-output'
import type { Finger } from '../touch/finger'

/**
 * The two button zones. A finger is pending during its landing window, in which a second finger
 * would make it part of a pad gesture. It presses when that window ends or when it lifts.
 */
export class ButtonZones {
  private pendingFinger: Finger | null = null
  private readonly pressedButtons = new Map<Finger, MouseButton>()

  constructor(
    private readonly output: GestureOutput,
    private readonly onPress: () => void,
  ) {}

  hasPressedButton(): boolean {
    return this.pressedButtons.size > 0
  }

  addFinger(finger: Finger): void {
    this.pendingFinger = finger
  }

  /** Removes and returns the pending finger, if it is still in its landing window. */
  takeLandingFinger(): Finger | null {
    const finger = this.pendingFinger
    if (!finger?.isLanding()) return null
    this.pendingFinger = null
    return finger
  }

  updateFingers(): void {
    const finger = this.pendingFinger
    if (!finger || (finger.isLanding() && !finger.isLifting)) return
    this.pendingFinger = null
    if (finger.canClick) this.pressButton(finger)
  }

  /** Ignores a finger that is not in a button zone. */
  removeFinger(finger: Finger): void {
    if (finger === this.pendingFinger) this.pendingFinger = null
    const button = this.pressedButtons.get(finger)
    if (!button) return
    this.pressedButtons.delete(finger)
    this.output.buttons.releaseButton(button)
  }

  private pressButton(finger: Finger): void {
    // With the corner setting off, the right zone is still a right click.
    const { secondaryClickCorner } = this.output.options.getSettings()
    const secondaryZone = secondaryClickCorner === 'left' ? 'left' : 'right'
    const button = finger.zone === secondaryZone ? 'right' : 'left'
    this.pressedButtons.set(finger, button)
    this.output.tapActions.flushPendingTap()
    this.output.buttons.pressButton(button, finger.landingTimeMs)
    this.onPress()
  }
}
