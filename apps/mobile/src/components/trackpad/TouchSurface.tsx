import type { ReactElement } from 'react'
import { Platform, StyleSheet, View, type AccessibilityRole } from 'react-native'
import { useTouchResponder } from '../../hooks/useTouchResponder'
import { trackpadTheme } from '../../theme'

const ACCESSIBILITY_ACTIONS = [{ name: 'openMenu', label: 'Open menu' }]

/** VoiceOver's direct-touch trait. React Native's types omit it, and Android throws on it. */
const IOS_DIRECT_TOUCH_ROLE = 'allowsDirectInteraction' as AccessibilityRole

/** Has no children, because Android reports every finger to the view under the first one. */
export default function TouchSurface({ onOpenMenu }: { onOpenMenu: () => void }): ReactElement {
  const responderHandlers = useTouchResponder(onOpenMenu)
  return (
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
  )
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: trackpadTheme.colors.background },
})
