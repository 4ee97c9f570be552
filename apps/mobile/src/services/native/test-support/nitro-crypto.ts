// The native objects of react-native-quick-crypto, over node:crypto. Like the C++ ones, they
// read a whole ArrayBuffer, so a view that the library passes without slicing gives a wrong result.
import crypto from 'node:crypto'

const toArrayBuffer = (bytes) => new Uint8Array(bytes).buffer
const toBytes = (arrayBuffer) => new Uint8Array(arrayBuffer)

function createNativeCipher({ isCipher, cipherType, cipherKey, iv }) {
  const createCipher = isCipher ? crypto.createCipheriv : crypto.createDecipheriv
  const cipher = createCipher(cipherType, toBytes(cipherKey), toBytes(iv))
  return {
    update: (data) => toArrayBuffer(cipher.update(toBytes(data))),
    final: () => toArrayBuffer(cipher.final()),
    getAuthTag: () => toArrayBuffer(cipher.getAuthTag()),
    setAuthTag: (tag) => Boolean(cipher.setAuthTag(toBytes(tag))),
  }
}

function createNativeHmac() {
  let hmac
  return {
    createHmac: (algorithm, key) => (hmac = crypto.createHmac(algorithm, toBytes(key))),
    update: (data) => hmac.update(toBytes(data)),
    digest: () => toArrayBuffer(hmac.digest()),
  }
}

const FACTORIES = {
  Cipher: () => ({ getCipherInfo: (name) => crypto.getCipherInfo(name) }),
  CipherFactory: () => ({ createCipher: createNativeCipher }),
  Hash: () => ({}),
  Hmac: createNativeHmac,
  Hkdf: () => ({
    deriveKeySync: (digest, key, salt, info, byteCount) =>
      crypto.hkdfSync(digest, toBytes(key), toBytes(salt), toBytes(info), byteCount),
  }),
  Random: () => ({ randomFillSync: crypto.randomFillSync }),
  Utils: () => ({ timingSafeEqual: crypto.timingSafeEqual }),
}

export const NitroModules = { createHybridObject: (name) => FACTORIES[name]() }
