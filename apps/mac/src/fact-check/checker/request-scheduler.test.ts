import { waitUntil } from '../../../../../dev/wait-until'
import { startWithApiKey } from '../test-support/harness'
import { A, B, C, createParagraph, D, E } from '../test-support/paragraphs'

const getParagraphIds = (messages) => messages.map(({ paragraphId }) => paragraphId).sort()

/** Leaves A, B and C in flight, each of them hovered. */
async function startAtCapacity() {
  const { harness, extension } = await startWithApiKey({ isHolding: true })
  for (const paragraph of [A, B, C]) extension.sendRest(paragraph)
  await waitUntil(() => harness.ai.checks.length === 3)
  return { harness, extension }
}

/** Leaves A hovered, B and C in flight as look-ahead, and D queued. */
async function startWithLookAhead(stubAiOptions) {
  const { harness, extension } = await startWithApiKey({ isHolding: true, ...stubAiOptions })
  extension.sendRest(A, { nextParagraphs: [B, C, D] })
  await waitUntil(() => harness.ai.checks.length === 3)
  return { harness, extension }
}

describe('the cache', () => {
  test('answers the same text under another paragraph id and page title', async () => {
    const { harness, extension } = await startWithApiKey()
    const { verdicts } = await extension.checkParagraph(A)

    const result = await extension.checkParagraph({ ...A, id: 'reloaded' }, { title: '(1) New' })

    expect(result).toEqual({ t: 'result', paragraphId: 'reloaded', verdicts })
    expect(harness.ai.checks).toHaveLength(1)
  })

  test('does not answer the same sentence in another paragraph', async () => {
    const { harness, extension } = await startWithApiKey()

    await extension.checkParagraph(A)
    await extension.checkParagraph(B)

    expect(harness.getCheckedIds()).toEqual(['A', 'B'])
  })

  test('does not keep an error', async () => {
    const { harness, extension } = await startWithApiKey({ failure: 'searchFailed' })
    await extension.checkParagraph(A)

    harness.ai.setOptions({ failure: null })

    expect(await extension.checkParagraph(A)).toMatchObject({ t: 'result' })
  })

  test('is cleared by a change of model', async () => {
    const { harness, extension } = await startWithApiKey()
    await extension.checkParagraph(A)

    await harness.sendCommand('selectModel', { model: 'gpt-5.6-sol' })
    await extension.checkParagraph(A)

    const models = harness.ai.checks.map(({ request }) => JSON.parse(request.body).model)
    expect(models).toEqual(['gpt-5.6-luna', 'gpt-5.6-sol'])
  })
})

describe('a request in flight', () => {
  test('gives repeated rests on its paragraph one result', async () => {
    const { harness, extension } = await startWithApiKey({ isHolding: true })
    extension.sendRest(A)
    extension.sendRest(A, { sentenceIndex: 1 })
    await extension.flushMessages()

    await harness.releaseCheck(A)
    await extension.waitForMessages('result')
    await extension.flushMessages()

    expect(extension.getMessages('result')).toHaveLength(1)
    expect(harness.state.requestCountToday).toBe(1)
  })

  test('is shared between browsers', async () => {
    const { harness, extension } = await startWithApiKey({ isHolding: true })
    const otherExtension = await harness.connectApprovedExtension()
    extension.sendRest(A)
    otherExtension.sendRest({ ...A, id: 'other' })
    await Promise.all([extension.flushMessages(), otherExtension.flushMessages()])

    await harness.releaseCheck(A)

    expect(getParagraphIds(await extension.waitForMessages('result'))).toEqual(['A'])
    expect(getParagraphIds(await otherExtension.waitForMessages('result'))).toEqual(['other'])
    expect(harness.ai.checks).toHaveLength(1)
  })
})

