import type {
  BackgroundMessage,
  ContentMessage,
  PopupCommand,
  PopupState,
  PortHandler,
} from '../messages'
import { isFrameAllowed, type FrameAddress } from '../sites/site-policy'
import { FrameRelay } from './frame-relay'
import { MacConnection } from './mac-connection'
import { startPopupSession } from './popup-session'
import type { Segmenter } from './segmentation/sentences'
import { openSettingsStore, type SettingsStore } from './settings-store'
import { createSiteAccess, type SiteAccessApi } from './site-access'

interface BackgroundPlatform extends SiteAccessApi {
  storage: chrome.storage.StorageArea
  segmenter: Segmenter
  createWebSocket: (url: string) => WebSocket
}

export interface Background {
  connectFrame(
    address: FrameAddress,
    send: (message: BackgroundMessage) => void,
  ): PortHandler<ContentMessage>
  connectPopup(send: (state: PopupState) => void): PortHandler<PopupCommand>
  syncPermissions(): Promise<void>
}

function bindConnectionToSettings(connection: MacConnection, store: SettingsStore): void {
  function updateTarget(): void {
    const { port, token, isDenied } = store.getSettings()
    if (store.isReadable()) connection.setTarget({ url: `ws://127.0.0.1:${port}`, token, isDenied })
  }

  updateTarget()
  store.onChange(updateTarget)
  connection.events.on('stateChange', () => {
    if (connection.getState().status === 'denied') void store.updateSettings({ isDenied: true })
  })
}

export async function startBackground(platform: BackgroundPlatform): Promise<Background> {
  const store = await openSettingsStore(platform.storage)
  const siteAccess = await createSiteAccess(platform, store)
  const connection = new MacConnection(platform.createWebSocket)
  const relay = new FrameRelay(connection, platform.segmenter)
  bindConnectionToSettings(connection, store)
  siteAccess.onChange(() => relay.stopDisallowedFrames())

  return {
    connectFrame: (address, send) =>
      relay.connectFrame({
        url: address.url,
        isAllowed: () => isFrameAllowed(address, siteAccess.getChoices()),
        send,
      }),
    connectPopup: (send) => startPopupSession({ connection, store, siteAccess }, send),
    syncPermissions: () => siteAccess.syncPermissions(),
  }
}
