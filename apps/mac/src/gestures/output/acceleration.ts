import { getLength, scaleVector, type Vector } from '../vector'

/** The curve's input for a finger speed of 1 mm/s. */
const INPUT_PER_MM_PER_S = 0.022
/** The pointer speed for a curve output of 1. */
const OUTPUT_POINTS_PER_S = 171.9

type Curve = readonly [
  speedSetting: number,
  linear: number,
  quadratic: number,
  cubic: number,
  tangentStart: number,
  rootStart: number,
]

/** The parameters of the macOS trackpad curve, by ascending speed setting. */
const CURVES: readonly [Curve, ...Curve[]] = [
  [0, 1, 0, 0, 7.4, 21],
  [0.125, 0.99, 0.5, 0.08, 7.3, 20],
  [0.6875, 0.96, 0.83, 0.12, 7.1, 18],
  [1, 0.92, 1.15, 0.18, 7, 16],
  [2, 0.86, 1.45, 0.24, 7, 14],
  [3, 1, 1.88, 0.36, 7, 12],
]

/** Converts `vector` from millimetres to Mac points, with the gain for `velocity` in mm/s. */
export function accelerateVector(vector: Vector, velocity: Vector, speedSetting: number): Vector {
  const input = getLength(velocity) * INPUT_PER_MM_PER_S
  const lower = CURVES.findLast(([setting]) => setting <= speedSetting) ?? CURVES[0]
  const upper = CURVES.find(([setting]) => setting > speedSetting) ?? lower
  const [lowerSetting] = lower
  const [upperSetting] = upper
  const weight = upper === lower ? 0 : (speedSetting - lowerSetting) / (upperSetting - lowerSetting)
  const gain = (1 - weight) * getGain(lower, input) + weight * getGain(upper, input)
  return scaleVector(vector, gain * INPUT_PER_MM_PER_S * OUTPUT_POINTS_PER_S)
}

/** Output ÷ input. The output is a cubic, then its tangent, then a square root of equal slope. */
function getGain(curve: Curve, input: number): number {
  const [, linear, quadratic, cubic, tangentStart, rootStart] = curve
  if (input <= tangentStart) return linear + quadratic ** 2 * input + cubic ** 3 * input ** 2

  const slope = linear + 2 * quadratic ** 2 * tangentStart + 3 * cubic ** 3 * tangentStart ** 2
  if (input <= rootStart) {
    const startOutput = getGain(curve, tangentStart) * tangentStart
    return (startOutput + slope * (input - tangentStart)) / input
  }
  const startOutput = getGain(curve, rootStart) * rootStart
  return Math.sqrt(startOutput ** 2 + 2 * startOutput * slope * (input - rootStart)) / input
}
