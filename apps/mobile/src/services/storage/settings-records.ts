import { z } from 'zod'
import type { HapticSettings } from '../haptics/haptic-player'
import type { KeyValueStorage } from '../types'
import { StoredRecord } from './stored-record'

const settingsSchema = z.object({
  clickStrength: z.enum(['off', 'light', 'medium', 'strong']),
  gestureConfirm: z.boolean(),
  vibrateOnCorrect: z.boolean(),
  factAlerts: z.boolean(),
  showZoneGuides: z.boolean(),
})

const introductionSchema = z.object({ isDismissed: z.boolean() })

export const DEFAULT_SETTINGS: HapticSettings = {
  clickStrength: 'medium',
  gestureConfirm: true,
  vibrateOnCorrect: false,
  factAlerts: true,
  showZoneGuides: true,
}

export function createSettingsRecord(storage: KeyValueStorage): StoredRecord<HapticSettings> {
  return new StoredRecord(storage, 'settings', settingsSchema)
}

export function createIntroductionRecord(
  storage: KeyValueStorage,
): StoredRecord<z.infer<typeof introductionSchema>> {
  return new StoredRecord(storage, 'introduction', introductionSchema)
}
