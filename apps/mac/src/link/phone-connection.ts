import * as nodeCrypto from 'node:crypto'
import type { Socket } from 'node:net'
import {
  createCryptoProvider,
  FrameDecoder,
  HANDSHAKE_TIMEOUT_MS,
  MacHandshake,
  SESSION_TIMEOUT_MS,
  type MacChannel,
  type MacIdentity,
  type MacMessage,
  type PhoneMessage,
} from '@tellpad/shared/protocol'
import { createNanoEvents } from 'nanoevents'

const SILENCE_TIMEOUT_MS = 3_000
/** A peer with this much queued beyond the kernel's buffer has stopped reading. */
const MAX_QUEUED_BYTES = 65_536

const crypto = createCryptoProvider(nodeCrypto)

interface HandshakingState {
  name: 'handshaking'
  handshake: MacHandshake
  closeTimer: NodeJS.Timeout
}

interface AuthenticatedState {
  name: 'authenticated'
  channel: MacChannel
  silenceTimer: NodeJS.Timeout
  closeTimer: NodeJS.Timeout
}

interface ConnectionEvents {
  authenticated: () => void
  message: (message: PhoneMessage) => void
  /** No authenticated frame has arrived for SILENCE_TIMEOUT_MS. The connection stays open. */
  silence: () => void
  close: () => void
}

/** One accepted socket: its framing, handshake, encryption and timeouts. */
export class PhoneConnection {
  readonly events = createNanoEvents<ConnectionEvents>()
  readonly remoteAddress: string
  private readonly decoder = new FrameDecoder()
  private state: HandshakingState | AuthenticatedState | { name: 'closed' }

  constructor(
    private readonly socket: Socket,
    identity: MacIdentity,
  ) {
    this.remoteAddress = socket.remoteAddress?.replace(/^::ffff:/, '') ?? ''
    this.state = {
      name: 'handshaking',
      handshake: new MacHandshake(crypto, identity),
      closeTimer: setTimeout(() => this.close(), HANDSHAKE_TIMEOUT_MS),
    }
    socket.on('data', (chunk) => this.handleChunk(chunk))
    socket.on('error', () => this.close())
    socket.on('end', () => this.close())
  }

  send(message: MacMessage): void {
    if (this.state.name !== 'authenticated') return
    const frame = this.state.channel.encryptMessage(message)
    if (frame && this.socket.writableLength < MAX_QUEUED_BYTES) {
      this.socket.write(frame)
    } else {
      // The error event closes the connection later: the caller may be in the middle of a gesture.
      this.socket.destroy(new Error('The sequence numbers or the send queue are exhausted'))
    }
  }

  close(): void {
    if (this.state.name === 'closed') return
    if (this.state.name === 'authenticated') clearTimeout(this.state.silenceTimer)
    clearTimeout(this.state.closeTimer)
    this.state = { name: 'closed' }
    this.socket.destroy()
    this.events.emit('close')
  }

  private handleChunk(chunk: Uint8Array): void {
    const { bodies, hasInvalidLength } = this.decoder.decodeChunk(chunk)
    for (const body of bodies) {
      if (this.state.name === 'authenticated') this.handleEncryptedFrame(this.state, body)
      else if (this.state.name === 'handshaking') this.handleHandshakeFrame(this.state, body)
    }
    if (hasInvalidLength) this.close()
  }

  private handleHandshakeFrame(state: HandshakingState, body: Uint8Array): void {
    const result = state.handshake.handleFrame(body)
    switch (result.outcome) {
      case 'challenged':
        this.socket.write(result.replyFrame)
        return
      case 'unsupportedVersion':
        this.socket.end(result.replyFrame, () => this.close())
        return
      case 'rejected':
        this.close()
        return
      case 'authenticated':
        clearTimeout(state.closeTimer)
        this.state = {
          name: 'authenticated',
          channel: result.channel,
          silenceTimer: setTimeout(() => this.events.emit('silence'), SILENCE_TIMEOUT_MS),
          closeTimer: setTimeout(() => this.close(), SESSION_TIMEOUT_MS),
        }
        this.events.emit('authenticated')
    }
  }

  private handleEncryptedFrame(state: AuthenticatedState, body: Uint8Array): void {
    const { isAuthenticated, message } = state.channel.decryptFrame(body)
    if (!isAuthenticated) return
    if (message) this.events.emit('message', message)
    state.silenceTimer.refresh()
    state.closeTimer.refresh()
  }
}
