import { AxisLock } from '../output/axis-lock'
import { getSwipeCommand, sendCommand } from '../output/system-commands'
import type { Finger } from '../touch/finger'
import type { FingerEvent } from '../touch/finger-event'
import {
  getMaxTravelMm,
  getMeanTravel,
  getSpanChangeMm,
  getStationaryFingers,
  isGroupLanding,
  isPair,
  isTravelParallel,
  type FingerPair,
} from '../touch/finger-group'
import { getLength } from '../vector'
import { startDrag } from './drag-states'
import { startLifting } from './lift-states'
import { restartRecognition, type PadContext, type PadState, type StateOf } from './pad-state'
import { startPinch, startScroll } from './scroll-pinch-states'

const GESTURE_START_MM = 1.5
const PINCH_START_MM = 2.5
const SWIPE_DISTANCE_MM = 6
/** How far, and then for how long, some fingers move before the others count as stationary. */
const PARTIAL_MOTION_MM = 4
const PARTIAL_MOTION_TIMEOUT_MS = 40
/** A pinch with one stationary finger needs both to land within this interval. */
const PINCH_LANDING_INTERVAL_MS = 150
/** In that pinch, at least this fraction of the travel changes the distance between the fingers. */
const MIN_PINCH_SPAN_RATIO = 0.7

/** Two or more fingers are down, and their gesture is not yet known. */
export function handleMultiTouching(event: FingerEvent, context: PadContext): PadState {
  const { fingers, timeMs, tapDetector } = context
  if (event.type === 'down') return restartRecognition(fingers)
  if (event.type === 'up') return startLifting(event, context)

  const travelMm = getMaxTravelMm(fingers)
  if (travelMm < GESTURE_START_MM || tapDetector.isTapPossible() || isGroupLanding(fingers)) {
    return { name: 'multiTouching' }
  }
  if (getStationaryFingers(fingers).length === 0) {
    return isPair(fingers)
      ? recognizeScrollOrPinch(fingers, context)
      : recognizeSwipeOrDrag(context)
  }
  if (travelMm < PARTIAL_MOTION_MM) return { name: 'multiTouching' }
  return { name: 'partlyMoving', startTimeMs: timeMs }
}

/** Only some fingers move. The others may start late, or their message may be the next one. */
export function handlePartlyMoving(
  state: StateOf<'partlyMoving'>,
  event: FingerEvent,
  context: PadContext,
): PadState {
  const { fingers, timeMs } = context
  if (event.type !== 'update' || getStationaryFingers(fingers).length === 0) {
    return handleMultiTouching(event, context)
  }
  if (timeMs - state.startTimeMs < PARTIAL_MOTION_TIMEOUT_MS) return state
  if (isPair(fingers) && isOneSidedPinch(fingers)) return startPinch(fingers, context)
  return excludeStationaryFingers(fingers)
}

function recognizeScrollOrPinch(fingers: FingerPair, context: PadContext): PadState {
  if (isTravelParallel(fingers)) return startScroll(new AxisLock(getMeanTravel(fingers)), context)
  if (getSpanChangeMm(fingers) >= PINCH_START_MM) return startPinch(fingers, context)
  return { name: 'multiTouching' }
}

function recognizeSwipeOrDrag(context: PadContext): PadState {
  const { fingers, output } = context
  if (!isTravelParallel(fingers)) return { name: 'multiTouching' }
  const settings = output.options.getSettings()
  if (fingers.length === 3 && settings.threeFingerDrag) {
    output.options.onHaptic('gesture')
    return startDrag({ isTapDrag: false }, context)
  }
  const travel = getMeanTravel(fingers)
  if (getLength(travel) < SWIPE_DISTANCE_MM) return { name: 'multiTouching' }
  const command = getSwipeCommand(fingers.length, travel, settings)
  if (command) sendCommand(output.options, command)
  return { name: 'finished' }
}

function isOneSidedPinch(fingers: FingerPair): boolean {
  const [first, second] = fingers
  return (
    Math.abs(first.landingTimeMs - second.landingTimeMs) <= PINCH_LANDING_INTERVAL_MS &&
    getSpanChangeMm(fingers) >= getMaxTravelMm(fingers) * MIN_PINCH_SPAN_RATIO
  )
}

function excludeStationaryFingers(fingers: readonly Finger[]): PadState {
  for (const finger of getStationaryFingers(fingers)) {
    finger.isResting = true
    finger.resetTravel()
  }
  const [finger, ...otherFingers] = fingers.filter(({ isResting }) => !isResting)
  if (!finger || otherFingers.length > 0) return { name: 'multiTouching' }
  return finger.zone === 'scroll' ? { name: 'stripTouching', finger } : restartRecognition([finger])
}
