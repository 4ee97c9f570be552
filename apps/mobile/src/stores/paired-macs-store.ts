import type { PairingPayload } from '@tellpad/shared/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { SocketAddress } from '../services/link/types'
import type { PairedMac, PairingStorage } from '../services/storage/pairing-storage'

export type PairingsProblem = 'loadFailed' | 'saveFailed' | 'deleteFailed'

interface Pairings {
  /** The most recently used Mac is first. */
  macs: PairedMac[]
  unreadableIds: string[]
  problem: PairingsProblem | null
}

export interface PairedMacsState extends Pairings {
  /** Rejects if the pairing cannot be saved. */
  pairMac: (payload: PairingPayload) => Promise<void>
  /** Sets the Mac's `lastConnectedAt` to now, and its address hint to `address` if given. */
  recordConnection: (macId: string, address?: SocketAddress) => void
  deleteMac: (macId: string) => Promise<void>
}

export type PairedMacsStore = StoreApi<PairedMacsState>

function getLastUseTime(mac: PairedMac): number {
  return Date.parse(mac.lastConnectedAt ?? mac.createdAt)
}

function createPairings(macs: PairedMac[], unreadableIds: string[]): Pairings {
  return { macs, unreadableIds, problem: unreadableIds.length > 0 ? 'loadFailed' : null }
}

function loadPairings(storage: PairingStorage): Pairings {
  try {
    const { macs, unreadableIds } = storage.loadPairings()
    macs.sort((first, second) => getLastUseTime(second) - getLastUseTime(first))
    return createPairings(macs, unreadableIds)
  } catch {
    return { macs: [], unreadableIds: [], problem: 'loadFailed' }
  }
}

function omitMac({ macs, unreadableIds }: Pairings, macId: string): Pairings {
  return createPairings(
    macs.filter((mac) => mac.id !== macId),
    unreadableIds.filter((id) => id !== macId),
  )
}

function prependMac(pairings: Pairings, mac: PairedMac): Pairings {
  const otherPairings = omitMac(pairings, mac.id)
  return { ...otherPairings, macs: [mac, ...otherPairings.macs] }
}

export function createPairedMacsStore(storage: PairingStorage): PairedMacsStore {
  return createStore((set, get) => ({
    ...loadPairings(storage),

    pairMac: async (payload) => {
      const mac = await storage.savePairing(payload)
      set(prependMac(get(), mac))
    },

    recordConnection: (macId, address) => {
      const mac = get().macs.find(({ id }) => id === macId)
      if (!mac) return
      const updatedMac = {
        ...mac,
        hostHint: address?.host ?? mac.hostHint,
        port: address?.port ?? mac.port,
        lastConnectedAt: new Date().toISOString(),
      }
      set(prependMac(get(), updatedMac))
      try {
        storage.saveMac(updatedMac)
      } catch {
        set({ problem: 'saveFailed' })
      }
    },

    deleteMac: async (macId) => {
      // This ends the Mac's session first, so that `recordConnection` cannot restore its record.
      set(omitMac(get(), macId))
      try {
        await storage.deletePairing(macId)
      } catch {
        set({ ...loadPairings(storage), problem: 'deleteFailed' })
      }
    },
  }))
}
