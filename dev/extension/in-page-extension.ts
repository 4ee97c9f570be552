import { createNanoEvents } from 'nanoevents'
import { FrameRelay } from '../../apps/extension/src/background/frame-relay'
import { MacConnection } from '../../apps/extension/src/background/mac-connection'
import { loadSegmenter } from '../../apps/extension/src/background/segmentation/load-segmenter'
import type {
  BackgroundLink,
  BackgroundLinkEvents,
} from '../../apps/extension/src/content/background-link'
import { startContentScript } from '../../apps/extension/src/content/content-script'
import type { CursorListener } from '../../apps/extension/src/content/cursor-events'

/** Constant, so that one approval outlasts a reload of the page. */
const TOKEN = '00000000-0000-4000-8000-000000000000'

export interface InPageExtension {
  /** `x` and `y` are viewport coordinates. Call it after a scroll too. */
  moveCursor: (x: number, y: number) => void
}

async function startRelay(socketUrl: string): Promise<FrameRelay> {
  const connection = new MacConnection((url) => new WebSocket(url))
  connection.setTarget({ url: socketUrl, token: TOKEN, isDenied: false })
  // Connects at once, as an open popup would.
  connection.acquire()
  return new FrameRelay(connection, await loadSegmenter())
}

function createInMemoryLink(relayPromise: Promise<FrameRelay>): BackgroundLink {
  const events = createNanoEvents<BackgroundLinkEvents>()
  const handlerPromise = relayPromise.then((relay) =>
    relay.connectFrame({
      url: location.href,
      isAllowed: () => true,
      send: (message) => events.emit('message', message),
    }),
  )
  return {
    events,
    connect: () => {},
    send: (message) => void handlerPromise.then((handler) => handler.handleMessage(message)),
  }
}

/** Runs the extension's content and background logic in an ordinary page, with that page on. */
export function startInPageExtension({ socketUrl }: { socketUrl: string }): InPageExtension {
  let cursorListener: CursorListener | undefined
  startContentScript({
    link: createInMemoryLink(startRelay(socketUrl)),
    getShadowRoot: (element) => element.shadowRoot,
    watchCursor(listener, signal) {
      cursorListener = listener
      window.addEventListener('scroll', () => listener.handleScroll(), { capture: true, signal })
    },
  })
  return { moveCursor: (x, y) => cursorListener?.handleMove({ x, y }) }
}
