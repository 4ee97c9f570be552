import type { InputAction, InputDriver, MouseButton } from '../gestures/input-action'

/**
 * Shares one input driver between sessions. A button belongs to the session that pressed it last,
 * so one session's timeout cannot end another session's drag.
 */
export class ButtonArbiter {
  private readonly ownerSessionIds = new Map<MouseButton, number>()

  constructor(private readonly inputDriver: InputDriver) {}

  performAction(sessionId: number, action: InputAction): void {
    if (action.type === 'button') {
      if (action.isDown) this.ownerSessionIds.set(action.button, sessionId)
      if (this.ownerSessionIds.get(action.button) !== sessionId) return
    }
    this.inputDriver.performAction(action)
  }
}
