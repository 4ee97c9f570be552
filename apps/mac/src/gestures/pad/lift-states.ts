import type { FingerEvent, UpEvent } from '../touch/finger-event'
import { ZERO_VECTOR } from '../vector'
import { restartRecognition, type PadContext, type PadState, type StateOf } from './pad-state'

/** Fingers that lift within this interval of the first one lift together. */
const LIFT_WINDOW_MS = 60

/** `contentVelocity`, in Mac points per second, becomes momentum if all fingers lift together. */
export function startLifting(
  event: UpEvent,
  context: PadContext,
  contentVelocity = ZERO_VECTOR,
): PadState {
  const state = { name: 'lifting', liftTimeMs: context.timeMs, contentVelocity } as const
  return handleLifting(state, event, context)
}

/** One finger of a gesture has lifted. The others move nothing, as they are likely to follow. */
export function handleLifting(
  state: StateOf<'lifting'>,
  event: FingerEvent,
  { fingers, timeMs, tapDetector, output }: PadContext,
): PadState {
  switch (event.type) {
    case 'down':
      return restartRecognition(fingers)
    case 'update':
      if (timeMs - state.liftTimeMs <= LIFT_WINDOW_MS || tapDetector.isTapPossible()) return state
      return restartRecognition(fingers)
    case 'up': {
      if (event.isStale) return restartRecognition(fingers)
      if (fingers.length > 0) return state
      const tap = tapDetector.getTap()
      if (tap) output.tapActions.performTap(tap)
      else output.momentum.startMomentum(state.contentVelocity)
      return { name: 'idle' }
    }
  }
}

/** The gesture is complete or turned off, and its fingers are ignored until only one remains. */
export function handleFinished(event: FingerEvent, context: PadContext): PadState {
  if (event.type === 'up' && context.fingers.length <= 1) return startLifting(event, context)
  return { name: 'finished' }
}
