import { z } from 'zod'
import { dailyLimitSchema } from '../commands'
import { createDataFile, type DataFile } from '../../storage/data-file'

const settingsSchema = z.object({
  formatVersion: z.literal(1),
  checkAhead: z.boolean(),
  dailyLimit: dailyLimitSchema,
})

type Settings = z.infer<typeof settingsSchema>

const FALLBACK_SETTINGS: Record<'missing' | 'unreadable', Settings> = {
  missing: { formatVersion: 1, checkAhead: true, dailyLimit: 200 },
  // The stored limit is unknown, and only the minimum is certain not to exceed it.
  unreadable: { formatVersion: 1, checkAhead: false, dailyLimit: 1 },
}

export class SettingsStore {
  private readonly file: DataFile<Settings>
  private settings: Settings

  constructor(
    dataDirectory: string,
    private readonly onChange: () => void,
  ) {
    this.file = createDataFile(dataDirectory, 'fact-check-settings.json', settingsSchema)
    const result = this.file.read()
    this.settings = result.status === 'loaded' ? result.content : FALLBACK_SETTINGS[result.status]
  }

  getSettings(): Settings {
    return this.settings
  }

  /** Throws, and changes nothing, if the file cannot be written. */
  updateSettings(changes: Partial<Settings>): void {
    const settings = { ...this.settings, ...changes }
    this.file.write(settings)
    this.settings = settings
    this.onChange()
  }
}
