import { startWithApiKey, startWithChatGpt } from '../../test-support/harness'
import { A } from '../../test-support/paragraphs'

/** An error reaches the card and the window, is not retried, and never vibrates a phone. */
async function expectCheckError({ harness, extension }, code) {
  expect(await extension.checkParagraph(A)).toEqual({ t: 'checkError', paragraphId: 'A', code })
  expect(harness.state.lastError).toBe(code)
  expect(harness.ai.checks.length).toBeLessThan(2)
  expect(harness.phoneServer.messages).toEqual([])
}

test.each([
  ['invalidKey', 'invalidKey'],
  ['noCredit', 'noCredit'],
  ['noCreditInStream', 'noCredit'],
  ['paymentRequired', 'noCredit'],
  ['rateLimited', 'rateLimited'],
  ['rateLimitedInStream', 'rateLimited'],
  ['modelNotFound', 'modelUnavailable'],
  ['schemaUnsupported', 'modelUnavailable'],
  ['searchUnsupported', 'searchUnavailable'],
  ['searchFailed', 'searchUnavailable'],
  ['searchSkipped', 'searchUnavailable'],
  ['refusal', 'refused'],
  ['promptFlagged', 'refused'],
  ['contentFiltered', 'refused'],
  ['gatewayTimeout', 'timeout'],
  ['proseAnswer', 'invalidResponse'],
  ['outputTruncated', 'invalidResponse'],
  ['malformedEvent', 'invalidResponse'],
  ['completionMissing', 'invalidResponse'],
  ['serverError', 'serviceError'],
  ['serverErrorInStream', 'serviceError'],
  ['connectionLost', 'serviceError'],
])('with an API key, the failure %s is reported as %s', async (failure, code) => {
  await expectCheckError(await startWithApiKey({ failure }), code)
})

test.each([
  ['invalidKey', 'signInExpired'],
  ['planUserInvalid', 'signInExpired'],
  ['planUserInvalidInStream', 'signInExpired'],
  ['planLimitReached', 'planLimitReached'],
  ['planLimitReachedInStream', 'planLimitReached'],
  ['planNotEligible', 'planNotEligible'],
  ['planLacksSearch', 'searchUnavailable'],
  ['planUnavailable', 'serviceError'],
])('with ChatGPT, the failure %s is reported as %s', async (failure, code) => {
  await expectCheckError(await startWithChatGpt({ failure }), code)
})

test('an unreachable provider is reported as offline', async () => {
  const { harness, extension } = await startWithApiKey()

  harness.ai.setOptions({ isOffline: true })

  await expectCheckError({ harness, extension }, 'offline')
})
