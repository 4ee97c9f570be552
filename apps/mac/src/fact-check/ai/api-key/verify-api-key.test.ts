import { sendJson, startHttpServer } from '../../../../../../dev/ai/http-server'
import { startStubAiServer } from '../../../../../../dev/ai/stub-ai-server'
import { waitUntil } from '../../../../../../dev/wait-until'
import { closeAfterTest, startHarness, startWithApiKey } from '../../test-support/harness'
import { A } from '../../test-support/paragraphs'

function createFailure(field, titlePattern) {
  return { status: 'failed', field, explanation: { title: expect.stringMatching(titlePattern) } }
}

/** Resolves the base URL of a service with a public model list, whose other routes give `status`. */
async function startListingService(status, models = ['other-model']) {
  const handleRequest = ({ route }, response) =>
    route === 'GET /models'
      ? sendJson(response, 200, { data: models.map((id) => ({ id })) })
      : sendJson(response, status, {})
  return closeAfterTest(await startHttpServer(handleRequest)).origin
}

/** Starts to verify a key with a service that never answers. */
async function startStalledVerification() {
  const harness = await startHarness()
  const handleRequest = jest.fn()
  const { origin } = closeAfterTest(await startHttpServer(handleRequest))
  const completion = harness.saveApiKey({ baseUrl: origin })
  const waitForRequests = (count) => waitUntil(() => handleRequest.mock.calls.length === count)
  await waitForRequests(1)
  return { harness, completion, waitForRequests }
}

describe('an OpenAI key', () => {
  test('is verified by the model list alone', async () => {
    const { harness } = await startWithApiKey()

    expect(harness.state.setup).toEqual({ status: 'idle' })
    expect(harness.ai.requests.map(({ route }) => route)).toEqual(['GET /v1/models'])
  })

  test('offers the usable models, with a small one selected', async () => {
    const { harness } = await startWithApiKey()

    expect(harness.state.account).toEqual({
      kind: 'apiKey',
      keySuffix: '0000',
      baseUrl: null,
      model: 'gpt-5.6-luna',
      models: ['gpt-5.4-mini', 'gpt-5.6-luna', 'gpt-5.6-sol'],
    })
  })

  test('and its model are used as if they were typed cleanly', async () => {
    const { harness, extension } = await startWithApiKey()

    await harness.saveApiKey({ apiKey: 'OPENAI_API_KEY="sk-pasted"\n', model: ' gpt-5.6-sol ' })
    await extension.checkParagraph(A)

    const { headers, body } = harness.ai.checks[0].request
    expect(headers.authorization).toBe('Bearer sk-pasted')
    expect(JSON.parse(body).model).toBe('gpt-5.6-sol')
  })

  test('that is rejected leaves the previous key in use', async () => {
    const { harness } = await startWithApiKey({ failure: 'invalidKey' })

    await harness.saveApiKey({ apiKey: 'sk-mistyped-9999' })

    expect(harness.state.setup).toMatchObject(createFailure('apiKey', /rejected/))
    expect(harness.state.account.keySuffix).toBe('0000')
  })

  test('is not saved while OpenAI is unreachable', async () => {
    const harness = await startHarness()
    harness.ai.setOptions({ isOffline: true })

    await harness.saveApiKey()

    expect(harness.state.setup).toMatchObject(createFailure(null, /reach the AI/))
    expect(harness.state.account).toEqual({ kind: 'none' })
  })
})

test.each([
  ['apiKey', { apiKey: ' ' }, /Enter an API key/],
  ['baseUrl', { baseUrl: 'not a URL' }, /isn’t a base URL/],
  ['model', { model: 'gpt-typo' }, /no model by that name/],
])('an invalid %s is reported at its field', async (field, form, titlePattern) => {
  const harness = await startHarness()

  await harness.saveApiKey(form)

  expect(harness.state.setup).toMatchObject(createFailure(field, titlePattern))
})

describe('another service', () => {
  test.each([true, false])('receives the checks when hasModelList is %s', async (hasModelList) => {
    const harness = await startHarness()
    const service = closeAfterTest(await startStubAiServer({ hasModelList }))
    await harness.saveApiKey({ baseUrl: `${service.baseUrl}/responses`, model: 'unlisted-alias' })

    const extension = await harness.connectApprovedExtension()

    expect(await extension.checkParagraph(A)).toMatchObject({ t: 'result' })
    expect(JSON.parse(service.checks[0].request.body).model).toBe('unlisted-alias')
    expect(harness.ai.requests).toEqual([])
  })

  test('offers its own text models', async () => {
    const harness = await startHarness()
    const baseUrl = await startListingService(400, ['acme-large', 'acme-mini', 'acme-embed'])

    await harness.saveApiKey({ baseUrl })

    expect(harness.state.account).toMatchObject({
      baseUrl,
      model: 'acme-mini',
      models: ['acme-large', 'acme-mini'],
    })
  })

  test.each([
    [401, 'apiKey', /rejected/],
    [404, 'baseUrl', /no Responses API/],
    [503, null, /had a problem/],
  ])('is refused if its Responses route gives %i', async (status, field, titlePattern) => {
    const harness = await startHarness()

    await harness.saveApiKey({ baseUrl: await startListingService(status) })

    expect(harness.state.setup).toMatchObject(createFailure(field, titlePattern))
  })

  test('that never answers is reported as unreachable', async () => {
    const { harness, completion, waitForRequests } = await startStalledVerification()

    jest.advanceTimersByTime(15_000)
    await waitForRequests(2)
    jest.advanceTimersByTime(15_000)
    await completion

    expect(harness.state.setup).toMatchObject(createFailure('baseUrl', /reach that address/))
  })
})

describe('cancelling', () => {
  test('ends a verification and saves nothing', async () => {
    const { harness, completion } = await startStalledVerification()
    expect(harness.state.setup).toEqual({ status: 'verifyingKey' })

    await harness.sendCommand('cancelAiSetup')
    await completion

    expect(harness.state).toMatchObject({ setup: { status: 'idle' }, account: { kind: 'none' } })
  })

  test('clears a failure', async () => {
    const harness = await startHarness()
    await harness.saveApiKey({ apiKey: '' })

    await harness.sendCommand('cancelAiSetup')

    expect(harness.state.setup).toEqual({ status: 'idle' })
  })
})
