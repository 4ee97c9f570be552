import { createStore, type StoreApi } from 'zustand/vanilla'
import type { FailReason, LinkState, MacLink } from '../services/link/types'
import type { PairedMac, PairingStorage } from '../services/storage/pairing-storage'
import type { PairedMacsStore } from './paired-macs-store'

export type SessionFailReason = FailReason | 'secretMissing'

/** A retry cannot fix these, so they close the Trackpad and prompt on the Connecting screen. */
const PROMPTED_FAIL_REASONS: SessionFailReason[] = [
  'authRejected',
  'versionMismatch',
  'secretMissing',
]

interface Session {
  state: LinkState['state']
  failReason: SessionFailReason | null
  macAccessibilityGranted: boolean
  /** Set on `connected`, and kept while the link recovers or fails for a reason that can pass. */
  isTrackpadOpen: boolean
}

const IDLE_SESSION: Session = {
  state: 'idle',
  failReason: null,
  macAccessibilityGranted: true,
  isTrackpadOpen: false,
}

export interface SessionState extends Session {
  /** The Mac of the current session, or of the last one while `state` is `idle`. */
  macId: string | null
  /** Ends any session and starts one with `macId`. */
  connectToMac: (macId: string) => void
  /** Starts the session's connection again if it has failed. An open Trackpad stays open. */
  retryConnection: () => void
  disconnectFromMac: () => void
  applyLinkState: (linkState: LinkState) => void
}

export type SessionStore = StoreApi<SessionState>

/** Launch connects to `lastUsedMac` after the first render, which must not show `idle`. */
function createInitialSession(lastUsedMac?: PairedMac): Session & Pick<SessionState, 'macId'> {
  if (!lastUsedMac) return { ...IDLE_SESSION, macId: null }
  return { ...IDLE_SESSION, macId: lastUsedMac.id, state: 'discovering' }
}

export function createSessionStore(
  macLink: MacLink,
  pairingStorage: PairingStorage,
  pairedMacs: PairedMacsStore,
): SessionStore {
  return createStore((set, get) => {
    /** Incremented to invalidate an attempt that is still reading its secret. */
    let currentAttemptId = 0

    function failSession(failReason: SessionFailReason): void {
      const isTrackpadOpen = get().isTrackpadOpen && !PROMPTED_FAIL_REASONS.includes(failReason)
      set({ state: 'failed', failReason, isTrackpadOpen })
    }

    async function openLink(macId: string | null): Promise<void> {
      const mac = pairedMacs.getState().macs.find(({ id }) => id === macId)
      if (!mac) return
      const attemptId = ++currentAttemptId
      set({ macId, state: 'discovering', failReason: null })

      const secret = await pairingStorage.readSecret(mac)
      if (attemptId !== currentAttemptId) return
      const { id, serviceName, hostHint, port } = mac
      if (secret) macLink.connect({ id, secret, serviceName, hostHint, port })
      else failSession('secretMissing')
    }

    pairedMacs.subscribe(({ macs }) => {
      const { macId, disconnectFromMac } = get()
      const isMacDeleted = macId !== null && !macs.some(({ id }) => id === macId)
      if (isMacDeleted) disconnectFromMac()
    })

    return {
      ...createInitialSession(pairedMacs.getState().macs[0]),

      connectToMac: (macId) => {
        get().disconnectFromMac()
        void openLink(macId)
      },

      retryConnection: () => {
        if (get().state === 'failed') void openLink(get().macId)
      },

      disconnectFromMac: () => {
        currentAttemptId++
        macLink.close()
        set(IDLE_SESSION)
      },

      applyLinkState: (linkState) => {
        const { macId } = get()
        if (macId === null) return
        if (linkState.state === 'connected') {
          pairedMacs.getState().recordConnection(macId, linkState.address)
          set({ state: 'connected', failReason: null, isTrackpadOpen: true })
        } else if (linkState.state === 'failed') {
          failSession(linkState.failReason)
        } else {
          set({ state: linkState.state, failReason: null })
        }
      },
    }
  })
}
