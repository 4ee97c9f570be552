import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout'
import { spacing, useTheme, type ColorName } from '../../theme'
import AppText from './AppText'
import Icon from './Icon'

interface Props {
  items: readonly { icon: LucideIcon; text: string }[]
  color?: ColorName
}

export default function IconList({ items, color }: Props): ReactElement {
  const { colors } = useTheme()
  const { isCompact } = useLayout()
  const rowStyle = [styles.row, !isCompact && styles.ruledRow, { borderColor: colors.divider }]

  return (
    <View style={styles.list}>
      {items.map(({ icon, text }) => (
        <View key={text} style={rowStyle}>
          <Icon glyph={icon} size={20} color={color} />
          <AppText variant={isCompact ? 'smallLabel' : 'label'} color={color} style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing[2] },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[3] },
  ruledRow: { paddingTop: spacing[2], borderTopWidth: 1 },
  text: { flex: 1 },
})
