import type { GestureOutput } from '../output/gesture-output'
import type { Finger } from '../touch/finger'
import type { FingerEvent } from '../touch/finger-event'
import { getLength } from '../vector'
import { restartRecognition, type PadContext, type PadState, type StateOf } from './pad-state'

const DRAG_START_MM = 1.3
/** Travel is discarded at this interval, so the slow drift of a resting thumb never adds up. */
const TRAVEL_RESET_INTERVAL_MS = 1000

/** Vibrates, and starts the drag at once if the finger has already moved far enough. */
export function armDrag(
  drag: { finger: Finger; isTapDrag: boolean },
  context: PadContext,
): PadState {
  if (drag.finger.isLifting) return { name: 'finished' }
  context.output.options.onHaptic('gesture')
  const state = { name: 'dragArmed', ...drag, travelResetTimeMs: context.timeMs } as const
  return handleDragArmed(state, { type: 'update' }, context)
}

/** Presses before it moves, so the drag takes the item that the user aimed at. */
export function startDrag(
  { isTapDrag }: { isTapDrag: boolean },
  { fingers, output }: PadContext,
): PadState {
  output.buttons.pressDragButton()
  output.pointer.followFingers(fingers)
  return { name: 'dragging', isTapDrag }
}

export function endDrag(output: GestureOutput): PadState {
  output.buttons.releaseButton('left')
  return { name: 'idle' }
}

/** Movement will press the button. A lift clicks nothing. */
export function handleDragArmed(
  state: StateOf<'dragArmed'>,
  event: FingerEvent,
  context: PadContext,
): PadState {
  const { finger } = state
  if (event.type !== 'update' || !finger.canClick || finger.isLifting) {
    return restartRecognition(context.fingers)
  }
  if (getLength(finger.getTravel()) > DRAG_START_MM) return startDrag(state, context)
  if (context.timeMs - state.travelResetTimeMs < TRAVEL_RESET_INTERVAL_MS) return state
  finger.resetTravel()
  return { ...state, travelResetTimeMs: context.timeMs }
}

/** The left button is down, and the cursor follows the fingers until the last one lifts. */
export function handleDragging(
  state: StateOf<'dragging'>,
  event: FingerEvent,
  { fingers, tapDetector, output }: PadContext,
): PadState {
  if (event.type === 'update') output.pointer.followFingers(fingers)
  if (event.type !== 'up' || fingers.length > 0) return state

  const hasDragLock = state.isTapDrag && output.options.getSettings().dragLock
  if (!hasDragLock || event.isStale) return endDrag(output)
  if (!tapDetector.getTap()) return { name: 'dragLocked' }
  output.pointer.revertDrift()
  output.options.onHaptic('click')
  return endDrag(output)
}

/** The left button is down and no finger is. A stroke continues the drag, and a tap ends it. */
export function handleDragLocked(event: FingerEvent, { output }: PadContext): PadState {
  if (event.type !== 'down') return { name: 'dragLocked' }
  output.pointer.resetDrift()
  return { name: 'dragging', isTapDrag: true }
}
