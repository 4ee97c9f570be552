import type { IncomingMessage } from 'node:http'
import { connect } from 'node:net'
import { pipeline, type Duplex } from 'node:stream'
import type { ViteDevServer } from 'vite'
import { createWebSocketStream, WebSocket, WebSocketServer } from 'ws'
import type { SampleMac } from '../../mac/sample-mac'
import type { SocketPath } from '../rpc'
import { serveControls } from './controls'

/** Keeps each WebSocket message whole, and sends it on as text. */
const TEXT_STREAM_OPTIONS = { readableObjectMode: true, decodeStrings: false }

/** When either stream ends or fails, pipeline closes both. */
function joinStreams(browserStream: Duplex, macStream: Duplex): void {
  pipeline(browserStream, macStream, browserStream, () => {})
}

function relayPhone(socket: WebSocket, mac: SampleMac): void {
  const macSocket = connect({ host: '127.0.0.1', port: mac.phonePort, noDelay: true })
  joinStreams(createWebSocketStream(socket), macSocket)
}

function relayExtension(socket: WebSocket, mac: SampleMac): void {
  const macSocket = new WebSocket(`ws://127.0.0.1:${mac.extensionPort}`, {
    origin: 'chrome-extension://preview',
  })
  joinStreams(
    createWebSocketStream(socket, TEXT_STREAM_OPTIONS),
    createWebSocketStream(macSocket, TEXT_STREAM_OPTIONS),
  )
}

const SOCKET_HANDLERS: Record<SocketPath, (socket: WebSocket, mac: SampleMac) => void> = {
  '/control': serveControls,
  '/phone-relay': relayPhone,
  '/extension-relay': relayExtension,
}

/** Adds the preview's WebSocket paths. They reach only `mac`, and accept only the preview's pages. */
export function serveSockets(viteServer: ViteDevServer, mac: SampleMac): void {
  const socketServer = new WebSocketServer({ noServer: true })
  viteServer.httpServer?.on('upgrade', (request: IncomingMessage, stream: Duplex, head: Buffer) => {
    const path = request.url ?? ''
    // Vite handles the upgrade of its own socket.
    if (!(path in SOCKET_HANDLERS)) return

    const allowedOrigins = ['127.0.0.1', 'localhost'].map(
      (host) => `http://${host}:${request.socket.localPort}`,
    )
    if (allowedOrigins.includes(request.headers.origin ?? '')) {
      const handleSocket = SOCKET_HANDLERS[path as SocketPath]
      socketServer.handleUpgrade(request, stream, head, (socket) => handleSocket(socket, mac))
    } else {
      stream.destroy()
    }
  })
}
