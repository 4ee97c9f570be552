import { mockNativeModule } from './test-support/native-modules'

let isScreenKeptOn = false
mockNativeModule('ReactNativeKCKeepAwake', {
  activate: () => (isScreenKeptOn = true),
  deactivate: () => (isScreenKeptOn = false),
})
const { setKeepAwake } = jest.requireActual('./keep-awake')

test('enabling keeps the screen on', () => {
  setKeepAwake(true)
  expect(isScreenKeptOn).toBe(true)
})

test('disabling once undoes enabling twice', () => {
  setKeepAwake(true)
  setKeepAwake(true)
  setKeepAwake(false)
  expect(isScreenKeptOn).toBe(false)
})
