import { once } from 'node:events'
import { createBirpc } from 'birpc'
import { WebSocket } from 'ws'
import { launchChromium } from '../dev/browser/chromium'
import { launchExtensionBrowser } from '../dev/extension/extension-browser'
import { findTextPoint, waitForOverlay } from '../dev/extension/page-inspector'
import { startPageServer } from '../dev/extension/page-server'
import { createJsonChannel } from '../dev/preview/rpc'
import { SAMPLE_ARTICLE_HTML } from '../dev/samples/article-html'
import { waitUntil } from '../dev/wait-until'
import { createTouchDriver } from './test-support/chromium-touch'
import { PREVIEW_TIMEOUT_MS, startPreviewProcess } from './test-support/preview-process'

const FALSE_SENTENCE = 'The Great Wall of China is visible from the Moon with the naked eye.'

let preview, mac, pageServer, phoneBrowser, extensionBrowser, phonePage, articlePage
const cursor = { x: 0, y: 0 }
let pendingCursorMove = Promise.resolve()

/** Stands in for macOS: each `move` from the recognizer moves the browser's real cursor. */
function handleAction(action) {
  if (action.type !== 'move') return
  cursor.x += action.dx
  cursor.y += action.dy
  pendingCursorMove = pendingCursorMove.then(() => articlePage.mouse.move(cursor.x, cursor.y))
}

async function connectToMac() {
  const { origin, host } = new URL(preview.url)
  const socket = new WebSocket(`ws://${host}/control`, { origin })
  await once(socket, 'open')
  mac = createBirpc({ handleAction, handleState: () => {} }, createJsonChannel(socket))
}

async function openArticle() {
  const { port } = (await mac.getState()).factCheck.extension
  extensionBrowser = await launchExtensionBrowser({ port })
  pageServer = await startPageServer()
  articlePage = await extensionBrowser.context.newPage()
  await articlePage.goto(pageServer.addPage(SAMPLE_ARTICLE_HTML, 'news.test'))
  await extensionBrowser.setSiteEnabled(articlePage, true)
}

async function pairPhone() {
  phoneBrowser = await launchChromium()
  phonePage = await phoneBrowser.newPage({ viewport: { width: 390, height: 844 }, hasTouch: true })
  await phonePage.goto(`${preview.url}phone.html`, { timeout: PREVIEW_TIMEOUT_MS })
  await phonePage.getByRole('button', { name: 'Pair with Mac' }).click()
  await phonePage.waitForFunction(() => window.simulatedPhone.services.camera.isRunning())
  await phonePage.evaluate(
    (code) => window.simulatedPhone.services.camera.scanText(code),
    await mac.showPairingCode(),
  )
  await phonePage.getByRole('button', { name: 'Got it' }).click()
}

/** Slides a finger to the right, stroke after stroke, until the cursor has passed `targetX`. */
async function slideCursorTo(targetX) {
  const trackpad = phonePage.getByLabel('Trackpad', { exact: true })
  const touchDriver = await createTouchDriver(phonePage, trackpad)
  while (cursor.x < targetX) {
    await touchDriver.slideFingers([[150, 400]], [30, 0])
    await mac.getState()
    await pendingCursorMove
  }
}

beforeAll(async () => {
  preview = await startPreviewProcess()
  await connectToMac()
  await pairPhone()
  await openArticle()
}, PREVIEW_TIMEOUT_MS)

afterAll(async () => {
  await phoneBrowser?.close()
  await extensionBrowser?.close()
  pageServer?.close()
  preview?.stop()
})

test('steering the cursor onto a false sentence opens the card and double-pulses the phone', async () => {
  const readPatterns = () =>
    phonePage.evaluate(() => window.simulatedPhone.services.hapticEngine.playedPatterns)
  const target = await findTextPoint(articlePage, 'visible')
  // The cursor starts in the left margin of the target's line.
  cursor.y = target.y

  await slideCursorTo(target.x)

  const card = await waitForOverlay(articlePage, 'dialog')
  expect(card.text).toContain(FALSE_SENTENCE)
  expect(card.text).toContain('The wall is only a few metres wide')
  await waitUntil(async () => (await readPatterns()).length > 0)
  expect(await readPatterns()).toMatchObject([
    [
      { startMs: 0, intensity: 1 },
      { startMs: 120, intensity: 1 },
    ],
  ])
})
