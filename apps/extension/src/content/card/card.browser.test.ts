import { checkErrorExplanations } from '@tellpad/shared/fact-check'
import {
  readOverlay,
  readUnderlines,
  waitForOverlay,
} from '../../../../../dev/extension/page-inspector'
import { waitUntil } from '../../../../../dev/wait-until'
import {
  CLAIM,
  collectRestSentences,
  ENABLED_HOSTNAME,
  harness,
  openPage,
  restOnText,
  VIEWPORT,
  waitForMessageAfter,
} from '../../test-support/browser-harness'

const ARTICLE_HTML = `<p>${CLAIM}</p>${'<p>Other text lies under the card, and runs to the right.</p>'.repeat(9)}<p>This is the end.</p>`
const DIALOG_HTML = `<dialog onclick="this.close()">${CLAIM}</dialog><script>document.querySelector('dialog').showModal()</script>`

let sourceUrl

beforeAll(() => {
  sourceUrl = harness.pageServer.addPage('', 'www.source.test')
})

function sendVerdict(paragraph, changes = {}) {
  const sources = [{ title: 'Seen from orbit', url: sourceUrl }]
  const verdict = { level: 'false', correction: 'It is too narrow.', sources, ...changes }
  harness.mac.sendMessage({ t: 'result', paragraphId: paragraph.id, verdicts: [verdict] })
}

async function openCard(html, changes) {
  await openPage(html)
  sendVerdict((await restOnText('Moon')).paragraph, changes)
  return waitForOverlay(harness.page, 'dialog')
}

async function restWithError(text, code) {
  const { paragraph } = await restOnText(text)
  harness.mac.sendMessage({ t: 'checkError', paragraphId: paragraph.id, code })
}

async function clickSource(card) {
  const { x, y } = card.controls.at(-1).center
  const [sourcePage] = await Promise.all([
    harness.browser.context.waitForEvent('page'),
    harness.page.mouse.click(x, y),
  ])
  await sourcePage.waitForURL(/source/)
  return sourcePage
}

const readCard = () => readOverlay(harness.page, 'dialog')
const waitForUnderline = (kind) =>
  waitUntil(async () => (await readUnderlines(harness.page, kind)).length)

describe('the card', () => {
  test('shows the verdict, the sentence, the correction, the sources and the AI note', async () => {
    expect((await openCard(ARTICLE_HTML)).text.split('\n')).toEqual([
      'LIKELY FALSE',
      `“${CLAIM}”`,
      'It is too narrow.',
      '1',
      'Seen from orbit',
      'source.test',
      'AI verdicts can be wrong. Check the sources.',
    ])
  })

  test('shows markup from the AI as text', async () => {
    const correction = '<b>Bold</b> <img src=x>'
    expect((await openCard(ARTICLE_HTML, { correction })).text).toContain(correction)
  })

  test('has the same size under the page’s CSS and content security policy', async () => {
    const getSize = ({ rect }) => [rect.right - rect.left, rect.bottom - rect.top]
    const expectedSize = getSize(await openCard(ARTICLE_HTML))
    const card = await openCard(`<style>
        html { zoom: 1.5; letter-spacing: 3px; text-transform: uppercase }
        div, [popover], header { display: none !important; font-size: 60px !important }
      </style>
      <meta http-equiv="Content-Security-Policy" content="default-src 'none'; require-trusted-types-for 'script'">
      <p>${CLAIM}</p>`)
    expect(getSize(card)).toEqual(expectedSize)
  })

  test('cannot be read by the page', async () => {
    await openCard(ARTICLE_HTML)
    expect(await harness.page.getByText('It is too narrow.').count()).toBe(0)
  })

  test.each(['top: 0; left: 0', 'bottom: 0; right: 0'])(
    'is wholly visible for text at %s',
    async (position) => {
      const { rect } = await openCard(`<span style="position: fixed; ${position}">${CLAIM}</span>`)
      expect(Math.min(rect.left, rect.top)).toBeGreaterThanOrEqual(0)
      expect(rect.right).toBeLessThanOrEqual(VIEWPORT.width)
      expect(rect.bottom).toBeLessThanOrEqual(VIEWPORT.height)
    },
  )

  test('stays open while the cursor travels to a link and rests on it', async () => {
    const card = await openCard(ARTICLE_HTML)
    const { x, y } = card.controls.at(-1).center
    await harness.page.mouse.move(x, y, { steps: 4 })
    expect(await collectRestSentences()).toEqual([CLAIM])
    expect((await clickSource(card)).url()).toBe(sourceUrl)
  })

  test('stays open while the user selects its text', async () => {
    const { rect } = await openCard(ARTICLE_HTML)
    await harness.page.mouse.move(rect.left + 20, rect.top + 60)
    await harness.page.mouse.down()
    await harness.page.mouse.move(rect.left + 120, rect.top + 60)
    await harness.page.mouse.up()
    expect(await readCard()).not.toBeNull()
  })

  test('does not tell a source which page linked to it', async () => {
    const sourcePage = await clickSource(await openCard(ARTICLE_HTML))
    expect(await sourcePage.evaluate(() => document.referrer)).toBe('')
  })

  test('has working links above a modal dialog', async () => {
    expect((await clickSource(await openCard(DIALOG_HTML))).url()).toBe(sourceUrl)
  })

  test.each([
    ['Escape', (page) => page.keyboard.press('Escape')],
    [
      'its close button',
      (page, { controls: [{ center }] }) => page.mouse.click(center.x, center.y),
    ],
  ])('closes on %s, and leaves the page’s dialog open', async (_, closeCard) => {
    await closeCard(harness.page, await openCard(DIALOG_HTML))
    expect(await readCard()).toBeNull()
    expect(await harness.page.locator('dialog').isVisible()).toBe(true)
  })

  test('closes on Escape in a frame that does not have the focus', async () => {
    const frameUrl = harness.pageServer.addPage(`<span>${CLAIM}</span>`, ENABLED_HOSTNAME)
    await openPage(`<iframe src="${frameUrl}" width="600" height="400"></iframe>`)
    const frame = harness.page.frameLocator('iframe')
    const cardHost = frame.locator('html > div')
    sendVerdict((await harness.mac.captureRest(() => frame.getByText(CLAIM).hover())).paragraph)
    await waitUntil(() => frame.locator('html').evaluate(() => CSS.highlights.has('tellpad-false')))
    expect(await cardHost.count()).toBe(1)

    await harness.page.keyboard.press('Escape')

    await waitUntil(async () => (await cardHost.count()) === 0)
  })

  test('does not keep the paragraphs under it from being checked ahead', async () => {
    await openCard(ARTICLE_HTML)
    expect((await restOnText('Other')).nextParagraphs).toHaveLength(3)
  })

  test('closes when the cursor rests on another sentence', async () => {
    await openCard(ARTICLE_HTML)
    await restOnText('the end')
    expect(await readCard()).toBeNull()
  })

  test('does not open for a correct sentence', async () => {
    await openPage(ARTICLE_HTML)
    const { paragraph, nextParagraphs } = await restOnText('Moon')
    sendVerdict(paragraph, { level: 'true' })
    sendVerdict(nextParagraphs[0])
    await waitForUnderline('false')
    expect(await readCard()).toBeNull()
  })

  test('disappears with its underline when the site is turned off', async () => {
    await openCard(ARTICLE_HTML)
    await harness.browser.setSiteEnabled(harness.page, false)
    await waitUntil(async () => (await readUnderlines(harness.page, 'false')).length === 0)
    const card = await readCard()
    await harness.browser.setSiteEnabled(harness.page, true)
    expect(card).toBeNull()
  })
})

