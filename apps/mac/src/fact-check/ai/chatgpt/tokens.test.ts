import { startStubAiServer } from '../../../../../../dev/ai/stub-ai-server'
import { waitUntil } from '../../../../../../dev/wait-until'
import { closeAfterTest, startWithChatGpt } from '../../test-support/harness'
import { A, B, C } from '../../test-support/paragraphs'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS

function getUsedTokens({ ai }) {
  return ai.checks.map(({ request }) => request.headers.authorization.replace('Bearer ', ''))
}

async function startWithExpiredToken() {
  const { harness, extension } = await startWithChatGpt()
  jest.advanceTimersByTime(HOUR_MS)
  return { harness, extension }
}

/** Rests on A, and resolves while the issuer holds its answer to the refresh. */
async function startDuringRefresh() {
  const { harness, extension } = await startWithExpiredToken()
  let releaseRefresh
  harness.issuer.setOptions({ holdUntil: new Promise((resolve) => (releaseRefresh = resolve)) })
  extension.sendRest(A)
  await waitUntil(() => harness.issuer.tokenRequests.length === 2)
  return { harness, releaseRefresh }
}

describe('a refresh', () => {
  test.each([
    [57, 'stub-access-1'],
    [59, 'stub-access-2'],
  ])('happens shortly before expiry: minute %i uses %s', async (minutes, expectedToken) => {
    const { harness, extension } = await startWithChatGpt()

    jest.advanceTimersByTime(minutes * MINUTE_MS)
    await extension.checkParagraph(A)

    expect(getUsedTokens(harness)).toEqual([expectedToken])
  })

  test('waits for earliest_refresh_at', async () => {
    const { harness, extension } = await startWithExpiredToken()
    harness.issuer.setOptions({ earliestRefreshSeconds: 3_590 })
    await extension.checkParagraph(A)

    jest.advanceTimersByTime(59 * MINUTE_MS)
    await extension.checkParagraph(B)

    expect(getUsedTokens(harness)).toEqual(['stub-access-2', 'stub-access-2'])
  })

  test('is shared by concurrent checks', async () => {
    const { harness, extension } = await startWithExpiredToken()

    extension.sendRest(A, { nextParagraphs: [B, C] })
    await extension.waitForMessages('result', 3)

    const [codeRequest, ...refreshRequests] = harness.issuer.tokenRequests
    expect(refreshRequests).toEqual([
      {
        grant_type: 'refresh_token',
        refresh_token: 'stub-refresh-1',
        client_id: codeRequest.client_id,
        resource: harness.ai.baseUrl,
      },
    ])
  })

  test('saves the rotated token for the next launch', async () => {
    const { harness, extension } = await startWithExpiredToken()
    await extension.checkParagraph(A)

    await harness.restartService()
    jest.advanceTimersByTime(HOUR_MS)
    await (await harness.connectApprovedExtension()).checkParagraph(B)

    expect(getUsedTokens(harness)).toEqual(['stub-access-2', 'stub-access-3'])
  })

  test('keeps the rotated token in memory while the keychain is locked', async () => {
    const { harness, extension } = await startWithExpiredToken()
    harness.secretCipher.isAvailable = false
    await extension.checkParagraph(A)

    jest.advanceTimersByTime(HOUR_MS)
    await extension.checkParagraph(B)

    expect(getUsedTokens(harness)).toEqual(['stub-access-2', 'stub-access-3'])
  })

  test.each([
    [400, { error: 'invalid_grant' }, 'signInExpired'],
    [401, { error: { code: 'refresh_token_reused' } }, 'signInExpired'],
    [503, { error: 'temporarily_unavailable' }, 'serviceError'],
  ])('that gets %i %j is reported as %s', async (status, body, code) => {
    const { harness, extension } = await startWithExpiredToken()
    harness.issuer.setOptions({ httpError: { status, body } })

    expect(await extension.checkParagraph(A)).toMatchObject({ code })
    expect(harness.state).toMatchObject({ lastError: code, requestCountToday: 0 })
  })

  test('with an unreachable issuer is reported as offline', async () => {
    const { harness, extension } = await startWithExpiredToken()
    harness.issuer.setOptions({ isOffline: true })

    expect(await extension.checkParagraph(A)).toMatchObject({ code: 'offline' })
  })

  test('succeeds after a temporary failure, with no new sign-in', async () => {
    const { harness, extension } = await startWithExpiredToken()
    harness.issuer.setOptions({ httpError: { status: 503, body: {} } })
    await extension.checkParagraph(A)

    harness.issuer.setOptions({ httpError: null })

    expect(await extension.checkParagraph(A)).toMatchObject({ t: 'result' })
  })

  test('is followed by no request if the phone disconnected meanwhile', async () => {
    const { harness, releaseRefresh } = await startDuringRefresh()
    harness.phoneServer.setPhones([])

    const stateBeforeRefresh = harness.state
    releaseRefresh()
    await waitUntil(() => harness.state !== stateBeforeRefresh)

    expect(harness.state.requestCountToday).toBe(0)
  })
})

test('a new sign-in resumes checks after the previous one expired', async () => {
  const { harness, extension } = await startWithChatGpt({ failure: 'planUserInvalid' })
  await extension.checkParagraph(A)

  harness.ai.setOptions({ failure: null })
  await harness.signIn()

  expect(await extension.checkParagraph(A)).toMatchObject({ t: 'result' })
})

test('a new sign-in with the same client revokes nothing', async () => {
  const { harness } = await startWithChatGpt()

  await harness.signIn()

  expect(harness.issuer.getValidRefreshTokens()).toEqual(['stub-refresh-1', 'stub-refresh-2'])
})

describe('signing out', () => {
  test.each([
    ['removeAi', (harness) => harness.sendCommand('removeAi')],
    ['a change to an API key', (harness) => harness.saveApiKey()],
  ])('by %s revokes the refresh token', async (_name, signOut) => {
    const { harness } = await startWithChatGpt()
    expect(harness.issuer.getValidRefreshTokens()).toHaveLength(1)

    await signOut(harness)

    expect(harness.issuer.getValidRefreshTokens()).toEqual([])
  })

  test('during a refresh revokes the rotated token, and does not store it', async () => {
    const { harness, releaseRefresh } = await startDuringRefresh()

    const completion = harness.sendCommand('removeAi')
    releaseRefresh()
    await completion
    await harness.restartService()

    expect(harness.issuer.getValidRefreshTokens()).toEqual([])
    expect(harness.state).toMatchObject({ account: { kind: 'none' }, requestCountToday: 0 })
  })

  test('while the issuer fails removes the account, and says that it is local only', async () => {
    const { harness } = await startWithChatGpt()
    harness.issuer.setOptions({ httpError: { status: 503, body: {} } })

    await harness.sendCommand('removeAi')

    expect(harness.state.account).toEqual({ kind: 'none' })
    expect(harness.state.setup.explanation.title).toBe('Signed out on this Mac only')
  })
})

test.each([null, 'invalidKey'])(
  'ChatGPT tokens never reach a base URL, whose setup failure is %s',
  async (failure) => {
    const { harness, extension } = await startWithChatGpt()
    const service = closeAfterTest(await startStubAiServer({ failure }))

    await harness.saveApiKey({ apiKey: 'sk-custom', baseUrl: service.baseUrl })
    await extension.checkParagraph(A)

    const authorizations = new Set(service.requests.map(({ headers }) => headers.authorization))
    expect([...authorizations]).toEqual(['Bearer sk-custom'])
  },
)
