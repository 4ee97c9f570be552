import { startHttpServer } from '../ai/http-server'

export interface PageServer {
  /** Returns the URL at which `html` is served. `hostname` must resolve to loopback. */
  addPage(html: string, hostname: string): string
  close(): void
}

export async function startPageServer(): Promise<PageServer> {
  const pages = new Map<string, string>()
  const server = await startHttpServer(({ url }, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8')
    response.end(pages.get(url.pathname))
  })

  return {
    addPage(html, hostname) {
      const url = new URL(`/pages/${pages.size}`, server.origin)
      url.hostname = hostname
      pages.set(url.pathname, `<!doctype html>${html}`)
      return url.href
    },
    close: () => void server.close(),
  }
}
