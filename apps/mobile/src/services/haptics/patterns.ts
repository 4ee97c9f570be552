import type { VerdictLevel } from '@tellpad/shared/protocol'
import type { ClickStrength, HapticPattern } from './types'

// Any two patterns differ in both duration and intensity, because each platform ignores part of a
// pulse: iOS the duration of a tap, Android the sharpness, and a basic Android motor the intensity.

/** A pulse up to this long is a tap (an iOS transient event). A longer one is continuous. */
export const MAX_TAP_DURATION_MS = 40

/** One crisp tap. */
export const CLICK_PATTERNS: Record<Exclude<ClickStrength, 'off'>, HapticPattern> = {
  light: [{ startMs: 0, durationMs: 18, intensity: 0.5, sharpness: 0.8 }],
  medium: [{ startMs: 0, durationMs: 28, intensity: 0.75, sharpness: 0.8 }],
  strong: [{ startMs: 0, durationMs: 40, intensity: 1, sharpness: 0.8 }],
}

/** Three quick rising taps. No fact alert has three pulses, or a crisp one. */
export const GESTURE_PATTERN: HapticPattern = [
  { startMs: 0, durationMs: 12, intensity: 0.3, sharpness: 1 },
  { startMs: 50, durationMs: 14, intensity: 0.45, sharpness: 1 },
  { startMs: 100, durationMs: 16, intensity: 0.6, sharpness: 1 },
]

/** The two warnings are dull and continuous, so that neither feels like a click. */
export const VERDICT_PATTERNS: Record<VerdictLevel, HapticPattern> = {
  false: [
    { startMs: 0, durationMs: 65, intensity: 1, sharpness: 0.5 },
    { startMs: 120, durationMs: 65, intensity: 1, sharpness: 0.5 },
  ],
  uncertain: [{ startMs: 0, durationMs: 90, intensity: 0.4, sharpness: 0.2 }],
  true: [{ startMs: 0, durationMs: 10, intensity: 0.3, sharpness: 0.1 }],
}

/** Returns the time from the start of `pattern` to the end of its last pulse. */
export function getPatternDurationMs(pattern: HapticPattern): number {
  return Math.max(...pattern.map((pulse) => pulse.startMs + pulse.durationMs))
}
