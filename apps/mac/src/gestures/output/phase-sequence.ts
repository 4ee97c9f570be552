import type { Phase } from '../input-action'

export type EndPhase = Extract<Phase, 'ended' | 'cancelled'>

/** Labels deltas in the order that macOS requires: one `began`, any `changed`, then one end. */
export class PhaseSequence<Delta> {
  private hasBegun = false

  constructor(
    private readonly zeroDelta: Delta,
    private readonly onPhase: (delta: Delta, phase: Phase) => void,
  ) {}

  sendDelta(delta: Delta): void {
    const phase = this.hasBegun ? 'changed' : 'began'
    this.hasBegun = true
    this.onPhase(delta, phase)
  }

  /** Does nothing unless a sequence has begun. */
  endSequence(phase: EndPhase): void {
    if (!this.hasBegun) return
    this.hasBegun = false
    this.onPhase(this.zeroDelta, phase)
  }
}
