import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { BackHandler, Platform } from 'react-native'
import { useServices } from '../contexts/app-context'
import { useAppNavigation } from '../navigation/routes'

/** Android's back gesture overlaps the scroll strip, and would close the app during a scroll. */
function ignoreBackGesture(): (() => void) | undefined {
  if (Platform.OS !== 'android') return
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => true)
  return () => subscription.remove()
}

/**
 * While the calling screen is focused, keeps the display on, hides the system bars and ignores
 * Android's Back. `navigationBarHidden` applies to the window even from a covered screen.
 */
export function useTrackpadMode(): void {
  const navigation = useAppNavigation()
  const { setKeepAwake } = useServices()
  useFocusEffect(ignoreBackGesture)
  useFocusEffect(
    useCallback(() => {
      setKeepAwake(true)
      navigation.setOptions({ statusBarHidden: true, navigationBarHidden: true })
      return () => {
        setKeepAwake(false)
        navigation.setOptions({ statusBarHidden: false, navigationBarHidden: false })
      }
    }, [navigation, setKeepAwake]),
  )
}
