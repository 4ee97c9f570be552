import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useAppNavigation } from '../../navigation/routes'
import { useTheme } from '../../theme'

/**
 * Matches the status bar to the surrounding theme, while its screen is focused. It sets screen
 * options because React Native's `StatusBar` relies on iOS calls that are deprecated.
 */
export default function ScreenStatusBar(): null {
  const navigation = useAppNavigation()
  const statusBarStyle = useTheme().isDark ? 'light' : 'dark'
  useFocusEffect(
    useCallback(() => navigation.setOptions({ statusBarStyle }), [navigation, statusBarStyle]),
  )
  return null
}
