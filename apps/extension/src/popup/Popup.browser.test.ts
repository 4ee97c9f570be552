import { READY_STATUS, startFakeMacServer } from '../../../../dev/extension/fake-mac-server'
import { stopWorker } from '../../../../dev/extension/worker-driver'
import { waitUntil } from '../../../../dev/wait-until'
import { harness, listMessages, openPage } from '../test-support/browser-harness'

beforeEach(async () => {
  await harness.browser.overwriteSettings({ port: harness.mac.port, isDenied: false })
  await openPage('')
})

async function openPopup(expectedTitle) {
  const popup = await harness.browser.openPopup(harness.page)
  await popup.getByRole('heading', { name: expectedTitle }).waitFor()
  return popup
}

async function submitPort(popup, text) {
  await popup.getByLabel('Mac app port').fill(text)
  await popup.getByRole('button', { name: 'Save' }).click()
}

test.each([
  ['The Mac app isn’t running', null, 'Open Tellpad on this Mac'],
  ['Approve this browser', { t: 'approvalPending', confirmationCode: '4827' }, '4827'],
  ['Update this extension', { t: 'unsupportedVersion', v: 2 }, 'same version'],
  ['No phone connected', { ...READY_STATUS, pauseReason: 'noPhone' }, 'on your phone'],
])('shows "%s" with its next step', async (title, helloReply, expectedText) => {
  harness.mac.setHelloReply(helloReply)
  const popup = await openPopup(title)
  expect(await popup.getByRole('status').innerText()).toContain(expectedText)
})

test('has no switch for a page that cannot be checked', async () => {
  await harness.page.goto('chrome://version/')
  const popup = await openPopup('This page can’t be checked')
  expect(await popup.getByRole('switch').getAttribute('aria-label')).toBe('All sites')
})

test('does not ask again after a denial, even once the worker has restarted', async () => {
  harness.mac.setHelloReply({ t: 'approvalDenied' })
  await (await openPopup('This browser was denied')).close()
  await stopWorker(harness.page)
  await openPopup('This browser was denied')
  expect(listMessages('hello')).toHaveLength(1)
})

test('"Ask again" offers a new token', async () => {
  harness.mac.setHelloReply({ t: 'approvalDenied' })
  const popup = await openPopup('This browser was denied')
  await popup.getByRole('button', { name: 'Ask again' }).click()
  await waitUntil(() => listMessages('hello').length === 2)
  const [deniedHello, newHello] = listMessages('hello')
  expect(newHello.token).not.toBe(deniedHello.token)
})

test('connects to the port that the user enters', async () => {
  const otherMac = await startFakeMacServer()
  try {
    await submitPort(await openPopup('Fact alerts are on'), ` ${otherMac.port} `)
    await waitUntil(() => otherMac.messages.length > 0)
    expect(otherMac.messages[0].t).toBe('hello')
  } finally {
    await harness.browser.overwriteSettings({ port: harness.mac.port })
    otherMac.close()
  }
})

test('names the range of a valid port', async () => {
  const popup = await openPopup('Fact alerts are on')
  await submitPort(popup, '70000')
  expect(await popup.getByRole('alert').innerText()).toBe('Enter a number from 1024 to 65535.')
})

test('offers only a reset for settings from a later version', async () => {
  await harness.browser.overwriteSettings({ version: 2 })
  const popup = await openPopup('Settings can’t be read')
  const controls = await popup.locator('button, input').allInnerTexts()
  await harness.browser.overwriteSettings({ version: 1 })
  expect(controls).toEqual(['Reset settings'])
})
