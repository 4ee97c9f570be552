import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { spacing } from '../../theme'
import AppText from '../ui/AppText'
import Icon from '../ui/Icon'
import type { NoticeText } from '../ui/Notice'

interface Props extends NoticeText {
  icon: LucideIcon
}

export default function PadMessage({ icon, title, message }: Props): ReactElement {
  useAnnouncement(title)
  return (
    <View accessible role="alert" style={styles.message}>
      <Icon glyph={icon} size={32} color="textMuted" />
      <AppText variant="label" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing[2] },
  text: { alignSelf: 'stretch', textAlign: 'center' },
})
