import type { AxisLock } from '../output/axis-lock'
import type { Finger } from '../touch/finger'
import type { FingerEvent } from '../touch/finger-event'
import { isGroupLanding, type FingerPair } from '../touch/finger-group'
import { startLifting } from './lift-states'
import { restartRecognition, type PadContext, type PadState, type StateOf } from './pad-state'

const STRIP_SCROLL_START_MM = 1
/** A third finger that lands this soon after the others replaces their gesture with a swipe. */
const GESTURE_SWITCH_TIMEOUT_MS = 200

export function startScroll(axisLock: AxisLock | null, { fingers, output }: PadContext): PadState {
  output.scroller.updateScroll({ fingers, axisLock })
  output.options.onHaptic('gesture')
  return { name: 'scrolling', fingers, axisLock }
}

export function startPinch(fingers: FingerPair, { output }: PadContext): PadState {
  if (!output.options.getSettings().pinchToZoom) return { name: 'finished' }
  output.magnifier.updatePinch(fingers)
  output.options.onHaptic('gesture')
  return { name: 'pinching', fingers }
}

/** One finger is down in the scroll strip, where it neither clicks nor moves the cursor. */
export function handleStripTouching(
  state: StateOf<'stripTouching'>,
  event: FingerEvent,
  context: PadContext,
): PadState {
  const { fingers, tapDetector, output } = context
  if (event.type === 'up') output.tapActions.flushPendingTap()
  if (event.type !== 'update') return restartRecognition(fingers)
  if (tapDetector.isTapPossible() || isGroupLanding(fingers)) return state
  const hasMoved = Math.abs(state.finger.getTravel().y) >= STRIP_SCROLL_START_MM
  return hasMoved ? startScroll(null, context) : state
}

/** The content follows two fingers, or one in the scroll strip. */
export function handleScrolling(
  state: StateOf<'scrolling'>,
  event: FingerEvent,
  context: PadContext,
): PadState {
  const { scroller } = context.output
  switch (event.type) {
    case 'down':
      if (!isLateSwipe(context.fingers)) return state
      scroller.endScroll('cancelled')
      return restartRecognition(context.fingers)
    case 'update':
      scroller.updateScroll(state)
      return state
    case 'up':
      if (!state.fingers.includes(event.finger)) return state
      scroller.endScroll('ended')
      return startLifting(event, context, scroller.getContentVelocity(state))
  }
}

/** The zoom follows the distance between two fingers. */
export function handlePinching(
  state: StateOf<'pinching'>,
  event: FingerEvent,
  context: PadContext,
): PadState {
  const { magnifier } = context.output
  if (event.type === 'update') magnifier.updatePinch(state.fingers)
  if (event.type !== 'up' || !state.fingers.includes(event.finger)) return state
  magnifier.endPinch('ended')
  return startLifting(event, context)
}

function isLateSwipe(fingers: readonly Finger[]): boolean {
  return (
    fingers.length >= 3 && fingers.every((finger) => finger.getAgeMs() <= GESTURE_SWITCH_TIMEOUT_MS)
  )
}
