import type { MacMessage } from '@tellpad/shared/protocol'
import { HapticPlayer } from '../services/haptics/haptic-player'
import type { LinkState } from '../services/link/types'
import { PairingStorage } from '../services/storage/pairing-storage'
import type { Services } from '../services/types'
import { createPairedMacsStore, type PairedMacsStore } from './paired-macs-store'
import { createSessionStore, type SessionState, type SessionStore } from './session-store'
import { createSettingsStore, type SettingsStore } from './settings-store'

export interface Stores {
  pairedMacs: PairedMacsStore
  session: SessionStore
  settings: SettingsStore
  /** Subscribes to the link and connects to the Mac used last. The result undoes both. */
  startStores: () => () => void
}

/** Reads the stored data synchronously, so the first render shows the right screen. */
export function createStores(services: Services): Stores {
  const { macLink, keyValueStorage, secretStorage, hapticEngine } = services
  const pairingStorage = new PairingStorage(keyValueStorage, secretStorage)
  const pairedMacs = createPairedMacsStore(pairingStorage)
  const session = createSessionStore(macLink, pairingStorage, pairedMacs)
  const settings = createSettingsStore(keyValueStorage)
  const hapticPlayer = new HapticPlayer(hapticEngine, () => settings.getState().settings)

  function sendFactAlerts(): void {
    macLink.send({ t: 'factAlerts', enabled: settings.getState().settings.factAlerts })
  }

  function handleLinkState(linkState: LinkState): void {
    session.getState().applyLinkState(linkState)
    if (linkState.state === 'connected') sendFactAlerts()
  }

  // Vibrations bypass the stores, so that no render delays them.
  function handleMessage(message: MacMessage): void {
    if (message.t === 'haptic') hapticPlayer.playFeedback(message.kind)
    if (message.t === 'verdict') hapticPlayer.playVerdict(message.level, message.claimId)
    if (message.t === 'status') session.setState({ macAccessibilityGranted: message.accessibility })
  }

  function recordSessionEnd(current: SessionState, { macId, state }: SessionState): void {
    const hasEnded = state === 'connected' && current.state !== 'connected'
    if (hasEnded && macId !== null) pairedMacs.getState().recordConnection(macId)
  }

  function startStores(): () => void {
    const unsubscribers = [
      macLink.onState(handleLinkState),
      macLink.onMessage(handleMessage),
      settings.subscribe((current, previous) => {
        if (current.settings.factAlerts !== previous.settings.factAlerts) sendFactAlerts()
      }),
      session.subscribe(recordSessionEnd),
    ]
    const { macId, connectToMac } = session.getState()
    if (macId !== null) connectToMac(macId)
    void pairingStorage.deleteOrphanedSecrets()

    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe()
      session.getState().disconnectFromMac()
    }
  }

  return { pairedMacs, session, settings, startStores }
}
