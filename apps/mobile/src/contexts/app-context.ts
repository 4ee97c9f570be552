import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { Services } from '../services/types'
import type { Stores } from '../stores/create-stores'
import type { PairedMacsState } from '../stores/paired-macs-store'
import type { SessionState } from '../stores/session-store'
import type { SettingsState } from '../stores/settings-store'

interface AppContextValue {
  services: Services
  stores: Stores
}

export const AppContext = createContext<AppContextValue | null>(null)

function useAppContext(): AppContextValue {
  const value = use(AppContext)
  if (!value) throw new Error('AppContext has no provider; render this component inside App')
  return value
}

export function useServices(): Services {
  return useAppContext().services
}

export function useSession<Value>(selector: (session: SessionState) => Value): Value {
  return useStore(useAppContext().stores.session, selector)
}

export function usePairedMacs<Value>(selector: (state: PairedMacsState) => Value): Value {
  return useStore(useAppContext().stores.pairedMacs, selector)
}

export function useSettings<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useAppContext().stores.settings, selector)
}
