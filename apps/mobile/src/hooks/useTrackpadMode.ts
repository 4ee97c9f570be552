import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { BackHandler, Platform } from 'react-native'
import { useServices } from '../contexts/app-context'

/** Android's back gesture overlaps the scroll strip, and would close the app during a scroll. */
function ignoreBackGesture(): (() => void) | undefined {
  if (Platform.OS !== 'android') return
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => true)
  return () => subscription.remove()
}

/** Keeps the display on and ignores Android's Back while the calling screen is focused. */
export function useTrackpadMode(): void {
  const { setKeepAwake } = useServices()
  useFocusEffect(ignoreBackGesture)
  useFocusEffect(
    useCallback(() => {
      setKeepAwake(true)
      return () => setKeepAwake(false)
    }, [setKeepAwake]),
  )
}
