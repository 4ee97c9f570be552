import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaPadding } from '../../hooks/useSafeAreaPadding'
import { useZoneLayout } from '../../hooks/useZoneLayout'
import { spacing } from '../../theme'
import AppText from '../ui/AppText'
import Icon from '../ui/Icon'
import MenuCornerHint from './MenuCornerHint'

const SCROLL_LABEL_LENGTH_PT = 100
const LABEL_PROPS = { variant: 'overline', color: 'textMuted' } as const

export default function ZoneLabels(): ReactElement {
  const { scrollStripLeft, buttonStripTop, menuCorner } = useZoneLayout()
  const { paddingTop, paddingRight, paddingBottom, paddingLeft } = useSafeAreaPadding()

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[menuCorner, { paddingTop, paddingLeft }]}>
        <MenuCornerHint />
      </View>
      <View
        style={[
          styles.scrollStrip,
          { left: scrollStripLeft, height: buttonStripTop, paddingRight },
        ]}
      >
        <Icon glyph={ChevronUp} size={20} color="textMuted" />
        <AppText {...LABEL_PROPS} style={styles.scrollLabel}>
          Scroll
        </AppText>
        <Icon glyph={ChevronDown} size={20} color="textMuted" />
      </View>
      <View style={[styles.buttonStrip, { top: buttonStripTop, paddingBottom }]}>
        <AppText {...LABEL_PROPS}>Left click</AppText>
        <AppText {...LABEL_PROPS}>Right click</AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  scrollStrip: {
    position: 'absolute',
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[10],
  },
  scrollLabel: {
    width: SCROLL_LABEL_LENGTH_PT,
    textAlign: 'center',
    transform: [{ rotate: '90deg' }],
  },
  buttonStrip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
})
