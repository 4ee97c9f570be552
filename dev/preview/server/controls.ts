import { createBirpc } from 'birpc'
import type { WebSocket } from 'ws'
import { FakeObservableValue } from '../../fakes/observable-value'
import type { SampleMac } from '../../mac/sample-mac'
import { createJsonChannel, type MacConditions, type MacControls, type MacEvents } from '../rpc'

/** Every open page shares the one simulated Mac, and so its conditions. */
const conditions = new FakeObservableValue<MacConditions>({
  isRunning: true,
  hasAccessibility: true,
})

async function updateConditions(mac: SampleMac, changes: Partial<MacConditions>): Promise<void> {
  const previous = conditions.getValue()
  const next = { ...previous, ...changes }
  conditions.setValue(next)

  mac.platform.hasAccessibility = next.hasAccessibility
  // Makes the app read the grant now, instead of at its next poll.
  mac.app.handleWindowFocused()

  if (next.isRunning === previous.isRunning) return
  if (next.isRunning) await mac.app.phoneServer.listen(mac.phonePort, mac.platform.listenHost)
  else await mac.app.phoneServer.close()
}

function createControls(mac: SampleMac): MacControls {
  const { windowApi, phoneServer } = mac.app
  return {
    getState: () => windowApi.getState(),
    sendCommand: (command) => windowApi.sendCommand(command),
    showPairingCode: mac.showPairingCode,
    sendMessage: (message) => phoneServer.broadcastMessage(message),
    handleWindowHidden: () => mac.app.handleWindowHidden(),
    getConditions: () => conditions.getValue(),
    updateConditions: (changes) => updateConditions(mac, changes),
  }
}

/** Serves one page's calls, and forwards the Mac's events to it until `socket` closes. */
export function serveControls(socket: WebSocket, mac: SampleMac): void {
  const page = createBirpc<MacEvents, MacControls>(createControls(mac), {
    ...createJsonChannel(socket),
    eventNames: [
      'handleAction',
      'handleState',
      'handleConditions',
      'handleOpenUrl',
      'handleCloseWindow',
      'handleSystemCall',
    ],
  })
  const { events } = mac.platform
  const subscriptions = [
    events.on('action', (action) => {
      // macOS discards the events of an app without the Accessibility grant.
      if (mac.platform.hasAccessibility) void page.handleAction(action)
    }),
    events.on('openUrl', (url) => void page.handleOpenUrl(url)),
    events.on('closeWindow', () => void page.handleCloseWindow()),
    events.on('showInFinder', (path) => void page.handleSystemCall(`Show in Finder: ${path}`)),
    events.on('relaunch', () => void page.handleSystemCall('Relaunch Tellpad')),
    events.on('quit', () => void updateConditions(mac, { isRunning: false })),
    mac.app.windowApi.onStateChange((state) => void page.handleState(state)),
    conditions.onChange((value) => void page.handleConditions(value)),
  ]
  socket.on('close', () => subscriptions.forEach((unsubscribe) => unsubscribe()))
}
