import type { ReactElement } from 'react'
import { useSession } from '../../contexts/app-context'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import Button from '../ui/Button'
import Card from '../ui/Card'
import ScreenHeading from '../ui/ScreenHeading'
import ScreenLayout from '../ui/ScreenLayout'
import StepRow from '../ui/StepRow'
import ConnectingBar from './ConnectingBar'
import LinkIllustration from './illustrations/LinkIllustration'

export default function ConnectionProgress({ macName }: { macName: string }): ReactElement {
  const isMacFound = useSession((session) => session.state === 'handshaking')
  const disconnectFromMac = useSession((session) => session.disconnectFromMac)
  const title = isMacFound ? 'Securing the link' : 'Finding your Mac'
  useAnnouncement(title)

  return (
    <ScreenLayout
      topBar={<ConnectingBar />}
      illustration={<LinkIllustration phase={isMacFound ? 'handshaking' : 'discovering'} />}
      buttons={<Button variant="secondary" label="Cancel" onPress={disconnectFromMac} />}
    >
      <ScreenHeading
        overline={macName}
        title={title}
        description="Keep it awake, with Tellpad running."
      />
      <Card>
        <StepRow number={1} text="Find it on your Wi-Fi" status={isMacFound ? 'done' : 'running'} />
        <StepRow
          number={2}
          text="Check keys and encrypt"
          status={isMacFound ? 'running' : 'waiting'}
        />
      </Card>
    </ScreenLayout>
  )
}
