import { parsePairingCode } from '@tellpad/shared/protocol'
import { FakeMacPlatform } from '../../../../../dev/fakes/mac-platform'
import { connectRawPhone } from '../../../../../dev/fakes/raw-phone'
import { createTemporaryDirectory } from '../../../../../dev/test-support/temporary-directory'
import { startMacApp } from '../mac-app'

/** Gives each test a fake Mac and Jest's fake clock. `launchApp` starts the real app on them. */
export function setUpApp() {
  const mac = {
    /** Quits the app first if it is running. */
    async launchApp() {
      await mac.app?.stop()
      mac.app = await startMacApp(mac.platform)
    },
    getState: () => mac.app.windowApi.getState(),
    getPairingState: async () => (await mac.getState()).pairing,
    sendCommand: (type, fields) => mac.app.windowApi.sendCommand({ type, ...fields }),
    /** Shows the QR code and returns its payload. */
    async scanCode() {
      await mac.sendCommand('setPairingCodeVisible', { isVisible: true })
      return parsePairingCode((await mac.getPairingState()).pairingCode).payload
    },
    pairPhone: async () => connectRawPhone(await mac.scanCode()),
    /** Returns a mock function that receives the platform's `eventName` events. */
    recordEvents(eventName) {
      const listener = jest.fn()
      mac.platform.events.on(eventName, listener)
      return listener
    },
  }

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
    mac.platform = new FakeMacPlatform(createTemporaryDirectory())
    mac.app = null
  })

  afterEach(async () => {
    await mac.app?.stop()
    jest.useRealTimers()
    jest.restoreAllMocks()
  })

  return mac
}
