import { STUB_EMAIL } from '../../../../../../dev/ai/stub-credentials'
import { startHarness } from '../../test-support/harness'

const getQuery = (url) => Object.fromEntries(url.searchParams)

async function getCallbackUrl(authorizationUrl) {
  const response = await fetch(authorizationUrl, { redirect: 'manual' })
  return new URL(response.headers.get('Location'))
}

function expectFailure({ state }, titlePattern) {
  expect(state.account).toEqual({ kind: 'none' })
  expect(state.setup.explanation.title).toMatch(titlePattern)
}

test('a first sign-in registers a client, with PKCE, a state and a nonce', async () => {
  const harness = await startHarness()

  const { authorizationUrl } = await harness.startSignIn()

  expect(harness.state.setup).toEqual({ status: 'waitingForBrowser' })
  expect(getQuery(authorizationUrl)).toEqual({
    response_type: 'code',
    client_id: 'dynamic_agent_client',
    agent_name_hint: 'Tellpad',
    ext_agent_host_id: expect.stringMatching(/^urn:uuid:/),
    redirect_uri: expect.stringMatching(/^http:\/\/127\.0\.0\.1:\d+\/auth\/callback$/),
    scope: 'openid profile email offline_access resource.invoke chatgpt.tokens.use.direct',
    resource: harness.ai.baseUrl,
    state: expect.any(String),
    nonce: expect.any(String),
    code_challenge: expect.any(String),
    code_challenge_method: 'S256',
  })
})

test('a completed sign-in shows the account and its listed models', async () => {
  const harness = await startHarness()

  expect(await harness.signIn()).toContain('You’re signed in')

  expect(harness.state.setup).toEqual({ status: 'idle' })
  expect(harness.state.account).toEqual({
    kind: 'chatGpt',
    email: STUB_EMAIL,
    model: 'gpt-5.6-luna',
    models: ['gpt-5.6-sol', 'gpt-5.6-luna'],
  })
})

describe('the registration', () => {
  test('is reused after a sign-out and a restart', async () => {
    const harness = await startHarness()
    await harness.signIn()
    await harness.sendCommand('removeAi')
    await harness.restartService()

    await harness.signIn()

    const [firstQuery, secondQuery] = harness.openedUrls.map(getQuery)
    expect(secondQuery.client_id).toBe(harness.issuer.tokenRequests[0].client_id)
    expect(secondQuery.ext_agent_host_id).toBe(firstQuery.ext_agent_host_id)
    expect(secondQuery).not.toHaveProperty('agent_name_hint')
    expect(harness.state.account.kind).toBe('chatGpt')
  })

  test('is renewed after an unfinished sign-in, so that another account can be used', async () => {
    const harness = await startHarness()
    await harness.signIn()
    await harness.startSignIn()
    await harness.sendCommand('cancelAiSetup')

    const { authorizationUrl } = await harness.startSignIn()

    expect(getQuery(authorizationUrl)).toMatchObject({
      client_id: 'dynamic_agent_client',
      ext_agent_host_id: getQuery(harness.openedUrls[0]).ext_agent_host_id,
    })
  })

  test('in a version 1 file is used', async () => {
    const harness = await startHarness()
    await harness.restartWithFixture('chatgpt-registration.json')

    const { authorizationUrl } = await harness.startSignIn()

    expect(getQuery(authorizationUrl)).toMatchObject({
      client_id: 'oaiapp_fixture',
      ext_agent_host_id: 'urn:uuid:3f0c8a52-6f1d-4b7e-9a35-2d8e7c41b690',
    })
  })

  test('cannot be changed by the callback', async () => {
    const harness = await startHarness()
    await harness.restartWithFixture('chatgpt-registration.json')
    const { authorizationUrl, completion } = await harness.startSignIn()

    await fetch(`${await getCallbackUrl(authorizationUrl)}&client_id=oaiapp_other`)
    await completion

    expectFailure(harness, /didn’t work/)
    expect(harness.issuer.tokenRequests).toEqual([])
  })
})

test.each([
  ['accessDenied', /declined/],
  ['planScopeDenied', /can’t use your ChatGPT plan/],
  ['wrongNonce', /didn’t work/],
  ['wrongSignature', /didn’t work/],
])('the issuer failure %s is explained in the window and the browser', async (failure, pattern) => {
  const harness = await startHarness()
  harness.issuer.setOptions({ failure })

  expect(await harness.signIn()).toMatch(pattern)

  expectFailure(harness, pattern)
})

test('an unreachable issuer fails before the browser opens', async () => {
  const harness = await startHarness()
  harness.issuer.setOptions({ isOffline: true })

  await harness.sendCommand('signInWithChatGpt')

  expectFailure(harness, /Can’t reach/)
  expect(harness.openedUrls).toEqual([])
})

test('a callback with another state is refused and does not end the sign-in', async () => {
  const harness = await startHarness()
  const { authorizationUrl, completion } = await harness.startSignIn()

  const response = await fetch(`${getQuery(authorizationUrl).redirect_uri}?code=1&state=stale`)
  await fetch(authorizationUrl)
  await completion

  expect(response.status).toBe(400)
  expect(harness.state.account.kind).toBe('chatGpt')
})

test('a sign-in times out after ten minutes', async () => {
  const harness = await startHarness()
  const { completion } = await harness.startSignIn()

  jest.advanceTimersByTime(600_000)
  await completion

  expectFailure(harness, /in time/)
})

test('cancelling ends the sign-in without a failure or a remaining timer', async () => {
  const harness = await startHarness()
  const { completion } = await harness.startSignIn()

  await harness.sendCommand('cancelAiSetup')
  await completion

  expect(harness.state).toMatchObject({ setup: { status: 'idle' }, account: { kind: 'none' } })
  expect(jest.getTimerCount()).toBe(0)
})

test('saving a key ends a sign-in in progress', async () => {
  const harness = await startHarness()
  const { completion } = await harness.startSignIn()

  await harness.saveApiKey()
  await completion

  expect(harness.state).toMatchObject({ setup: { status: 'idle' }, account: { kind: 'apiKey' } })
})
