import type { RecognizerOptions } from '../types'
import { getLength, scaleVector, ZERO_VECTOR, type Vector } from '../vector'
import { PhaseSequence } from './phase-sequence'

const STEP_MS = 8
const STEP_S = STEP_MS / 1000
const MIN_START_POINTS_PER_S = 150
const MAX_START_POINTS_PER_S = 10_000
/** Slower content looks stationary, and a tap on it must click. */
const STOP_POINTS_PER_S = 20
/** dv/dt = -FRICTION_FACTOR × v ^ FRICTION_EXPONENT approximates the deceleration of macOS. */
const FRICTION_FACTOR = 30
const FRICTION_EXPONENT = 0.7

/** Continues a scroll after a flick. macOS adds no momentum to posted scroll events. */
export class Momentum {
  private readonly sequence: PhaseSequence<Vector>
  private timer: ReturnType<typeof setInterval> | undefined

  constructor(private readonly options: RecognizerOptions) {
    this.sequence = new PhaseSequence(ZERO_VECTOR, ({ x, y }, phase) =>
      options.onAction({ type: 'scroll', dx: x, dy: y, phase, isMomentum: true }),
    )
  }

  isRunning(): boolean {
    return this.timer !== undefined
  }

  /** `velocity` is the content's, in Mac points per second. */
  startMomentum(velocity: Vector): void {
    const releaseSpeed = getLength(velocity)
    if (releaseSpeed < MIN_START_POINTS_PER_S) return
    if (!this.options.getSettings().momentumScrolling) return

    const direction = scaleVector(velocity, 1 / releaseSpeed)
    let speed = Math.min(releaseSpeed, MAX_START_POINTS_PER_S)
    const sendStep = (): void => {
      this.sequence.sendDelta(scaleVector(direction, speed * STEP_S))
      speed -= FRICTION_FACTOR * speed ** FRICTION_EXPONENT * STEP_S
      if (speed < STOP_POINTS_PER_S) this.stopMomentum()
    }
    this.timer = setInterval(sendStep, STEP_MS)
    sendStep()
  }

  /** macOS has no cancelled phase for momentum. */
  stopMomentum(): void {
    clearInterval(this.timer)
    this.timer = undefined
    this.sequence.endSequence('ended')
  }
}
