import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSession } from '../../contexts/app-context'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import type { SessionState } from '../../stores/session-store'
import { sizes, spacing, useTheme } from '../../theme'

const STATUS_LABELS = { green: 'Connected', yellow: 'Reconnecting', red: 'Disconnected' }

function selectColor({ state }: SessionState): keyof typeof STATUS_LABELS {
  if (state === 'connected') return 'green'
  return state === 'failed' ? 'red' : 'yellow'
}

export default function StatusDot(): ReactElement {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const color = useSession(selectColor)
  useAnnouncement(STATUS_LABELS[color])

  const position = {
    top: Math.max(insets.top, sizes.screenMargin),
    right: insets.right + sizes.screenMargin,
  }
  return (
    <View
      accessible
      role="img"
      aria-label={STATUS_LABELS[color]}
      style={[styles.dot, position, { backgroundColor: colors[color] }]}
    />
  )
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: spacing[2],
    height: spacing[2],
    borderRadius: spacing[1],
    opacity: 0.75,
    pointerEvents: 'none',
  },
})
