/** @jest-environment jsdom */
import { SAMPLE_KEY_ACCOUNT, SAMPLE_PAIRING } from '../../../../../dev/fakes/window-api'
import {
  changeState,
  clickButton,
  getViewText,
  renderApp,
  getViewQueries,
} from '../test-support/render-app'

const CODE_VISIBLE = { pairing: { ...SAMPLE_PAIRING, pairingCode: '{"v":1}' } }

function queryQrImage() {
  return getViewQueries().queryByRole('img', { name: 'Pairing code' })
}

describe('pairing code', () => {
  test('is shown with a warning that it holds a secret', async () => {
    await renderApp(CODE_VISIBLE)
    expect(queryQrImage()).not.toBeNull()
    expect(getViewText()).toContain('Anyone who scans it can control this Mac')
  })

  test('is replaced by the reason when the state no longer has it', async () => {
    await changeState(await renderApp(CODE_VISIBLE), {})
    expect(queryQrImage()).toBeNull()
    expect(getViewText()).toContain('hidden because it holds a secret')
  })

  test('is requested by Pair a phone', async () => {
    const api = await renderApp({}, 'Pair a phone')
    expect(api.commands).toEqual([{ type: 'setPairingCodeVisible', isVisible: true }])
  })

  test('is hidden by Hide code', async () => {
    const api = await renderApp(CODE_VISIBLE, 'Hide code')
    expect(api.commands).toEqual([{ type: 'setPairingCodeVisible', isVisible: false }])
  })
})

describe('status', () => {
  test.each([
    ['Starting…', { pairing: { status: 'starting' } }],
    ['No phone paired yet', { pairing: { ...SAMPLE_PAIRING, hasPairedPhone: false }, phones: [] }],
    ['Waiting for your phone', { phones: [] }],
    ['Phone connected', {}],
  ])('has the headline "%s"', async (title, changes) => {
    await renderApp(changes)
    expect(getViewQueries().getByRole('heading', { level: 2 }).textContent).toBe(title)
  })

  test('lists each connected phone with its fact alerts setting', async () => {
    await renderApp({
      phones: [
        { sessionId: 1, address: '10.0.0.5', hasFactAlerts: true },
        { sessionId: 2, address: '10.0.0.6', hasFactAlerts: false },
      ],
    })
    const lines = getViewQueries()
      .getAllByRole('listitem')
      .map((item) => item.textContent)
    expect(lines).toEqual(['10.0.0.5 · Fact alerts on', '10.0.0.6 · Fact alerts off'])
    expect(getViewText()).toContain('2 phones connected')
  })

  test('shows markup in the Mac name as text', async () => {
    await renderApp({ pairing: { ...SAMPLE_PAIRING, macName: '<b>Studio</b> 🎧' } })
    expect(getViewText()).toContain('<b>Studio</b> 🎧')
  })
})

describe('checklist', () => {
  test.each([
    ['Accessibility Allowed', {}],
    ['Accessibility Needed to move the cursor Set up', { isAccessibilityGranted: false }],
    ['AI ChatGPT · 12 of 200 checks today', {}],
    [
      'AI API key · 12 of 1,000 checks today',
      { factCheck: { account: SAMPLE_KEY_ACCOUNT, dailyLimit: 1000 } },
    ],
    ['AI Needed for fact alerts Set up', { factCheck: { account: { kind: 'none' } } }],
    ['AI Can’t read your sign-in or key', { factCheck: { account: { kind: 'unreadable' } } }],
    ['Browser extension 2 browsers connected', { extension: { connectedCount: 2 } }],
    ['Browser extension Approved · Not connected now', { extension: { connectedCount: 0 } }],
    [
      'Browser extension Not connected Set up',
      { extension: { connectedCount: 0, approvedCount: 0 } },
    ],
    [
      'Browser extension Needs port 50312 Set up',
      { extension: { connectedCount: 0, port: 50312 } },
    ],
    ['Browser extension Browsers can’t connect', { extension: { port: null } }],
  ])('has the row "%s"', async (name, changes) => {
    await renderApp(changes)
    expect(getViewQueries().queryByRole('button', { name })).not.toBeNull()
  })
})

describe('tap to click notice', () => {
  test('offers the override when the Mac has tap to click off', async () => {
    const api = await renderApp({ trackpad: { macTapToClick: false } })
    expect(getViewText()).toContain('This Mac has tap to click off')
    await clickButton('Always tap to click on the phone')
    expect(api.commands).toEqual([{ type: 'setAlwaysTapToClick', isEnabled: true }])
  })

  test.each([
    ['the Mac has tap to click on', { macTapToClick: true }],
    ['the override is on', { macTapToClick: false, alwaysTapToClick: true }],
  ])('is absent when %s', async (_condition, trackpad) => {
    await renderApp({ trackpad })
    expect(getViewText()).not.toContain('tap to click')
  })
})

describe('errors', () => {
  test('none is shown when everything works', async () => {
    await renderApp()
    expect(getViewQueries().queryByRole('alert')).toBeNull()
  })

  test.each([
    ['secretUnreadable', 'Always Allow'],
    ['saveFailed', 'free disk space'],
    ['listenFailed', 'Allow it in your firewall'],
  ])('%s has a next step and Retry', async (errorCode, nextStep) => {
    const api = await renderApp({ pairing: { status: 'error', errorCode } }, 'Retry')
    expect(getViewText()).toContain(nextStep)
    expect(api.commands).toEqual([{ type: 'retryPairing' }])
  })

  test('an unreadable secret can be reset', async () => {
    const pairing = { status: 'error', errorCode: 'secretUnreadable' }
    const api = await renderApp({ pairing }, 'Reset pairing…', 'Reset pairing')
    expect(api.commands).toEqual([{ type: 'resetPairing' }])
  })

  test.each([
    ['no network', { lanAddress: null, bonjour: 'failed' }, 'Join the same Wi-Fi'],
    [
      'no network with the code shown',
      { lanAddress: null, pairingCode: '{}' },
      'Join the same Wi-Fi',
    ],
    ['a Bonjour failure', { bonjour: 'failed' }, 'scan the code again'],
  ])('%s has a next step', async (_condition, changes, nextStep) => {
    await renderApp({ pairing: { ...SAMPLE_PAIRING, ...changes } })
    expect(getViewQueries().getByRole('alert').textContent).toContain(nextStep)
  })

  test('denied Bonjour opens the Local Network settings', async () => {
    const api = await renderApp(
      { pairing: { ...SAMPLE_PAIRING, bonjour: 'denied' } },
      'Open System Settings',
    )
    expect(api.commands).toEqual([{ type: 'openDestination', destination: 'localNetworkSettings' }])
  })

  test.each([
    ['Open System Settings', 'requestAccessibility'],
    ['Relaunch', 'relaunch'],
  ])('a connected phone without Accessibility offers %s', async (buttonName, type) => {
    const api = await renderApp({ isAccessibilityGranted: false }, buttonName)
    expect(api.commands).toEqual([{ type }])
  })
})
