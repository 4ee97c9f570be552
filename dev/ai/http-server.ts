import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http'
import { text } from 'node:stream/consumers'
import {
  closeServer,
  listenOnLoopback,
  LOOPBACK_HOST,
} from '../../apps/mac/src/fact-check/loopback'

export interface HttpRequest {
  /** The method and the path, such as `GET /v1/models`. */
  route: string
  url: URL
  headers: IncomingHttpHeaders
  body: string
}

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body))
}

/** Listens on a free loopback port. If `handleRequest` throws, the connection is destroyed. */
export async function startHttpServer(
  handleRequest: (request: HttpRequest, response: ServerResponse) => void | Promise<void>,
): Promise<{ origin: string; close: () => Promise<void> }> {
  const server = createServer((request, response) => {
    const url = new URL(origin + request.url)
    const route = `${request.method} ${url.pathname}`
    text(request)
      .then((body) => handleRequest({ route, url, headers: request.headers, body }, response))
      .catch(() => response.destroy())
  })
  const origin: string = `http://${LOOPBACK_HOST}:${await listenOnLoopback(server, 0)}`
  return { origin, close: () => closeServer(server) }
}
