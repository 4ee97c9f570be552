import koffi from 'koffi'
import type { CoreFoundation } from './core-foundation'

/** Each report is a round trip to the power daemon, so it is not made for every event. */
const REPORT_INTERVAL_MS = 2_000
const LOCAL_USER_TYPE = 0
/** `pmset -g assertions` shows this name. */
const ASSERTION_NAME = 'Tellpad input'

/** Returns a function that wakes the display and restarts its idle timer. Posted moves do not. */
export function createActivityReporter(
  ioKitPath: string,
  coreFoundation: CoreFoundation,
): () => void {
  const declareUserActivity = koffi
    .load(ioKitPath)
    .func('int32 IOPMAssertionDeclareUserActivity(void *, uint32, _Inout_ uint32 *)')
  // Passing the previous id back renews that assertion instead of creating another.
  const assertionId = [0]
  let reportedAtMs = -Infinity

  return () => {
    if (performance.now() - reportedAtMs < REPORT_INTERVAL_MS) return
    reportedAtMs = performance.now()
    coreFoundation.runWithString(ASSERTION_NAME, (name) => {
      declareUserActivity(name, LOCAL_USER_TYPE, assertionId)
    })
  }
}
