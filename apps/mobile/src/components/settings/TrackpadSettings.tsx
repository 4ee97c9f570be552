import Hand from 'lucide-react-native/icons/hand'
import SquareDashed from 'lucide-react-native/icons/square-dashed'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import Card from '../ui/Card'
import Icon from '../ui/Icon'
import Section from '../ui/Section'
import ClickStrengthPicker from './ClickStrengthPicker'
import SettingSwitch from './SettingSwitch'

const ANDROID_FOOTNOTE =
  'If three fingers take a screenshot, turn that gesture off in your phone’s settings.'

export default function TrackpadSettings(): ReactElement {
  return (
    <Section title="Trackpad" footnote={Platform.OS === 'android' ? ANDROID_FOOTNOTE : undefined}>
      <Card>
        <ClickStrengthPicker />
        <SettingSwitch
          name="gestureConfirm"
          leading={<Icon glyph={Hand} />}
          title="Confirm gestures"
          description="Vibrate when a gesture starts"
        />
        <SettingSwitch
          name="showZoneGuides"
          leading={<Icon glyph={SquareDashed} />}
          title="Zone guides"
          description="Dotted lines on the pad"
        />
      </Card>
    </Section>
  )
}
