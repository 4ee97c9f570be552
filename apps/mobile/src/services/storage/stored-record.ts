import { parseJson } from '@tellpad/shared/protocol'
import { z } from 'zod'
import type { KeyValueStorage } from '../types'

const FORMAT_VERSION = 1
const BACKUP_KEY_PREFIX = 'unreadable/'

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() })

type ReadResult<Data> = { status: 'ok'; data: Data } | { status: 'missing' | 'unreadable' }

/** The JSON value `{version, data}` under one key. */
export class StoredRecord<Data> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly dataSchema: z.ZodType<Data>,
  ) {}

  /** Never throws. A damaged value, a later format and a storage error are all `unreadable`. */
  readData(): ReadResult<Data> {
    try {
      return this.parseText(this.storage.getString(this.key))
    } catch {
      return { status: 'unreadable' }
    }
  }

  /** Copies an unreadable value to a backup key before replacing it. Throws on a storage error. */
  writeData(data: Data): void {
    const previousText = this.storage.getString(this.key)
    if (previousText && this.parseText(previousText).status === 'unreadable') {
      this.storage.setString(BACKUP_KEY_PREFIX + this.key, previousText)
    }
    this.storage.setString(this.key, JSON.stringify({ version: FORMAT_VERSION, data }))
  }

  private parseText(text: string | undefined): ReadResult<Data> {
    if (text === undefined) return { status: 'missing' }
    const result = this.dataSchema.safeParse(parseJson(text, envelopeSchema)?.data)
    return result.success ? { status: 'ok', data: result.data } : { status: 'unreadable' }
  }
}
