/** A restartable timeout with a fixed callback. */
export class Timer {
  private handle: ReturnType<typeof setTimeout> | null = null

  constructor(private readonly onTimeout: () => void) {}

  get isRunning(): boolean {
    return this.handle !== null
  }

  /** Replaces the pending timeout, if there is one. */
  start(delayMs: number): void {
    this.stop()
    this.handle = setTimeout(() => {
      this.handle = null
      this.onTimeout()
    }, delayMs)
  }

  stop(): void {
    if (this.handle !== null) clearTimeout(this.handle)
    this.handle = null
  }
}
