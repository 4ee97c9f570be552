import Trash from 'lucide-react-native/icons/trash'
import { useRef, type ComponentProps, type ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useTheme } from '../../theme'
import Icon from '../ui/Icon'
import LinkRow from '../ui/LinkRow'

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }]

interface Props extends ComponentProps<typeof LinkRow> {
  onPress: () => void
  onDelete: () => void
}

/** A row that reveals Delete when swiped left, and offers it to screen readers as an action. */
export default function DeletableRow({ onPress, onDelete, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme()
  // The row follows the finger, so the end of a swipe can also count as a press.
  const isSwiped = useRef(false)

  function renderDeleteButton(swipeable: SwipeableMethods): ReactElement {
    return (
      <Pressable
        role="button"
        aria-label={`Delete ${rowProps.title}`}
        onPress={() => {
          swipeable.close()
          onDelete()
        }}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: colors.red },
          pressed && styles.pressed,
        ]}
      >
        <Icon glyph={Trash} color="onAccent" />
      </Pressable>
    )
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteButton(swipeable)}
    >
      <LinkRow
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onDelete}
        onPress={() => {
          if (!isSwiped.current) onPress()
        }}
        {...rowProps}
      />
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', width: 84 },
  pressed: { opacity: 0.7 },
})
