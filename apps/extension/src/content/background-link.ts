import { createNanoEvents, type Emitter } from 'nanoevents'
import type { BackgroundMessage, ContentMessage } from '../messages'

export interface BackgroundLinkEvents {
  message: (message: BackgroundMessage) => void
  /** The background has forgotten this frame's rest and requests. */
  disconnect: () => void
}

export interface BackgroundLink {
  events: Emitter<BackgroundLinkEvents>
  /** Starts the background if the browser has stopped it. Does nothing while connected. */
  connect(): void
  send(message: ContentMessage): void
}

/** A runtime port that opens on demand. The background applies the site policy each time. */
export function createRuntimeLink(runtime: typeof chrome.runtime): BackgroundLink {
  const events = createNanoEvents<BackgroundLinkEvents>()
  let port: chrome.runtime.Port | null = null
  let isStopped = false

  function connect(): void {
    if (port || isStopped) return
    // A content script outlives an extension that is disabled or updated, and loses its id.
    if (!runtime.id) return handleMessage({ t: 'stop' })
    port = runtime.connect()
    port.onMessage.addListener(handleMessage)
    port.onDisconnect.addListener(disconnect)
  }

  function disconnect(): void {
    port?.disconnect()
    port = null
    events.emit('disconnect')
  }

  /** A page that enters the back/forward cache loses its port without `onDisconnect`. */
  function handlePageHide({ isTrusted }: Event): void {
    if (isTrusted) disconnect()
  }

  function handleMessage(message: BackgroundMessage): void {
    if (message.t === 'stop') {
      isStopped = true
      runtime.onMessage.removeListener(connect)
      window.removeEventListener('pagehide', handlePageHide)
      disconnect()
    }
    events.emit('message', message)
  }

  function send(message: ContentMessage): void {
    // A closed port has already ended the rest.
    if (message.t !== 'leave') connect()
    port?.postMessage(message)
  }

  // The background's only broadcast says that the site choices changed.
  runtime.onMessage.addListener(connect)
  window.addEventListener('pagehide', handlePageHide)
  return { events, connect, send }
}
