import { startWithApiKey } from '../test-support/harness'
import { A, B, C, D } from '../test-support/paragraphs'

describe('after an account error', () => {
  test.each(['invalidKey', 'noCredit', 'rateLimited', 'modelNotFound', 'noCreditInStream'])(
    'a rest repeats the error of %s without a request',
    async (failure) => {
      const { harness, extension } = await startWithApiKey({ failure })
      const { code } = await extension.checkParagraph(A)

      const answer = await extension.checkParagraph(B, { nextParagraphs: [C, D] })

      expect(answer).toEqual({ t: 'checkError', paragraphId: 'B', code })
      expect(harness.ai.checks).toHaveLength(1)
    },
  )

  test.each([
    ['a minute passes', () => jest.advanceTimersByTime(60_000)],
    ['a new key is saved', (harness) => harness.saveApiKey({ apiKey: 'sk-replacement' })],
  ])('checks resume when %s', async (_name, recover) => {
    const { harness, extension } = await startWithApiKey({ failure: 'noCredit' })
    await extension.checkParagraph(A)

    harness.ai.setOptions({ failure: null })
    await recover(harness)

    expect(await extension.checkParagraph(A)).toMatchObject({ t: 'result' })
  })
})

describe('the request count', () => {
  test.each(['invalidKey', 'rateLimitedInStream', 'searchUnsupported'])(
    'omits a request that the provider rejects with %s',
    async (failure) => {
      const { harness, extension } = await startWithApiKey({ failure })

      await extension.checkParagraph(A)

      expect(harness.state.requestCountToday).toBe(0)
    },
  )

  test('omits a request that does not reach the provider', async () => {
    const { harness, extension } = await startWithApiKey()
    harness.ai.setOptions({ isOffline: true })

    await extension.checkParagraph(A)

    expect(harness.state.requestCountToday).toBe(0)
  })

  test.each(['refusal', 'connectionLost', 'gatewayTimeout'])(
    'includes a request that may be billed despite %s',
    async (failure) => {
      const { harness, extension } = await startWithApiKey({ failure })

      await extension.checkParagraph(A)

      expect(harness.state.requestCountToday).toBe(1)
    },
  )
})

test.each([
  ['a successful check', ({ extension }) => extension.checkParagraph(B)],
  ['a new key', ({ harness }) => harness.saveApiKey()],
])('%s clears the latest error', async (_name, recover) => {
  const { harness, extension } = await startWithApiKey({ failure: 'serverError' })
  await extension.checkParagraph(A)
  expect(harness.state.lastError).toBe('serviceError')

  harness.ai.setOptions({ failure: null })
  await recover({ harness, extension })

  expect(harness.state.lastError).toBeNull()
})
