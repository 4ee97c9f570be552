import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

/** False while another screen, a system prompt or another app covers the calling screen. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused()
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState)
  return isFocused && appState === 'active'
}
