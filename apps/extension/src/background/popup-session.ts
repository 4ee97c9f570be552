import type { PopupCommand, PopupState, PortHandler } from '../messages'
import type { MacConnection } from './mac-connection'
import type { SettingsStore } from './settings-store'
import type { SiteAccess } from './site-access'

interface PopupServices {
  connection: MacConnection
  store: SettingsStore
  siteAccess: SiteAccess
}

function runCommand({ store, siteAccess }: PopupServices, command: PopupCommand): Promise<void> {
  switch (command.t) {
    case 'setSite':
    case 'setAllSites':
      return siteAccess.handleCommand(command)
    case 'setPort':
      return store.updateSettings({ port: command.port })
    case 'requestApproval':
      return store.updateSettings({ token: crypto.randomUUID(), isDenied: false })
    case 'resetSettings':
      return store.resetSettings().then(() => siteAccess.syncPermissions())
  }
}

/** Sends an open popup each new state, and keeps trying to reach the Mac app meanwhile. */
export function startPopupSession(
  services: PopupServices,
  send: (state: PopupState) => void,
): PortHandler<PopupCommand> {
  const { connection, store, siteAccess } = services
  let saveError: 'saveFailed' | null = null

  function sendState(): void {
    send({
      connection: connection.getState(),
      siteChoices: siteAccess.getChoices(),
      port: store.getSettings().port,
      settingsError: store.isReadable() ? saveError : 'unreadable',
    })
  }

  async function handleCommand(command: PopupCommand): Promise<void> {
    try {
      await runCommand(services, command)
      saveError = null
    } catch {
      saveError = 'saveFailed'
    }
    sendState()
  }

  const cleanups = [
    connection.events.on('stateChange', sendState),
    store.onChange(sendState),
    siteAccess.onChange(sendState),
    connection.acquire(),
  ]
  sendState()
  return {
    handleMessage: (command) => void handleCommand(command),
    handleDisconnect: () => cleanups.forEach((cleanup) => cleanup()),
  }
}
