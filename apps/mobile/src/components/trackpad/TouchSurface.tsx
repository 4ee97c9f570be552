import type { ReactElement, ReactNode } from 'react'
import { Platform, StyleSheet, View, type AccessibilityRole } from 'react-native'
import { useTouchHandlers } from '../../hooks/useTouchHandlers'
import { useTouchSender } from '../../hooks/useTouchSender'
import { trackpadTheme } from '../../theme'

const ACCESSIBILITY_ACTIONS = [{ name: 'openMenu', label: 'Open menu' }]

/** VoiceOver's direct-touch trait. React Native's types omit it, and Android throws on it. */
const IOS_DIRECT_TOUCH_ROLE = 'allowsDirectInteraction' as AccessibilityRole

interface Props {
  isEnabled: boolean
  onOpenMenu: () => void
  /** Overlays. They are siblings of the surface, so that a screen reader can reach them. */
  children: ReactNode
}

export default function TouchSurface({ isEnabled, onOpenMenu, children }: Props): ReactElement {
  const senderRef = useTouchSender(isEnabled, onOpenMenu)
  const { responderHandlers, remainingTouchHandlers } = useTouchHandlers(senderRef)

  return (
    <View style={styles.container} {...remainingTouchHandlers}>
      <View
        accessible
        aria-label="Trackpad"
        accessibilityRole={Platform.OS === 'ios' ? IOS_DIRECT_TOUCH_ROLE : undefined}
        accessibilityHint="Hold two fingers in the top-left corner for the menu."
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onOpenMenu}
        style={styles.surface}
        {...responderHandlers}
      />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  surface: { flex: 1, backgroundColor: trackpadTheme.colors.background },
})
