import { evaluateInContentScript } from '../../../../dev/extension/content-script-driver'
import { READY_STATUS } from '../../../../dev/extension/fake-mac-server'
import { moveCursorToText } from '../../../../dev/extension/page-inspector'
import { stopWorker } from '../../../../dev/extension/worker-driver'
import {
  CLAIM,
  collectRestSentences,
  ENABLED_HOSTNAME,
  getRestSentence,
  harness,
  listMessages,
  openPage,
  restOnText,
  waitForMessageAfter,
} from '../test-support/browser-harness'

const ARTICLE_HTML = `<p>${CLAIM}</p><p>It was built long ago.</p>`

async function expectNoRest(text) {
  harness.mac.messages.length = 0
  await moveCursorToText(harness.page, text)
  expect(await collectRestSentences()).toEqual([])
}

async function openFramedArticle(tabHostname, frameHostname) {
  const frameUrl = harness.pageServer.addPage(`<span>${CLAIM}</span>`, frameHostname)
  await openPage(`<iframe src="${frameUrl}"></iframe>`, tabHostname)
  return harness.page.frameLocator('iframe').getByText(CLAIM)
}

describe('a site', () => {
  test('is off until the user turns it on', async () => {
    await openPage(ARTICLE_HTML, 'new.example.test')
    await expectNoRest('Moon')
  })

  test('is read in an open tab as soon as it is turned on', async () => {
    await openPage(ARTICLE_HTML, 'blog.example.test')
    await harness.browser.setSiteEnabled(harness.page, true)
    expect(getRestSentence(await restOnText('Moon'))).toBe(CLAIM)
  })

  test('is not read in an open tab once it is turned off', async () => {
    await openPage(ARTICLE_HTML, 'blog.example.test')
    await harness.browser.setSiteEnabled(harness.page, true)
    const rest = await restOnText('Moon')
    await harness.browser.setSiteEnabled(harness.page, false)
    expect(await waitForMessageAfter(rest)).toEqual({ t: 'leave' })
    await expectNoRest('built')
  })

  test('sends each rest once after it is turned off and on again', async () => {
    await openPage(ARTICLE_HTML)
    await harness.browser.setSiteEnabled(harness.page, false)
    await harness.browser.setSiteEnabled(harness.page, true)
    await restOnText('Moon')
    expect(await collectRestSentences()).toEqual([CLAIM])
  })
})

describe('a frame', () => {
  test('is read if its site and its tab’s site are on', async () => {
    const sentence = await openFramedArticle(ENABLED_HOSTNAME, ENABLED_HOSTNAME)
    expect(getRestSentence(await harness.mac.captureRest(() => sentence.hover()))).toBe(CLAIM)
  })

  test('is not read inside a site that is off', async () => {
    await (await openFramedArticle('new.example.test', ENABLED_HOSTNAME)).hover()
    expect(await collectRestSentences()).toEqual([])
  })
})

describe('the connection', () => {
  test('carries the page title without the page address', async () => {
    await openPage(`${ARTICLE_HTML}<script>document.title = 'Walls ' + location.href</script>`)
    expect((await restOnText('Moon')).title).toBe('Walls')
    expect(JSON.stringify(harness.mac.messages)).not.toContain(ENABLED_HOSTNAME)
  })

  test('reopens for an open tab after the browser stops the worker', async () => {
    await openPage(ARTICLE_HTML)
    await restOnText('Moon')
    await stopWorker(harness.page)
    expect(getRestSentence(await restOnText('built'))).toBe('It was built long ago.')
    expect(listMessages('hello')).toHaveLength(1)
  })

  test('repeats the current rest after the Mac app restarts', async () => {
    await openPage(ARTICLE_HTML)
    const rest = await restOnText('Moon')
    const repeatedRest = await harness.mac.captureRest(() => {
      harness.mac.setHelloReply(null)
      harness.mac.setHelloReply(READY_STATUS)
    })
    expect(repeatedRest).toEqual(rest)
  })

  test('has a token that a content script cannot read', async () => {
    await openPage(ARTICLE_HTML)
    await restOnText('Moon')
    await expect(
      evaluateInContentScript(harness.page, 'chrome.storage.local.get()'),
    ).rejects.toThrow('Access to storage is not allowed')
  })
})

describe('under "All sites"', () => {
  beforeAll(() => harness.browser.setAllSitesEnabled(harness.page, true))
  afterAll(() => harness.browser.setAllSitesEnabled(harness.page, false))

  test('a new site is read', async () => {
    await openPage(ARTICLE_HTML, 'any.example.test')
    expect(getRestSentence(await restOnText('Moon'))).toBe(CLAIM)
  })

  test.each(['mail.example.test', '127.0.0.1'])('%s is not read', async (hostname) => {
    await openPage(ARTICLE_HTML, hostname)
    await expectNoRest('Moon')
  })

  test('a site that the user turns off is not read', async () => {
    await openPage(ARTICLE_HTML, 'diary.example.test')
    await harness.browser.setSiteEnabled(harness.page, false)
    await expectNoRest('Moon')
  })
})

test('a site that was turned on singly stays on when "All sites" is turned off', async () => {
  await harness.browser.setAllSitesEnabled(harness.page, true)
  await harness.browser.setAllSitesEnabled(harness.page, false)
  await openPage(ARTICLE_HTML)
  expect(getRestSentence(await restOnText('Moon'))).toBe(CLAIM)
})
