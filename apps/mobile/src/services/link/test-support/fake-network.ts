import * as nodeCrypto from 'node:crypto'
import { createCryptoProvider, FrameDecoder, MacHandshake } from '@tellpad/shared/protocol'

export const crypto = createCryptoProvider(nodeCrypto)

/** A TcpSocket in memory. `emitEvent` reaches the phone in a microtask. */
class FakeSocket {
  isOpen = true
  hasBackpressure = false
  openTimeMs = performance.now()
  onFrame = null
  decoder = new FrameDecoder()

  constructor(address, listener) {
    this.address = address
    this.listener = listener
  }

  write(bytes) {
    if (!this.isOpen) return false
    for (const body of this.decoder.decodeChunk(bytes).bodies) this.onFrame?.(body)
    return !this.hasBackpressure
  }

  destroy() {
    this.isOpen = false
  }

  emitEvent(callbackName, chunk) {
    void Promise.resolve().then(() => {
      if (!this.isOpen) return
      if (callbackName === 'onClose') this.isOpen = false
      this.listener[callbackName](chunk)
    })
  }
}

/** The Mac's end of the protocol. It keeps the channel of its latest session. */
export class FakeMac {
  receivedMessages = []
  isAnsweringPings = true
  /** Sent in one chunk when the handshake completes. */
  firstMessages = [{ t: 'status', accessibility: true }]

  constructor(identity) {
    this.identity = identity
  }

  acceptSocket(socket) {
    const handshake = new MacHandshake(crypto, this.identity)
    socket.onFrame = (body) => {
      const { replyFrame, channel } = handshake.handleFrame(body)
      if (channel) this.startSession(socket, channel)
      else socket.emitEvent('onData', replyFrame)
    }
    socket.emitEvent('onConnect')
  }

  startSession(socket, channel) {
    this.socket = socket
    this.channel = channel
    socket.onFrame = (body) => {
      const { message } = channel.decryptFrame(body)
      this.receivedMessages.push(message)
      if (message.t === 'ping' && this.isAnsweringPings) this.sendMessages({ t: 'pong' })
    }
    this.sendMessages(...this.firstMessages)
  }

  sendMessages(...messages) {
    this.sendBytes(Buffer.concat(messages.map((message) => this.channel.encryptMessage(message))))
  }

  sendBytes(bytes) {
    this.socket.emitEvent('onData', bytes)
  }

  closeSocket() {
    this.socket?.emitEvent('onClose')
  }
}

/** A host that drops every packet. */
export const UNREACHABLE_PEER = { acceptSocket() {} }

/** Creates a peer that accepts the connection, and answers `hello` with `reply`, if any. */
export const createScriptedPeer = (reply) => ({
  acceptSocket(socket) {
    if (reply) socket.onFrame = () => socket.emitEvent('onData', reply)
    socket.emitEvent('onConnect')
  },
})

export const delayPeer = (peer, delayMs) => ({
  acceptSocket: (socket) => setTimeout(() => peer.acceptSocket(socket), delayMs),
})

export class FakeNetwork {
  /** A host that is not listed refuses the connection. */
  peersByHost = new Map()
  sockets = []
  maxOpenSocketCount = 0

  openSocket = (address, listener) => {
    const socket = new FakeSocket(address, listener)
    this.sockets.push(socket)
    this.maxOpenSocketCount = Math.max(this.maxOpenSocketCount, this.getOpenSockets().length)

    const peer = this.peersByHost.get(address.host)
    if (peer) peer.acceptSocket(socket)
    else socket.emitEvent('onClose')
    return socket
  }

  getOpenSockets() {
    return this.sockets.filter((socket) => socket.isOpen)
  }

  getAttemptedHosts() {
    return this.sockets.map((socket) => socket.address.host)
  }

  getAttemptTimesMs() {
    return this.sockets.map((socket) => socket.openTimeMs)
  }
}
