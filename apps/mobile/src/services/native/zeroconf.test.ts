import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native'
import { mockNativeModule } from './test-support/native-modules'

const NATIVE_SERVICE = {
  name: 'Studio MacBook Air',
  port: 4000,
  addresses: ['192.168.1.10'],
  txt: { id: 'mac-1' },
}

const nativeModule = mockNativeModule('RNZeroconf', {
  scan: jest.fn(),
  stop: jest.fn(),
  checkLocalNetworkAccess: jest.fn(),
})
const { discovery } = jest.requireActual('./zeroconf')

function startBrowsing() {
  const services = []
  const stopBrowsing = discovery.browseServices((service) => services.push(service))
  const [scanId] = nativeModule.scan.mock.lastCall
  const resolveService = (fields) =>
    DeviceEventEmitter.emit('RNZeroconfResolved', { ...NATIVE_SERVICE, scanId, ...fields })
  return { services, scanId, stopBrowsing, resolveService }
}

afterEach(() => {
  jest.restoreAllMocks()
  DeviceEventEmitter.removeAllListeners()
})

describe('browseServices', () => {
  test.each([
    ['ios', ['tellpad', 'tcp', 'local.']],
    ['android', ['tellpad', 'tcp', 'local.', 'DNSSD']],
  ])('on %s, scans with %j', (os, expectedArguments) => {
    jest.replaceProperty(Platform, 'OS', os)
    startBrowsing()
    expect(nativeModule.scan.mock.lastCall.slice(1, -1)).toEqual(expectedArguments)
  })

  test('reports a resolved service with its TXT id', () => {
    const { services, resolveService } = startBrowsing()
    resolveService()
    expect(services).toEqual([
      { name: 'Studio MacBook Air', macId: 'mac-1', hosts: ['192.168.1.10'], port: 4000 },
    ])
  })

  test('macId is null without a TXT id', () => {
    const { services, resolveService } = startBrowsing()
    resolveService({ txt: {} })
    expect(services[0].macId).toBeNull()
  })

  test('lists IPv4 first and omits link-local IPv6', () => {
    const { services, resolveService } = startBrowsing()
    resolveService({ addresses: ['fe80::1', 'fd00::1', '192.168.1.10'] })
    expect(services[0].hosts).toEqual(['192.168.1.10', 'fd00::1'])
  })

  test('ignores a late result of an earlier scan', () => {
    const earlierBrowse = startBrowsing()
    earlierBrowse.stopBrowsing()
    const { services } = startBrowsing()
    earlierBrowse.resolveService()
    expect([...earlierBrowse.services, ...services]).toEqual([])
  })

  test('a browse error does not throw', () => {
    const { scanId } = startBrowsing()
    const error = { scanId, domain: 'DNSSD', code: -65570, message: 'Policy denied' }
    expect(() => DeviceEventEmitter.emit('RNZeroconfError', error)).not.toThrow()
  })

  test('stopping ends the scan and removes the native listeners', () => {
    const { scanId, stopBrowsing } = startBrowsing()
    stopBrowsing()
    expect(nativeModule.stop).toHaveBeenLastCalledWith(scanId)
    expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0)
  })
})

describe('isLocalNetworkDenied', () => {
  test.each([
    ['denied', true],
    ['granted', false],
    ['unknown', false],
  ])('access %s resolves %s', async (access, expected) => {
    nativeModule.checkLocalNetworkAccess.mockResolvedValue(access)
    expect(await discovery.isLocalNetworkDenied()).toBe(expected)
  })

  test('a failed check resolves false', async () => {
    nativeModule.checkLocalNetworkAccess.mockRejectedValue(new Error('No service type'))
    expect(await discovery.isLocalNetworkDenied()).toBe(false)
  })

  test('removes its native listeners', async () => {
    nativeModule.checkLocalNetworkAccess.mockResolvedValue('granted')
    await discovery.isLocalNetworkDenied()
    expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0)
  })

  test('shows no permission dialog on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const requestPermission = jest.spyOn(PermissionsAndroid, 'request')
    nativeModule.checkLocalNetworkAccess.mockResolvedValue('denied')
    await discovery.isLocalNetworkDenied()
    expect(requestPermission).not.toHaveBeenCalled()
  })
})
