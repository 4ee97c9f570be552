import { launchExtensionBrowser } from '../dev/extension/extension-browser'
import {
  moveCursorToText,
  readOverlay,
  readUnderlines,
  waitForOverlay,
} from '../dev/extension/page-inspector'
import { startPageServer } from '../dev/extension/page-server'
import { stopWorker } from '../dev/extension/worker-driver'
import { NodePhone } from '../dev/fakes/node-phone'
import { startSampleMac } from '../dev/mac/sample-mac'
import { createTemporaryDirectory } from '../dev/test-support/temporary-directory'
import { waitUntil } from '../dev/wait-until'

const ARTICLE_HTML = '<p>The Great Wall of China is visible from the Moon with the naked eye.</p>'

let browser, pageServer, page, mac, phone, verdictLevels

async function connectPhone() {
  phone = new NodePhone()
  phone.link.onMessage(({ t, level }) => t === 'verdict' && verdictLevels.push(level))
  await phone.connect(JSON.parse(await mac.showPairingCode()))
  phone.link.send({ t: 'factAlerts', enabled: true })
}

async function waitForVerdictLevels() {
  await waitUntil(() => verdictLevels.length > 0)
  return verdictLevels
}

const finishCheck = () => mac.aiServer.checks[0].release()
const waitForUnderline = () => waitUntil(async () => (await readUnderlines(page, 'false')).length)
const waitForNoIndicator = () => waitUntil(async () => !(await readOverlay(page, 'status')))

beforeAll(async () => {
  pageServer = await startPageServer()
})

// Each test starts with the cursor on the false sentence, and the AI still checking it.
beforeEach(async () => {
  verdictLevels = []
  mac = await startSampleMac(createTemporaryDirectory())
  mac.aiServer.setOptions({ isHolding: true })
  await connectPhone()

  browser ??= await launchExtensionBrowser({ port: mac.extensionPort })
  await browser.overwriteSettings({ port: mac.extensionPort })
  page = await browser.context.newPage()
  await page.goto(pageServer.addPage(ARTICLE_HTML, 'news.test'))
  await browser.setSiteEnabled(page, true)

  await moveCursorToText(page, 'Moon')
  await waitForOverlay(page, 'status')
  await waitUntil(() => mac.aiServer.checks.length > 0)
}, 120_000)

afterEach(async () => {
  await page.close()
  phone.close()
  await mac.stop()
})

afterAll(async () => {
  await browser?.close()
  pageServer.close()
})

test('a late result reaches the phone only when the cursor returns', async () => {
  await page.mouse.move(1, 300)
  await waitForNoIndicator()
  finishCheck()
  await waitForUnderline()
  expect(verdictLevels).toEqual([])

  await moveCursorToText(page, 'Moon')

  expect(await waitForVerdictLevels()).toEqual(['false'])
})

test('a phone that reconnects gets the verdict that arrived while it was disconnected', async () => {
  phone.close()
  await waitForNoIndicator()
  finishCheck()
  await waitForUnderline()

  await connectPhone()

  expect(await waitForVerdictLevels()).toEqual(['false'])
})

test('a check still opens the card after the browser stops the worker', async () => {
  await stopWorker(page)
  finishCheck()

  expect((await waitForOverlay(page, 'dialog')).text).toContain('LIKELY FALSE')
})
