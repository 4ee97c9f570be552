import { findTextPoint, moveCursorToText } from '../../../../../dev/extension/page-inspector'
import {
  CLAIM,
  collectRestSentences,
  FIRST_LINE,
  getRestSentence,
  harness,
  openPage,
  restOnText,
} from '../../test-support/browser-harness'

function restAtPoint({ x, y }) {
  return harness.mac.captureRest(() => harness.page.mouse.move(x, y))
}

function createSentences(count) {
  return Array.from({ length: count }, (_, index) => `Tower number ${index} is "very" old.`)
}

describe('the sentence under the cursor', () => {
  test.each([
    [
      'Korean',
      '<p lang="ko">만리장성은 매우 길다. 달에서도 맨눈으로 보인다. 명나라 때 지었다.</p>',
      '맨눈',
      '달에서도 맨눈으로 보인다.',
    ],
    [
      'Japanese with ruby',
      '<p lang="ja">長城は長い。<ruby>月<rt>つき</rt></ruby>から肉眼で見える。明代に造られた。</p>',
      '肉眼',
      '月から肉眼で見える。',
    ],
    [
      'Arabic',
      '<p dir="rtl" lang="ar">السور طويل جدا. هل يرى من القمر؟ نعم هو كذلك.</p>',
      'القمر',
      'هل يرى من القمر؟',
    ],
    [
      'Hebrew around a Latin word',
      '<p dir="rtl">החומה ארוכה מאוד. לפי NASA היא נראית מהירח. זה לא נכון.</p>',
      'NASA',
      'לפי NASA היא נראית מהירח.',
    ],
    [
      'text with user-select: none',
      `<p style="user-select: none">It is long. ${CLAIM}</p>`,
      'Moon',
      CLAIM,
    ],
    [
      'text under a link that covers it',
      `<p>It is long. ${CLAIM}</p><a href="/" style="position: absolute; inset: 0"></a>`,
      'Moon',
      CLAIM,
    ],
    ['text after emoji', `<p>${'🌕'.repeat(12)} It is full. No. ${CLAIM} Yes.</p>`, 'The', CLAIM],
    [
      'indented source text',
      '<p>Ask Dr.\n\n      Lee about\n      the wall.</p>',
      'Lee',
      'Ask Dr. Lee about the wall.',
    ],
    [
      'text with a drop cap',
      '<p><span style="float: left; font-size: 3em">T</span>he wall is old.</p>',
      'wall',
      'The wall is old.',
    ],
    [
      'text with an exponent',
      '<p>It has 10<sup>9</sup> bricks.</p>',
      'bricks',
      'It has 10⁹ bricks.',
    ],
    [
      'text around a floating caption',
      '<div>The wall <figure style="float: right">A photo</figure>is old.</div>',
      'wall',
      'The wall is old.',
    ],
  ])('is found in %s', async (_, html, text, expectedSentence) => {
    await openPage(html)
    expect(getRestSentence(await restOnText(text))).toBe(expectedSentence)
  })

  test('is whole across abbreviations, a link and footnote marks, and omits the marks', async () => {
    await openPage(`<p>It is old.<sup>2</sup> Dr. Lee's team told the <a href="/">U.S. Senate</a>
      it’s 3.5 m wide<sup><a href="#note">[1]</a></sup> and isn't straight. It is long.</p>`)
    expect((await restOnText('Senate')).paragraph.sentences).toEqual([
      'It is old.',
      "Dr. Lee's team told the U.S. Senate it’s 3.5 m wide and isn't straight.",
      'It is long.',
    ])
  })

  test.each(['open', 'closed'])(
    'is found in a shadow root that is %s, with slotted text',
    async (mode) => {
      await openPage(`<x-claim><template shadowrootmode="${mode}">The wall is <slot></slot> from the
      Moon.</template><b>visible</b><i slot="unused">secret</i></x-claim>`)
      expect(getRestSentence(await restAtPoint(FIRST_LINE))).toBe(CLAIM)
    },
  )

  test('is found between two of its lines', async () => {
    await openPage(`<p style="width: 160px; line-height: 40px">${CLAIM}</p>`)
    const { x, y } = await findTextPoint(harness.page, 'wall')
    expect(getRestSentence(await restAtPoint({ x, y: y + 19 }))).toBe(CLAIM)
  })

  test.each([
    ['a caption', '<figure><figcaption>Photo by Lee</figcaption>The wall is long</figure>'],
    ['a table cell', '<table><tr><td>Name<td>The wall is long<td>21,196 km</table>'],
    ['a button', '<div><button>Share</button>The wall is long<button>Save</button></div>'],
    ['a link that acts as a button', '<div>The wall is long <a role="button">Share</a></div>'],
    ['a title on its own line', '<div><b>Walls of China</b><br>The wall is long</div>'],
  ])('is not joined to %s', async (_, html) => {
    await openPage(html)
    expect(getRestSentence(await restOnText('wall is'))).toBe('The wall is long')
  })
})

describe('nothing is sent', () => {
  test.each([
    ['left', 20],
    ['right', 600],
  ])('from the %s margin beside a line', async (_, x) => {
    await openPage(`<p>${CLAIM}</p>`)
    await harness.page.mouse.move(x, FIRST_LINE.y)
    expect(await collectRestSentences()).toEqual([])
  })

  test('from navigation', async () => {
    await openPage('<nav><a href="/">Terms of service</a></nav>')
    await moveCursorToText(harness.page, 'service')
    expect(await collectRestSentences()).toEqual([])
  })
})

describe('the text that is sent', () => {
  test('includes the next three paragraphs, and no headings', async () => {
    const sentences = createSentences(5)
    await openPage(
      sentences
        .map((text) => `<section><h2>About this tower</h2><p>${text}</p></section>`)
        .join(''),
    )
    const { nextParagraphs } = await restOnText('number 0')
    expect(nextParagraphs.flatMap((paragraph) => paragraph.sentences)).toEqual(
      sentences.slice(1, 4),
    )
  })

  test('includes three next paragraphs that have many links and footnote marks', async () => {
    const sentence = 'The <a href="/">tower</a> is in <a href="/">Anhui</a>.<sup>[1]</sup> '
    await openPage(`<p>${CLAIM}</p>${`<p>${sentence.repeat(15)}</p>`.repeat(3)}`)
    expect((await restOnText('Moon')).nextParagraphs).toHaveLength(3)
  })

  test.each([
    ['one text node', (text) => `${text} `],
    ['one flat container', (text) => `<span>${text} </span>`],
  ])('is the paragraph that was checked ahead, in the middle of %s', async (_, formatSentence) => {
    await openPage(createSentences(3_000).map(formatSentence).join(''))
    const restAfterScroll = async (text) => {
      const { y } = await findTextPoint(harness.page, text)
      await harness.page.mouse.move(0, 0)
      await harness.page.evaluate((distance) => scrollBy(0, distance), y - 300)
      return restOnText(text)
    }
    const [nextParagraph] = (await restAfterScroll('number 1500 ')).nextParagraphs
    expect((await restAfterScroll(nextParagraph.sentences.at(-1))).paragraph).toEqual(nextParagraph)
  })
})
