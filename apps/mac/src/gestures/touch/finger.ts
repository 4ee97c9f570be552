import type { TouchZone } from '@tellpad/shared/protocol'
import { getDistance, subtractVectors, type Vector } from '../vector'
import type { TouchClock } from './touch-clock'
import { VelocityTracker } from './velocity-tracker'

/** Fingers that land within this interval of each other are one pad gesture. */
const LANDING_WINDOW_MS = 50

/** One finger, from `began` to `ended`. Positions are in millimetres. */
export class Finger {
  readonly landingPosition: Vector
  readonly landingTimeMs: number
  /** False once the finger must not tap, arm a drag or press a button zone. */
  canClick = true
  /** Such a finger can press a button zone, but does not click on the pad. */
  hasStoppedMomentum = false
  /** True while the finger takes no part in gestures, such as a thumb or palm on the glass. */
  isResting = false
  /** True while the message with the finger's `ended` is being handled. */
  isLifting = false

  private origin: Vector
  private consumedPosition: Vector
  private velocityTracker: VelocityTracker

  constructor(
    readonly zone: TouchZone,
    public position: Vector,
    private readonly clock: TouchClock,
  ) {
    this.landingPosition = position
    this.landingTimeMs = clock.timeMs
    this.origin = position
    this.consumedPosition = position
    this.velocityTracker = new VelocityTracker(position, clock.timeMs)
  }

  /** Whether a finger that lands now belongs to the same gesture as this one. */
  isLanding(): boolean {
    // Three frames at 60 Hz can measure slightly over 50 ms.
    return Math.round(this.getAgeMs()) <= LANDING_WINDOW_MS
  }

  getAgeMs(): number {
    return this.clock.timeMs - this.landingTimeMs
  }

  /** In millimetres per second. */
  getVelocity(): Vector {
    return this.velocityTracker.getVelocity(this.clock.timeMs)
  }

  /** The displacement since the landing or the latest `resetTravel`. */
  getTravel(): Vector {
    return subtractVectors(this.position, this.origin)
  }

  /** Restarts both `getTravel` and `consumeDelta` at the current position. */
  resetTravel(): void {
    this.origin = this.position
    this.consumedPosition = this.position
  }

  /** The displacement since the previous call, so motion that a state withholds is not lost. */
  consumeDelta(): Vector {
    const delta = subtractVectors(this.position, this.consumedPosition)
    this.consumedPosition = this.position
    return delta
  }

  setPosition(position: Vector): void {
    if (getDistance(position, this.position) === 0) return
    this.position = position
    this.velocityTracker.addSample(position, this.clock.timeMs)
  }

  /** Takes a position from a stale message: it adds no travel, delta or velocity. */
  setStalePosition(position: Vector): void {
    this.position = position
    this.canClick = false
    this.velocityTracker = new VelocityTracker(position, this.clock.timeMs)
    this.resetTravel()
  }
}
