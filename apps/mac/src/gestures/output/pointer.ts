import type { Finger } from '../touch/finger'
import { consumeMeanDelta, getMeanVelocity } from '../touch/finger-group'
import type { RecognizerOptions } from '../types'
import { addVectors, isZeroVector, negateVector, ZERO_VECTOR, type Vector } from '../vector'
import { accelerateVector } from './acceleration'

/**
 * Moves the cursor. There is no dead zone: a touch moves the cursor from its first message, and
 * `revertDrift` undoes that motion if the touch becomes a tap or a multi-finger gesture.
 */
export class Pointer {
  /** Cursor motion since `resetDrift`, in Mac points. */
  private drift = ZERO_VECTOR

  constructor(private readonly options: RecognizerOptions) {}

  followFingers(fingers: readonly Finger[]): void {
    const { trackingSpeed } = this.options.getSettings()
    const delta = consumeMeanDelta(fingers)
    this.moveCursor(accelerateVector(delta, getMeanVelocity(fingers), trackingSpeed))
  }

  resetDrift(): void {
    this.drift = ZERO_VECTOR
  }

  revertDrift(): void {
    this.moveCursor(negateVector(this.drift))
  }

  private moveCursor(delta: Vector): void {
    if (isZeroVector(delta)) return
    this.drift = addVectors(this.drift, delta)
    this.options.onAction({ type: 'move', dx: delta.x, dy: delta.y })
  }
}
