import koffi from 'koffi'
import { setUpRecorder } from '../../../../dev/ffi/test-support/recorder'
import { createBonjour } from './bonjour'

const recorder = setUpRecorder()

const SERVICE = { serviceName: 'Café Mac 💻', macId: 'abc-123', port: 47_820 }
const registerService = () => createBonjour(recorder.libraryPaths).registerService(SERVICE)

/** Returns the status of a registration after `simulateResponder` has run. */
function getStatusAfter(simulateResponder = () => {}) {
  const registration = registerService()
  simulateResponder()
  const status = registration.getStatus()
  registration.unregister()
  return status
}

test('it registers _tellpad._tcp with a big-endian port and the id in the TXT record', () => {
  registerService().unregister()

  expect(recorder.getCalls('DNSServiceRegister')).toEqual([
    {
      flags: 0,
      interfaceIndex: 0,
      name: 'Café Mac 💻',
      type: '_tellpad._tcp',
      domain: 'local.',
      port: 47_820,
      txtRecord: '\x0aid=abc-123',
    },
  ])
})

test('unregistering frees the service and its callback', () => {
  const initialCallbackCount = koffi.stats().callbacks
  const registration = registerService()
  expect(recorder.getLiveObjectCount()).toBe(1)

  registration.unregister()

  expect(recorder.getLiveObjectCount()).toBe(0)
  expect(koffi.stats().callbacks).toBe(initialCallbackCount)
})

test('the status does not block while the responder has not replied', () => {
  expect(getStatusAfter()).toBe('advertising')
})

test.each([
  [-65_570, 'denied'],
  [-65_540, 'failed'],
])('an immediate error %i is %s', (errorCode, expectedStatus) => {
  recorder.setRegisterResult(errorCode)

  expect(getStatusAfter()).toBe(expectedStatus)
})

test.each([
  [0, 'advertising'],
  [-65_570, 'denied'],
  [-65_537, 'failed'],
])('a later reply of %i is %s', (errorCode, expectedStatus) => {
  expect(getStatusAfter(() => recorder.sendRegisterReply(errorCode))).toBe(expectedStatus)
})

test('a responder that stops is a failure', () => {
  expect(getStatusAfter(() => recorder.stopResponder())).toBe('failed')
})
