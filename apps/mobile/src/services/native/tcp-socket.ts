import TcpSockets from 'react-native-tcp-socket'
import type { OpenSocket, SocketAddress, SocketListener, TcpSocket } from '../link/types'

/** Whole seconds, because iOS truncates it. It also frees Android's blocked connect thread. */
const CONNECT_TIMEOUT_MS = 3_000

/**
 * On Android, `write` and `setNoDelay` crash the app once the native socket is gone, and the
 * library still emits queued events after `destroy`. So every call and event checks `state`.
 */
class NativeTcpSocket implements TcpSocket {
  private state: 'connecting' | 'open' | 'closed' = 'connecting'
  private socket: TcpSockets.Socket | null = null

  constructor(private readonly listener: SocketListener) {}

  connect({ host, port }: SocketAddress, isBoundToWifi: boolean): void {
    if (this.state === 'closed') return

    this.socket = new TcpSockets.Socket()
    this.socket.on('connect', () => this.handleConnect())
    this.socket.on('data', (chunk) => {
      // `chunk` is a string only after setEncoding.
      if (this.state === 'open') this.listener.onData(chunk as Uint8Array)
    })
    this.socket.on('drain', () => {
      if (this.state === 'open') this.listener.onDrain()
    })
    this.socket.on('end', () => this.handleClose())
    this.socket.on('error', () => this.handleClose())
    this.socket.on('close', () => this.handleClose())

    const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS }
    this.socket.connect(isBoundToWifi ? { ...options, interface: 'wifi' } : options)
  }

  write(bytes: Uint8Array): boolean {
    if (this.state !== 'open' || !this.socket) return true
    return this.socket.write(bytes)
  }

  destroy(): void {
    this.state = 'closed'
    this.socket?.destroy()
  }

  private handleConnect(): void {
    if (this.state === 'closed') return
    this.state = 'open'
    // An earlier call would be deferred to this event, and would run even after `destroy`.
    this.socket?.setNoDelay(true)
    this.listener.onConnect()
  }

  private handleClose(): void {
    if (this.state === 'closed') return
    this.destroy()
    this.listener.onClose()
  }
}

export function createSocketOpener(shouldBindToWifi: () => Promise<boolean>): OpenSocket {
  return (address, listener) => {
    const socket = new NativeTcpSocket(listener)
    void shouldBindToWifi().then((isBoundToWifi) => socket.connect(address, isBoundToWifi))
    return socket
  }
}
