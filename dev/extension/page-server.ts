import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

export interface PageServer {
  /** Returns the URL at which `html` is served. `hostname` must resolve to loopback. */
  addPage(html: string, hostname: string): string
  close(): void
}

export async function startPageServer(): Promise<PageServer> {
  const pages = new Map<string | undefined, string>()
  const server = createServer((request, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8')
    response.end(pages.get(request.url))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    addPage(html, hostname) {
      const path = `/pages/${pages.size}`
      pages.set(path, `<!doctype html>${html}`)
      return `http://${hostname}:${(server.address() as AddressInfo).port}${path}`
    },
    close() {
      server.closeAllConnections()
      server.close()
    },
  }
}
