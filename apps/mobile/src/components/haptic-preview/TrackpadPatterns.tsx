import Hand from 'lucide-react-native/icons/hand'
import Pointer from 'lucide-react-native/icons/pointer'
import PointerOff from 'lucide-react-native/icons/pointer-off'
import type { ReactElement } from 'react'
import { useSettings } from '../../contexts/app-context'
import { CLICK_PATTERNS, GESTURE_PATTERN } from '../../services/haptics/patterns'
import Card from '../ui/Card'
import Icon from '../ui/Icon'
import Section from '../ui/Section'
import PatternRow from './PatternRow'

export default function TrackpadPatterns(): ReactElement {
  const strength = useSettings((state) => state.settings.clickStrength)
  const isClickOff = strength === 'off'

  return (
    <Section title="Trackpad">
      <Card>
        <PatternRow
          leading={<Icon glyph={isClickOff ? PointerOff : Pointer} />}
          title="Click"
          description={isClickOff ? 'Turned off in Settings' : `One ${strength} tap`}
          pattern={isClickOff ? [] : CLICK_PATTERNS[strength]}
          color="text"
        />
        <PatternRow
          leading={<Icon glyph={Hand} />}
          title="Gesture"
          description="Three rising taps"
          pattern={GESTURE_PATTERN}
          color="text"
        />
      </Card>
    </Section>
  )
}
