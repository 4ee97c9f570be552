import Pointer from 'lucide-react-native/icons/pointer'
import Vibrate from 'lucide-react-native/icons/vibrate'
import type { ReactElement } from 'react'
import { useSession, useSettings } from '../../contexts/app-context'
import { useAppNavigation } from '../../navigation/routes'
import Card from '../ui/Card'
import Icon from '../ui/Icon'
import LinkRow from '../ui/LinkRow'

export default function HelpLinks(): ReactElement {
  const navigation = useAppNavigation()
  const isMacReady = useSession(
    (session) => session.state === 'connected' && session.macAccessibilityGranted,
  )
  const showIntroduction = useSettings((state) => state.showIntroduction)

  function openIntroduction(): void {
    showIntroduction()
    navigation.popToTop()
  }

  return (
    <Card>
      <LinkRow
        leading={<Icon glyph={Vibrate} />}
        title="Try haptics"
        onPress={() => navigation.navigate('HapticPreview')}
      />
      <LinkRow
        leading={<Icon glyph={Pointer} />}
        title="Trackpad introduction"
        description={isMacReady ? undefined : 'Shows once your Mac is ready'}
        onPress={openIntroduction}
      />
    </Card>
  )
}
