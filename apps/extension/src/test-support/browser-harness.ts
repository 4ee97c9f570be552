import { launchExtensionBrowser } from '../../../../dev/extension/extension-browser'
import { READY_STATUS, startFakeMacServer } from '../../../../dev/extension/fake-mac-server'
import { moveCursorToText } from '../../../../dev/extension/page-inspector'
import { startPageServer } from '../../../../dev/extension/page-server'
import { waitUntil } from '../../../../dev/wait-until'
import { REST_DELAY_MS } from '../content/rest-tracker'

export const ENABLED_HOSTNAME = 'news.example.test'
export const VIEWPORT = { width: 800, height: 600 }
export const CLAIM = 'The wall is visible from the Moon.'

const PAGE_STYLE = '<style>body { margin: 40px; font: 18px/30px serif }</style>'
/** A point on the first line of text, given `PAGE_STYLE`. */
export const FIRST_LINE = { x: 70, y: 55 }

/** One browser serves a whole test file. Importing this module adds the hooks that fill it in. */
export const harness = {}

beforeAll(async () => {
  harness.mac = await startFakeMacServer()
  harness.pageServer = await startPageServer()
  harness.browser = await launchExtensionBrowser({ port: harness.mac.port, viewport: VIEWPORT })
  harness.page = await harness.browser.context.newPage()
  await openPage('')
  await harness.browser.setSiteEnabled(harness.page, true)
}, 120_000)

afterEach(async () => {
  for (const page of harness.browser.context.pages()) if (page !== harness.page) await page.close()
  await harness.page.mouse.move(0, 0)
  harness.mac.setHelloReply(READY_STATUS)
})

afterAll(async () => {
  await harness.browser?.close()
  harness.pageServer.close()
  harness.mac.close()
})

/** Shows `html` in the tab, and clears the record of messages. */
export async function openPage(html, hostname = ENABLED_HOSTNAME) {
  await harness.page.goto(harness.pageServer.addPage(PAGE_STYLE + html, hostname))
  harness.mac.messages.length = 0
}

export function restOnText(text) {
  return harness.mac.captureRest(() => moveCursorToText(harness.page, text))
}

export function getRestSentence({ paragraph, sentenceIndex }) {
  return paragraph.sentences[sentenceIndex]
}

export function listMessages(type) {
  return harness.mac.messages.filter(({ t }) => t === type)
}

/** Waits for longer than a rest takes to arrive, and lists the sentence of each rest so far. */
export async function collectRestSentences() {
  await harness.page.waitForTimeout(REST_DELAY_MS * 2)
  return listMessages('rest').map(getRestSentence)
}

/** Resolves with the message that follows `message`, heartbeats aside. */
export async function waitForMessageAfter(message) {
  const { messages } = harness.mac
  const findMessage = () =>
    messages.slice(messages.indexOf(message) + 1).find(({ t }) => t !== 'ping')
  await waitUntil(findMessage)
  return findMessage()
}
