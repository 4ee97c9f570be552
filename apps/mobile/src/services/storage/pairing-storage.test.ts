import { encodeBase64 } from '@tellpad/shared/protocol'
import { FakeKeyValueStorage } from '../../../../../dev/fakes/key-value-storage'
import { createSamplePayload } from '../../../../../dev/fakes/paired-mac'
import { FakeSecretStorage } from '../../../../../dev/fakes/secret-storage'
import { PairingStorage } from './pairing-storage'

const STUDIO = createSamplePayload({ host: '192.0.2.1' })
const OFFICE = createSamplePayload({ id: 'office' })
const NEW_SECRET = encodeBase64(new Uint8Array(32).fill(9))

let keyValueStorage, secretStorage, storage, studioMac
beforeEach(async () => {
  keyValueStorage = new FakeKeyValueStorage()
  secretStorage = new FakeSecretStorage()
  storage = new PairingStorage(keyValueStorage, secretStorage)
  studioMac = await storage.savePairing(STUDIO)
})

test('the secret is not in the unencrypted storage', () => {
  expect([...keyValueStorage.values.values()].join()).not.toContain(STUDIO.secret)
})

test('pairing a Mac again replaces its secret', async () => {
  await storage.savePairing({ ...STUDIO, secret: NEW_SECRET })
  expect([...secretStorage.secrets.values()]).toEqual([NEW_SECRET])
})

test('pairing a Mac again updates its name and keeps its dates', async () => {
  const dates = {
    createdAt: '2026-01-01T00:00:00.000Z',
    lastConnectedAt: '2026-02-01T00:00:00.000Z',
  }
  storage.saveMac({ ...studioMac, ...dates })
  await storage.savePairing({ ...STUDIO, name: 'Renamed' })
  expect(storage.loadPairings().macs).toMatchObject([{ name: 'Renamed', ...dates }])
})

test('an unreadable record hides no other record', () => {
  keyValueStorage.setString('mac/office', '{')
  expect(storage.loadPairings()).toEqual({ macs: [studioMac], unreadableIds: ['office'] })
})

test.each([
  ['missing', () => secretStorage.secrets.clear()],
  ['undecryptable', () => secretStorage.failingMethods.add('readSecret')],
  ['too short', () => secretStorage.secrets.set(studioMac.secretRef, 'AAAA')],
])('a secret that is %s reads as null', async (_description, damageSecret) => {
  damageSecret()
  expect(await storage.readSecret(studioMac)).toBeNull()
})

test.each([
  ['record', () => keyValueStorage.failingMethods.add('removeKey')],
  ['secret', () => secretStorage.failingMethods.add('deleteSecret')],
])('a pairing whose %s cannot be deleted stays complete', async (_part, breakStorage) => {
  breakStorage()
  await expect(storage.deletePairing(STUDIO.id)).rejects.toThrow()
  expect(storage.loadPairings().macs).toEqual([studioMac])
  expect(await storage.readSecret(studioMac)).not.toBeNull()
})

describe('deleteOrphanedSecrets', () => {
  const ORPHAN_REF = 'tellpad.mac.office'
  beforeEach(() => void secretStorage.secrets.set(ORPHAN_REF, NEW_SECRET))

  test('deletes only the secrets that have no record', async () => {
    await storage.deleteOrphanedSecrets()
    expect([...secretStorage.secrets.keys()]).toEqual([studioMac.secretRef])
  })

  test('keeps an entry that is not a pairing secret', async () => {
    secretStorage.secrets.set('unrelated', 'value')
    await storage.deleteOrphanedSecrets()
    expect(secretStorage.secrets.has('unrelated')).toBe(true)
  })

  test.each([
    ['a record is damaged', () => keyValueStorage.setString('mac/other', '{')],
    ['the records cannot be read', () => keyValueStorage.failingMethods.add('getString')],
    ['the records cannot be listed', () => keyValueStorage.failingMethods.add('listKeys')],
  ])('deletes nothing if %s', async (_description, breakStorage) => {
    breakStorage()
    await storage.deleteOrphanedSecrets()
    expect(secretStorage.secrets.size).toBe(2)
  })

  test('keeps the secret of a Mac that is paired while it runs', async () => {
    const [, mac] = await Promise.all([
      storage.deleteOrphanedSecrets(),
      storage.savePairing(OFFICE),
    ])
    expect(await storage.readSecret(mac)).not.toBeNull()
  })
})

describe('when the app is killed after any storage step', () => {
  /** Returns, for each write that `operation` makes, the storage that the next launch would find. */
  async function collectSnapshots(operation) {
    const snapshots = []
    function takeSnapshot() {
      snapshots.push(
        new PairingStorage(
          Object.assign(new FakeKeyValueStorage(), { values: new Map(keyValueStorage.values) }),
          Object.assign(new FakeSecretStorage(), { secrets: new Map(secretStorage.secrets) }),
        ),
      )
    }
    for (const map of [keyValueStorage.values, secretStorage.secrets]) {
      for (const method of ['set', 'delete']) {
        map[method] = (...parameters) => {
          Map.prototype[method].apply(map, parameters)
          takeSnapshot()
        }
      }
    }
    await operation()
    return snapshots
  }

  test.each([
    ['pairing a new Mac', () => storage.savePairing(createSamplePayload({ id: 'new' }))],
    ['pairing a Mac again', () => storage.savePairing({ ...STUDIO, secret: NEW_SECRET })],
    ['deleting another Mac', () => storage.deletePairing(OFFICE.id)],
  ])('%s loses no pairing and leaves no record without a secret', async (_name, operation) => {
    await storage.savePairing(OFFICE)
    const snapshots = await collectSnapshots(operation)
    expect(snapshots).toHaveLength(2)

    for (const snapshot of snapshots) {
      await snapshot.deleteOrphanedSecrets()
      const { macs } = snapshot.loadPairings()
      expect(macs.map((mac) => mac.id)).toContain(STUDIO.id)
      for (const mac of macs) expect(await snapshot.readSecret(mac)).not.toBeNull()
    }
  })
})
