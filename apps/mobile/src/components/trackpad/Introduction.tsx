import Hand from 'lucide-react-native/icons/hand'
import Menu from 'lucide-react-native/icons/menu'
import Move from 'lucide-react-native/icons/move'
import MoveVertical from 'lucide-react-native/icons/move-vertical'
import PanelBottom from 'lucide-react-native/icons/panel-bottom'
import PanelRight from 'lucide-react-native/icons/panel-right'
import Pointer from 'lucide-react-native/icons/pointer'
import type { ReactElement } from 'react'
import { useSettings } from '../../contexts/app-context'
import { useLayout } from '../../hooks/useLayout'
import AppText from '../ui/AppText'
import Button from '../ui/Button'
import IconList from '../ui/IconList'
import PadOverlay from './PadOverlay'
import ZoneLabels from './ZoneLabels'

const GESTURES = [
  { icon: Pointer, text: 'Slide to point, tap to click' },
  { icon: Move, text: 'Hold, then move to drag' },
  { icon: MoveVertical, text: 'Two fingers scroll and zoom' },
  { icon: Hand, text: 'Three fingers swipe' },
]

/** Replaces the labels inside the zones, which have no room for large text. */
const ZONES = [
  { icon: Menu, text: 'Hold two fingers in the top-left corner for the menu' },
  { icon: PanelRight, text: 'The right edge scrolls' },
  { icon: PanelBottom, text: 'The bottom is left click and right click' },
]

export default function Introduction(): ReactElement {
  const { hasLargeText } = useLayout()
  const dismissIntroduction = useSettings((state) => state.dismissIntroduction)
  return (
    <>
      {!hasLargeText && <ZoneLabels />}
      <PadOverlay
        isMenuCornerClear={!hasLargeText}
        buttons={<Button variant="secondary" label="Got it" onPress={dismissIntroduction} />}
      >
        <AppText role="heading" variant="heading">
          This is your trackpad
        </AppText>
        <IconList items={hasLargeText ? [...ZONES, ...GESTURES] : GESTURES} color="textMuted" />
      </PadOverlay>
    </>
  )
}
