import type { Finger } from '../touch/finger'
import { consumeMeanDelta, getMeanVelocity } from '../touch/finger-group'
import type { RecognizerOptions } from '../types'
import { isZeroVector, negateVector, ZERO_VECTOR, type Vector } from '../vector'
import { accelerateVector } from './acceleration'
import type { AxisLock } from './axis-lock'
import { PhaseSequence, type EndPhase } from './phase-sequence'

export interface Scroll {
  fingers: readonly Finger[]
  /** Null for the scroll strip, which is always vertical. */
  axisLock: AxisLock | null
}

/** Scrolls the content while fingers are down. */
export class Scroller {
  private readonly sequence: PhaseSequence<Vector>

  constructor(private readonly options: RecognizerOptions) {
    this.sequence = new PhaseSequence(ZERO_VECTOR, ({ x, y }, phase) =>
      options.onAction({ type: 'scroll', dx: x, dy: y, phase, isMomentum: false }),
    )
  }

  updateScroll(scroll: Scroll): void {
    const fingerDelta = consumeMeanDelta(scroll.fingers)
    scroll.axisLock?.trackDelta(fingerDelta)
    const contentDelta = this.getContentVector(fingerDelta, scroll)
    if (!isZeroVector(contentDelta)) this.sequence.sendDelta(contentDelta)
  }

  endScroll(phase: EndPhase): void {
    this.sequence.endSequence(phase)
  }

  /** In Mac points per second. */
  getContentVelocity(scroll: Scroll): Vector {
    return this.getContentVector(getMeanVelocity(scroll.fingers), scroll)
  }

  private getContentVector(fingerVector: Vector, { fingers, axisLock }: Scroll): Vector {
    const { scrollSpeed, naturalScrolling } = this.options.getSettings()
    const constrained = axisLock?.constrainVector(fingerVector) ?? { x: 0, y: fingerVector.y }
    const accelerated = accelerateVector(constrained, getMeanVelocity(fingers), scrollSpeed)
    return naturalScrolling ? accelerated : negateVector(accelerated)
  }
}
