import {
  checkerMessageSchema,
  EXTENSION_PING_INTERVAL_MS,
  EXTENSION_PROTOCOL_VERSION,
  type CheckerMessage,
  type ExtensionMessage,
} from '@tellpad/shared/fact-check'
import { parseJson } from '@tellpad/shared/protocol'

export interface MacSocket {
  send(message: ExtensionMessage): void
  /** Does not call `onClose`. */
  close(): void
}

interface MacSocketOptions {
  webSocket: WebSocket
  token: string
  onMessage: (message: CheckerMessage) => void
  onClose: () => void
}

/** Sends `hello` and heartbeats on `webSocket`, and closes it after an interval with no reply. */
export function createMacSocket(options: MacSocketOptions): MacSocket {
  const { webSocket, token, onMessage, onClose } = options
  let isAwaitingReply = true
  const heartbeatTimer = setInterval(sendHeartbeat, EXTENSION_PING_INTERVAL_MS)

  function send(message: ExtensionMessage): void {
    webSocket.send(JSON.stringify(message))
  }

  function close(): void {
    clearInterval(heartbeatTimer)
    webSocket.onmessage = null
    webSocket.onclose = null
    webSocket.close()
  }

  function handleConnectionLoss(): void {
    close()
    onClose()
  }

  function sendHeartbeat(): void {
    if (isAwaitingReply) return handleConnectionLoss()
    isAwaitingReply = true
    send({ t: 'ping' })
  }

  webSocket.onopen = () => send({ t: 'hello', v: EXTENSION_PROTOCOL_VERSION, token })
  webSocket.onclose = handleConnectionLoss
  webSocket.onmessage = (event) => {
    const message = parseJson(String(event.data), checkerMessageSchema)
    if (!message) return
    isAwaitingReply = false
    onMessage(message)
  }
  return { send, close }
}
