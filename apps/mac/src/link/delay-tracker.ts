/** How fast the two clocks may drift apart: 1 ms per second. */
const MAX_CLOCK_DRIFT_RATIO = 0.001

/**
 * Measures how late a message is, without synchronized clocks. The smallest difference between
 * arrival time and send time in a session is the clock offset plus the fastest delivery.
 */
export class DelayTracker {
  private minimumOffsetMs = Infinity
  private lastArrivalMs = 0

  /** Returns how much longer than the fastest delivery this message took, in milliseconds. */
  measureDelay(sentAtMs: number, arrivalMs: number): number {
    const offsetMs = arrivalMs - sentAtMs
    const driftMs = (arrivalMs - this.lastArrivalMs) * MAX_CLOCK_DRIFT_RATIO
    this.minimumOffsetMs = Math.min(this.minimumOffsetMs + driftMs, offsetMs)
    this.lastArrivalMs = arrivalMs
    return offsetMs - this.minimumOffsetMs
  }
}
