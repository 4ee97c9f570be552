import { FakeKeyValueStorage } from '../../../../../dev/fakes/key-value-storage'
import { FakeSecretStorage } from '../../../../../dev/fakes/secret-storage'
import { PairingStorage } from './pairing-storage'
import {
  createIntroductionRecord,
  createSettingsRecord,
  DEFAULT_SETTINGS,
} from './settings-records'
import fixture from './test-support/stored-data-v1.json'

let storage
beforeEach(() => {
  storage = new FakeKeyValueStorage()
})

describe('format version 1', () => {
  let pairingStorage
  beforeEach(() => {
    const secretStorage = new FakeSecretStorage()
    for (const [key, value] of Object.entries(fixture.values)) storage.setString(key, value)
    for (const [ref, secret] of Object.entries(fixture.secrets))
      secretStorage.secrets.set(ref, secret)
    pairingStorage = new PairingStorage(storage, secretStorage)
  })

  test('a paired Mac opens', () => {
    expect(pairingStorage.loadPairings()).toMatchObject({
      macs: [{ name: 'Café iMac 🍎', hostHint: '192.0.2.7', port: 47_800 }],
      unreadableIds: [],
    })
  })

  test('a secret opens', async () => {
    const secret = await pairingStorage.readSecret(pairingStorage.loadPairings().macs[0])
    expect([...secret]).toEqual([...Array(32).keys()])
  })

  test('the settings open', () => {
    expect(createSettingsRecord(storage).readData().data).toEqual({
      clickStrength: 'strong',
      gestureConfirm: false,
      vibrateOnCorrect: true,
      factAlerts: false,
      showZoneGuides: false,
    })
  })

  test('the introduction record opens', () => {
    expect(createIntroductionRecord(storage).readData().data).toEqual({ isDismissed: true })
  })
})

describe.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a missing field', '{"version":1,"data":{}}'],
  ['a later format version', JSON.stringify({ version: 2, data: DEFAULT_SETTINGS })],
])('a value with %s', (_description, text) => {
  beforeEach(() => storage.setString('settings', text))

  test('is unreadable', () => {
    expect(createSettingsRecord(storage).readData()).toEqual({ status: 'unreadable' })
  })

  test('is backed up before it is replaced', () => {
    createSettingsRecord(storage).writeData(DEFAULT_SETTINGS)
    expect(storage.getString('unreadable/settings')).toBe(text)
  })
})

test('a value that the device refuses to read is not replaced', () => {
  storage.setString('settings', 'original')
  storage.failingMethods.add('getString')
  expect(() => createSettingsRecord(storage).writeData(DEFAULT_SETTINGS)).toThrow()
  expect(storage.values.get('settings')).toBe('original')
})
