import type { ReactElement } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout'
import { radii, sizes, spacing, useTheme } from '../../theme'
import AppText from './AppText'

const TRACK_PADDING_PT = 2
/** The narrowest window in which the labels fit in one row, at a font scale of 1. */
const MIN_SINGLE_ROW_WIDTH_PT = 310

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
  const { isCompact } = useLayout()
  const { width, fontScale } = useWindowDimensions()
  const hasTwoColumns = width < MIN_SINGLE_ROW_WIDTH_PT * fontScale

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
              !isCompact && styles.equalWidth,
              hasTwoColumns && styles.halfWidth,
              { backgroundColor: isSelected ? colors.text : colors.inset },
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
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING_PT,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.minTouchTarget,
    paddingVertical: spacing[2],
    borderRadius: radii.control - TRACK_PADDING_PT,
  },
  equalWidth: { flexBasis: 0 },
  halfWidth: { flexBasis: '49%' },
  pressed: { opacity: 0.6 },
})
