import Menu from 'lucide-react-native/icons/menu'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import Unplug from 'lucide-react-native/icons/unplug'
import type { ReactElement } from 'react'
import { useSession, useSettings } from '../../contexts/app-context'
import { FAILURE_CONTENT } from '../connecting/failure-content'
import Button from '../ui/Button'
import Introduction from './Introduction'
import PadMessage from './PadMessage'
import PadOverlay from './PadOverlay'

/** Shows the most urgent of a failure, the missing permission and the introduction. */
export default function TrackpadMessages({
  onOpenMenu,
}: {
  onOpenMenu: () => void
}): ReactElement | null {
  const failReason = useSession((session) => session.failReason)
  const isAccessibilityGranted = useSession((session) => session.macAccessibilityGranted)
  const retryConnection = useSession((session) => session.retryConnection)
  const isIntroductionVisible = useSettings((state) => state.isIntroductionVisible)
  const menuButton = <Button variant="secondary" label="Menu" icon={Menu} onPress={onOpenMenu} />

  if (failReason) {
    const { title, steps } = FAILURE_CONTENT[failReason]
    const buttons = (
      <>
        <Button variant="secondary" label="Reconnect" icon={RotateCw} onPress={retryConnection} />
        {menuButton}
      </>
    )
    return (
      <PadOverlay buttons={buttons}>
        <PadMessage icon={Unplug} title={title} message={`${steps.join('. ')}.`} />
      </PadOverlay>
    )
  }
  if (!isAccessibilityGranted) {
    return (
      <PadOverlay buttons={menuButton}>
        <PadMessage
          icon={ShieldAlert}
          title="Your Mac needs Accessibility permission"
          message="On the Mac, turn on Tellpad in System Settings › Privacy & Security › Accessibility."
        />
      </PadOverlay>
    )
  }
  return isIntroductionVisible ? <Introduction /> : null
}