describe('Check ahead', () => {
  test('sends a result for each next paragraph', async () => {
    const { extension } = await startWithApiKey()

    extension.sendRest(A, { nextParagraphs: [B, C, D] })

    const results = await extension.waitForMessages('result', 4)
    expect(getParagraphIds(results)).toEqual(['A', 'B', 'C', 'D'])
  })

  test('requests only the hovered paragraph when it is off', async () => {
    const { harness, extension } = await startWithApiKey()
    await harness.sendCommand('setCheckAhead', { isEnabled: false })

    await extension.checkParagraph(A, { nextParagraphs: [B, C, D] })

    expect(harness.state.requestCountToday).toBe(1)
  })

  test('drops its queued paragraphs when it is turned off', async () => {
    const { harness, extension } = await startAtCapacity()
    extension.sendRest(D, { nextParagraphs: [E] })
    await extension.flushMessages()

    await harness.sendCommand('setCheckAhead', { isEnabled: false })
    for (const paragraph of [A, D]) await harness.releaseCheck(paragraph)

    expect(getParagraphIds(await extension.waitForMessages('result', 2))).toEqual(['A', 'D'])
    expect(harness.state.requestCountToday).toBe(4)
  })

  test('reports no error for a next paragraph', async () => {
    const { harness, extension } = await startWithLookAhead({ failure: 'refusal' })

    await harness.releaseCheck(B)
    await waitUntil(() => harness.state.lastError)
    await extension.flushMessages()

    expect(extension.getMessages('checkError')).toEqual([])
  })

  test('reports the error if the cursor has since rested on that paragraph', async () => {
    const { harness, extension } = await startWithLookAhead({ failure: 'refusal' })
    extension.sendRest(B)
    await extension.flushMessages()

    await harness.releaseCheck(B)

    expect(getParagraphIds(await extension.waitForMessages('checkError'))).toEqual(['B'])
  })

  test('does not pay again for a paragraph that failed', async () => {
    const { harness, extension } = await startWithApiKey({ failure: 'refusal' })
    await extension.checkParagraph(B)

    await extension.checkParagraph(A, { nextParagraphs: [B] })

    expect(harness.state.requestCountToday).toBe(2)
  })
})

describe('the limit of three requests at once', () => {
  test('starts the fourth when one finishes', async () => {
    const { harness } = await startWithLookAhead()
    expect(harness.state.requestCountToday).toBe(3)

    await harness.releaseCheck(B)
    await harness.waitForCheck(D)

    expect(harness.getCheckedIds()).toEqual(['A', 'B', 'C', 'D'])
  })

  test.each([
    ['a new paragraph', E],
    ['a queued look-ahead paragraph', D],
  ])('aborts the newest look-ahead for a rest on %s', async (_name, paragraph) => {
    const { harness, extension } = await startWithLookAhead()

    extension.sendRest(paragraph)

    const checks = await Promise.all([A, B, C, paragraph].map((next) => harness.waitForCheck(next)))
    await waitUntil(() => checks.some(({ isClosed }) => isClosed))
    expect(checks.map(({ isClosed }) => isClosed)).toEqual([false, false, true, false])
  })

  test('aborts no request that a rest awaits', async () => {
    const { harness, extension } = await startAtCapacity()
    extension.sendRest(D)
    await extension.flushMessages()

    for (const paragraph of [A, B, C, D]) await harness.releaseCheck(paragraph)

    const results = await extension.waitForMessages('result', 4)
    expect(getParagraphIds(results)).toEqual(['A', 'B', 'C', 'D'])
  })

  test('starts the hovered paragraph before its look-ahead', async () => {
    const { harness, extension } = await startAtCapacity()
    extension.sendRest(C, { nextParagraphs: [D, E] })
    extension.sendRest(E, { nextParagraphs: [D] })
    await extension.flushMessages()

    await harness.releaseCheck(A)
    await waitUntil(() => harness.ai.checks.length === 4)

    expect(harness.getCheckedIds()).toEqual(['A', 'B', 'C', 'E'])
  })
})

describe('queued work', () => {
  test('is replaced by each rest', async () => {
    const { harness, extension } = await startAtCapacity()
    for (let index = 0; index < 20; index++) extension.sendRest(createParagraph(`passed-${index}`))
    extension.sendRest(E)
    await extension.flushMessages()

    for (const paragraph of [A, B, C, E]) await harness.releaseCheck(paragraph)
    await extension.waitForMessages('result', 4)

    expect(harness.state.requestCountToday).toBe(4)
  })

  test.each([
    ['the cursor leaves', ({ extension }) => extension.sendMessage({ t: 'leave' })],
    ['the phone disconnects', ({ harness }) => harness.phoneServer.setPhones([])],
    [
      'fact alerts are turned off',
      ({ harness }) => harness.phoneServer.setPhones([{ hasFactAlerts: false }]),
    ],
  ])('is dropped when %s', async (_name, interrupt) => {
    const { harness, extension } = await startAtCapacity()
    extension.sendRest(D, { nextParagraphs: [E] })
    await extension.flushMessages()

    interrupt({ harness, extension })
    await extension.flushMessages()
    await harness.releaseCheck(A)
    await extension.waitForMessages('result')

    expect(harness.state.requestCountToday).toBe(3)
  })
})
