import { POPUP_FILE } from '../file-names'
import type { PortHandler } from '../messages'
import { startBackground, type Background } from './background'
import { loadSegmenter } from './segmentation/load-segmenter'

async function loadBackground(): Promise<Background> {
  const { permissions, scripting, storage, tabs } = chrome
  // Keeps the token from content scripts. Safari has this method on session storage only.
  await storage.local.setAccessLevel?.({ accessLevel: 'TRUSTED_CONTEXTS' })
  return startBackground({
    permissions,
    scripting,
    tabs,
    storage: storage.local,
    segmenter: await loadSegmenter(),
    createWebSocket: (url) => new WebSocket(url),
  })
}

// The browser delivers the event that started this script only to listeners that are added
// synchronously. So each listener is added at once, and waits for this promise.
const backgroundPromise = loadBackground()

function servePort<Message>(
  port: chrome.runtime.Port,
  createHandler: (background: Background, send: (message: unknown) => void) => PortHandler<Message>,
): void {
  let isConnected = true
  const handlerPromise = backgroundPromise.then((background) =>
    createHandler(background, (message) => {
      if (isConnected) port.postMessage(message)
    }),
  )
  port.onMessage.addListener((message: Message) => {
    void handlerPromise.then((handler) => handler.handleMessage(message))
  })
  port.onDisconnect.addListener(() => {
    isConnected = false
    void handlerPromise.then((handler) => handler.handleDisconnect())
  })
}

function handleConnect(port: chrome.runtime.Port): void {
  const { url = '', tab } = port.sender ?? {}
  if (url === chrome.runtime.getURL(POPUP_FILE)) {
    return servePort(port, (background, send) => background.connectPopup(send))
  }
  const address = { url, tabUrl: tab?.url, isPrivateWindow: tab?.incognito ?? false }
  servePort(port, (background, send) => background.connectFrame(address, send))
}

function syncPermissions(): void {
  void backgroundPromise.then((background) => background.syncPermissions())
}

chrome.runtime.onConnect.addListener(handleConnect)
// An update of the extension clears its registered content scripts.
chrome.runtime.onInstalled.addListener(syncPermissions)
chrome.permissions.onAdded.addListener(syncPermissions)
chrome.permissions.onRemoved.addListener(syncPermissions)
