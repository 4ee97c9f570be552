import Hand from 'lucide-react-native/icons/hand'
import Move from 'lucide-react-native/icons/move'
import MoveVertical from 'lucide-react-native/icons/move-vertical'
import Pointer from 'lucide-react-native/icons/pointer'
import type { ReactElement } from 'react'
import { useSettings } from '../../contexts/app-context'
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

export default function Introduction(): ReactElement {
  const dismissIntroduction = useSettings((state) => state.dismissIntroduction)
  return (
    <>
      <ZoneLabels />
      <PadOverlay
        isMenuCornerClear
        buttons={<Button variant="secondary" label="Got it" onPress={dismissIntroduction} />}
      >
        <AppText role="heading" variant="heading">
          This is your trackpad
        </AppText>
        <IconList items={GESTURES} color="textMuted" />
      </PadOverlay>
    </>
  )
}
