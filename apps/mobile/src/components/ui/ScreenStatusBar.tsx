import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StatusBar } from 'react-native'
import { useTheme } from '../../theme'

/** Screens lower in the stack stay mounted, so only the focused one may set the status bar. */
export default function ScreenStatusBar({
  isHidden = false,
}: {
  isHidden?: boolean
}): ReactElement | null {
  const { isDark } = useTheme()
  if (!useIsFocused()) return null
  return <StatusBar hidden={isHidden} barStyle={isDark ? 'light-content' : 'dark-content'} />
}
