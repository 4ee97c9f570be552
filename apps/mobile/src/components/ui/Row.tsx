import type { ReactElement, ReactNode } from 'react'
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native'
import { useLayout } from '../../hooks/useLayout'
import { sizes, spacing, useTheme, type ColorName } from '../../theme'
import AppText from './AppText'

export interface RowProps extends Omit<PressableProps, 'children' | 'style'> {
  title: string
  titleColor?: ColorName
  description?: string
  descriptionColor?: ColorName
  /** An icon. It is omitted at large text sizes. */
  leading: ReactNode
  trailing?: ReactNode
  /** Drawn behind the content. */
  background?: ReactNode
}

/** A pressable row of a Card. */
export default function Row({
  title,
  titleColor,
  description,
  descriptionColor = 'textMuted',
  leading,
  trailing,
  background,
  ...pressableProps
}: RowProps): ReactElement {
  const { colors } = useTheme()
  const { isCompact, hasLargeText } = useLayout()

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.row,
        isCompact && styles.compactRow,
        { backgroundColor: pressed ? colors.inset : colors.card },
      ]}
      {...pressableProps}
    >
      {background}
      {!hasLargeText && <View>{leading}</View>}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color={descriptionColor}>
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing[4],
    paddingVertical: spacing[3],
  },
  compactRow: { paddingHorizontal: spacing[3], paddingVertical: spacing[2] },
  text: { flex: 1 },
})
