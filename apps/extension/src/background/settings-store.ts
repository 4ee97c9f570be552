import { DEFAULT_EXTENSION_PORT } from '@tellpad/shared/fact-check'
import { createNanoEvents, type Unsubscribe } from 'nanoevents'
import PQueue from 'p-queue'
import { z } from 'zod'
import { portSchema } from '../port-number'

const STORAGE_KEY = 'settings'
const FORMAT_VERSION = 1

const settingsSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  port: portSchema,
  token: z.uuid(),
  /** The user denied `token` in the Mac app. */
  isDenied: z.boolean(),
  siteChoices: z.object({
    isAllSitesOn: z.boolean(),
    enabledHostnames: z.array(z.string()),
    disabledHostnames: z.array(z.string()),
  }),
})

type Settings = z.infer<typeof settingsSchema>

export interface SettingsStore {
  /** The defaults, in which every site is off, while the stored settings are unreadable. */
  getSettings(): Settings
  /** False if the stored settings are damaged or from a later version. */
  isReadable(): boolean
  /** Rejects, and changes nothing, if the stored settings are unreadable or the write fails. */
  updateSettings(changes: Partial<Settings>): Promise<void>
  resetSettings(): Promise<void>
  onChange(listener: () => void): Unsubscribe
}

function createDefaultSettings(): Settings {
  return {
    version: FORMAT_VERSION,
    port: DEFAULT_EXTENSION_PORT,
    token: crypto.randomUUID(),
    isDenied: false,
    siteChoices: { isAllSitesOn: false, enabledHostnames: [], disabledHostnames: [] },
  }
}

export async function openSettingsStore(
  storage: chrome.storage.StorageArea,
): Promise<SettingsStore> {
  const events = createNanoEvents<{ change: () => void }>()
  const writeQueue = new PQueue({ concurrency: 1 })
  const { [STORAGE_KEY]: storedValue } = await storage.get(STORAGE_KEY)
  const parsed = settingsSchema.safeParse(storedValue)
  let settings = parsed.data ?? createDefaultSettings()
  let isReadable = parsed.success

  async function saveSettings(nextSettings: Settings): Promise<void> {
    await storage.set({ [STORAGE_KEY]: nextSettings })
    settings = nextSettings
    isReadable = true
    events.emit('change')
  }

  // The token must be stored before the Mac app sees it.
  if (storedValue === undefined) await saveSettings(settings)

  return {
    getSettings: () => settings,
    isReadable: () => isReadable,
    updateSettings: (changes) =>
      writeQueue.add(() => {
        if (!isReadable) throw new Error('Refusing to overwrite unreadable settings')
        return saveSettings({ ...settings, ...changes })
      }),
    resetSettings: () => saveSettings(createDefaultSettings()),
    onChange: (listener) => events.on('change', listener),
  }
}
