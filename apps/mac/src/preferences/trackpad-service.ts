import { renameSync } from 'node:fs'
import { join } from 'node:path'
import { z } from 'zod'
import type { TrackpadState } from '../app/window-state'
import { readJsonFile, writeJsonFile } from '../storage/json-file'
import type { PreferenceReader } from './preference-reader'
import { readTrackpadPreferences } from './trackpad-preferences'

const trackpadFileSchema = z.object({
  formatVersion: z.literal(1),
  alwaysTapToClick: z.boolean(),
})

/** Caches the Mac's trackpad preferences, with the override in trackpad.json applied. */
export class TrackpadService {
  private readonly filePath: string
  private state: TrackpadState

  constructor(
    dataDirectory: string,
    private readonly preferenceReader: PreferenceReader,
  ) {
    this.filePath = join(dataDirectory, 'trackpad.json')
    const file = readJsonFile(this.filePath, trackpadFileSchema)
    this.state = this.readState(file.status === 'loaded' && file.content.alwaysTapToClick)
  }

  /** Does no I/O, so the touch path can call it. */
  getState(): TrackpadState {
    return this.state
  }

  refreshPreferences(): void {
    this.state = this.readState(this.state.alwaysTapToClick)
  }

  /** If the save fails, it throws and changes nothing. */
  setAlwaysTapToClick(alwaysTapToClick: boolean): void {
    // A damaged file, or one from a later version, is kept under another name.
    if (readJsonFile(this.filePath, trackpadFileSchema).status === 'unreadable') {
      renameSync(this.filePath, `${this.filePath}.unreadable`)
    }
    writeJsonFile(this.filePath, { formatVersion: 1, alwaysTapToClick })
    this.state = this.readState(alwaysTapToClick)
  }

  private readState(alwaysTapToClick: boolean): TrackpadState {
    const { settings, source } = readTrackpadPreferences(this.preferenceReader)
    return {
      settings: { ...settings, tapToClick: settings.tapToClick || alwaysTapToClick },
      source,
      macTapToClick: settings.tapToClick,
      alwaysTapToClick,
    }
  }
}
