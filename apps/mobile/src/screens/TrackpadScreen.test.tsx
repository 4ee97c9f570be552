import { screen } from '@testing-library/react-native'
import { BackHandler, Platform, StatusBar } from 'react-native'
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
    expect(screen.UNSAFE_getByType(StatusBar).props.hidden).toBe(true)
    await app.chooseMenuItem('Settings')
    expect(screen.UNSAFE_getByType(StatusBar).props.hidden).toBe(false)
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

  test('the surface size is sent before any touch', () => {
    expect(app.getSentMessages('surfaceSize')).toEqual([
      { t: 'surfaceSize', width: 320, height: 640 },
    ])
  })

  test.each([
    ['pad', [150, 300]],
    ['scroll', [310, 300]],
    ['left', [80, 620]],
    ['right', [240, 620]],
  ])('a tap in the %s zone is sent as raw touches', async (zone, point) => {
    await app.tapPad(point)
    expect(app.getSentMessages('touch')).toMatchObject([
      { zone, points: [{ phase: 'began' }] },
      { zone, points: [{ phase: 'ended' }] },
    ])
  })

  test('touching causes no render', async () => {
    const expectedCount = app.renderCount
    await app.touchPad('Start', [100, 300])
    for (let x = 101; x <= 120; x++) await app.touchPad('Move', [x, 300])
    await app.touchPad('End', [120, 300])
    expect(app.getSentMessages('touch')).toHaveLength(22)
    expect(app.renderCount).toBe(expectedCount)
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

  test.each([
    ['the system takes the gesture', () => app.touchPad('Terminate')],
    ['the app becomes inactive', () => app.setAppState('inactive')],
    ['another screen opens', () => app.chooseMenuItem('Settings')],
  ])('touches are cancelled when %s', async (_description, interruptTouch) => {
    await app.touchPad('Start', [150, 300])
    await interruptTouch()
    expect(app.services.macLink.sentMessages.at(-1)).toEqual({ t: 'touchCancel' })
  })

  test('the menu opens after two fingers rest in the corner for 1.5 s', async () => {
    await app.touchPad('Start', [40, 40], [100, 40])
    await app.advanceTime(1_499)
    expect(screen.queryByRole('button', { name: 'Disconnect' })).toBeNull()
    await app.advanceTime(1)
    expect(screen.getByRole('button', { name: 'Disconnect' })).toBeVisible()
  })

  test('the menu gesture ends with a cancellation, so the Mac does not click', async () => {
    await app.touchPad('Start', [40, 40], [100, 40])
    await app.advanceTime(1_500)
    await app.touchPad('End', [40, 40], [100, 40])
    expect(app.services.macLink.sentMessages.at(-1)).toEqual({ t: 'touchCancel' })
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

  test('Android’s Back does not close the app', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
    await app.openTrackpad()
    expect(addEventListener.mock.calls.some(([, handleBack]) => handleBack())).toBe(true)
  })
})
