import nodeCrypto from 'node:crypto'
import { createCryptoProvider } from '@tellpad/shared/protocol'
import { mockNativeModule } from './test-support/native-modules'

jest.mock('react-native-nitro-modules', () => jest.requireActual('./test-support/nitro-crypto'))
mockNativeModule('QuickBase64', {})
const { cryptoProvider: phoneCrypto } = jest.requireActual('./quick-crypto')
const macCrypto = createCryptoProvider(nodeCrypto)

// Views with a byte offset, as the frame decoder produces.
const BYTES = Uint8Array.from({ length: 128 }, (_, index) => index)
const KEY = BYTES.subarray(1, 33)
const IV = BYTES.subarray(33, 45)
const DATA = BYTES.subarray(45, 100)

test.each([
  ['computeHmacSha256', [KEY, DATA]],
  ['deriveHkdfSha256', [KEY, IV, DATA, 32]],
])('%s gives the same bytes as on the Mac', (method, parameters) => {
  expect([...phoneCrypto[method](...parameters)]).toEqual([...macCrypto[method](...parameters)])
})

test('encrypts to the same bytes as on the Mac', () => {
  const expected = macCrypto.createEncryptor(KEY, IV)(DATA)
  expect([...phoneCrypto.createEncryptor(KEY, IV)(DATA)]).toEqual([...expected])
})

test('decrypts what the Mac encrypted', () => {
  const encrypted = macCrypto.createEncryptor(KEY, IV)(DATA)
  expect([...phoneCrypto.createDecryptor(KEY, IV)(encrypted)]).toEqual([...DATA])
})

test('an altered tag throws', () => {
  const encrypted = macCrypto.createEncryptor(KEY, IV)(DATA)
  encrypted[encrypted.length - 1] ^= 1
  expect(() => phoneCrypto.createDecryptor(KEY, IV)(encrypted)).toThrow('unable to authenticate')
})

test('compares views of one buffer by their own bytes', () => {
  expect(phoneCrypto.isEqualInConstantTime(KEY, Uint8Array.from(KEY))).toBe(true)
  expect(phoneCrypto.isEqualInConstantTime(KEY, BYTES.subarray(2, 34))).toBe(false)
})

test('generates a different nonce each time', () => {
  const nonce = phoneCrypto.generateRandomBytes(16)
  expect(nonce).toHaveLength(16)
  expect([...phoneCrypto.generateRandomBytes(16)]).not.toEqual([...nonce])
})
