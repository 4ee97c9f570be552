import { once } from 'node:events'
import type { Server as HttpServer } from 'node:http'
import type { AddressInfo, Server } from 'node:net'

export const LOOPBACK_HOST = '127.0.0.1'

export function isLoopbackUrl(url: URL): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(url.hostname)
}

/** Resolves the bound port, or rejects with Node's error. Port 0 picks a free port. */
export async function listenOnLoopback(server: Server, port: number): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening')
  return (server.address() as AddressInfo).port
}

/** Stops listening and destroys every HTTP connection. Upgraded sockets are the caller's to close. */
export function closeServer(server: HttpServer): Promise<void> {
  return new Promise((resolve) => {
    server.close(() => resolve())
    server.closeAllConnections()
  })
}
