/** @jest-environment jsdom */
import { changeState, getViewText, renderApp } from '../test-support/render-app'

const OPEN_VIEW = /^Accessibility/

test('Open System Settings requests the permission', async () => {
  const api = await renderApp({ isAccessibilityGranted: false }, OPEN_VIEW, 'Open System Settings')
  expect(api.commands).toEqual([{ type: 'requestAccessibility' }])
})

test('the steps are replaced once the permission is granted', async () => {
  const api = await renderApp({ isAccessibilityGranted: false }, OPEN_VIEW)
  expect(getViewText()).toContain('Turn on Tellpad')
  await changeState(api, { isAccessibilityGranted: true })
  expect(getViewText()).toContain('Accessibility is allowed')
  expect(getViewText()).not.toContain('Turn on Tellpad')
})

test.each([false, true])(
  'the stale grant hint offers a relaunch when isAccessibilityGranted is %s',
  async (isAccessibilityGranted) => {
    const api = await renderApp({ isAccessibilityGranted }, OPEN_VIEW, 'Relaunch Tellpad')
    expect(getViewText()).toContain('Remove Tellpad from the Accessibility list')
    expect(api.commands).toEqual([{ type: 'relaunch' }])
  },
)
