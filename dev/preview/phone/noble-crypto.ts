import { gcm } from '@noble/ciphers/aes.js'
import { equalBytes, randomBytes } from '@noble/ciphers/utils.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import type { CryptoProvider } from '@tellpad/shared/protocol'

/** The browser's own crypto is asynchronous, and the protocol needs synchronous calls. */
export const nobleCrypto: CryptoProvider = {
  generateRandomBytes: randomBytes,
  computeHmacSha256: (key, data) => hmac(sha256, key, data),
  deriveHkdfSha256: (key, salt, info, byteCount) => hkdf(sha256, key, salt, info, byteCount),
  createEncryptor: (key, iv) => (plaintext) => gcm(key, iv).encrypt(plaintext),
  createDecryptor: (key, iv) => (encrypted) => gcm(key, iv).decrypt(encrypted),
  isEqualInConstantTime: equalBytes,
}
