/** How fast the two clocks may drift apart: 1 ms per second. */
const MAX_CLOCK_DRIFT_RATIO = 0.001

/**
 * Measures how late a message is, without synchronized clocks. The smallest difference between
 * arrival time and send time in a session is the clock offset plus the fastest delivery.
 */
export class DelayTracker {
  private minimumOffsetMs = Infinity
  private lastArrivalMs = 0

  addSample(sentAtMs: number, arrivalMs: number): void {
    const driftMs = (arrivalMs - this.lastArrivalMs) * MAX_CLOCK_DRIFT_RATIO
    this.minimumOffsetMs = Math.min(this.minimumOffsetMs + driftMs, arrivalMs - sentAtMs)
    this.lastArrivalMs = arrivalMs
  }

  /** Adds a sample, and returns how much longer than the fastest delivery it took, in ms. */
  measureDelay(sentAtMs: number, arrivalMs: number): number {
    this.addSample(sentAtMs, arrivalMs)
    return arrivalMs - sentAtMs - this.minimumOffsetMs
  }
}
