import type { GestureOutput } from '../output/gesture-output'
import type { Scroll } from '../output/scroller'
import type { Finger } from '../touch/finger'
import type { FingerPair } from '../touch/finger-group'
import type { Vector } from '../vector'
import type { TapDetector } from './tap-detector'

/** docs/gestures.md has the diagrams, and each state's handler says what the state means. */
export type PadState =
  | { name: 'idle' }
  | { name: 'touching'; finger: Finger }
  | { name: 'tapped'; liftTimeMs: number }
  | { name: 'holding'; finger: Finger; checkpoint: Vector; checkTimeMs: number }
  | { name: 'pointing'; finger: Finger }
  | { name: 'tapOrDrag'; finger: Finger }
  | { name: 'dragArmed'; finger: Finger; isTapDrag: boolean; travelResetTimeMs: number }
  | { name: 'dragging'; isTapDrag: boolean }
  | { name: 'dragLocked' }
  | { name: 'stripTouching'; finger: Finger }
  | { name: 'multiTouching' }
  | { name: 'partlyMoving'; startTimeMs: number }
  | ({ name: 'scrolling' } & Scroll)
  | { name: 'pinching'; fingers: FingerPair }
  | { name: 'lifting'; liftTimeMs: number; contentVelocity: Vector }
  | { name: 'finished' }

export type StateOf<Name extends PadState['name']> = Extract<PadState, { name: Name }>

export interface PadContext {
  /** The fingers that are down after the event, without the resting ones. */
  fingers: readonly Finger[]
  timeMs: number
  /** It has already handled the event. */
  tapDetector: TapDetector
  output: GestureOutput
}

/** Starts recognition again, from the current positions, after the set of fingers changed. */
export function restartRecognition(fingers: readonly Finger[]): PadState {
  for (const finger of fingers) finger.resetTravel()
  const [finger] = fingers
  if (!finger) return { name: 'idle' }
  return fingers.length === 1 ? { name: 'pointing', finger } : { name: 'multiTouching' }
}
