// node:timers/promises keeps real time while Jest's fake timers are installed.
import { setTimeout as sleep } from 'node:timers/promises'

const POLL_INTERVAL_MS = 5

/** Polls `condition` in real time, and rejects if it is still falsy after `timeoutMs`. */
export async function waitUntil(condition: () => unknown, timeoutMs = 20_000): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    if (await condition()) return
    await sleep(POLL_INTERVAL_MS)
  }
  throw new Error(`condition is still false after ${timeoutMs} ms: ${condition.toString()}`)
}
