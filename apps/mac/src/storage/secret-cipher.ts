/** Encrypts text under a key in the login keychain. Electron's `safeStorage` implements it. */
export interface SecretCipher {
  /** False until the process ends, once a keychain prompt has been denied or cancelled. */
  isEncryptionAvailable(): boolean
  /** Throws if the keychain is unavailable. */
  encryptString(plaintext: string): Buffer
  /** Throws if the keychain is unavailable or `encrypted` is damaged. */
  decryptString(encrypted: Buffer): string
}
