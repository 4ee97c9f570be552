import { addVectors, getLength, ZERO_VECTOR, type Vector } from '../vector'

/** Travel within 35° of an axis is along that axis. */
const MAX_OFF_AXIS_RATIO = Math.tan((35 * Math.PI) / 180)
/** The direction is checked again after each segment of this length. */
const SEGMENT_LENGTH_MM = 6

type Axis = 'horizontal' | 'vertical' | 'free'

/** Keeps a scroll on its initial axis, until a whole segment of travel leaves that axis. */
export class AxisLock {
  private axis: Axis
  private segment = ZERO_VECTOR

  constructor(initialTravel: Vector) {
    this.axis = getAxis(initialTravel)
  }

  /** `delta` is finger motion in millimetres. */
  trackDelta(delta: Vector): void {
    this.segment = addVectors(this.segment, delta)
    if (getLength(this.segment) < SEGMENT_LENGTH_MM) return
    if (getAxis(this.segment) !== this.axis) this.axis = 'free'
    this.segment = ZERO_VECTOR
  }

  constrainVector({ x, y }: Vector): Vector {
    return { x: this.axis === 'vertical' ? 0 : x, y: this.axis === 'horizontal' ? 0 : y }
  }
}

function getAxis({ x, y }: Vector): Axis {
  if (Math.abs(x) <= Math.abs(y) * MAX_OFF_AXIS_RATIO) return 'vertical'
  if (Math.abs(y) <= Math.abs(x) * MAX_OFF_AXIS_RATIO) return 'horizontal'
  return 'free'
}
