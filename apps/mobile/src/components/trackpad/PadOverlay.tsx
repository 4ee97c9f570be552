import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLayout } from '../../hooks/useLayout'
import { useZoneLayout } from '../../hooks/useZoneLayout'
import { sizes, spacing } from '../../theme'
import ButtonGroup from '../ui/ButtonGroup'

const MAX_WIDTH_PT = 340

interface Props {
  isMenuCornerClear?: boolean
  buttons?: ReactNode
  children: ReactNode
}

/** Centres text on the main pad. Touches pass through it, unless large text needs to scroll. */
export default function PadOverlay({ isMenuCornerClear, buttons, children }: Props): ReactElement {
  const { width, height, scrollStripLeft, buttonStripTop, menuCorner } = useZoneLayout()
  const { isLandscape, hasLargeText } = useLayout()
  const insets = useSafeAreaInsets()
  const bounds = {
    top: isMenuCornerClear && !isLandscape ? menuCorner.height : insets.top,
    left: isMenuCornerClear && isLandscape ? menuCorner.width : insets.left,
    right: width - scrollStripLeft,
    bottom: height - buttonStripTop,
  }

  return (
    <View style={[styles.overlay, bounds]}>
      <View style={[styles.column, styles.text, !hasLargeText && styles.passThrough]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
      {buttons && (
        <View style={styles.column}>
          <ButtonGroup>{buttons}</ButtonGroup>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[5],
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing[3],
    pointerEvents: 'box-none',
  },
  column: { width: '100%', maxWidth: MAX_WIDTH_PT },
  text: { flexShrink: 1 },
  passThrough: { pointerEvents: 'none' },
  content: { gap: spacing[2] },
})
