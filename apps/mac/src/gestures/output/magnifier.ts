import type { FingerPair } from '../touch/finger-group'
import type { RecognizerOptions } from '../types'
import { getDistance, subtractVectors, type Vector } from '../vector'
import { PhaseSequence, type EndPhase } from './phase-sequence'

/** Two fingertips cannot be closer than this, and the ratio of smaller spans is unbounded. */
const MIN_SPAN_MM = 5

/** Zooms the content: `1 + delta` is the factor by which the distance between the fingers grew. */
export class Magnifier {
  private readonly sequence: PhaseSequence<number>

  constructor({ onAction }: RecognizerOptions) {
    this.sequence = new PhaseSequence(0, (delta, phase) =>
      onAction({ type: 'magnify', delta, phase }),
    )
  }

  updatePinch([first, second]: FingerPair): void {
    const previousSpanMm = getSpanMm(
      subtractVectors(first.position, first.consumeDelta()),
      subtractVectors(second.position, second.consumeDelta()),
    )
    const delta = getSpanMm(first.position, second.position) / previousSpanMm - 1
    if (delta !== 0) this.sequence.sendDelta(delta)
  }

  endPinch(phase: EndPhase): void {
    this.sequence.endSequence(phase)
  }
}

function getSpanMm(a: Vector, b: Vector): number {
  return Math.max(getDistance(a, b), MIN_SPAN_MM)
}
