import { FrameDecoder } from '@tellpad/shared/protocol'
import type { OpenSocket, SocketAddress, TcpSocket } from './types'

interface FrameListener {
  onConnect?(): void
  onFrame(body: Uint8Array): void
  onDrain?(): void
  /** The connection failed, closed or sent an invalid frame length. Never after `destroy`. */
  onClose(): void
}

/** A TCP socket that delivers whole frames: first to a handshake, then to its session. */
export class FramedSocket {
  private readonly socket: TcpSocket
  private readonly decoder = new FrameDecoder()
  /** Null once the socket is destroyed. */
  private listener: FrameListener | null

  constructor(openSocket: OpenSocket, address: SocketAddress, listener: FrameListener) {
    this.listener = listener
    this.socket = openSocket(address, {
      onConnect: () => this.listener?.onConnect?.(),
      onData: (chunk) => this.handleChunk(chunk),
      onDrain: () => this.listener?.onDrain?.(),
      onClose: () => this.listener?.onClose(),
    })
  }

  /** `listener` also receives the remaining frames of the chunk that is being delivered. */
  setListener(listener: FrameListener): void {
    this.listener = listener
  }

  /** Returns false under backpressure. */
  writeFrame(frame: Uint8Array): boolean {
    return this.socket.write(frame)
  }

  destroy(): void {
    if (!this.listener) return
    this.listener = null
    this.socket.destroy()
  }

  private handleChunk(chunk: Uint8Array): void {
    const { bodies, hasInvalidLength } = this.decoder.decodeChunk(chunk)
    for (const body of bodies) this.listener?.onFrame(body)
    if (hasInvalidLength) this.listener?.onClose()
  }
}
