/** A resend's `ts` is an estimate, so the next event's `ts` can be slightly lower. */
const MAX_REORDER_MS = 250
/** Longer than any gesture timeout or double-click interval. */
const MAX_STEP_MS = 10_000

/** Turns message timestamps into a time that is finite and never decreases. */
export class TouchClock {
  timeMs = 0
  private latestTs = 0

  /** A `ts` more than `MAX_REORDER_MS` in the past is a new clock origin, and counts as a pause. */
  advanceTime(ts: number): void {
    const stepMs = ts - this.latestTs
    if (stepMs < 0 && stepMs >= -MAX_REORDER_MS) return
    this.timeMs += Math.min(Math.abs(stepMs), MAX_STEP_MS)
    this.latestTs = ts
  }
}
