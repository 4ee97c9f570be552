import Plug from 'lucide-react-native/icons/plug'
import type { ReactElement } from 'react'
import { useSession } from '../../contexts/app-context'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import type { PairedMac } from '../../services/storage/pairing-storage'
import Button from '../ui/Button'
import ScreenHeading from '../ui/ScreenHeading'
import ScreenLayout from '../ui/ScreenLayout'
import ConnectingBar from './ConnectingBar'
import LinkIllustration from './illustrations/LinkIllustration'

const TITLE = 'Not connected'

export default function ConnectionIdle({ mac }: { mac: PairedMac }): ReactElement {
  const connectToMac = useSession((session) => session.connectToMac)
  useAnnouncement(TITLE)

  return (
    <ScreenLayout
      topBar={<ConnectingBar />}
      illustration={<LinkIllustration phase="idle" />}
      buttons={<Button label="Connect" icon={Plug} onPress={() => connectToMac(mac.id)} />}
    >
      <ScreenHeading
        overline={mac.name}
        title={TITLE}
        description="Your Mac is still paired. Connect whenever you want the trackpad back."
      />
    </ScreenLayout>
  )
}
