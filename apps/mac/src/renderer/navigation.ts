import { createContext, type Dispatch, type SetStateAction } from 'react'
import { useRequiredContext } from './useRequiredContext'

export type ViewName = 'home' | 'accessibility' | 'ai' | 'aiSetup' | 'extension' | 'settings'

type SetViewName = Dispatch<SetStateAction<ViewName>>

export const NavigationContext = createContext<SetViewName | null>(null)

export function useSetViewName(): SetViewName {
  return useRequiredContext(NavigationContext)
}
