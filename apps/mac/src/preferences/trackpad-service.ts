import { z } from 'zod'
import type { TrackpadState } from '../app/window-state'
import { createDataFile, type DataFile } from '../storage/data-file'
import type { PreferenceReader } from './preference-reader'
import { readTrackpadPreferences } from './trackpad-preferences'

const trackpadFileSchema = z.object({
  formatVersion: z.literal(1),
  alwaysTapToClick: z.boolean(),
})

/** Caches the Mac's trackpad preferences, with the override in trackpad.json applied. */
export class TrackpadService {
  private readonly file: DataFile<z.infer<typeof trackpadFileSchema>>
  private state: TrackpadState

  constructor(
    dataDirectory: string,
    private readonly preferenceReader: PreferenceReader,
  ) {
    this.file = createDataFile(dataDirectory, 'trackpad.json', trackpadFileSchema)
    const stored = this.file.read()
    this.state = this.readState(stored.status === 'loaded' && stored.content.alwaysTapToClick)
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
    this.file.write({ formatVersion: 1, alwaysTapToClick })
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
