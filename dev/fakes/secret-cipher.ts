import type { SecretCipher } from '../../apps/mac/src/storage/secret-cipher'

const PREFIX = 'fake-cipher:'

/** Reverses the bytes, so that stored text differs from plaintext. It protects nothing. */
export class FakeSecretCipher implements SecretCipher {
  /** False simulates a locked keychain or a denied keychain prompt. */
  isAvailable = true

  isEncryptionAvailable(): boolean {
    return this.isAvailable
  }

  encryptString(plaintext: string): Buffer {
    this.assertAvailable()
    return Buffer.from(PREFIX + plaintext).reverse()
  }

  decryptString(encrypted: Buffer): string {
    this.assertAvailable()
    const text = Buffer.from(encrypted).reverse().toString()
    if (!text.startsWith(PREFIX)) throw new Error('encrypted is not output of encryptString')
    return text.slice(PREFIX.length)
  }

  private assertAvailable(): void {
    if (!this.isAvailable) throw new Error('The keychain is unavailable: isAvailable is false')
  }
}
