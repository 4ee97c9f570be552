import { once } from 'node:events'
import { EXTENSION_PROTOCOL_VERSION, checkerMessageSchema } from '@tellpad/shared/fact-check'
import { WebSocket } from 'ws'
import { waitUntil } from '../../../../../dev/wait-until'

export const CHROME_ORIGIN = 'chrome-extension://abcdefghijklmnopabcdefghijklmnop'

export function createToken(label) {
  return `token-${label}-`.padEnd(43, 'x')
}

/** Speaks the extension's side of the protocol, and validates each message that it receives. */
export class ExtensionClient {
  messages = []
  closeCode = null

  static async connect(port, origin = CHROME_ORIGIN) {
    const client = new ExtensionClient(new WebSocket(`ws://127.0.0.1:${port}`, { origin }))
    await once(client.socket, 'open')
    return client
  }

  constructor(socket) {
    this.socket = socket
    socket.on('message', (data) => this.messages.push(checkerMessageSchema.parse(JSON.parse(data))))
    socket.on('close', (code) => (this.closeCode = code))
  }

  sendMessage(message) {
    this.socket.send(JSON.stringify(message))
  }

  sendHello(token) {
    this.sendMessage({ t: 'hello', v: EXTENSION_PROTOCOL_VERSION, token })
  }

  sendRest(paragraph, { sentenceIndex = 0, nextParagraphs = [], title = 'Page title' } = {}) {
    this.sendMessage({ t: 'rest', title, paragraph, sentenceIndex, nextParagraphs })
  }

  getMessages(type) {
    return this.messages.filter(({ t }) => t === type)
  }

  async waitForMessages(type, count = 1) {
    await waitUntil(() => this.getMessages(type).length >= count)
    return this.getMessages(type)
  }

  async waitForClose() {
    await waitUntil(() => this.closeCode !== null)
    return this.closeCode
  }

  /** Resolves once the server has handled every message sent so far. */
  async flushMessages() {
    const pongCount = this.getMessages('pong').length
    this.sendMessage({ t: 'ping' })
    await this.waitForMessages('pong', pongCount + 1)
  }

  /** Rests on `paragraph`, and resolves its `result` or `checkError`. */
  async checkParagraph(paragraph, restOptions) {
    const startIndex = this.messages.length
    const findAnswer = () =>
      this.messages.slice(startIndex).find(({ paragraphId }) => paragraphId === paragraph.id)
    this.sendRest(paragraph, restOptions)
    await waitUntil(findAnswer)
    return findAnswer()
  }
}
