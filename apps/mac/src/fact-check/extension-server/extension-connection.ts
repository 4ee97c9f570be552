import {
  extensionMessageSchema,
  type CheckerMessage,
  type ExtensionMessage,
} from '@tellpad/shared/fact-check'
import { parseJson } from '@tellpad/shared/protocol'
import { createNanoEvents } from 'nanoevents'
import type { WebSocket } from 'ws'
import type { ApprovalRequest } from '../types'

/** A rest takes 300 ms, so a reader produces fewer than 10 messages a second. */
const MAX_MESSAGES_PER_WINDOW = 100
const RATE_WINDOW_MS = 1_000
const MAX_UNSENT_BYTES = 1_048_576

/** WebSocket close codes. */
export const CLOSE_POLICY_VIOLATION = 1008
export const CLOSE_TRY_AGAIN_LATER = 1013

interface ConnectionEvents {
  message: (message: ExtensionMessage) => void
  close: () => void
}

/** One extension's WebSocket. It emits only valid messages, and bounds traffic in both directions. */
export class ExtensionConnection {
  readonly events = createNanoEvents<ConnectionEvents>()
  private rateWindow = { startTimeMs: performance.now(), messageCount: 0 }

  constructor(
    private readonly webSocket: WebSocket,
    readonly browserName: ApprovalRequest['browserName'],
    /** Exempts the socket from the hello timeout and from eviction. */
    readonly completeHandshake: () => void,
  ) {
    webSocket.on('message', (data: Buffer) => this.handleData(data))
    webSocket.on('ping', () => this.enforceRateLimit())
    webSocket.on('close', () => this.events.emit('close'))
    // `ws` closes the socket itself after an error, such as an oversized message.
    webSocket.on('error', () => {})
  }

  sendMessage(message: CheckerMessage): void {
    if (!this.isOpen()) return
    if (this.webSocket.bufferedAmount > MAX_UNSENT_BYTES) this.webSocket.terminate()
    else this.webSocket.send(JSON.stringify(message))
  }

  close(code: number, reason: string): void {
    this.webSocket.close(code, reason)
  }

  private isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN
  }

  private handleData(data: Buffer): void {
    this.enforceRateLimit()
    if (!this.isOpen()) return
    const message = parseJson(data.toString(), extensionMessageSchema)
    if (message) this.events.emit('message', message)
    else this.close(CLOSE_POLICY_VIOLATION, 'The message does not match the schema')
  }

  private enforceRateLimit(): void {
    const nowMs = performance.now()
    if (nowMs - this.rateWindow.startTimeMs >= RATE_WINDOW_MS) {
      this.rateWindow = { startTimeMs: nowMs, messageCount: 0 }
    }
    this.rateWindow.messageCount += 1
    if (this.rateWindow.messageCount > MAX_MESSAGES_PER_WINDOW) {
      const reason = `More than ${MAX_MESSAGES_PER_WINDOW} messages in ${RATE_WINDOW_MS} ms`
      this.close(CLOSE_POLICY_VIOLATION, reason)
    }
  }
}
