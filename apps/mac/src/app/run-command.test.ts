import { setUpApp } from './test-support/app-fixture'

const mac = setUpApp()

beforeEach(() => mac.launchApp())

test('requestAccessibility prompts and opens the Accessibility pane', async () => {
  const onPrompt = mac.recordEvents('accessibilityPrompt')
  const onOpenUrl = mac.recordEvents('openUrl')

  await mac.sendCommand('requestAccessibility')

  expect(onPrompt).toHaveBeenCalledTimes(1)
  expect(onOpenUrl).toHaveBeenCalledWith(
    'x-apple.systempreferences:com.apple.preference.security?Privacy_Accessibility',
  )
})

test('setLaunchAtLogin changes the login item', async () => {
  await mac.sendCommand('setLaunchAtLogin', { isEnabled: true })

  expect(mac.platform.launchAtLogin).toBe(true)
  expect((await mac.getState()).launchAtLogin).toBe(true)
})

test('setLaunchAtLogin rejects if macOS refuses the change', async () => {
  jest.spyOn(mac.platform, 'setLaunchAtLogin').mockImplementation(() => {})

  await expect(mac.sendCommand('setLaunchAtLogin', { isEnabled: true })).rejects.toThrow(
    'login item',
  )
})

test('a web destination opens in the browser', async () => {
  const onOpenUrl = mac.recordEvents('openUrl')

  await mac.sendCommand('openDestination', { destination: 'chatGptUsage' })

  expect(onOpenUrl).toHaveBeenCalledWith('https://chatgpt.com/settings/usage')
})

test('an extension directory is shown in Finder', async () => {
  const onShowInFinder = mac.recordEvents('showInFinder')

  await mac.sendCommand('openDestination', { destination: 'chromeExtensionDirectory' })

  expect(onShowInFinder).toHaveBeenCalledWith(`${mac.platform.extensionsDirectory}/chrome`)
})

test.each(['closeWindow', 'relaunch', 'quit'])('%s reaches the platform', async (type) => {
  const listener = mac.recordEvents(type)

  await mac.sendCommand(type)

  expect(listener).toHaveBeenCalledTimes(1)
})

describe.each(['retryPairing', 'retryAiCredentials'])('%s', (type) => {
  test('it relaunches the app if the keychain is unavailable', async () => {
    const onRelaunch = mac.recordEvents('relaunch')
    mac.platform.secretCipher.isAvailable = false

    await mac.sendCommand(type)

    expect(onRelaunch).toHaveBeenCalledTimes(1)
  })

  test('it keeps the app running if the keychain is available', async () => {
    const onRelaunch = mac.recordEvents('relaunch')

    await mac.sendCommand(type)

    expect(onRelaunch).not.toHaveBeenCalled()
  })
})

test('a fact check command reaches the fact checker', async () => {
  await mac.sendCommand('setDailyLimit', { dailyLimit: 50 })

  expect((await mac.getState()).factCheck.dailyLimit).toBe(50)
})

test.each([
  ['no object', null],
  ['an unknown type', { type: 'deleteFiles' }],
  ['a field of the wrong type', { type: 'setLaunchAtLogin', isEnabled: 'yes' }],
  ['a URL as its destination', { type: 'openDestination', destination: 'https://example.test' }],
])('a command with %s is rejected', async (_fault, command) => {
  await expect(mac.app.windowApi.sendCommand(command)).rejects.toMatchObject({ name: 'ZodError' })
})
