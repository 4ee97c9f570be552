import { createStore, type StoreApi } from 'zustand/vanilla'
import type { HapticSettings } from '../services/haptics/haptic-player'
import {
  createIntroductionRecord,
  createSettingsRecord,
  DEFAULT_SETTINGS,
} from '../services/storage/settings-records'
import type { KeyValueStorage } from '../services/types'

export type SettingsProblem = 'loadFailed' | 'saveFailed'

export interface SettingsState {
  settings: HapticSettings
  problem: SettingsProblem | null
  isIntroductionVisible: boolean
  /** If the save fails, `changes` still apply until the app quits. */
  updateSettings: (changes: Partial<HapticSettings>) => void
  showIntroduction: () => void
  dismissIntroduction: () => void
}

export type SettingsStore = StoreApi<SettingsState>

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const settingsRecord = createSettingsRecord(storage)
  const introductionRecord = createIntroductionRecord(storage)
  const storedSettings = settingsRecord.readData()
  const introduction = introductionRecord.readData()
  // Unreadable settings may have had fact alerts off. Turning them on would send text to an AI.
  const fallbackSettings =
    storedSettings.status === 'unreadable'
      ? { ...DEFAULT_SETTINGS, factAlerts: false }
      : DEFAULT_SETTINGS

  return createStore((set, get) => ({
    settings: storedSettings.status === 'ok' ? storedSettings.data : fallbackSettings,
    problem: storedSettings.status === 'unreadable' ? 'loadFailed' : null,
    isIntroductionVisible: introduction.status !== 'ok' || !introduction.data.isDismissed,

    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes }
      try {
        settingsRecord.writeData(settings)
        set({ settings, problem: null })
      } catch {
        set({ settings, problem: 'saveFailed' })
      }
    },

    showIntroduction: () => set({ isIntroductionVisible: true }),

    dismissIntroduction: () => {
      set({ isIntroductionVisible: false })
      try {
        introductionRecord.writeData({ isDismissed: true })
      } catch {
        set({ problem: 'saveFailed' })
      }
    },
  }))
}
