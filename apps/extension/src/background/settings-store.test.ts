import { openSettingsStore } from './settings-store'
import { createStorage } from './test-support/fake-storage'
import settingsV1 from './test-support/settings-v1.json'

test('opens settings of format version 1', async () => {
  const store = await openSettingsStore(createStorage(settingsV1))
  expect(store.getSettings()).toEqual(settingsV1)
})

test('generates the token once', async () => {
  const storage = createStorage()
  const { token } = (await openSettingsStore(storage)).getSettings()
  expect((await openSettingsStore(storage)).getSettings().token).toBe(token)
})

test('keeps both of two concurrent updates', async () => {
  const storage = createStorage(settingsV1)
  const store = await openSettingsStore(storage)
  await Promise.all([
    store.updateSettings({ port: 5000 }),
    store.updateSettings({ isDenied: true }),
  ])
  expect(storage.items.settings).toMatchObject({ port: 5000, isDenied: true })
})

test('changes nothing if the write fails', async () => {
  const set = () => Promise.reject(new Error('Disk full'))
  const store = await openSettingsStore({ ...createStorage(settingsV1), set })
  await expect(store.updateSettings({ port: 5000 })).rejects.toThrow('Disk full')
  expect(store.getSettings()).toEqual(settingsV1)
})

describe.each([
  ['damaged', { ...settingsV1, siteChoices: 7 }],
  ['from a later version', { ...settingsV1, version: 2 }],
])('settings that are %s', (_, settings) => {
  test('turn no site on', async () => {
    const store = await openSettingsStore(createStorage(settings))
    expect(store.getSettings().siteChoices).toMatchObject({
      isAllSitesOn: false,
      enabledHostnames: [],
    })
  })

  test('are not overwritten by an update', async () => {
    const storage = createStorage(settings)
    const store = await openSettingsStore(storage)
    await expect(store.updateSettings({ port: 5000 })).rejects.toThrow('unreadable')
    expect(storage.items.settings).toBe(settings)
  })

  test('are readable after a reset', async () => {
    const storage = createStorage(settings)
    await (await openSettingsStore(storage)).resetSettings()
    expect((await openSettingsStore(storage)).isReadable()).toBe(true)
  })
})
