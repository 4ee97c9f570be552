import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import { finished } from 'node:stream/promises'
import type { Explanation } from '@tellpad/shared/fact-check'
import { closeServer, listenOnLoopback, LOOPBACK_HOST } from '../../loopback'
import { SetupError } from '../account/setup-error'
import { renderCallbackPage } from './callback-page'

/** OpenAI accepts this path on any port of 127.0.0.1, and does not accept `localhost`. */
const CALLBACK_PATH = '/auth/callback'
const SIGN_IN_TIMEOUT_MS = 600_000

const UNKNOWN_REQUEST: Explanation = {
  title: 'This sign-in link is out of date',
  nextStep: 'Use the newest tab that Tellpad opened, or start again from the menu bar.',
}

function sendPage(response: ServerResponse, status: number, explanation: Explanation): void {
  response.writeHead(status, {
    'Content-Type': 'text/html; charset=utf-8',
    'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
    'Cache-Control': 'no-store',
  })
  response.end(renderCallbackPage(explanation))
}

/** Receives the redirect of one sign-in, and holds the browser's request until the outcome is known. */
export class CallbackServer {
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  )
  private readonly pendingResponses = new Set<ServerResponse>()
  private redirectUri = ''
  private onCallback: ((callbackUrl: URL) => void) | null = null
  private timer: NodeJS.Timeout | undefined

  constructor(private readonly expectedState: string) {}

  /** Resolves the redirect URI. */
  async listen(): Promise<string> {
    const port = await listenOnLoopback(this.server, 0)
    this.redirectUri = `http://${LOOPBACK_HOST}:${port}${CALLBACK_PATH}`
    return this.redirectUri
  }

  waitForCallback(signal: AbortSignal): Promise<URL> {
    return new Promise((resolve, reject) => {
      this.onCallback = resolve
      this.timer = setTimeout(() => reject(new SetupError('signInTimeout')), SIGN_IN_TIMEOUT_MS)
      signal.addEventListener('abort', () => reject(signal.reason as Error))
    })
  }

  /** Shows `outcome` in the browser, if its request has arrived, and stops listening. */
  async close(outcome: Explanation): Promise<void> {
    clearTimeout(this.timer)
    const responses = [...this.pendingResponses]
    for (const response of responses) sendPage(response, 200, outcome)
    await Promise.allSettled(responses.map((response) => finished(response)))
    await closeServer(this.server)
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const url = new URL(this.redirectUri)
    if (request.url?.startsWith(`${CALLBACK_PATH}?`)) {
      url.search = request.url.slice(CALLBACK_PATH.length)
    }
    // Any web page can send a request here, so one without the state must not end the sign-in.
    if (url.searchParams.get('state') !== this.expectedState) {
      sendPage(response, 400, UNKNOWN_REQUEST)
      return
    }
    this.pendingResponses.add(response)
    response.once('close', () => this.pendingResponses.delete(response))
    this.onCallback?.(url)
  }
}
