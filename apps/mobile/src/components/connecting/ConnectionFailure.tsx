import RotateCw from 'lucide-react-native/icons/rotate-cw'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { useServices, useSession } from '../../contexts/app-context'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useAppNavigation } from '../../navigation/routes'
import type { SessionFailReason } from '../../stores/session-store'
import Button from '../ui/Button'
import Instructions from '../ui/Instructions'
import ScreenHeading from '../ui/ScreenHeading'
import ScreenLayout from '../ui/ScreenLayout'
import ConnectingBar from './ConnectingBar'
import { FAILURE_CONTENT } from './failure-content'

interface Props {
  macName: string
  failReason: SessionFailReason
}

export default function ConnectionFailure({ macName, failReason }: Props): ReactElement {
  const navigation = useAppNavigation()
  const { openSystemSettings } = useServices()
  const retryConnection = useSession((session) => session.retryConnection)
  const { Illustration, title, description, steps, actions } = FAILURE_CONTENT[failReason]
  useAnnouncement(title)

  const buttonProps = {
    retry: { label: 'Retry', icon: RotateCw, onPress: retryConnection },
    rescan: { label: 'Re-scan', icon: ScanLine, onPress: () => navigation.navigate('Scan') },
    openSettings: { label: 'Open Settings', icon: Settings, onPress: openSystemSettings },
  }
  const buttons = actions.map((action, index) => (
    <Button
      key={action}
      variant={index === 0 ? 'primary' : 'secondary'}
      // Of three buttons, the two secondary ones share a row.
      isFullWidth={actions.length === 3 ? index === 0 : undefined}
      {...buttonProps[action]}
    />
  ))

  return (
    <ScreenLayout topBar={<ConnectingBar />} illustration={<Illustration />} buttons={buttons}>
      <ScreenHeading overline={macName} title={title} description={description} />
      <Instructions steps={steps} />
    </ScreenLayout>
  )
}
