import { getPackagerOptions } from './packager-options'

const STAGED_APP = { appDirectory: '/staging/app', extensionsDirectory: '/staging/extensions' }

test('Info.plist hides the Dock icon and declares the Bonjour service', () => {
  expect(getPackagerOptions('/mac', STAGED_APP).extendInfo).toEqual({
    LSUIElement: true,
    NSBonjourServices: ['_tellpad._tcp'],
    NSLocalNetworkUsageDescription: expect.stringContaining('phone'),
  })
})

test('without an identity, the app is signed ad hoc and without the hardened runtime', () => {
  const { osxSign } = getPackagerOptions('/mac', STAGED_APP)

  expect(osxSign).toMatchObject({ identity: '-', identityValidation: false })
  expect(osxSign.optionsForFile('Tellpad.app').hardenedRuntime).toBe(false)
})

test('with an identity, the app is signed with it and with the hardened runtime', () => {
  const { osxSign } = getPackagerOptions('/mac', STAGED_APP, 'Developer ID Application')

  expect(osxSign).toMatchObject({ identity: 'Developer ID Application', identityValidation: true })
  expect(osxSign.optionsForFile('Tellpad.app').hardenedRuntime).toBe(true)
})
