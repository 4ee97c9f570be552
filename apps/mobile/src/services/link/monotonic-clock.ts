// React Native, Node and browsers all have this global, but React Native's types omit it.
declare const performance: { now(): number }

/** Milliseconds since an arbitrary origin. A change of the system time does not affect it. */
export function getMonotonicTimeMs(): number {
  return performance.now()
}
