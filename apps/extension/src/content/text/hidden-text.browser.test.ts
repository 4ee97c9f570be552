import {
  CLAIM,
  collectRestSentences,
  FIRST_LINE,
  harness,
  openPage,
  restOnText,
} from '../../test-support/browser-harness'

const SECRET = 'A secret is here.'
const SHOWN = 'This one is shown.'
const COVER_HTML = '<div style="position: absolute; inset: 0; background: gray"></div>'

const HIDING_STYLES = [
  'display: none',
  'visibility: hidden',
  'opacity: 0',
  'opacity: 0.02',
  'filter: blur(5px)',
  'font-size: 0',
  '-webkit-text-security: disc',
  'color: transparent',
  'color: white',
  'color: rgb(0 0 0 / 2%)',
  'color: #020202; background: oklch(0 0 0)',
  'position: absolute; left: -9999px',
  'position: relative; left: -9999px',
  'position: absolute; width: 1px; height: 1px; clip: rect(0 0 0 0)',
  'display: inline-block; width: 0; overflow: hidden',
]

async function readHoveredParagraph(html) {
  await openPage(html)
  return (await restOnText('wall')).paragraph.sentences
}

async function readLookAhead(html) {
  await openPage(html)
  return (await restOnText('wall')).nextParagraphs.flatMap(({ sentences }) => sentences)
}

test.each([
  ['a text area', `<textarea style="font: inherit" cols="60">${CLAIM}</textarea>`],
  ['an editor', `<div contenteditable><p contenteditable="false">${CLAIM}</p></div>`],
  ['a code editor', `<div class="monaco-editor"><p>${CLAIM}</p></div>`],
  ['a document in design mode', `<p>${CLAIM}</p><script>document.designMode = 'on'</script>`],
  ['transparent text', `<div style="opacity: 0"><p>${CLAIM}</p></div>`],
  ['blurred text', `<div style="filter: blur(5px)"><p>${CLAIM}</p></div>`],
  ['text in the colour of its background', `<div style="background: black"><p>${CLAIM}</p></div>`],
  ['covered text', `<p>${CLAIM}</p>${COVER_HTML}`],
])('a rest on %s sends nothing', async (_, html) => {
  await openPage(html)
  await harness.page.mouse.move(FIRST_LINE.x, FIRST_LINE.y)
  expect(await collectRestSentences()).toEqual([])
})

describe('the hovered paragraph', () => {
  test('omits hidden text inside a sentence', async () => {
    const spans = HIDING_STYLES.map((style) => `<span style="${style}">${style}</span>`)
    const html = `<p>The wall is visible ${spans.join('')}from the Moon.</p>`
    expect(await readHoveredParagraph(html)).toEqual([CLAIM])
  })

  test.each([
    ['a maximum height', 'max-height: 30px'],
    ['a line clamp', 'display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1'],
  ])('omits the lines that %s cuts off', async (_, style) => {
    const html = `<p style="overflow: hidden; ${style}">${CLAIM}<br>${SECRET}</p>`
    expect(await readHoveredParagraph(html)).toEqual([CLAIM])
  })

  test('omits the end of a line that is cut off', async () => {
    const style = `overflow-x: clip; white-space: nowrap; font-family: monospace; width: ${CLAIM.length}ch`
    expect(await readHoveredParagraph(`<p style="${style}">${CLAIM} ${SECRET}</p>`)).toEqual([
      CLAIM,
    ])
  })

  test.each([
    [
      'letters that are taller than its box',
      `<p style="overflow: hidden; line-height: 0.8">${CLAIM}</p>`,
    ],
    ['lines that scroll', `<p style="overflow: auto; width: 120px; height: 30px">${CLAIM}</p>`],
    ['light grey text', `<p style="color: #ccc">${CLAIM}</p>`],
    ['the browser’s dark colours', `<meta name="color-scheme" content="dark"><p>${CLAIM}</p>`],
    [
      'white text over a picture',
      `<svg style="position: absolute"><rect width="300" height="150" /></svg>
      <p style="position: relative; color: white">${CLAIM}</p>`,
    ],
  ])('is whole with %s', async (_, html) => {
    expect(await readHoveredParagraph(html)).toEqual([CLAIM])
  })
})

describe('the look-ahead', () => {
  test('omits hidden and editable paragraphs', async () => {
    const html = `<p>${CLAIM}</p>
      ${HIDING_STYLES.map((style) => `<p style="${style}">It is hidden by ${style}.</p>`).join('')}
      <p contenteditable>${SECRET}</p>
      <textarea>${SECRET}</textarea>
      <details><summary>More</summary>${SECRET}<p>${SECRET}</p></details>
      <div style="height: 0; overflow: hidden"><p>${SECRET}</p></div>
      <p style="margin-left: -9999px; width: 200px">${SECRET}</p>
      <p hidden="until-found">${SECRET}</p>
      <p style="text-indent: -9999px">${SECRET}</p>
      <canvas>${SECRET}</canvas>
      <p>${SHOWN}</p>`
    expect(await readLookAhead(html)).toEqual([SHOWN])
  })

  test('ends at a covered paragraph', async () => {
    const html = `<p>${CLAIM}</p><p>${SHOWN}</p>
      <div style="position: relative">
        <p>${SECRET}</p><p style="margin-top: 200vh">${SECRET}</p>${COVER_HTML}
      </div>`
    expect(await readLookAhead(html)).toEqual([SHOWN])
  })

  test('does not continue from a dialog into the page behind it', async () => {
    const html = `<dialog><p>${CLAIM}</p><p>${SHOWN}</p></dialog>
      <p style="margin-top: 200vh">${SECRET}</p>
      <script>document.querySelector('dialog').showModal()</script>`
    expect(await readLookAhead(html)).toEqual([SHOWN])
  })

  test.each([
    [
      'under a transparent link',
      `<p>${SHOWN}</p><a href="/" style="position: absolute; inset: 0"></a>`,
    ],
    ['below the viewport', `<p style="margin-top: 200vh">${SHOWN}</p>`],
  ])('includes a paragraph %s', async (_, html) => {
    expect(await readLookAhead(`<p>${CLAIM}</p>${html}`)).toEqual([SHOWN])
  })
})
