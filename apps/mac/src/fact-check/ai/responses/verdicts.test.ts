import {
  createOutputItems,
  createSearchItem,
  createTextItem,
  formatAnswer,
} from '../../../../../../dev/ai/output-items'
import { startWithApiKey } from '../../test-support/harness'

const PAGE_URL = 'https://example.org/moon?id=7'
const UNSOURCED_VERDICT = { level: 'uncertain', correction: null, sources: [] }

function createVerdict(urls, fields) {
  const sources = urls.map((url) => ({ title: 'Model title', url }))
  return { level: 'false', correction: 'A correction.', sources, ...fields }
}

/** Resolves what the extension receives when the AI's output is `items`. */
async function checkWithOutput(items, sentences = ['A claim.']) {
  const { extension } = await startWithApiKey({ createOutput: () => items })
  return extension.checkParagraph({ id: '1', sentences })
}

async function getShownVerdict(searchItem, modelVerdict, annotations) {
  const answerItem = createTextItem(formatAnswer([modelVerdict]), annotations)
  const { verdicts } = await checkWithOutput([searchItem, answerItem])
  return verdicts[0]
}

async function getShownUrls(searchUrls, modelUrls) {
  const { sources } = await getShownVerdict(createSearchItem(searchUrls), createVerdict(modelUrls))
  return sources.map(({ url }) => url)
}

describe('sources', () => {
  test.each([
    'https://example.org/moon?id=7&utm_source=openai',
    'https://example.org/moon?fbclid=abc&id=7',
    'http://www.example.org/moon/?id=7#far-side',
  ])('match the search result %s, whose URL is shown', async (searchUrl) => {
    expect(await getShownUrls([searchUrl], [PAGE_URL])).toEqual([searchUrl])
  })

  test.each([
    'https://example.org/invented',
    'https://example.org/moon?id=8',
    'https://example.org.example.com/moon?id=7',
    'not a URL',
  ])('omit %s, which the search did not return', async (modelUrl) => {
    expect(await getShownUrls([PAGE_URL], [modelUrl, PAGE_URL])).toEqual([PAGE_URL])
  })

  test('omit a search result that is not http or https', async () => {
    const urls = ['javascript:void(0)', 'ftp://example.org/moon']

    expect(await getShownUrls(urls, urls)).toEqual([])
  })

  test('are at most three distinct pages', async () => {
    const urls = ['a', 'b', 'c', 'd'].map((path) => `https://example.org/${path}`)

    expect(await getShownUrls(urls, [`${urls[0]}#top`, ...urls])).toEqual(urls.slice(0, 3))
  })

  test('include a page that the model opened', async () => {
    const openPageItem = { ...createSearchItem([]), action: { type: 'open_page', url: PAGE_URL } }
    const verdict = createVerdict([PAGE_URL])

    expect(await getShownVerdict(openPageItem, verdict)).toEqual(verdict)
  })

  test('include a cited page, under the title from the search', async () => {
    const citation = { type: 'url_citation', url: PAGE_URL, title: 'Page title' }

    const { sources } = await getShownVerdict(createSearchItem([]), createVerdict([PAGE_URL]), [
      citation,
    ])

    expect(sources).toEqual([{ title: 'Page title', url: PAGE_URL }])
  })

  test('with no title show their host name', async () => {
    const verdict = createVerdict([], { sources: [{ title: ' ', url: PAGE_URL }] })

    const { sources } = await getShownVerdict(createSearchItem([PAGE_URL]), verdict)

    expect(sources).toEqual([{ title: 'example.org', url: PAGE_URL }])
  })
})

test.each(['false', 'true', 'uncertain'])(
  'a %s verdict with no real source is uncertain and has no correction',
  async (level) => {
    const verdict = createVerdict(['https://example.org/invented'], { level })

    expect(await getShownVerdict(createSearchItem([PAGE_URL]), verdict)).toEqual(UNSOURCED_VERDICT)
  },
)

test('a search with no results gives an uncertain verdict', async () => {
  expect(await getShownVerdict(createSearchItem([]), createVerdict([]))).toEqual(UNSOURCED_VERDICT)
})

test('one failed search does not void the verdicts of another', async () => {
  const verdicts = [createVerdict([PAGE_URL])]
  const items = [createSearchItem([], 'failed'), ...createOutputItems(verdicts)]

  expect(await checkWithOutput(items)).toMatchObject({ verdicts })
})

test('a paragraph with no claim needs no search', async () => {
  const items = [createTextItem(formatAnswer([null]))]

  expect(await checkWithOutput(items)).toMatchObject({ verdicts: [null] })
})

test('commentary after the answer is ignored', async () => {
  const commentaryItem = { ...createTextItem('Done.'), phase: 'commentary' }

  const result = await checkWithOutput([...createOutputItems([null]), commentaryItem])

  expect(result).toMatchObject({ verdicts: [null] })
})

describe('a correction', () => {
  async function getShownCorrection(fields) {
    const verdict = createVerdict([PAGE_URL], fields)
    return (await getShownVerdict(createSearchItem([PAGE_URL]), verdict)).correction
  }

  test('is dropped from a true verdict', async () => {
    expect(await getShownCorrection({ level: 'true' })).toBeNull()
  })

  test.each([
    `([example.org](${PAGE_URL}))`,
    `([example.org](${PAGE_URL}), [example.com](https://example.com/Moon_(satellite)))`,
  ])('loses the inline citation %s', async (citation) => {
    const correction = `It is rock (mostly). ${citation} It is not cheese.`

    expect(await getShownCorrection({ correction })).toBe('It is rock (mostly). It is not cheese.')
  })

  test('is cut to 500 whole characters', async () => {
    expect(await getShownCorrection({ correction: '🌙'.repeat(501) })).toBe(`${'🌙'.repeat(499)}…`)
  })
})

describe('the answer for two sentences', () => {
  function checkWithAnswers(answers) {
    const sentences = answers.map((answer) => ({
      verdict: 'noClaim',
      correction: null,
      sources: [],
      ...answer,
    }))
    const items = [createSearchItem([]), createTextItem(JSON.stringify({ sentences }))]
    return checkWithOutput(items, ['First.', 'Second.'])
  }

  test('is ordered by index', async () => {
    const result = await checkWithAnswers([{ index: 1, verdict: 'uncertain' }, { index: 0 }])

    expect(result.verdicts).toEqual([null, UNSOURCED_VERDICT])
  })

  test.each([
    ['a missing sentence', [{ index: 0 }]],
    ['an extra sentence', [{ index: 0 }, { index: 1 }, { index: 2 }]],
    ['a repeated index', [{ index: 0 }, { index: 0 }]],
    ['indexes from 1', [{ index: 1 }, { index: 2 }]],
    ['an unknown verdict', [{ index: 0 }, { index: 1, verdict: 'misleading' }]],
  ])('is invalid with %s', async (_name, answers) => {
    expect(await checkWithAnswers(answers)).toMatchObject({ code: 'invalidResponse' })
  })
})
