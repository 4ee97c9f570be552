import { DeviceEventEmitter } from 'react-native'
import { appActivity } from './app-state'
import { mockNativeModule } from './test-support/native-modules'

jest.unmock('react-native/Libraries/AppState/AppState')
mockNativeModule('AppState', {
  getConstants: () => ({ initialAppState: 'unknown' }),
  getCurrentAppState: jest.fn(),
})

function changeAppState(status) {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: status })
}

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
])('on status %s, the listener and getValue both see %s', (status, expectedActivity) => {
  const observedValues = []
  const unsubscribe = appActivity.onChange((activity) =>
    observedValues.push(activity, appActivity.getValue()),
  )
  changeAppState(status)
  unsubscribe()
  expect(observedValues).toEqual([expectedActivity, expectedActivity])
})

test('an unsubscribed listener is not called', () => {
  const listener = jest.fn()
  const unsubscribe = appActivity.onChange(listener)
  unsubscribe()
  changeAppState('background')
  expect(listener).not.toHaveBeenCalled()
})
