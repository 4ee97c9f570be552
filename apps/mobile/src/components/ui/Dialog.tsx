import type { ReactElement, ReactNode } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaPadding } from '../../hooks/useSafeAreaPadding'
import { radii, scrimColors, sizes, spacing, useTheme } from '../../theme'

const MAX_WIDTH_PT = 380

interface Props {
  /** Called for a touch outside the dialog, Android's Back and VoiceOver's escape gesture. */
  onDismiss: () => void
  children: ReactNode
}

export default function Dialog({ onDismiss, children }: Props): ReactElement {
  const { colors } = useTheme()
  const safeAreaPadding = useSafeAreaPadding()

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={[styles.overlay, safeAreaPadding]} onAccessibilityEscape={onDismiss}>
        <Pressable
          aria-hidden
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.panel, { backgroundColor: colors.background, borderColor: colors.border }]}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: scrimColors.dialog,
  },
  panel: {
    flexGrow: 0,
    width: '82%',
    maxWidth: MAX_WIDTH_PT,
    marginVertical: spacing[3],
    borderWidth: sizes.borderWidth,
    borderRadius: radii.card,
  },
  content: { gap: spacing[4], padding: spacing[5] },
})
