import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { radii, sizes, spacing, useTheme } from '../../theme'
import AppText from './AppText'
import Icon from './Icon'

interface Props {
  icon: LucideIcon
  label: string
  isLabelVisible?: boolean
  onPress: () => void
}

export default function IconButton({ icon, label, isLabelVisible, onPress }: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { borderColor: colors.border, backgroundColor: pressed ? colors.inset : colors.card },
        isLabelVisible && styles.labelled,
      ]}
    >
      <Icon glyph={icon} size={22} />
      {isLabelVisible && <AppText variant="smallLabel">{label}</AppText>}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.minTouchTarget,
    borderWidth: sizes.borderWidth,
    borderRadius: radii.control,
  },
  labelled: { gap: spacing[2], paddingHorizontal: spacing[3] },
})