describe('an underline', () => {
  test('is all that a late result adds', async () => {
    await openPage(ARTICLE_HTML)
    const rest = await restOnText('Moon')
    await harness.page.mouse.move(5, 5)
    await waitForMessageAfter(rest)
    sendVerdict(rest.paragraph)
    await waitForUnderline('false')
    expect(await readCard()).toBeNull()
  })

  test('marks a sentence that was checked ahead', async () => {
    await openPage(`<p>This is the start.</p><p>${CLAIM}</p>`)
    sendVerdict((await restOnText('start')).nextParagraphs[0], { level: 'uncertain' })
    await waitForUnderline('uncertain')
    expect(await readUnderlines(harness.page, 'uncertain')).toEqual([CLAIM])
  })

  test('leaves the page’s nodes as they were', async () => {
    await openCard(ARTICLE_HTML)
    expect(await harness.page.innerHTML('body')).toBe(ARTICLE_HTML)
  })

  test('does not mark text that changed during the check', async () => {
    await openPage(ARTICLE_HTML)
    const { paragraph, nextParagraphs } = await restOnText('Moon')
    await harness.page.evaluate(() => {
      document.querySelector('p').firstChild.data = 'The wall is not visible from the Moon.'
    })
    sendVerdict(paragraph)
    sendVerdict(nextParagraphs[0], { level: 'uncertain' })
    await waitForUnderline('uncertain')
    expect(await readUnderlines(harness.page, 'false')).toEqual([])
  })
})

describe('after the page renders the same text into new nodes', () => {
  const renderAgain = () =>
    harness.page.evaluate((html) => void (document.body.innerHTML = html), ARTICLE_HTML)
  const waitForClaimUnderline = () =>
    waitUntil(async () => (await readUnderlines(harness.page, 'false')).join('') === CLAIM)

  test('the result of the running check opens the card', async () => {
    await openPage(ARTICLE_HTML)
    const { paragraph } = await restOnText('Moon')
    await renderAgain()
    sendVerdict(paragraph)
    await waitForClaimUnderline()
    expect(await readCard()).not.toBeNull()
  })

  test('the rest is not sent again', async () => {
    await openCard(ARTICLE_HTML)
    await renderAgain()
    await waitForClaimUnderline()
    expect(await collectRestSentences()).toEqual([CLAIM])
  })
})

describe('a check', () => {
  test('shows an indicator while it runs', async () => {
    await openPage(ARTICLE_HTML)
    await restOnText('Moon')
    expect((await waitForOverlay(harness.page, 'status')).text).toBe('Checking…')
  })

  test('that fails shows the cause and the next step', async () => {
    await openPage(ARTICLE_HTML)
    await restWithError('Moon', 'noCredit')
    const { title, nextStep } = checkErrorExplanations.noCredit
    expect((await waitForOverlay(harness.page, 'dialog')).text).toContain(`${title}\n${nextStep}`)
  })

  test('that fails with a dismissed error shows only an indicator', async () => {
    await openPage(ARTICLE_HTML)
    await restWithError('Moon', 'noCredit')
    await waitForOverlay(harness.page, 'dialog')
    await harness.page.keyboard.press('Escape')
    await restWithError('the end', 'noCredit')
    const { title } = checkErrorExplanations.noCredit
    await waitUntil(async () => (await readOverlay(harness.page, 'status'))?.text === title)
    expect(await readCard()).toBeNull()
  })
})
