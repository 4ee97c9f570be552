import Pointer from 'lucide-react-native/icons/pointer'
import Vibrate from 'lucide-react-native/icons/vibrate'
import type { ReactElement } from 'react'
import { useSession, useSettings } from '../../contexts/app-context'
import { useAppNavigation } from '../../navigation/routes'
import Card from '../ui/Card'
import LinkRow from '../ui/LinkRow'
import Section from '../ui/Section'

export default function HelpLinks(): ReactElement {
  const navigation = useAppNavigation()
  const isTrackpadOpen = useSession((session) => session.isTrackpadOpen)
  const showIntroduction = useSettings((state) => state.showIntroduction)

  function openIntroduction(): void {
    showIntroduction()
    navigation.popToTop()
  }

  return (
    <Section title="Learn">
      <Card>
        <LinkRow
          icon={Vibrate}
          title="Try haptics"
          description="Feel all five vibrations"
          onPress={() => navigation.navigate('HapticPreview')}
        />
        <LinkRow
          icon={Pointer}
          title="Trackpad introduction"
          description={isTrackpadOpen ? 'The zones and the menu' : 'Shows once you’re connected'}
          onPress={openIntroduction}
        />
      </Card>
    </Section>
  )
}
