import { createNanoEvents } from 'nanoevents'
import type { PopupCommand, PopupState, SiteCommand } from '../messages'
import { getRequiredPermission } from '../sites/site-commands'

export interface PopupClient {
  /** Null until the background has answered. */
  getState: () => PopupState | null
  onStateChange: (listener: () => void) => () => void
  sendCommand: (command: PopupCommand) => void
  /** Call it within a click, as browsers require. Resolves with false if permission is refused. */
  sendSiteCommand: (command: SiteCommand) => Promise<boolean>
}

export function createPopupClient({
  runtime,
  permissions,
}: Pick<typeof chrome, 'runtime' | 'permissions'>): PopupClient {
  const events = createNanoEvents<{ change: () => void }>()
  let state: PopupState | null = null
  let port = openPort()

  function openPort(): chrome.runtime.Port {
    const newPort = runtime.connect()
    newPort.onMessage.addListener((nextState: PopupState) => {
      state = nextState
      events.emit('change')
    })
    // The browser stops an idle background even while the popup is open.
    newPort.onDisconnect.addListener(() => {
      port = openPort()
    })
    return newPort
  }

  return {
    getState: () => state,
    onStateChange: (listener) => events.on('change', listener),
    sendCommand: (command) => port.postMessage(command),
    async sendSiteCommand(command) {
      port.postMessage(command)
      return !command.isOn || permissions.request(getRequiredPermission(command))
    },
  }
}
