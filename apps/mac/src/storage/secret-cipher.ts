/** Encrypts text under a key in the login keychain. Electron's `safeStorage` implements it. */
export interface SecretCipher {
  /** Throws if the keychain is unavailable. */
  encryptString(plaintext: string): Buffer
  /** Throws if the keychain is unavailable or `encrypted` is damaged. */
  decryptString(encrypted: Buffer): string
}
