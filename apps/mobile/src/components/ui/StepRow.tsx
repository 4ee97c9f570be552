import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout'
import { MAX_FONT_SCALE, spacing, useTheme, type ColorName } from '../../theme'
import AppText from './AppText'
import Icon from './Icon'

const MARKER_SIZE_PT = 26

const STATUS_COLORS = {
  instruction: { marker: 'text', number: 'card', text: 'text' },
  waiting: { marker: 'inset', number: 'textMuted', text: 'textMuted' },
  running: { marker: 'blue', number: 'onAccent', text: 'text' },
  done: { marker: 'green', number: 'onAccent', text: 'text' },
} satisfies Record<string, Record<string, ColorName>>

interface Props {
  number: number
  text: string
  status: keyof typeof STATUS_COLORS
}

export default function StepRow({ number, text, status }: Props): ReactElement {
  const { colors } = useTheme()
  const { isCompact } = useLayout()
  const colorNames = STATUS_COLORS[status]
  const size = MARKER_SIZE_PT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  const markerShape = { width: size, height: size, borderRadius: size / 2 }

  return (
    <View
      accessible
      aria-busy={status === 'running'}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      <View style={[styles.marker, markerShape, { backgroundColor: colors[colorNames.marker] }]}>
        {status === 'done' ? (
          <Icon glyph={Check} size={18} color={colorNames.number} />
        ) : (
          <AppText variant="smallLabel" color={colorNames.number}>
            {number}
          </AppText>
        )}
      </View>
      <AppText
        variant={isCompact ? 'smallLabel' : 'label'}
        color={colorNames.text}
        style={styles.text}
      >
        {text}
      </AppText>
      {status === 'running' && <ActivityIndicator color={colors.blue} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[3], padding: spacing[4] },
  compactRow: { paddingHorizontal: spacing[3], paddingVertical: spacing[2] },
  marker: { alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
})
