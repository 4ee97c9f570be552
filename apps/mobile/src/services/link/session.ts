import {
  PING_INTERVAL_MS,
  SESSION_TIMEOUT_MS,
  type MacMessage,
  type PhoneMessage,
  type TouchMessage,
} from '@tellpad/shared/protocol'
import type { Connection } from './connection-attempt'
import { MoveThrottle } from './move-throttle'
import { Timer } from './timer'

interface SessionListener {
  /** Receives every message except `pong`. */
  onMessage(message: MacMessage): void
  /** The socket closed or the Mac timed out. The session has been closed. */
  onLost(): void
}

/** An established connection: encrypted messages, pings and the liveness timeout. */
export class Session {
  private readonly throttle = new MoveThrottle((message) => this.writeMessage(message))
  private readonly pingTimer = new Timer(() => this.sendPing())
  private readonly livenessTimer = new Timer(() => this.reportLoss())
  private hasSentProofTime = false

  constructor(
    private readonly connection: Connection,
    private readonly listener: SessionListener,
  ) {
    connection.socket.setListener({
      onFrame: (body) => this.handleFrame(body),
      onDrain: () => this.throttle.handleDrain(),
      onClose: () => this.reportLoss(),
    })
    this.pingTimer.start(PING_INTERVAL_MS)
    this.livenessTimer.start(SESSION_TIMEOUT_MS)
  }

  sendMessage(message: PhoneMessage): void {
    if (message.t === 'touch' && !this.hasSentProofTime) this.sendProofTime(message)
    this.throttle.sendMessage(message)
  }

  /** Destroys the socket. The listener is not called again. */
  close(): void {
    this.throttle.clearMoves()
    this.pingTimer.stop()
    this.livenessTimer.stop()
    this.connection.socket.destroy()
  }

  private handleFrame(body: Uint8Array): void {
    const { isAuthenticated, message } = this.connection.channel.decryptFrame(body)
    if (isAuthenticated) this.livenessTimer.start(SESSION_TIMEOUT_MS)
    if (message && message.t !== 'pong') this.listener.onMessage(message)
  }

  /** Gives the Mac a baseline for touch delays. Only a touch reveals the origin of `ts`. */
  private sendProofTime(firstTouch: TouchMessage): void {
    this.hasSentProofTime = true
    const elapsedMs = performance.now() - this.connection.proofTimeMs
    this.sendMessage({ t: 'proofTime', ts: firstTouch.ts - elapsedMs })
  }

  private sendPing(): void {
    this.pingTimer.start(PING_INTERVAL_MS)
    this.sendMessage({ t: 'ping' })
  }

  private writeMessage(message: PhoneMessage): boolean {
    // Once the sequence numbers are exhausted no ping is sent, so the liveness timeout follows.
    const frame = this.connection.channel.encryptMessage(message)
    return frame !== null && this.connection.socket.writeFrame(frame)
  }

  private reportLoss(): void {
    this.close()
    this.listener.onLost()
  }
}
