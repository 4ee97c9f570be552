import { Timer } from './timer'

const FIRST_RETRY_DELAY_MS = 1_000
const MAX_RETRY_DELAY_MS = 8_000

/** Exponential backoff: 1, 2, 4 and then 8 s between a failed round and the next. */
export class RetrySchedule {
  private nextDelayMs = FIRST_RETRY_DELAY_MS
  private isStopped = false
  private readonly timer: Timer

  constructor(onRetry: () => void) {
    this.timer = new Timer(onRetry)
  }

  /** A retry that is already pending keeps its time. */
  scheduleRetry(): void {
    if (this.isStopped || this.timer.isRunning) return
    this.timer.start(this.nextDelayMs)
    this.nextDelayMs = Math.min(this.nextDelayMs * 2, MAX_RETRY_DELAY_MS)
  }

  /** Cancels the pending retry and every later one. */
  stop(): void {
    this.isStopped = true
    this.timer.stop()
  }
}
