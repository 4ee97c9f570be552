import { concatBytes } from './encoding'

export const GCM_TAG_BYTES = 16

/** AES-256-GCM under one key and IV. It can be called once. */
export type AesGcmOperation = (input: Uint8Array) => Uint8Array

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
  /** The result turns plaintext into ciphertext ‖ tag. */
  createEncryptor(key: Uint8Array, iv: Uint8Array): AesGcmOperation
  /** The result turns ciphertext ‖ tag into plaintext, and throws if the tag is wrong. */
  createDecryptor(key: Uint8Array, iv: Uint8Array): AesGcmOperation
  /** `left` and `right` must have the same length. */
  isEqualInConstantTime(left: Uint8Array, right: Uint8Array): boolean
}

interface StreamCipher {
  update(data: Uint8Array): Uint8Array
  final(): Uint8Array
}

/** The part of `node:crypto` that react-native-quick-crypto also implements. */
interface NodeCryptoApi {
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
    createEncryptor(key, iv) {
      const cipher = api.createCipheriv('aes-256-gcm', key, iv)
      return (plaintext) =>
        concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag())
    },
    createDecryptor(key, iv) {
      const decipher = api.createDecipheriv('aes-256-gcm', key, iv)
      return (encrypted) => {
        decipher.setAuthTag(encrypted.subarray(-GCM_TAG_BYTES))
        const plaintext = decipher.update(encrypted.subarray(0, -GCM_TAG_BYTES))
        // GCM buffers nothing, so final() only verifies the tag.
        decipher.final()
        return plaintext
      }
    },
    isEqualInConstantTime: (left, right) => api.timingSafeEqual(left, right),
  }
}
