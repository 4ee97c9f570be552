export type ClickStrength = 'off' | 'light' | 'medium' | 'strong'

export interface HapticPulse {
  /** Offset from the start of the pattern. */
  startMs: number
  durationMs: number
  /** From 0 to 1. */
  intensity: number
  /** From 0 (dull) to 1 (crisp). */
  sharpness: number
}

export type HapticPattern = readonly HapticPulse[]

export interface HapticEngine {
  /** Starts `pattern` at once. The platform schedules its later pulses. */
  playPattern(pattern: HapticPattern): void
}
