import type { FingerEvent } from '../touch/finger-event'
import { getDistance, getLength } from '../vector'
import { armDrag } from './drag-states'
import { restartRecognition, type PadContext, type PadState, type StateOf } from './pad-state'

/** A fingertip rolls as it lands, so a hold's first checkpoint is taken after this long. */
const HOLD_START_MS = 180
const LONG_PRESS_MS = 500
const LONG_PRESS_DRIFT_MM = 1.5
/** A finger that moves further than this between two checks is aiming slowly, not holding. */
const HOLD_CHECK_DRIFT_MM = 0.4
const HOLD_CHECK_INTERVAL_MS = 300
/** The longest gap between a tap's lift and the landing that starts a tap drag. */
const TAP_DRAG_GAP_MS = 250

/** No finger is down. */
export function handleIdle(event: FingerEvent, { output }: PadContext): PadState {
  if (event.type !== 'down') return { name: 'idle' }
  const { finger } = event
  output.pointer.resetDrift()
  output.tapActions.handleTouchStart(finger.landingTimeMs)
  return { name: finger.zone === 'scroll' ? 'stripTouching' : 'touching', finger }
}

/** One finger has just landed, and can still be a tap. */
export function handleTouching(
  state: StateOf<'touching'>,
  event: FingerEvent,
  context: PadContext,
): PadState {
  const { fingers, tapDetector, output } = context
  switch (event.type) {
    case 'down':
      output.pointer.revertDrift()
      return restartRecognition(fingers)
    case 'update':
      if (!tapDetector.isTapPossible() || state.finger.getAgeMs() > HOLD_START_MS) {
        return handleHolding(startHold(state), event, context)
      }
      // A pending right click belongs at the cursor's current position.
      if (!output.tapActions.hasPendingTap()) output.pointer.followFingers(fingers)
      return state
    case 'up':
      return completeTap(context)
  }
}

/** A tap has just clicked with tap drag on, and no finger is down. */
export function handleTapped(
  state: StateOf<'tapped'>,
  event: FingerEvent,
  context: PadContext,
): PadState {
  if (event.type !== 'down') return state
  const { finger } = event
  const canDrag = finger.zone === 'pad' && context.timeMs - state.liftTimeMs <= TAP_DRAG_GAP_MS
  return canDrag ? { name: 'tapOrDrag', finger } : handleIdle(event, context)
}

/** The touch after a tap: a second tap or a tap drag. The cursor stays on the tapped item. */
export function handleTapOrDrag(
  state: StateOf<'tapOrDrag'>,
  event: FingerEvent,
  context: PadContext,
): PadState {
  if (event.type === 'up') return completeTap(context)
  if (event.type === 'down' || !state.finger.canClick) return restartRecognition(context.fingers)
  if (context.tapDetector.isTapPossible() || state.finger.isLanding()) return state
  return armDrag({ finger: state.finger, isTapDrag: true }, context)
}

/** One finger has barely moved, and can still be a slow tap or a long press. */
export function handleHolding(
  state: StateOf<'holding'>,
  event: FingerEvent,
  context: PadContext,
): PadState {
  if (event.type === 'up') return completeTap(context)
  const { fingers, timeMs, output } = context
  const { finger } = state
  const hasMoved = getLength(finger.getTravel()) > LONG_PRESS_DRIFT_MM
  if (event.type !== 'update' || hasMoved || !finger.canClick) {
    return handlePointing({ name: 'pointing', finger }, event, context)
  }
  output.pointer.followFingers(fingers)
  if (timeMs < state.checkTimeMs) return state
  if (getDistance(finger.position, state.checkpoint) > HOLD_CHECK_DRIFT_MM) {
    return { ...state, checkpoint: finger.position, checkTimeMs: timeMs + HOLD_CHECK_INTERVAL_MS }
  }
  finger.resetTravel()
  return armDrag({ finger, isTapDrag: false }, context)
}

/** One finger moves the cursor, and can no longer click. */
export function handlePointing(
  state: StateOf<'pointing'>,
  event: FingerEvent,
  { fingers, output }: PadContext,
): PadState {
  if (event.type === 'update') {
    output.pointer.followFingers(fingers)
    return state
  }
  if (event.type === 'down' && state.finger.isLanding()) output.pointer.revertDrift()
  return restartRecognition(fingers)
}

function startHold({ finger }: StateOf<'touching'>): StateOf<'holding'> {
  const checkTimeMs = finger.landingTimeMs + LONG_PRESS_MS
  return { name: 'holding', finger, checkpoint: finger.position, checkTimeMs }
}

function completeTap({ tapDetector, timeMs, output }: PadContext): PadState {
  const tap = tapDetector.getTap()
  if (!tap) return { name: 'idle' }
  const { tapToClick, tapDrag } = output.options.getSettings()
  if (tapToClick) output.pointer.revertDrift()
  output.tapActions.performTap(tap)
  return tapToClick && tapDrag ? { name: 'tapped', liftTimeMs: timeMs } : { name: 'idle' }
}
