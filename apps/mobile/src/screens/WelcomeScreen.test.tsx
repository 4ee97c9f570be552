import { screen } from '@testing-library/react-native'
import { AppDriver } from '../test-support/app-driver'

jest.useFakeTimers()

let app
beforeEach(() => {
  app = new AppDriver()
})

test('the first run lists what Tellpad needs', async () => {
  await app.launchApp()
  expect(screen.getByText('The Tellpad app on your Mac')).toBeVisible()
  expect(screen.getByText('Both on the same Wi-Fi')).toBeVisible()
  expect(screen.getByText('Accessibility allowed on the Mac')).toBeVisible()
})

test('the first run does not ask for the camera', async () => {
  const requestPermission = jest.spyOn(app.services.camera, 'requestPermission')
  await app.launchApp()
  expect(requestPermission).not.toHaveBeenCalled()
})

test('it returns after the last Mac is deleted', async () => {
  await app.launchApp({ name: 'Studio' })
  await app.pressButton('Paired Macs')
  await app.pressSwipeDelete('Studio')
  await app.pressButton('Back')
  expect(screen.getByText('A trackpad that tells you what’s false.')).toBeVisible()
})

test.each([
  ['the only record is damaged', (storage) => storage.setString('mac/studio', '{')],
  ['the storage cannot be listed', (storage) => storage.failingMethods.add('listKeys')],
])('it says so when %s', async (_description, breakStorage) => {
  breakStorage(app.services.keyValueStorage)
  await app.launchApp()
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t read a saved Mac/)
})
