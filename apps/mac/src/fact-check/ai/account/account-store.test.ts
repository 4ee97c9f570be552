import { STUB_API_KEY } from '../../../../../../dev/ai/stub-credentials'
import {
  startHarness,
  startWithApiKey,
  startWithChatGpt,
  UNREADABLE_FILES,
} from '../../test-support/harness'
import { A } from '../../test-support/paragraphs'

const FILE_NAME = 'ai-credentials.json'

describe.each([
  ['an API key', startWithApiKey, new RegExp(STUB_API_KEY)],
  ['a ChatGPT sign-in', startWithChatGpt, /stub-access|stub-refresh/],
])('%s', (_name, startWithAccount, secretPattern) => {
  test('and its selected model survive a restart', async () => {
    const { harness } = await startWithAccount()
    await harness.sendCommand('selectModel', { model: 'gpt-5.6-sol' })

    await harness.restartService()
    await (await harness.connectApprovedExtension()).checkParagraph(A)

    const { headers, body } = harness.ai.checks[0].request
    expect(headers.authorization).toMatch(secretPattern)
    expect(JSON.parse(body).model).toBe('gpt-5.6-sol')
  })

  test('reaches neither the window, the extension nor a phone', async () => {
    const { harness, extension } = await startWithAccount()

    await extension.checkParagraph(A)

    const outputs = [harness.state, extension.messages, harness.phoneServer.messages]
    expect(JSON.stringify(outputs)).not.toMatch(secretPattern)
  })

  test('is stored only as output of the cipher', async () => {
    const { harness } = await startWithAccount()

    const files = harness.readDataFiles()

    const encrypted = Buffer.from(JSON.parse(files[FILE_NAME]).encryptedCredentials, 'base64')
    expect(harness.secretCipher.decryptString(encrypted)).toMatch(secretPattern)
    expect(JSON.stringify(files)).not.toMatch(secretPattern)
  })

  test('is deleted by removeAi', async () => {
    const { harness } = await startWithAccount()

    await harness.sendCommand('removeAi')

    expect(harness.state.account).toEqual({ kind: 'none' })
    expect(Object.keys(harness.readDataFiles())).not.toContain(FILE_NAME)
  })
})

test('the state shows at most half of a short key', async () => {
  const harness = await startHarness()

  await harness.saveApiKey({ apiKey: 'abcd' })

  expect(harness.state.account.keySuffix).toBe('cd')
})

test.each([
  ['ai-credentials.api-key.json', { kind: 'apiKey', keySuffix: '1234', model: 'gpt-5.4-mini' }],
  ['ai-credentials.chatgpt.json', { kind: 'chatGpt', email: 'sample@example.org' }],
])('the version 1 file %s opens', async (fixtureName, expectedAccount) => {
  const harness = await startHarness()

  await harness.restartWithFixture(FILE_NAME, fixtureName)

  expect(harness.state.account).toMatchObject(expectedAccount)
})

test.each(UNREADABLE_FILES)('%s pauses checks and is kept', async (_name, text) => {
  const harness = await startHarness()
  await harness.restartWithFile(FILE_NAME, text)

  await harness.sendCommand('selectModel', { model: 'gpt-5.6-sol' })

  expect(harness.state).toMatchObject({ account: { kind: 'unreadable' }, pauseReason: 'noAi' })
  expect(harness.readDataFiles()[FILE_NAME]).toBe(text)
})

describe('with a locked keychain', () => {
  test('a retry restores the account once it is unlocked', async () => {
    const { harness } = await startWithApiKey()
    harness.secretCipher.isAvailable = false
    await harness.restartService()
    expect(harness.state.account).toEqual({ kind: 'unreadable' })

    harness.secretCipher.isAvailable = true
    await harness.sendCommand('retryAiCredentials')

    expect(harness.state).toMatchObject({ account: { kind: 'apiKey' }, pauseReason: null })
  })

  test('a new key is not stored, and the failure names the keychain', async () => {
    const harness = await startHarness()
    harness.secretCipher.isAvailable = false

    await harness.saveApiKey()

    expect(harness.state.setup.explanation.title).toMatch(/keychain/)
    expect(harness.readDataFiles()).toEqual({})
  })
})

test('a key that cannot be written rejects the command', async () => {
  const harness = await startHarness()
  harness.breakDataDirectory()

  await expect(harness.saveApiKey()).rejects.toThrow()

  expect(harness.state).toMatchObject({ account: { kind: 'none' }, setup: { status: 'idle' } })
})
