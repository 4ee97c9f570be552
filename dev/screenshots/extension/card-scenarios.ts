import type { CheckErrorCode, RestMessage, Verdict } from '@tellpad/shared/fact-check'
import { moveCursorToText, waitForOverlay } from '../../extension/page-inspector'
import type { Scenario, ScenarioContext } from './scenario'

const PAGE_STYLE = `<style>
  :root { color-scheme: light dark }
  body { margin: 32px 36px; font: 19px/31px serif }
  dialog { width: 440px; margin-top: 32px; border-radius: 8px }
</style>`

const CLAIM = 'It is the only structure that can be seen from the Moon.'
const PARAGRAPH = `<p>The wall runs for thousands of kilometres. ${CLAIM} Most of what stands today is from the Ming era.</p>`
const LONG_CLAIM = `It is the only structure, ${'as travellers have said for a great many years, '.repeat(4)}that can be seen from the Moon.`

const FALSE_VERDICT: Verdict = {
  level: 'false',
  correction: 'No single structure is visible from the Moon with the naked eye.',
  sources: [
    { title: 'What astronauts can see from orbit', url: 'https://example.org/orbit' },
    { title: 'The limits of human eyesight', url: 'https://www.example.com/eyesight' },
  ],
}

async function restOnText(
  context: ScenarioContext,
  html: string,
  text: string,
): Promise<RestMessage> {
  const { browser, mac, page, pageServer } = context
  await page.goto(pageServer.addPage(PAGE_STYLE + html, 'news.example.test'))
  await browser.setSiteEnabled(page, true)
  return mac.captureRest(() => moveCursorToText(page, text))
}

function createVerdictScenario(
  changes: Partial<Verdict>,
  html = PARAGRAPH,
  text = 'the Moon',
): Scenario {
  return async (context) => {
    const { paragraph, sentenceIndex } = await restOnText(context, html, text)
    const verdict = { ...FALSE_VERDICT, ...changes }
    const verdicts = paragraph.sentences.map((_, index) =>
      index === sentenceIndex ? verdict : null,
    )
    context.mac.sendMessage({ t: 'result', paragraphId: paragraph.id, verdicts })
    await waitForOverlay(context.page, 'dialog')
    return context.page
  }
}

function createErrorScenario(code: CheckErrorCode, isDismissed = false): Scenario {
  return async (context) => {
    const { paragraph } = await restOnText(context, PARAGRAPH, 'the Moon')
    const error = { t: 'checkError' as const, paragraphId: paragraph.id, code }
    context.mac.sendMessage(error)
    await waitForOverlay(context.page, 'dialog')
    if (isDismissed) {
      await context.page.keyboard.press('Escape')
      context.mac.sendMessage(error)
      await waitForOverlay(context.page, 'status')
    }
    return context.page
  }
}

export const cardScenarios: Record<string, Scenario> = {
  'card-false': createVerdictScenario({}),
  'card-uncertain': createVerdictScenario({
    level: 'uncertain',
    correction: 'Accounts differ, and none of them is backed by a measurement.',
  }),
  'card-uncertain-unsourced': createVerdictScenario({
    level: 'uncertain',
    correction: null,
    sources: [],
  }),
  'card-long-text': createVerdictScenario(
    {
      correction: 'The wall is long, but it is no wider than a motorway. '.repeat(3),
      sources: Array.from({ length: 3 }, (_, index) => ({
        title: 'A complete history of what can and cannot be seen from space, with photographs',
        url: `https://example.org/${index}`,
      })),
    },
    `<p>${LONG_CLAIM}</p>`,
    'It is',
  ),
  'card-arabic': createVerdictScenario(
    {
      correction: 'لا يمكن رؤية أي بناء من القمر بالعين المجردة.',
      sources: [{ title: 'ما يراه رواد الفضاء من المدار', url: 'https://example.org/ar' }],
    },
    '<p dir="rtl" lang="ar">يمتد السور آلاف الكيلومترات. وهو البناء الوحيد الذي يُرى من القمر.</p>',
    'الوحيد',
  ),
  'card-japanese': createVerdictScenario(
    {
      correction: '月から肉眼で見える建造物はありません。',
      sources: [{ title: '宇宙飛行士が軌道から見えるもの', url: 'https://example.org/ja' }],
    },
    '<p lang="ja">長城は数千キロに及ぶ。月から見える唯一の建造物である。</p>',
    '唯一',
  ),
  'card-over-dialog': createVerdictScenario(
    {},
    `<dialog>${PARAGRAPH}</dialog><script>document.querySelector('dialog').showModal()</script>`,
  ),
  'card-checking': async (context) => {
    await restOnText(context, PARAGRAPH, 'the Moon')
    await waitForOverlay(context.page, 'status')
    return context.page
  },
  'card-error-invalid-key': createErrorScenario('invalidKey'),
  'card-error-daily-limit': createErrorScenario('dailyLimitReached'),
  'card-error-dismissed': createErrorScenario('dailyLimitReached', true),
}
