import { findTextPoint, moveCursorToText } from '../../../../dev/extension/page-inspector'
import {
  CLAIM,
  collectRestSentences,
  getRestSentence,
  harness,
  openPage,
  restOnText,
  waitForMessageAfter,
} from '../test-support/browser-harness'

const LINE_HEIGHT_PX = 40
const LINES_HTML = Array.from(
  { length: 100 },
  (_, index) => `<div style="line-height: ${LINE_HEIGHT_PX}px">This is line ${index}.</div>`,
).join('')

describe('a rest starts', () => {
  test.each([
    ['the wheel', (page) => page.mouse.wheel(0, LINE_HEIGHT_PX)],
    ['a key', (page) => page.keyboard.press('ArrowDown')],
  ])('after the user scrolls with %s', async (_, scrollPage) => {
    await openPage(LINES_HTML)
    await restOnText('line 2.')
    const rest = await harness.mac.captureRest(() => scrollPage(harness.page))
    expect(getRestSentence(rest)).toBe('This is line 3.')
  })

  test('again when the cursor returns to a sentence', async () => {
    await openPage(LINES_HTML)
    const firstRest = await restOnText('line 2.')
    await harness.page.mouse.move(700, 300)
    expect(await restOnText('line 2.')).toEqual(firstRest)
  })
})

describe('no rest starts', () => {
  test('after a nudge within the sentence', async () => {
    await openPage(`<p>${CLAIM}</p>`)
    await restOnText('wall')
    await moveCursorToText(harness.page, 'Moon')
    expect(await collectRestSentences()).toEqual([CLAIM])
  })

  test('after events that the page dispatches', async () => {
    await openPage(`<p>${CLAIM}</p>`)
    await harness.page.evaluate(
      ({ x, y }) => {
        const options = { clientX: x, clientY: y, screenX: x, screenY: y, bubbles: true }
        document.body.dispatchEvent(new PointerEvent('pointermove', options))
        document.body.dispatchEvent(new WheelEvent('wheel', options))
      },
      await findTextPoint(harness.page, 'wall'),
    )
    expect(await collectRestSentences()).toEqual([])
  })

  test.each([
    ['scrolls itself', () => scrollBy(0, 80)],
    ['dispatches pagehide', () => dispatchEvent(new Event('pagehide'))],
    ['moves other text under the cursor', () => document.querySelector('div').remove()],
  ])('when the page %s', async (_, changePage) => {
    await openPage(LINES_HTML)
    await restOnText('line 2.')
    await harness.page.evaluate(changePage)
    expect(await collectRestSentences()).toEqual(['This is line 2.'])
  })
})

test.each([
  ['the cursor moves off the sentence', (page) => page.mouse.move(700, 300)],
  ['the cursor leaves the window', (page) => page.mouse.move(-10, -10)],
  ['the page scrolls itself', (page) => page.evaluate(() => scrollBy(0, 80))],
  ['the page replaces its text', (page) => page.evaluate(() => document.body.replaceChildren())],
  [
    'the window loses focus',
    (page) =>
      page.evaluate(() =>
        document.body.appendChild(document.createElement('iframe')).focus({ preventScroll: true }),
      ),
  ],
  ['the tab navigates', (page) => page.goto('about:blank')],
  // Playwright keeps every tab visible, so the browser does not send this event.
  [
    'the tab is hidden',
    (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
  ],
])('a rest ends when %s', async (_, endRest) => {
  await openPage(LINES_HTML)
  const rest = await restOnText('line 2.')
  await endRest(harness.page)
  expect(await waitForMessageAfter(rest)).toEqual({ t: 'leave' })
})
