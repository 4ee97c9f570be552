import { screen } from '@testing-library/react-native'
import { CLICK_PATTERNS } from '../services/haptics/patterns'
import { AppDriver } from '../test-support/app-driver'

jest.useFakeTimers()

let app
beforeEach(() => {
  app = new AppDriver()
})

describe('opened from the Trackpad', () => {
  beforeEach(async () => {
    await app.openTrackpad()
    await app.chooseMenuItem('Settings')
  })

  test('it starts with the defaults', () => {
    expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked()
    expect(screen.getByRole('switch', { name: 'Confirm gestures' })).toBeChecked()
    expect(screen.getByRole('switch', { name: 'Zone guides' })).toBeChecked()
    expect(screen.getByRole('switch', { name: 'Fact alerts' })).toBeChecked()
    expect(screen.getByRole('switch', { name: 'Correct content' })).not.toBeChecked()
  })

  test('it says that verdicts can be wrong', () => {
    expect(screen.getByText(/Verdicts come from an AI and can be wrong/)).toBeVisible()
  })

  test.each([
    ['Strong', [CLICK_PATTERNS.strong]],
    ['Off', []],
  ])('choosing %s plays that strength', async (name, expectedPatterns) => {
    await app.pressControl('radio', name)
    expect(app.playedPatterns).toEqual(expectedPatterns)
  })

  test.each([
    ['Confirm gestures', { t: 'haptic', kind: 'gesture' }],
    ['Fact alerts', { t: 'verdict', level: 'false', claimId: 'a' }],
  ])('turning off %s silences its vibration', async (name, message) => {
    await app.pressControl('switch', name)
    await app.receiveMessage(message)
    expect(app.playedPatterns).toEqual([])
  })

  test('the Mac is told the fact alerts setting on each connection and change', async () => {
    await app.pressControl('switch', 'Fact alerts')
    await app.setLinkState('reconnecting')
    await app.acceptConnection()
    expect(app.getSentMessages('factAlerts').map(({ enabled }) => enabled)).toEqual([
      true,
      false,
      false,
    ])
  })

  test('turning off Zone guides removes the dotted lines', async () => {
    expect(screen.getByTestId('zone-guides', { includeHiddenElements: true })).toBeOnTheScreen()
    await app.pressControl('switch', 'Zone guides')
    await app.pressButton('Back')
    expect(screen.queryByTestId('zone-guides')).toBeNull()
  })

  test('a change survives a relaunch', async () => {
    await app.pressControl('radio', 'Light')
    await app.relaunchApp()
    await app.pressButton('Settings')
    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked()
  })

  test('a change that cannot be saved applies, and the failure is shown', async () => {
    app.services.keyValueStorage.failingMethods.add('setString')
    await app.pressControl('radio', 'Light')
    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked()
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save your settings/)
  })

  test('it links to Haptic Preview', async () => {
    await app.pressButton('Try haptics')
    expect(screen.getByText('Feel each vibration')).toBeVisible()
  })

  test('it links to the Trackpad introduction', async () => {
    await app.pressButton('Trackpad introduction')
    expect(screen.getByText('This is your trackpad')).toBeVisible()
  })

  test.each([
    ['the link has failed', () => app.setLinkState('failed', 'notFound')],
    [
      'the Mac lacks its permission',
      () => app.receiveMessage({ t: 'status', accessibility: false }),
    ],
  ])('it says that the introduction is deferred while %s', async (_description, blockTrackpad) => {
    await blockTrackpad()
    expect(screen.getByText('Shows once your Mac is ready')).toBeVisible()
  })
})

describe('with unreadable settings', () => {
  beforeEach(async () => {
    app.services.keyValueStorage.setString('settings', '{')
    await app.openTrackpad()
  })

  test('the screen says so', async () => {
    await app.chooseMenuItem('Settings')
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t read your settings/)
  })

  test('fact alerts are off, so the Mac sends no text to an AI', () => {
    expect(app.getSentMessages('factAlerts')).toEqual([{ t: 'factAlerts', enabled: false }])
  })
})
