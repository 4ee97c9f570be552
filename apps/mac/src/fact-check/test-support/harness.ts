import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { createNanoEvents } from 'nanoevents'
import { startStubAiServer } from '../../../../../dev/ai/stub-ai-server'
import { STUB_API_KEY } from '../../../../../dev/ai/stub-credentials'
import { startStubIssuer } from '../../../../../dev/ai/stub-issuer'
import { FakeSecretCipher } from '../../../../../dev/fakes/secret-cipher'
import { createTemporaryDirectory } from '../../../../../dev/test-support/temporary-directory'
import { waitUntil } from '../../../../../dev/wait-until'
import { createFactCheckService } from '../fact-check-service'
import { createToken, ExtensionClient } from './extension-client'

/** Cases for `test.each`: a name and a file's text. */
export const UNREADABLE_FILES = [
  ['a damaged file', '{"formatVersion": 1, "dai'],
  ['a file from a later version', '{"formatVersion": 2}'],
]

const cleanups = []

// Clocks and timeouts move only when a test advances them. Sockets stay real.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }))

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup()
  jest.useRealTimers()
})

/** Returns `server`, which is closed when the test finishes. */
export function closeAfterTest(server) {
  cleanups.push(() => server.close())
  return server
}

class FakePhoneServer {
  messages = []
  phones = []
  events = createNanoEvents()

  broadcastMessage = (message) => this.messages.push(message)
  getPhones = () => this.phones
  onPhonesChange = (listener) => this.events.on('change', listener)

  setPhones(phones) {
    this.phones = phones
    this.events.emit('change')
  }
}

/** The real service between a WebSocket client and the loopback stubs. */
class Harness {
  dataDirectory = createTemporaryDirectory()
  secretCipher = new FakeSecretCipher()
  phoneServer = new FakePhoneServer()
  openedUrls = []

  constructor(ai, issuer) {
    this.ai = ai
    this.issuer = issuer
    this.phoneServer.setPhones([{ hasFactAlerts: true }])
  }

  /** Stops the running service first, if there is one. */
  async restartService({ extensionPort = 0 } = {}) {
    await this.close()
    const service = createFactCheckService({
      dataDirectory: this.dataDirectory,
      secretCipher: this.secretCipher,
      phoneServer: this.phoneServer,
      openExternalUrl: (url) => this.openedUrls.push(new URL(url)),
      extensionPort,
      endpoints: { issuerUrl: this.issuer.issuerUrl, apiBaseUrl: this.ai.baseUrl },
    })
    this.service = service
    // Like the window, tests read the state of the latest event, so a missing event fails them.
    this.unsubscribe = service.onStateChange(() => (this.state = service.getState()))
    await service.start()
  }

  async close() {
    await this.service?.stop()
    this.unsubscribe?.()
  }

  sendCommand(type, fields) {
    return this.service.handleCommand({ type, ...fields })
  }

  saveApiKey(form) {
    return this.sendCommand('saveApiKey', { apiKey: STUB_API_KEY, baseUrl: '', model: '', ...form })
  }

  /** Resolves once the service has opened the browser. */
  async startSignIn() {
    const urlCount = this.openedUrls.length
    const completion = this.sendCommand('signInWithChatGpt')
    await waitUntil(() => this.openedUrls.length > urlCount)
    return { authorizationUrl: this.openedUrls.at(-1), completion }
  }

  /** Follows the redirect as a browser does, and resolves the final page's HTML. */
  async signIn() {
    const { authorizationUrl, completion } = await this.startSignIn()
    const response = await fetch(authorizationUrl)
    await completion
    return response.text()
  }

  openSocket(origin) {
    return ExtensionClient.connect(this.state.extension.port, origin)
  }

  /** Resolves once the server has answered the `hello` or closed the socket. */
  async connectExtension({ token = createToken('default'), origin } = {}) {
    const extension = await this.openSocket(origin)
    extension.sendHello(token)
    await waitUntil(() => extension.messages.length > 0 || extension.closeCode !== null)
    return extension
  }

  answerLatestApproval(isApproved) {
    const { requestId } = this.state.extension.approvalRequests.at(-1)
    return this.sendCommand('answerApproval', { requestId, isApproved })
  }

  async connectApprovedExtension(options) {
    const extension = await this.connectExtension(options)
    if (extension.messages[0].t === 'approvalPending') await this.answerLatestApproval(true)
    await extension.waitForMessages('status')
    return extension
  }

  /** Returns the ids of the `createParagraph` paragraphs that the AI received, sorted. */
  getCheckedIds() {
    return this.ai.checks.map(({ sentences }) => sentences.at(-1)).sort()
  }

  async waitForCheck({ id }) {
    const findCheck = () => this.ai.checks.findLast(({ sentences }) => sentences.at(-1) === id)
    await waitUntil(findCheck)
    return findCheck()
  }

  async releaseCheck(paragraph) {
    const check = await this.waitForCheck(paragraph)
    check.release()
  }

  /** Returns the text of each file in the data directory, by name. */
  readDataFiles() {
    const readEntry = (name) => [name, readFileSync(join(this.dataDirectory, name), 'utf8')]
    return Object.fromEntries(readdirSync(this.dataDirectory).map(readEntry))
  }

  async restartWithFile(fileName, text) {
    writeFileSync(join(this.dataDirectory, fileName), text)
    await this.restartService()
  }

  async restartWithFixture(fileName, fixtureName = fileName) {
    const fixtureUrl = new URL(`fixtures/v1/${fixtureName}`, import.meta.url)
    await this.restartWithFile(fileName, readFileSync(fixtureUrl))
  }

  /** Replaces the data directory with a file, so that every write fails, even for root. */
  breakDataDirectory() {
    rmSync(this.dataDirectory, { recursive: true })
    writeFileSync(this.dataDirectory, '')
  }
}

/** Starts a service with no AI, and one phone that has fact alerts on. */
export async function startHarness(stubAiOptions) {
  const ai = closeAfterTest(await startStubAiServer(stubAiOptions))
  const issuer = closeAfterTest(await startStubIssuer())
  const harness = closeAfterTest(new Harness(ai, issuer))
  await harness.restartService()
  return harness
}

/** Also saves an API key and connects an approved extension. */
export async function startWithApiKey(stubAiOptions) {
  const harness = await startHarness()
  await harness.saveApiKey()
  harness.ai.setOptions(stubAiOptions)
  return { harness, extension: await harness.connectApprovedExtension() }
}

/** Also signs in with ChatGPT and connects an approved extension. */
export async function startWithChatGpt(stubAiOptions) {
  const harness = await startHarness()
  await harness.signIn()
  harness.ai.setOptions(stubAiOptions)
  return { harness, extension: await harness.connectApprovedExtension() }
}
