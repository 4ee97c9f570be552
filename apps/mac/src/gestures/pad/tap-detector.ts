import type { Tap } from '../output/tap-actions'
import type { Finger } from '../touch/finger'
import type { FingerEvent } from '../touch/finger-event'
import type { TouchClock } from '../touch/touch-clock'
import { getDistance } from '../vector'

// A tap is within any one of its limits. A timeout runs from the first landing to the last lift.
const ONE_FINGER_LIMITS = [
  { timeoutMs: 180, driftMm: 1.3 },
  // A slower touch with more drift than this is a small cursor adjustment.
  { timeoutMs: 280, driftMm: 0.6 },
]
const MULTI_FINGER_LIMITS = [{ timeoutMs: 280, driftMm: 2 }]

interface Candidate {
  name: 'landing' | 'lifting'
  fingerCount: number
  startTimeMs: number
}

type TapState = { name: 'idle' } | Candidate | { name: 'recognized'; tap: Tap } | { name: 'failed' }

/** Decides whether a touch, from its first landing to its last lift, is a tap. */
export class TapDetector {
  private state: TapState = { name: 'idle' }

  constructor(private readonly clock: TouchClock) {}

  isTapPossible(): boolean {
    return this.state.name === 'landing' || this.state.name === 'lifting'
  }

  /** The tap that the latest touch completed, if any. */
  getTap(): Tap | null {
    return this.state.name === 'recognized' ? this.state.tap : null
  }

  /** `fingers` are those that are down after `event`. */
  handleEvent(event: FingerEvent, fingers: readonly Finger[]): void {
    const state = this.getNextState(event, fingers)
    this.state = state.name === 'failed' && fingers.length === 0 ? { name: 'idle' } : state
  }

  private getNextState(event: FingerEvent, fingers: readonly Finger[]): TapState {
    switch (this.state.name) {
      case 'idle':
      case 'recognized':
        return this.handleIdle(event)
      case 'landing':
        return this.handleLanding(this.state, event, fingers)
      case 'lifting':
        return this.handleLifting(this.state, event, fingers)
      case 'failed':
        return this.state
    }
  }

  private handleIdle(event: FingerEvent): TapState {
    if (event.type !== 'down') return this.state
    return { name: 'landing', fingerCount: 1, startTimeMs: event.finger.landingTimeMs }
  }

  private handleLanding(
    state: Candidate,
    event: FingerEvent,
    fingers: readonly Finger[],
  ): TapState {
    if (event.type === 'down') return { ...state, fingerCount: fingers.length }
    return this.handleLifting(state, event, fingers)
  }

  private handleLifting(
    state: Candidate,
    event: FingerEvent,
    fingers: readonly Finger[],
  ): TapState {
    switch (event.type) {
      case 'down':
        return { name: 'failed' }
      case 'update':
        return this.isWithinLimits(state, fingers) ? state : { name: 'failed' }
      case 'up': {
        if (!event.finger.canClick) return { name: 'failed' }
        if (fingers.length > 0) return { ...state, name: 'lifting' }
        const { fingerCount, startTimeMs } = state
        return {
          name: 'recognized',
          tap: { fingerCount, startTimeMs, endTimeMs: this.clock.timeMs },
        }
      }
    }
  }

  private isWithinLimits(state: Candidate, fingers: readonly Finger[]): boolean {
    const limits = state.fingerCount === 1 ? ONE_FINGER_LIMITS : MULTI_FINGER_LIMITS
    return limits.some(
      ({ timeoutMs, driftMm }) =>
        this.clock.timeMs - state.startTimeMs <= timeoutMs &&
        fingers.every((finger) => getDistance(finger.position, finger.landingPosition) <= driftMm),
    )
  }
}
