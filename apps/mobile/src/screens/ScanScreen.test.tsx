import { formatPairingCode } from '@tellpad/shared/protocol'
import { act, screen } from '@testing-library/react-native'
import { createSamplePayload } from '../../../../dev/fakes/paired-mac'
import { AppDriver } from '../test-support/app-driver'

jest.useFakeTimers()

let app
beforeEach(() => {
  app = new AppDriver()
})

const VALID_CODE = formatPairingCode(
  createSamplePayload({ name: 'Café iMac 🍎', host: '192.0.2.5' }),
)

async function openScan() {
  await app.launchApp()
  await app.pressButton('Pair with Mac')
}

describe('camera permission', () => {
  test('the camera is off while the prompt is open', async () => {
    app.services.camera.setPermission('prompting')
    await openScan()
    expect(screen.getByText('Allow the camera')).toBeVisible()
    expect(app.services.camera.isRunning()).toBe(false)
  })

  test('Open Settings opens the system settings', async () => {
    app.services.camera.setPermission('denied')
    await openScan()
    await app.pressButton('Open Settings')
    expect(app.services.openSystemSettings).toHaveBeenCalledTimes(1)
  })

  test('a permission granted in the system settings starts the camera on return', async () => {
    app.services.camera.setPermission('denied')
    await openScan()
    await app.setAppState('background')
    app.services.camera.setPermission('granted')
    await app.setAppState('active')
    expect(app.services.camera.isRunning()).toBe(true)
  })

  test('returning to the app does not prompt again', async () => {
    app.services.camera.setPermission('denied')
    const requestPermission = jest.spyOn(app.services.camera, 'requestPermission')
    await openScan()
    await app.setAppState('background')
    await app.setAppState('active')
    expect(requestPermission).toHaveBeenCalledTimes(1)
  })
})

describe('with the camera live', () => {
  beforeEach(openScan)

  test('the camera stops in the background and starts again on return', async () => {
    await app.setAppState('background')
    expect(app.services.camera.isRunning()).toBe(false)
    await app.setAppState('active')
    expect(app.services.camera.isRunning()).toBe(true)
  })

  test('the camera stops when the user leaves', async () => {
    await app.pressButton('Back')
    expect(app.services.camera.isRunning()).toBe(false)
  })

  test('a valid code starts connecting to its Mac at its address', async () => {
    await app.scanText(VALID_CODE)
    expect(screen.getByText('Café iMac 🍎')).toBeVisible()
    expect(app.services.macLink.targets).toMatchObject([{ id: 'studio', hostHint: '192.0.2.5' }])
  })

  test('a code read in many frames pairs once', async () => {
    const writeSecret = jest.spyOn(app.services.secretStorage, 'writeSecret')
    await act(async () => {
      for (let frame = 0; frame < 30; frame++) app.services.camera.scanText(VALID_CODE)
    })
    expect(writeSecret).toHaveBeenCalledTimes(1)
  })

  test('scanning continues after an invalid code', async () => {
    await app.scanText('WIFI:S:Home;;')
    await app.scanText(VALID_CODE)
    expect(screen.getByText('Finding your Mac')).toBeVisible()
  })

  test('a code from a newer version asks for an update', async () => {
    await app.scanText(JSON.stringify({ ...createSamplePayload(), v: 2 }))
    expect(screen.getByRole('alert')).toHaveTextContent(/Update Tellpad on this phone/)
  })

  describe.each([
    ['secret', 'secretStorage', 'writeSecret'],
    ['record', 'keyValueStorage', 'setString'],
  ])('when the %s cannot be saved', (_part, storageName, method) => {
    beforeEach(async () => {
      app.services[storageName].failingMethods.add(method)
      await app.scanText(VALID_CODE)
    })

    test('the failure is shown and no Mac is paired', () => {
      expect(screen.getByText('Couldn’t save the key')).toBeVisible()
      expect(app.services.keyValueStorage.listKeys()).toEqual([])
    })

    test('Scan again pairs once the storage works', async () => {
      app.services[storageName].failingMethods.clear()
      await app.pressButton('Scan again')
      await app.scanText(VALID_CODE)
      expect(screen.getByText('Finding your Mac')).toBeVisible()
    })
  })
})

describe('without a camera', () => {
  beforeEach(async () => {
    app.services.camera.setAvailable(false)
    await openScan()
  })

  test('the screen says so', () => {
    expect(screen.getByText('No camera available')).toBeVisible()
  })

  test('Try again starts a camera that has become available', async () => {
    app.services.camera.setAvailable(true)
    await app.pressButton('Try again')
    expect(app.services.camera.isRunning()).toBe(true)
  })
})
