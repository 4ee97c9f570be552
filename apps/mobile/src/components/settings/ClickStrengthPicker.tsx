import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useServices, useSettings } from '../../contexts/app-context'
import { useLayout } from '../../hooks/useLayout'
import { CLICK_PATTERNS } from '../../services/haptics/patterns'
import type { ClickStrength } from '../../services/haptics/types'
import { spacing } from '../../theme'
import AppText from '../ui/AppText'
import SegmentedControl from '../ui/SegmentedControl'

const LABEL = 'Click vibration'
const OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'light', label: 'Light' },
  { value: 'medium', label: 'Medium' },
  { value: 'strong', label: 'Strong' },
] as const

export default function ClickStrengthPicker(): ReactElement {
  const { hapticEngine } = useServices()
  const { isCompact } = useLayout()
  const selectedStrength = useSettings((state) => state.settings.clickStrength)
  const updateSettings = useSettings((state) => state.updateSettings)

  function selectStrength(clickStrength: ClickStrength): void {
    if (clickStrength !== 'off') hapticEngine.playPattern(CLICK_PATTERNS[clickStrength])
    updateSettings({ clickStrength })
  }

  return (
    <View style={isCompact ? styles.compactPicker : styles.picker}>
      <AppText variant="label">{LABEL}</AppText>
      <SegmentedControl
        label={LABEL}
        options={OPTIONS}
        selectedValue={selectedStrength}
        onSelect={selectStrength}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { gap: spacing[2], paddingHorizontal: spacing[4], paddingVertical: spacing[3] },
  compactPicker: { gap: spacing[2], padding: spacing[3] },
})
