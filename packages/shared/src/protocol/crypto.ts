import { concatBytes } from './encoding'

export const GCM_TAG_BYTES = 16

/** The primitives that the protocol needs. All of them are synchronous. */
export interface CryptoProvider {
  generateRandomBytes(byteCount: number): Uint8Array
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array
  deriveHkdfSha256(
    key: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    byteCount: number,
  ): Uint8Array
  /** Returns ciphertext ‖ tag. */
  encryptAesGcm(key: Uint8Array, iv: Uint8Array, plaintext: Uint8Array): Uint8Array
  /** Takes ciphertext ‖ tag, and throws if the tag is wrong. */
  decryptAesGcm(key: Uint8Array, iv: Uint8Array, encrypted: Uint8Array): Uint8Array
  /** `left` and `right` must have the same length. */
  isEqualInConstantTime(left: Uint8Array, right: Uint8Array): boolean
}

interface StreamCipher {
  update(data: Uint8Array): Uint8Array
  final(): Uint8Array
}

/** The part of `node:crypto` that react-native-quick-crypto also implements. */
export interface NodeCryptoApi {
  randomBytes(byteCount: number): Uint8Array
  createHmac(
    algorithm: 'sha256',
    key: Uint8Array,
  ): { update(data: Uint8Array): { digest(): Uint8Array } }
  hkdfSync(
    digest: 'sha256',
    key: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    byteCount: number,
  ): ArrayBuffer | Uint8Array
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): StreamCipher & { getAuthTag(): Uint8Array }
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): StreamCipher & { setAuthTag(tag: Uint8Array): unknown }
  timingSafeEqual(left: Uint8Array, right: Uint8Array): boolean
}

export function createCryptoProvider(api: NodeCryptoApi): CryptoProvider {
  return {
    generateRandomBytes: (byteCount) => api.randomBytes(byteCount),
    computeHmacSha256: (key, data) => api.createHmac('sha256', key).update(data).digest(),
    deriveHkdfSha256: (key, salt, info, byteCount) =>
      new Uint8Array(api.hkdfSync('sha256', key, salt, info, byteCount)),
    encryptAesGcm(key, iv, plaintext) {
      const cipher = api.createCipheriv('aes-256-gcm', key, iv)
      return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag())
    },
    decryptAesGcm(key, iv, encrypted) {
      const decipher = api.createDecipheriv('aes-256-gcm', key, iv)
      decipher.setAuthTag(encrypted.subarray(-GCM_TAG_BYTES))
      const plaintext = decipher.update(encrypted.subarray(0, -GCM_TAG_BYTES))
      // GCM buffers nothing, so final() only verifies the tag.
      decipher.final()
      return plaintext
    },
    isEqualInConstantTime: (left, right) => api.timingSafeEqual(left, right),
  }
}
