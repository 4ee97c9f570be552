import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout'
import { radii, sizes, spacing, useTheme } from '../../theme'
import AppText from './AppText'

interface Props<Value> {
  label: string
  options: readonly { value: Value; label: string }[]
  selectedValue: Value
  onSelect: (value: Value) => void
}

export default function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const { colors } = useTheme()
  const { hasLargeText } = useLayout()

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={({ pressed }) => [
              styles.segment,
              hasLargeText && styles.halfWidth,
              { borderColor: colors.inset },
              isSelected && { backgroundColor: colors.text },
              pressed && styles.pressed,
            ]}
          >
            <AppText variant="smallLabel" color={isSelected ? 'card' : 'text'}>
              {option.label}
            </AppText>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.control },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.minTouchTarget,
    padding: spacing[2],
    // Insets the selection within the track without shrinking the touch target.
    borderWidth: sizes.borderWidth,
    borderRadius: radii.control,
  },

  halfWidth: { minWidth: '49%' },
  pressed: { opacity: 0.6 },
})
