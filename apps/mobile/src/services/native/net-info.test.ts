import { AppState, DeviceEventEmitter, Platform } from 'react-native'
import { flushPromises, mockNativeModule } from './test-support/native-modules'

const device = { defaultRoute: 'wifi', wifiAddress: undefined }

// As in ConnectivityReceiver.java, `type` is the requested interface even if that is down.
function getNativeState(type = device.defaultRoute) {
  const details = type === 'wifi' ? { ipAddress: device.wifiAddress } : {}
  return { type, isConnected: device.defaultRoute !== 'none', details }
}

mockNativeModule('RNCNetInfo', {
  configure: jest.fn(),
  getCurrentState: async (requestedInterface) => getNativeState(requestedInterface),
})
const { NetworkMonitor } = jest.requireActual('./net-info')

async function createMonitor({ os = 'ios', defaultRoute, wifiAddress }) {
  jest.replaceProperty(Platform, 'OS', os)
  Object.assign(device, { defaultRoute, wifiAddress })
  const monitor = new NetworkMonitor()
  await flushPromises()
  return monitor
}

function changeDefaultRoute(defaultRoute) {
  device.defaultRoute = defaultRoute
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNativeState())
}

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 })
})

test('makes no reachability request on iOS', async () => {
  await createMonitor({ defaultRoute: 'wifi' })
  changeDefaultRoute('cellular')
  expect(fetch).not.toHaveBeenCalled()
})

test.each([
  ['wifi', 'wifi'],
  ['ethernet', 'wifi'],
  ['cellular', 'other'],
  ['vpn', 'other'],
  ['none', 'none'],
  ['unknown', 'unknown'],
])('default route %s is network type %s', async (defaultRoute, expectedType) => {
  const monitor = await createMonitor({ defaultRoute })
  expect(monitor.getValue()).toBe(expectedType)
})

test('notifies a listener only when the network type changes', async () => {
  const monitor = await createMonitor({ defaultRoute: 'wifi' })
  const listener = jest.fn()
  monitor.onChange(listener)
  for (const defaultRoute of ['wifi', 'none', 'none', 'wifi']) changeDefaultRoute(defaultRoute)
  expect(listener.mock.calls).toEqual([['none'], ['wifi']])
})

test('reads the network type again on return to the foreground', async () => {
  const monitor = await createMonitor({ defaultRoute: 'none' })
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall
  device.defaultRoute = 'wifi'
  handleAppStateChange('active')
  await flushPromises()
  expect(monitor.getValue()).toBe('wifi')
})

test.each([
  ['android', 'cellular', '192.168.1.20', true],
  ['android', 'cellular', undefined, false],
  ['android', 'wifi', '192.168.1.20', false],
  ['ios', 'cellular', '192.168.1.20', false],
])(
  'on %s over %s with Wi-Fi address %s, shouldBindToWifi is %s',
  async (os, defaultRoute, wifiAddress, expected) => {
    const monitor = await createMonitor({ os, defaultRoute, wifiAddress })
    expect(await monitor.shouldBindToWifi()).toBe(expected)
  },
)

test('shouldBindToWifi stays true after the process was bound', async () => {
  const monitor = await createMonitor({
    os: 'android',
    defaultRoute: 'cellular',
    wifiAddress: '192.168.1.20',
  })
  await monitor.shouldBindToWifi()
  changeDefaultRoute('wifi')
  expect(await monitor.shouldBindToWifi()).toBe(true)
})
