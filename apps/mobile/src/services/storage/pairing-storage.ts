import {
  decodeBase64,
  portSchema,
  secretSchema,
  type PairingPayload,
} from '@tellpad/shared/protocol'
import { z } from 'zod'
import type { KeyValueStorage, SecretStorage } from '../types'
import { StoredRecord } from './stored-record'

const RECORD_KEY_PREFIX = 'mac/'
const SECRET_REF_PREFIX = 'tellpad.mac.'

const pairedMacSchema = z.object({
  id: z.string(),
  name: z.string(),
  serviceName: z.string(),
  hostHint: z.string().nullable(),
  port: portSchema,
  secretRef: z.string(),
  createdAt: z.iso.datetime(),
  lastConnectedAt: z.iso.datetime().nullable(),
})

export type PairedMac = z.infer<typeof pairedMacSchema>

interface StoredPairings {
  macs: PairedMac[]
  /** The ids of the Macs whose records are damaged or come from a later version. */
  unreadableIds: string[]
}

/**
 * Keeps one record and one secret for each paired Mac. A secret is written before its record and
 * deleted after it, so an interruption leaves at worst an orphaned secret.
 */
export class PairingStorage {
  private orphanDeletion: Promise<void> = Promise.resolve()

  constructor(
    private readonly keyValueStorage: KeyValueStorage,
    private readonly secretStorage: SecretStorage,
  ) {}

  /** Throws if the storage cannot list its keys. */
  loadPairings(): StoredPairings {
    const pairings: StoredPairings = { macs: [], unreadableIds: [] }
    for (const key of this.keyValueStorage.listKeys()) {
      if (!key.startsWith(RECORD_KEY_PREFIX)) continue
      const macId = key.slice(RECORD_KEY_PREFIX.length)
      const result = this.getRecord(macId).readData()
      if (result.status === 'ok') pairings.macs.push(result.data)
      else pairings.unreadableIds.push(macId)
    }
    return pairings
  }

  /** For a Mac that is already paired, replaces the secret and keeps the dates. */
  async savePairing(payload: PairingPayload): Promise<PairedMac> {
    // Until its record is written, the new secret would look like an orphan.
    await this.orphanDeletion
    const secretRef = SECRET_REF_PREFIX + payload.id
    await this.secretStorage.writeSecret(secretRef, payload.secret)

    const result = this.getRecord(payload.id).readData()
    const previousMac = result.status === 'ok' ? result.data : undefined
    const mac: PairedMac = {
      id: payload.id,
      name: payload.name,
      serviceName: payload.svc,
      hostHint: payload.host ?? previousMac?.hostHint ?? null,
      port: payload.port,
      secretRef,
      createdAt: previousMac?.createdAt ?? new Date().toISOString(),
      lastConnectedAt: previousMac?.lastConnectedAt ?? null,
    }
    this.saveMac(mac)
    return mac
  }

  saveMac(mac: PairedMac): void {
    this.getRecord(mac.id).writeData(mac)
  }

  /** Resolves null if the secret is missing, undecryptable or malformed. */
  async readSecret(mac: PairedMac): Promise<Uint8Array | null> {
    try {
      return decodeBase64(secretSchema.parse(await this.secretStorage.readSecret(mac.secretRef)))
    } catch {
      return null
    }
  }

  /** If the secret cannot be deleted, restores the record and rejects. */
  async deletePairing(macId: string): Promise<void> {
    const key = RECORD_KEY_PREFIX + macId
    const recordText = this.keyValueStorage.getString(key)
    this.keyValueStorage.removeKey(key)
    try {
      await this.secretStorage.deleteSecret(SECRET_REF_PREFIX + macId)
    } catch (error) {
      if (recordText !== undefined) this.keyValueStorage.setString(key, recordText)
      throw error
    }
  }

  /**
   * Deletes the secrets that have no record, such as those that iOS keeps after an uninstall.
   * Never rejects: after a storage error, the next launch tries again.
   */
  deleteOrphanedSecrets(): Promise<void> {
    this.orphanDeletion = this.findOrphanedSecretRefs()
      .then(async (secretRefs) => {
        for (const secretRef of secretRefs) await this.secretStorage.deleteSecret(secretRef)
      })
      .catch(() => undefined)
    return this.orphanDeletion
  }

  private async findOrphanedSecretRefs(): Promise<string[]> {
    const { macs, unreadableIds } = this.loadPairings()
    // An unreadable record can refer to any secret.
    if (unreadableIds.length > 0) return []
    const usedRefs = new Set(macs.map((mac) => mac.secretRef))
    const storedRefs = await this.secretStorage.listSecretRefs()
    return storedRefs.filter((ref) => ref.startsWith(SECRET_REF_PREFIX) && !usedRefs.has(ref))
  }

  private getRecord(macId: string): StoredRecord<PairedMac> {
    return new StoredRecord(this.keyValueStorage, RECORD_KEY_PREFIX + macId, pairedMacSchema)
  }
}
