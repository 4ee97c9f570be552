/** @jest-environment jsdom */
import { screen } from '@testing-library/react'
import { userEvent } from '@testing-library/user-event'
import { SAMPLE_PAIRING } from '../../../../../dev/fakes/window-api'
import {
  getField,
  getViewText,
  getViewTitle,
  renderApp,
  getViewQueries,
} from '../test-support/render-app'

test.each([
  ['Launch at login', { launchAtLogin: false }, { type: 'setLaunchAtLogin', isEnabled: true }],
  [
    'Always tap to click on the phone',
    { trackpad: { alwaysTapToClick: true } },
    { type: 'setAlwaysTapToClick', isEnabled: false },
  ],
])('the switch "%s" inverts its setting', async (label, changes, command) => {
  const api = await renderApp(changes, 'Settings')
  await userEvent.click(getField(label))
  expect(api.commands).toEqual([command])
})

test('Quit Tellpad quits', async () => {
  const api = await renderApp({}, 'Settings', 'Quit Tellpad')
  expect(api.commands).toEqual([{ type: 'quit' }])
})

test.each([
  ['192.168.1.20', '192.168.1.20 · Port 52114'],
  [null, 'Not on a network'],
])('lanAddress %s is shown as "%s"', async (lanAddress, text) => {
  await renderApp({ pairing: { ...SAMPLE_PAIRING, lanAddress } }, 'Settings')
  expect(getViewText()).toContain(`Studio MacBook Air ${text}`)
})

describe('trackpad settings', () => {
  test('are listed with their values', async () => {
    await renderApp({}, 'Settings')
    expect(getViewQueries().getByText('Natural scrolling').nextSibling.textContent).toBe('On')
    expect(getViewQueries().getByText('Three-finger drag').nextSibling.textContent).toBe('Off')
  })

  test('from the Mac can be changed in System Settings', async () => {
    const api = await renderApp({ trackpad: { source: 'mac' } }, 'Settings', 'Change')
    expect(api.commands).toEqual([{ type: 'openDestination', destination: 'trackpadSettings' }])
  })

  test('are named as defaults on a Mac without trackpad preferences', async () => {
    await renderApp({ trackpad: { source: 'defaults' } }, 'Settings')
    expect(getViewText()).toContain('Tellpad’s defaults This Mac has no trackpad settings')
  })
})

describe('Reset pairing', () => {
  test('does nothing when it is cancelled', async () => {
    const api = await renderApp({}, 'Settings', 'Reset pairing…', 'Cancel')
    expect(screen.queryByRole('alertdialog')).toBeNull()
    expect(api.commands).toEqual([])
  })

  test('resets after a confirmation, and returns to Home for the new code', async () => {
    const api = await renderApp({}, 'Settings', 'Reset pairing…', 'Reset pairing')
    expect(api.commands).toEqual([{ type: 'resetPairing' }])
    expect(getViewTitle()).toBe('Tellpad')
  })
})
