import { screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { darkTheme } from '../theme'
import { AppDriver } from '../test-support/app-driver'

jest.useFakeTimers()

let app
beforeEach(() => {
  app = new AppDriver()
})

afterEach(() => jest.restoreAllMocks())

describe('the introduction', () => {
  test('shows the zones and the menu gesture on the first connection', async () => {
    await app.launchApp({})
    await app.acceptConnection()
    for (const text of ['Scroll', 'Left click', 'Right click', /Hold two fingers/]) {
      expect(screen.getByText(text)).toBeVisible()
    }
  })

  test('stays dismissed after a relaunch', async () => {
    await app.openTrackpad()
    await app.relaunchApp()
    await app.acceptConnection()
    expect(screen.queryByText('This is your trackpad')).toBeNull()
  })
})

describe('when connected', () => {
  beforeEach(() => app.openTrackpad())

  test('the dot is green', () => {
    expect(screen.getByLabelText('Connected')).toHaveStyle({
      backgroundColor: darkTheme.colors.green,
    })
  })

  test('the dot turns amber while the link reconnects', async () => {
    await app.setLinkState('reconnecting')
    expect(screen.getByLabelText('Reconnecting')).toHaveStyle({
      backgroundColor: darkTheme.colors.yellow,
    })
  })

  test('the status bar is hidden only while the Trackpad is focused', async () => {
    expect(screen.UNSAFE_queryAllByProps({ statusBarHidden: true })).not.toHaveLength(0)
    await app.chooseMenuItem('Settings')
    expect(screen.UNSAFE_queryAllByProps({ statusBarHidden: true })).toHaveLength(0)
  })

  test('the phone stays awake only while the Trackpad is focused', async () => {
    await app.chooseMenuItem('Settings')
    await app.pressButton('Back')
    expect(app.services.setKeepAwake.mock.calls).toEqual([[true], [false], [true]])
  })

  test('the banner follows the Mac’s Accessibility permission', async () => {
    await app.receiveMessage({ t: 'status', accessibility: false })
    expect(screen.getByRole('alert')).toHaveTextContent(/needs Accessibility permission/)
    await app.receiveMessage({ t: 'status', accessibility: true })
    expect(screen.queryByRole('alert')).toBeNull()
  })

  test('the banner offers the menu, because it hides the introduction to the gesture', async () => {
    await app.receiveMessage({ t: 'status', accessibility: false })
    await app.pressButton('Menu')
    expect(screen.getByRole('button', { name: 'Paired Macs' })).toBeVisible()
  })

  test.each([
    { t: 'haptic', kind: 'click' },
    { t: 'haptic', kind: 'gesture' },
    { t: 'verdict', level: 'false', claimId: 'a' },
    { t: 'verdict', level: 'uncertain', claimId: 'a' },
  ])('%j vibrates with no render', async (message) => {
    const expectedCount = app.renderCount
    await app.receiveMessage(message)
    expect(app.playedPatterns).toHaveLength(1)
    expect(app.renderCount).toBe(expectedCount)
  })

  test('Back to trackpad closes the menu', async () => {
    await app.chooseMenuItem('Back to trackpad')
    expect(screen.queryByRole('button')).toBeNull()
  })

  test('nothing reconnects after Disconnect', async () => {
    await app.chooseMenuItem('Disconnect')
    await app.setAppState('background')
    await app.setAppState('active')
    await app.advanceTime(120_000)
    expect(app.services.macLink.state).toBe('idle')
    expect(screen.getByText('Not connected')).toBeVisible()
  })

  test.each(['authRejected', 'versionMismatch'])(
    '%s leads to the Connecting screen',
    async (reason) => {
      await app.setLinkState('failed', reason)
      expect(screen.queryByLabelText('Trackpad')).toBeNull()
      expect(screen.getByRole('button', { name: 'Re-scan' })).toBeVisible()
    },
  )
})

describe('when the link has failed', () => {
  beforeEach(async () => {
    await app.openTrackpad()
    await app.setLinkState('failed', 'wifi')
  })

  test('the dot is red and the reason is shown', () => {
    expect(screen.getByLabelText('Disconnected')).toHaveStyle({
      backgroundColor: darkTheme.colors.red,
    })
    expect(screen.getByRole('alert')).toHaveTextContent(/You’re not on Wi-Fi/)
  })

  test.each([
    ['Reconnect', () => app.pressButton('Reconnect')],
    ['a touch', () => app.tapPad()],
  ])('%s retries without leaving the Trackpad', async (_trigger, retryConnection) => {
    await retryConnection()
    expect(app.services.macLink.targets).toHaveLength(2)
    expect(screen.getByLabelText('Reconnecting')).toBeVisible()
  })

  test('a second touch does not restart the retry', async () => {
    await app.tapPad()
    await app.tapPad()
    expect(app.services.macLink.targets).toHaveLength(2)
  })
})

describe('system gestures', () => {
  test.each([
    ['ios', 'allowsDirectInteraction'],
    ['android', undefined],
  ])('on %s the surface has the role %s', async (platform, expectedRole) => {
    jest.replaceProperty(Platform, 'OS', platform)
    await app.openTrackpad()
    expect(screen.getByLabelText('Trackpad').props.accessibilityRole).toBe(expectedRole)
  })

  test('swipe-back is off and the navigation bar is hidden', async () => {
    await app.openTrackpad()
    const props = { gestureEnabled: false, navigationBarHidden: true }
    expect(screen.UNSAFE_queryAllByProps(props)).not.toEqual([])
  })

  test('a connection that completes behind Settings leaves the navigation bar visible', async () => {
    await app.launchApp({})
    await app.pressButton('Settings')
    await app.acceptConnection()
    expect(screen.UNSAFE_queryAllByProps({ navigationBarHidden: true })).toHaveLength(0)
  })

  test('Disconnect restores the navigation bar', async () => {
    await app.openTrackpad()
    await app.chooseMenuItem('Disconnect')
    expect(screen.UNSAFE_queryAllByProps({ navigationBarHidden: true })).toHaveLength(0)
  })

  test('Android’s Back does not close the app', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
    await app.openTrackpad()
    expect(addEventListener.mock.calls.some(([, handleBack]) => handleBack())).toBe(true)
  })
})
