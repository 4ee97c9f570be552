import { randomBytes, randomUUID } from 'node:crypto'
import { portSchema, SECRET_BYTES, secretSchema } from '@tellpad/shared/protocol'
import { z } from 'zod'
import { createDataFile, type DataFile } from '../storage/data-file'
import type { ReadResult } from '../storage/json-file'
import type { SecretCipher } from '../storage/secret-cipher'

const pairingFileSchema = z.object({
  formatVersion: z.literal(1),
  id: z.uuid(),
  port: portSchema.nullable(),
  hasPairedPhone: z.boolean(),
  encryptedSecret: z.string(),
})

export interface Pairing {
  id: string
  /** Null until the server first listens. */
  port: number | null
  hasPairedPhone: boolean
  /** Base64, as in the QR code. */
  secret: string
}

/** Reads and writes pairing.json. */
export class PairingStore {
  private readonly file: DataFile<z.infer<typeof pairingFileSchema>>

  constructor(
    dataDirectory: string,
    private readonly secretCipher: SecretCipher,
  ) {
    this.file = createDataFile(dataDirectory, 'pairing.json', pairingFileSchema)
  }

  loadPairing(): ReadResult<Pairing> {
    const stored = this.file.read()
    if (stored.status !== 'loaded') return stored

    const { id, port, hasPairedPhone, encryptedSecret } = stored.content
    try {
      const plaintext = this.secretCipher.decryptString(Buffer.from(encryptedSecret, 'base64'))
      const secret = secretSchema.parse(plaintext)
      return { status: 'loaded', content: { id, port, hasPairedPhone, secret } }
    } catch {
      return { status: 'unreadable' }
    }
  }

  /** Throws if the keychain is unavailable or the file cannot be written. */
  savePairing({ secret, ...fields }: Pairing): void {
    const encryptedSecret = this.secretCipher.encryptString(secret).toString('base64')
    this.file.write({ formatVersion: 1, ...fields, encryptedSecret })
  }

  /**
   * Saves and returns a pairing with a new secret. It keeps the stored id and port if they are
   * readable, so that a phone's next scan replaces its record of this Mac instead of adding one.
   */
  createPairing(): Pairing {
    const stored = this.file.read()
    const { id, port } =
      stored.status === 'loaded' ? stored.content : { id: randomUUID(), port: null }
    const secret = randomBytes(SECRET_BYTES).toString('base64')
    const pairing = { id, port, hasPairedPhone: false, secret }
    this.savePairing(pairing)
    return pairing
  }
}
