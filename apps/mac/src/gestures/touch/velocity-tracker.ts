import { scaleVector, subtractVectors, ZERO_VECTOR, type Vector } from '../vector'

const WINDOW_MS = 45
/** Samples closer than this have unreliable timestamps, which would inflate the velocity. */
const MIN_DURATION_MS = 8
const MAX_SAMPLE_COUNT = 16

interface Sample {
  position: Vector
  timeMs: number
}

/** The mean velocity of one finger over its latest `WINDOW_MS` of motion. */
export class VelocityTracker {
  private readonly samples: Sample[]

  constructor(position: Vector, timeMs: number) {
    this.samples = [{ position, timeMs }]
  }

  addSample(position: Vector, timeMs: number): void {
    this.samples.push({ position, timeMs })
    if (this.samples.length > MAX_SAMPLE_COUNT) this.samples.shift()
  }

  /** In millimetres per second. Zero if the latest sample is over `WINDOW_MS` before `timeMs`. */
  getVelocity(timeMs: number): Vector {
    const last = this.samples.at(-1)
    if (!last || timeMs - last.timeMs > WINDOW_MS) return ZERO_VECTOR

    const earlier = this.samples.filter((sample) => sample.timeMs < last.timeMs)
    const first =
      earlier.find((sample) => last.timeMs - sample.timeMs <= WINDOW_MS) ?? earlier.at(-1)
    if (!first) return ZERO_VECTOR

    const durationMs = Math.max(last.timeMs - first.timeMs, MIN_DURATION_MS)
    return scaleVector(subtractVectors(last.position, first.position), 1000 / durationMs)
  }
}
