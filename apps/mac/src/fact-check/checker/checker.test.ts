import { macMessageSchema } from '@tellpad/shared/protocol'
import { waitUntil } from '../../../../../dev/wait-until'
import { startWithApiKey } from '../test-support/harness'
import {
  A,
  B,
  FALSE_SENTENCE,
  OPINION_SENTENCE,
  TRUE_SENTENCE,
  UNCERTAIN_SENTENCE,
} from '../test-support/paragraphs'

const SENTENCES = [FALSE_SENTENCE, UNCERTAIN_SENTENCE, TRUE_SENTENCE, OPINION_SENTENCE]
const MIXED_PARAGRAPH = { id: 'mixed', sentences: SENTENCES.map(({ text }) => text) }

test('one request gives a result for each sentence of the paragraph', async () => {
  const { harness, extension } = await startWithApiKey()

  expect(await extension.checkParagraph(MIXED_PARAGRAPH)).toEqual({
    t: 'result',
    paragraphId: 'mixed',
    verdicts: SENTENCES.map(({ verdict }) => verdict),
  })
  expect(harness.ai.checks).toHaveLength(1)
})

describe('the verdict for phones', () => {
  test.each([
    ['false', 0],
    ['uncertain', 1],
    ['true', 2],
  ])('holds only the level %s and a claim id', async (level, sentenceIndex) => {
    const { harness, extension } = await startWithApiKey()

    await extension.checkParagraph(MIXED_PARAGRAPH, { sentenceIndex })

    const { messages } = harness.phoneServer
    expect(messages).toEqual([{ t: 'verdict', level, claimId: expect.any(String) }])
    expect(macMessageSchema.safeParse(messages[0]).success).toBe(true)
  })

  test('is not sent for an opinion', async () => {
    const { harness, extension } = await startWithApiKey()

    await extension.checkParagraph(MIXED_PARAGRAPH, { sentenceIndex: 3 })

    expect(harness.phoneServer.messages).toEqual([])
  })

  test('is sent from the cache before the next message is handled', async () => {
    const { harness, extension } = await startWithApiKey()
    await extension.checkParagraph(A, { sentenceIndex: 1 })

    extension.sendRest(A)
    extension.sendMessage({ t: 'leave' })
    await extension.flushMessages()

    expect(harness.phoneServer.messages).toMatchObject([{ level: 'false' }])
  })

  test('is sent once per rest, even if a look-ahead paragraph has the same text', async () => {
    const { harness, extension } = await startWithApiKey()

    extension.sendRest(A, { nextParagraphs: [{ ...A, id: 'copy' }] })
    await extension.waitForMessages('result', 2)

    expect(harness.phoneServer.messages).toHaveLength(1)
  })

  test('is not sent for a look-ahead paragraph', async () => {
    const { harness, extension } = await startWithApiKey({ isHolding: true })

    extension.sendRest(A, { nextParagraphs: [B] })
    await harness.releaseCheck(B)
    await extension.waitForMessages('result')

    expect(harness.phoneServer.messages).toEqual([])
  })

  test('is not sent for a sentence index outside the paragraph', async () => {
    const { harness, extension } = await startWithApiKey()

    await extension.checkParagraph(A, { sentenceIndex: 99 })

    expect(harness.phoneServer.messages).toEqual([])
  })
})

describe('a late result', () => {
  async function finishCheckAfter(moveCursor) {
    const { harness, extension } = await startWithApiKey({ isHolding: true })
    extension.sendRest(A)
    await moveCursor({ harness, extension })
    await extension.flushMessages()
    await harness.releaseCheck(A)
    await extension.waitForMessages('result')
    return { extension, phoneMessages: harness.phoneServer.messages }
  }

  const sendLeave = ({ extension }) => extension.sendMessage({ t: 'leave' })

  test.each([
    ['has left', sendLeave],
    ['rests on another sentence', ({ extension }) => extension.sendRest(A, { sentenceIndex: 1 })],
    ['rests on another paragraph', ({ extension }) => extension.sendRest(B)],
  ])('reaches the extension but no phone if the cursor %s', async (_name, moveCursor) => {
    const { phoneMessages } = await finishCheckAfter(moveCursor)

    expect(phoneMessages).toEqual([])
  })

  test('reaches the phones when the cursor returns', async () => {
    const { extension, phoneMessages } = await finishCheckAfter(sendLeave)

    await extension.checkParagraph(A)

    expect(phoneMessages).toMatchObject([{ level: 'false' }])
  })

  test('reaches the phones despite a leave from another browser', async () => {
    const { phoneMessages } = await finishCheckAfter(async ({ harness }) => {
      const otherExtension = await harness.connectApprovedExtension()
      otherExtension.sendMessage({ t: 'leave' })
      await otherExtension.flushMessages()
    })

    expect(phoneMessages).toMatchObject([{ level: 'false' }])
  })

  test('reaches no phone after the socket closes', async () => {
    const { harness, extension } = await startWithApiKey({ isHolding: true })
    extension.sendRest(A)
    const check = await harness.waitForCheck(A)
    extension.socket.close()
    await waitUntil(() => harness.state.extension.connectedCount === 0)

    const stateBeforeResult = harness.state
    check.release()
    await waitUntil(() => harness.state !== stateBeforeResult)

    expect(harness.phoneServer.messages).toEqual([])
  })
})

describe('the claim id', () => {
  const countClaimIds = ({ phoneServer }) =>
    new Set(phoneServer.messages.map(({ claimId }) => claimId)).size

  test('is the same for each rest on a sentence', async () => {
    const { harness, extension } = await startWithApiKey()

    await extension.checkParagraph(A)
    await extension.checkParagraph(A)

    expect(harness.phoneServer.messages).toHaveLength(2)
    expect(countClaimIds(harness)).toBe(1)
  })

  test('differs between sentences and between paragraphs', async () => {
    const { harness, extension } = await startWithApiKey()

    await extension.checkParagraph(MIXED_PARAGRAPH, { sentenceIndex: 0 })
    await extension.checkParagraph(MIXED_PARAGRAPH, { sentenceIndex: 1 })
    await extension.checkParagraph(A, { sentenceIndex: 0 })

    expect(countClaimIds(harness)).toBe(3)
  })

  test('differs after a restart, so the text does not determine it', async () => {
    const { harness, extension } = await startWithApiKey()
    await extension.checkParagraph(A)

    await harness.restartService()
    await (await harness.connectApprovedExtension()).checkParagraph(A)

    expect(countClaimIds(harness)).toBe(2)
  })
})
