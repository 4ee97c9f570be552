import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { useLayout } from '../../hooks/useLayout'
import { radii, sizes, spacing, useTheme, type ColorName } from '../../theme'
import AppText from './AppText'
import Icon from './Icon'

const VARIANT_COLORS = {
  primary: { fill: 'blue', border: 'blue', content: 'onAccent' },
  secondary: { fill: 'background', border: 'border', content: 'text' },
  destructive: { fill: 'red', border: 'red', content: 'onAccent' },
} satisfies Record<string, Record<string, ColorName>>

interface Props {
  label: string
  /** Left out on compact screens, where two buttons share a row. */
  icon?: LucideIcon
  variant?: keyof typeof VARIANT_COLORS
  /** By default, true except on compact screens. */
  isFullWidth?: boolean
  onPress: () => void
}

export default function Button({
  label,
  icon,
  variant = 'primary',
  isFullWidth,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme()
  const { isCompact } = useLayout()
  const { fill, border, content } = VARIANT_COLORS[variant]

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        (isFullWidth ?? !isCompact) && styles.fullWidth,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        pressed && styles.pressed,
      ]}
    >
      {icon && !isCompact && <Icon glyph={icon} size={20} color={content} />}
      <AppText variant="button" color={content} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[2],
    maxWidth: '100%',
    minHeight: sizes.buttonHeight,
    padding: spacing[2],
    borderWidth: sizes.borderWidth,
    borderRadius: radii.control,
  },
  fullWidth: { width: '100%' },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1, textAlign: 'center' },
})
