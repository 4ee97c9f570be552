import { mockNativeModule } from './test-support/native-modules'

const entries = new Map()
const nativeModule = mockNativeModule('RNKeychainManager', {
  setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
    // As in KeychainModule.kt.
    if (!username) throw new Error('username is empty')
    entries.set(service, { service, username, password })
    return { service }
  }),
  getGenericPasswordForOptions: jest.fn(async ({ service }) => entries.get(service) ?? false),
  resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
  getAllGenericPasswordServices: async () => [...entries.keys()],
})
const { secretStorage } = jest.requireActual('./keychain')

beforeEach(() => entries.clear())

test('keeps one secret for each secretRef', async () => {
  await secretStorage.writeSecret('ref-1', 'AAAA')
  await secretStorage.writeSecret('ref-2', 'BBBB')
  expect(await secretStorage.readSecret('ref-1')).toBe('AAAA')
})

test('stores a secret for this device only, with no biometric prompt', async () => {
  await secretStorage.writeSecret('ref-1', 'AAAA')
  expect(nativeModule.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  })
})

test('a write that resolves false rejects', async () => {
  nativeModule.setGenericPasswordForOptions.mockResolvedValueOnce(false)
  await expect(secretStorage.writeSecret('ref-1', 'AAAA')).rejects.toThrow('ref-1')
})

test('a missing secret resolves null', async () => {
  expect(await secretStorage.readSecret('ref-1')).toBeNull()
})

test('an undecryptable secret rejects', async () => {
  nativeModule.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'))
  await expect(secretStorage.readSecret('ref-1')).rejects.toThrow('E_CRYPTO_FAILED')
})

test('a deleted secret is no longer listed', async () => {
  await secretStorage.writeSecret('ref-1', 'AAAA')
  await secretStorage.writeSecret('ref-2', 'BBBB')
  await secretStorage.deleteSecret('ref-1')
  expect(await secretStorage.listSecretRefs()).toEqual(['ref-2'])
})
