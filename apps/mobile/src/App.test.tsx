import { screen } from '@testing-library/react-native'
import { AppDriver } from './test-support/app-driver'

jest.useFakeTimers()

let app
beforeEach(() => {
  app = new AppDriver()
})

test('launch connects to the Mac used last', async () => {
  await app.launchApp(
    { id: 'old', connectedDaysAgo: 9 },
    { id: 'recent', connectedDaysAgo: 2 },
    { id: 'never' },
  )
  expect(app.services.macLink.targets).toMatchObject([{ id: 'recent' }])
})

test('a connection makes its Mac the one used last', async () => {
  await app.launchApp(
    { id: 'old', name: 'Old', connectedDaysAgo: 9 },
    { id: 'recent', connectedDaysAgo: 2 },
  )
  await app.pressButton('Paired Macs')
  await app.pressButton('Old')
  await app.acceptConnection()
  await app.relaunchApp()
  expect(app.services.macLink.targets.map(({ id }) => id)).toEqual(['recent', 'old', 'old'])
})

test('the next launch tries the address of the last connection', async () => {
  await app.launchApp({ host: '192.0.2.1' })
  await app.acceptConnection({ host: '192.0.2.99', port: 50_000 })
  await app.relaunchApp()
  expect(app.services.macLink.targets.at(-1)).toMatchObject({
    hostHint: '192.0.2.99',
    port: 50_000,
  })
})

test('a rejected handshake changes neither the record nor the secret', async () => {
  await app.launchApp({})
  const { keyValueStorage, secretStorage } = app.services
  const expectedEntries = [...keyValueStorage.values, ...secretStorage.secrets]
  await app.setLinkState('handshaking')
  await app.setLinkState('failed', 'authRejected')
  expect([...keyValueStorage.values, ...secretStorage.secrets]).toEqual(expectedEntries)
})

test('launch deletes the secrets that an earlier installation left', async () => {
  await app.launchApp({})
  app.services.keyValueStorage.values.clear()
  await app.relaunchApp()
  expect(app.services.secretStorage.secrets.size).toBe(0)
})

test('unmounting the app closes the link', async () => {
  await app.openTrackpad()
  await screen.unmountAsync()
  expect(app.services.macLink.state).toBe('idle')
})
