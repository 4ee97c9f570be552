import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { radii, sizes, spacing, useTheme } from '../../theme'
import AppText from './AppText'
import Icon from './Icon'

export interface NoticeText {
  /** What happened. */
  title: string
  /** What to do next. */
  message: string
}

/** An inline error. */
export default function Notice({ title, message }: NoticeText): ReactElement {
  const { colors } = useTheme()
  useAnnouncement(`${title}. ${message}`)

  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: colors.card, borderColor: colors.red }]}
    >
      <Icon glyph={CircleAlert} color="red" />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
    padding: spacing[3],
    borderWidth: sizes.borderWidth,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
})
