import { createServer } from 'node:http'
import {
  extensionMessageSchema,
  type CheckerMessage,
  type ExtensionMessage,
  type RestMessage,
} from '@tellpad/shared/fact-check'
import { WebSocketServer } from 'ws'
import { closeServer, listenOnLoopback } from '../../apps/mac/src/fact-check/loopback'
import { waitUntil } from '../wait-until'

export const READY_STATUS: CheckerMessage = { t: 'status', pauseReason: null, checkAhead: true }

/** The Mac app's extension server without its checker: the caller sends each result. */
export interface FakeMacServer {
  port: number
  /** Everything that the extension has sent, oldest first. */
  messages: ExtensionMessage[]
  /** Sends `message` now, and in reply to each later `hello`. Null closes each connection. */
  setHelloReply(message: CheckerMessage | null): void
  sendMessage(message: CheckerMessage): void
  /** Runs `action`, and resolves with the first `rest` that arrives after it began. */
  captureRest(action: () => Promise<unknown>): Promise<RestMessage>
  close(): void
}

export async function startFakeMacServer(): Promise<FakeMacServer> {
  const httpServer = createServer()
  const server = new WebSocketServer({ server: httpServer })
  const messages: ExtensionMessage[] = []
  let helloReply: CheckerMessage | null = READY_STATUS

  function sendMessage(message: CheckerMessage | null): void {
    for (const socket of server.clients) {
      if (message) socket.send(JSON.stringify(message))
      else socket.terminate()
    }
  }

  server.on('connection', (socket) => {
    socket.on('message', (data: Buffer) => {
      const message = extensionMessageSchema.parse(JSON.parse(data.toString()))
      messages.push(message)
      if (message.t === 'hello') sendMessage(helloReply)
      if (message.t === 'ping') sendMessage({ t: 'pong' })
    })
  })

  return {
    port: await listenOnLoopback(httpServer, 0),
    messages,
    sendMessage,
    setHelloReply(message) {
      helloReply = message
      sendMessage(message)
    },
    async captureRest(action) {
      const startIndex = messages.length
      const findRest = (): unknown => messages.slice(startIndex).find(({ t }) => t === 'rest')
      await action()
      await waitUntil(findRest)
      return findRest() as RestMessage
    },
    close() {
      sendMessage(null)
      void closeServer(httpServer)
    },
  }
}
