import type { HapticKind } from '@tellpad/shared/protocol'
import type { InputAction } from '../input-action'
import { addVectors, ZERO_VECTOR } from '../vector'

/** A recognizer's output, with the summaries that tests assert on. */
export class ActionLog {
  actions: InputAction[] = []
  haptics: HapticKind[] = []

  clearEntries() {
    this.actions = []
    this.haptics = []
  }

  /** Every action except moves and `changed` phases, such as 'left down 1' or 'scroll began'. */
  getEvents() {
    return this.actions.flatMap(describeAction)
  }

  getMoves() {
    return this.actions.filter((action) => action.type === 'move')
  }

  getScrolls({ isMomentum = false } = {}) {
    const scrolls = this.actions.filter((action) => action.type === 'scroll')
    return scrolls.filter((scroll) => scroll.isMomentum === isMomentum)
  }

  getCursorOffset() {
    return sumDeltas(this.getMoves())
  }

  getCursorOffsetAtFirstPress() {
    const pressIndex = this.actions.findIndex((action) => action.type === 'button')
    if (pressIndex < 0) throw new Error('The log has no button action')
    return sumDeltas(this.actions.slice(0, pressIndex).filter((action) => action.type === 'move'))
  }

  getScrollOffset() {
    return sumDeltas(this.getScrolls())
  }

  /** The scale of content that multiplies its size by `1 + delta` for each magnification. */
  getZoomFactor() {
    const pinches = this.actions.filter((action) => action.type === 'magnify')
    return pinches.reduce((factor, { delta }) => factor * (1 + delta), 1)
  }
}

function sumDeltas(actions: { dx: number; dy: number }[]) {
  return actions.reduce((sum, { dx, dy }) => addVectors(sum, { x: dx, y: dy }), ZERO_VECTOR)
}

export function getSequenceName(action: Extract<InputAction, { phase: string }>) {
  return action.type === 'scroll' && action.isMomentum ? 'momentum' : action.type
}

function describeAction(action: InputAction): string[] {
  switch (action.type) {
    case 'move':
      return []
    case 'button':
      return [`${action.button} ${action.isDown ? 'down' : 'up'} ${action.clickCount}`]
    case 'system':
      return [action.command]
    case 'scroll':
    case 'magnify':
      return action.phase === 'changed' ? [] : [`${getSequenceName(action)} ${action.phase}`]
  }
}
