/** @jest-environment jsdom */
import { userEvent } from '@testing-library/user-event'
import { clickButton, getField, getViewText, renderApp } from '../test-support/render-app'

function renderExtensionView(extension = {}, ...buttonNames) {
  return renderApp({ extension }, /^Browser extension/, ...buttonNames)
}

test.each([
  ['Chrome', 'Load unpacked', 'chromeExtensionDirectory'],
  ['Safari', 'Add Temporary Extension', 'safariExtensionDirectory'],
])('%s has its own steps and directory', async (browserName, step, destination) => {
  const api = await renderExtensionView()
  await userEvent.click(getField(browserName))
  await clickButton(`Show the ${browserName} folder`)
  expect(getViewText()).toContain(step)
  expect(api.commands).toEqual([{ type: 'openDestination', destination }])
})

test.each([
  [0, 'No browser connected'],
  [1, '1 browser connected'],
])('connectedCount %d is shown as "%s"', async (connectedCount, title) => {
  await renderExtensionView({ connectedCount })
  expect(getViewText()).toContain(title)
})

test('the default port is not mentioned', async () => {
  await renderExtensionView()
  expect(getViewText()).not.toContain('port')
})

test('another port is shown, with where to enter it', async () => {
  await renderExtensionView({ port: 50312 })
  expect(getViewText()).toMatch(/Use port 50312.*extension’s popup/)
})

test('a server that is not listening offers a relaunch', async () => {
  const api = await renderExtensionView({ port: null }, 'Relaunch Tellpad')
  expect(api.commands).toEqual([{ type: 'relaunch' }])
})

test('Forget revokes the approvals after a confirmation', async () => {
  const api = await renderExtensionView({}, 'Forget…', 'Forget')
  expect(api.commands).toEqual([{ type: 'revokeExtensions' }])
})

test('Forget is absent when no browser is approved', async () => {
  await renderExtensionView({ approvedCount: 0 })
  expect(getViewText()).not.toContain('Forget')
})
