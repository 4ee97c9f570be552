import { createBirpc } from 'birpc'
import type { WebSocket } from 'ws'
import type { SampleMac } from '../../mac/sample-mac'
import { createJsonChannel, type MacControls, type MacEvents } from '../rpc'

function createControls(mac: SampleMac): MacControls {
  const { windowApi, phoneServer } = mac.app
  return {
    getState: () => windowApi.getState(),
    sendCommand: (command) => windowApi.sendCommand(command),
    showPairingCode: mac.showPairingCode,
    sendMessage: (message) => phoneServer.broadcastMessage(message),
    setAccessibility(isGranted) {
      mac.platform.hasAccessibility = isGranted
      mac.app.handleWindowFocused()
    },
    async setListening(isListening) {
      await phoneServer.close()
      if (isListening) await phoneServer.listen(mac.phonePort, mac.platform.listenHost)
    },
  }
}

/** Answers one page's calls, and forwards the Mac's events to it until `socket` closes. */
export function serveControls(socket: WebSocket, mac: SampleMac): void {
  const page = createBirpc<MacEvents, MacControls>(createControls(mac), {
    ...createJsonChannel(socket),
    eventNames: ['handleAction', 'handleState', 'handleOpenUrl'],
  })
  const subscriptions = [
    mac.platform.events.on('action', (action) => void page.handleAction(action)),
    mac.platform.events.on('openUrl', (url) => void page.handleOpenUrl(url)),
    mac.app.windowApi.onStateChange((state) => void page.handleState(state)),
  ]
  socket.on('close', () => subscriptions.forEach((unsubscribe) => unsubscribe()))
}
