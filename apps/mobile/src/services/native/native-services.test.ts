import { Linking } from 'react-native'
import { flushPromises, mockNativeModule } from './test-support/native-modules'

jest.mock('react-native-nitro-modules', () => jest.requireActual('./test-support/nitro-crypto'))
for (const name of ['QuickBase64', 'RNKeychainManager', 'ReactNativeKCKeepAwake']) {
  mockNativeModule(name, {})
}
mockNativeModule('RNHapticFeedback', { isSupported: () => true })
mockNativeModule('RNCNetInfo', {
  configure: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
})
const tcpSockets = mockNativeModule('TcpSockets', { connect: jest.fn(), destroy: jest.fn() })
const zeroconf = mockNativeModule('RNZeroconf', { scan: jest.fn(), stop: jest.fn() })
const { createNativeServices } = jest.requireActual('./native-services')

beforeEach(() => jest.clearAllMocks())

test('creating the services starts no network activity, so iOS shows no prompt', async () => {
  createNativeServices()
  await flushPromises()
  expect(tcpSockets.connect).not.toHaveBeenCalled()
  expect(zeroconf.scan).not.toHaveBeenCalled()
})

test('the link connects to hostHint and browses through the native modules', async () => {
  const { macLink } = createNativeServices()
  await flushPromises()
  macLink.connect({
    id: 'mac-1',
    secret: new Uint8Array(32),
    serviceName: 'Studio MacBook Air',
    hostHint: '127.0.0.1',
    port: 4000,
  })
  await flushPromises()
  macLink.close()
  expect(tcpSockets.connect.mock.lastCall.slice(1, 3)).toEqual(['127.0.0.1', 4000])
  expect(zeroconf.scan).toHaveBeenCalledTimes(1)
})

test("openSystemSettings opens the app's page in the system settings", () => {
  createNativeServices().openSystemSettings()
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})
