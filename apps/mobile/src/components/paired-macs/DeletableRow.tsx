import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useTheme } from '../../theme'
import Icon from '../ui/Icon'
import Row, { type RowProps } from '../ui/Row'

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }]
/** Narrower than the badge and its margins, so an open row still shows the Mac's whole name. */
const BUTTON_WIDTH_PT = 60

interface Props extends RowProps {
  onPress: () => void
  onDelete: () => void
}

/** A row that reveals Delete when swiped left, and offers it to screen readers as an action. */
export default function DeletableRow({ onPress, onDelete, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme()
  const [isSwiped, setIsSwiped] = useState(false)

  function renderDeleteButton(swipeable: SwipeableMethods): ReactElement {
    return (
      <Pressable
        role="button"
        aria-hidden={!isSwiped}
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
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteButton(swipeable)}
    >
      <Row
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onDelete}
        onPress={() => {
          // The row follows the finger, so the end of a swipe can also count as a press.
          if (!isSwiped) onPress()
        }}
        {...rowProps}
      />
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', width: BUTTON_WIDTH_PT },
  pressed: { opacity: 0.7 },
})
