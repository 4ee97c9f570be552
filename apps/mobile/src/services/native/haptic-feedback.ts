import {
  HapticFeedbackTypes,
  isSupported,
  trigger,
  triggerPattern,
  type HapticEvent,
  type HapticOptions,
} from 'react-native-haptic-feedback'
import { MAX_TAP_DURATION_MS } from '../haptics/patterns'
import type { HapticEngine, HapticPattern, HapticPulse } from '../haptics/types'

/** Otherwise a silent ringer suppresses every vibration on Android. */
const OPTIONS: HapticOptions = { ignoreAndroidSystemSettings: true }

function convertToHapticEvent({
  startMs,
  durationMs,
  intensity,
  sharpness,
}: HapticPulse): HapticEvent {
  const type = durationMs > MAX_TAP_DURATION_MS ? 'continuous' : 'transient'
  return { type, time: startMs, duration: durationMs, intensity, sharpness }
}

function findNearestPreset({ intensity }: HapticPulse): HapticFeedbackTypes {
  if (intensity > 0.8) return HapticFeedbackTypes.impactHeavy
  if (intensity > 0.55) return HapticFeedbackTypes.impactMedium
  if (intensity > 0.35) return HapticFeedbackTypes.impactLight
  return HapticFeedbackTypes.selection
}

function playAsEvents(pattern: HapticPattern): void {
  triggerPattern(pattern.map(convertToHapticEvent), OPTIONS)
}

function playAsPresets(pattern: HapticPattern): void {
  for (const pulse of pattern) {
    const playPulse = (): void => trigger(findNearestPreset(pulse), OPTIONS)
    if (pulse.startMs === 0) playPulse()
    else setTimeout(playPulse, pulse.startMs)
  }
}

/** `triggerPattern` is silent on an iPhone without Core Haptics (iPhone 7 and earlier). */
export function createHapticEngine(): HapticEngine {
  return { playPattern: isSupported() ? playAsEvents : playAsPresets }
}
