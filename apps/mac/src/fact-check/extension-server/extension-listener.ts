import { createServer, type IncomingMessage } from 'node:http'
import type { Duplex } from 'node:stream'
import { MAX_EXTENSION_MESSAGE_BYTES } from '@tellpad/shared/fact-check'
import { WebSocketServer } from 'ws'
import { closeServer, listenOnLoopback } from '../loopback'
import type { ApprovalRequest } from '../types'
import { ExtensionConnection } from './extension-connection'

const HELLO_TIMEOUT_MS = 5_000
const MAX_HANDSHAKING_SOCKETS = 32
const FORBIDDEN_RESPONSE = 'HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n'

/** Returns null unless `origin` is an extension's. A web page cannot forge its Origin header. */
function getBrowserName(origin = ''): ApprovalRequest['browserName'] | null {
  if (origin.startsWith('chrome-extension://')) return 'Chrome'
  return origin.startsWith('safari-web-extension://') ? 'Safari' : null
}

/** Accepts WebSocket connections from browser extensions, on loopback only. */
export class ExtensionListener {
  private readonly httpServer = createServer((_request, response) => response.writeHead(403).end())
  private readonly webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_EXTENSION_MESSAGE_BYTES,
  })
  /** The sockets that have sent no acceptable `hello`, oldest first. */
  private readonly helloTimers = new Map<Duplex, NodeJS.Timeout>()

  constructor(private readonly onConnection: (connection: ExtensionConnection) => void) {
    this.httpServer.on('connection', (socket) => this.startHelloTimer(socket))
    this.httpServer.on('upgrade', (request, socket, head) =>
      this.handleUpgrade(request, socket, head),
    )
  }

  /** Resolves the bound port, which is a free one if `preferredPort` is not available. */
  listen(preferredPort: number): Promise<number> {
    return listenOnLoopback(this.httpServer, preferredPort).catch(() =>
      listenOnLoopback(this.httpServer, 0),
    )
  }

  close(): Promise<void> {
    for (const socket of this.helloTimers.keys()) this.destroySocket(socket)
    for (const webSocket of this.webSocketServer.clients) webSocket.terminate()
    return closeServer(this.httpServer)
  }

  private startHelloTimer(socket: Duplex): void {
    // Evicting the oldest socket keeps idle ones from locking an extension out.
    const [oldestSocket] = this.helloTimers.keys()
    if (oldestSocket && this.helloTimers.size >= MAX_HANDSHAKING_SOCKETS) {
      this.destroySocket(oldestSocket)
    }
    const timer = setTimeout(() => this.destroySocket(socket), HELLO_TIMEOUT_MS)
    this.helloTimers.set(socket, timer)
    socket.once('close', () => this.clearHelloTimer(socket))
  }

  private clearHelloTimer(socket: Duplex): void {
    clearTimeout(this.helloTimers.get(socket))
    this.helloTimers.delete(socket)
  }

  private destroySocket(socket: Duplex): void {
    this.clearHelloTimer(socket)
    socket.destroy()
  }

  private handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
    const browserName = getBrowserName(request.headers.origin)
    if (!browserName) {
      // Node removes its own error listener from a socket that requests an upgrade.
      socket.on('error', () => socket.destroy())
      socket.end(FORBIDDEN_RESPONSE, () => socket.destroy())
      return
    }
    this.webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
      const completeHandshake = (): void => this.clearHelloTimer(socket)
      this.onConnection(new ExtensionConnection(webSocket, browserName, completeHandshake))
    })
  }
}
