import {
  EXTENSION_PROTOCOL_VERSION,
  type CheckerMessage,
  type ExtensionMessage,
} from '@tellpad/shared/fact-check'
import { createNanoEvents } from 'nanoevents'
import type { CheckOutcome, ConnectionState } from '../messages'
import { createMacSocket, type MacSocket } from './mac-socket'

export const RECONNECT_DELAY_MS = 2_000

interface ConnectionTarget {
  url: string
  token: string
  /** A denied token is not offered again, so that the Mac app does not ask again. */
  isDenied: boolean
}

interface ConnectionEvents {
  stateChange: () => void
  outcome: (outcome: CheckOutcome) => void
}

/** The one connection to the Mac app. It opens on demand, and reopens while it is in demand. */
export class MacConnection {
  readonly events = createNanoEvents<ConnectionEvents>()
  private state: ConnectionState = { status: 'connecting' }
  private target: ConnectionTarget | null = null
  private socket: MacSocket | null = null
  private demandCount = 0
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly createWebSocket: (url: string) => WebSocket) {}

  getState(): ConnectionState {
    return this.state
  }

  setTarget(target: ConnectionTarget): void {
    if (target.url === this.target?.url && target.token === this.target.token) return
    this.target = target
    this.closeSocket({ status: target.isDenied ? 'denied' : 'connecting' })
    this.connectIfNeeded()
  }

  /** Connects, and reconnects after each failure until the returned function is called. */
  acquire(): () => void {
    this.demandCount += 1
    this.connectIfNeeded()
    return () => {
      this.demandCount -= 1
    }
  }

  /** Drops `message` unless the Mac app has approved the token. */
  send(message: ExtensionMessage): void {
    if (this.state.status === 'connected') this.socket?.send(message)
  }

  private connectIfNeeded(): void {
    clearTimeout(this.reconnectTimer)
    if (!this.target || this.socket) return
    if (this.demandCount === 0 || this.state.status === 'denied') return
    this.socket = createMacSocket({
      webSocket: this.createWebSocket(this.target.url),
      token: this.target.token,
      onMessage: (message) => this.handleMessage(message),
      onClose: () => this.scheduleReconnect({ status: 'unreachable' }),
    })
  }

  private handleMessage(message: CheckerMessage): void {
    switch (message.t) {
      case 'status': {
        const { pauseReason, checkAhead } = message
        return this.setState({ status: 'connected', pauseReason, checkAhead })
      }
      case 'approvalPending': {
        const { confirmationCode } = message
        return this.setState({ status: 'approvalPending', confirmationCode })
      }
      case 'approvalDenied':
        return this.closeSocket({ status: 'denied' })
      case 'unsupportedVersion': {
        const isMacAppOlder = message.v < EXTENSION_PROTOCOL_VERSION
        return this.scheduleReconnect({ status: 'versionMismatch', isMacAppOlder })
      }
      case 'result':
      case 'checkError':
        return this.events.emit('outcome', message)
      case 'pong':
        return
    }
  }

  private scheduleReconnect(state: ConnectionState): void {
    this.closeSocket(state)
    this.reconnectTimer = setTimeout(() => this.connectIfNeeded(), RECONNECT_DELAY_MS)
  }

  private closeSocket(state: ConnectionState): void {
    this.socket?.close()
    this.socket = null
    this.setState(state)
  }

  private setState(state: ConnectionState): void {
    this.state = state
    this.events.emit('stateChange')
  }
}
