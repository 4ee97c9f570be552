import {
  HANDSHAKE_TIMEOUT_MS,
  PhoneHandshake,
  type MacIdentity,
  type MacMessage,
  type PhoneChannel,
} from '@tellpad/shared/protocol'
import { FramedSocket } from './framed-socket'
import { Timer } from './timer'
import type { LinkPlatform, SocketAddress } from './types'

/** An authenticated connection. Its receiver must take over `socket` synchronously. */
export interface Connection {
  address: SocketAddress
  socket: FramedSocket
  channel: PhoneChannel
  /** The `status` message that completed the handshake. */
  firstMessage: MacMessage
  /** When the phone sent its proof, by `performance.now()`. */
  proofTimeMs: number
}

export type AttemptFailure =
  'closed' | 'timeout' | 'unexpectedFrame' | 'otherMac' | 'rejected' | 'versionMismatch'

interface AttemptListener {
  onHandshakeStart(): void
  onConnected(connection: Connection): void
  /** The socket has been destroyed. */
  onFailed(failure: AttemptFailure): void
}

interface AwaitingStatusState {
  name: 'awaitingStatus'
  channel: PhoneChannel
  proofTimeMs: number
}

type AttemptState = { name: 'connecting' | 'awaitingChallenge' } | AwaitingStatusState

/** One socket's handshake: connecting → awaitingChallenge → awaitingStatus. */
export class ConnectionAttempt {
  private state: AttemptState = { name: 'connecting' }
  private readonly handshake: PhoneHandshake
  private readonly socket: FramedSocket
  private readonly timeoutTimer = new Timer(() => this.failAttempt('timeout'))

  constructor(
    platform: LinkPlatform,
    mac: MacIdentity,
    readonly address: SocketAddress,
    private readonly listener: AttemptListener,
  ) {
    this.handshake = new PhoneHandshake(platform.crypto, mac)
    this.socket = new FramedSocket(platform.openSocket, address, {
      onConnect: () => this.sendHello(),
      onFrame: (body) => this.handleFrame(body),
      onClose: () => this.failAttempt('closed'),
    })
    this.timeoutTimer.start(HANDSHAKE_TIMEOUT_MS)
  }

  get isSocketConnected(): boolean {
    return this.state.name !== 'connecting'
  }

  /** Destroys the socket. The listener is not called again. */
  abort(): void {
    this.timeoutTimer.stop()
    this.socket.destroy()
  }

  private sendHello(): void {
    this.state = { name: 'awaitingChallenge' }
    this.socket.writeFrame(this.handshake.createHelloFrame())
    this.listener.onHandshakeStart()
  }

  private handleFrame(body: Uint8Array): void {
    if (this.state.name === 'awaitingStatus') this.handleStatus(body, this.state)
    else this.handleChallenge(body)
  }

  private handleChallenge(body: Uint8Array): void {
    const result = this.handshake.handleChallenge(body)
    if (result.outcome !== 'accepted') return this.failAttempt(result.outcome)

    this.state = { name: 'awaitingStatus', channel: result.channel, proofTimeMs: performance.now() }
    this.socket.writeFrame(result.proofFrame)
  }

  private handleStatus(body: Uint8Array, { channel, proofTimeMs }: AwaitingStatusState): void {
    const { message: firstMessage } = channel.decryptFrame(body)
    if (firstMessage?.t !== 'status') return this.failAttempt('unexpectedFrame')

    this.timeoutTimer.stop()
    const { address, socket } = this
    this.listener.onConnected({ address, socket, channel, firstMessage, proofTimeMs })
  }

  private failAttempt(failure: AttemptFailure): void {
    this.abort()
    this.listener.onFailed(failure)
  }
}
