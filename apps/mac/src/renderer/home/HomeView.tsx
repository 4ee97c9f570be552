import { Settings } from 'lucide-react'
import type { ReactNode } from 'react'
import type { WindowState } from '../../app/window-state'
import LinkArtwork from '../artwork/LinkArtwork'
import { useSetViewName } from '../navigation'
import Headline from '../ui/Headline'
import IconButton from '../ui/IconButton'
import View from '../ui/View'
import ConnectionStatus from './ConnectionStatus'
import NetworkNotice from './NetworkNotice'
import PairingCode from './PairingCode'
import PairingError from './PairingError'
import PairPhoneButton from './PairPhoneButton'
import SetupChecklist from './SetupChecklist'
import SetupErrors from './SetupErrors'
import TapToClickNotice from './TapToClickNotice'

export default function HomeView({ state }: { state: WindowState }): ReactNode {
  const setViewName = useSetViewName()
  const { pairing } = state
  const isStatusVisible = pairing.status === 'ready' && pairing.pairingCode === null

  return (
    <View
      title="Tellpad"
      headerAction={
        <IconButton icon={Settings} label="Settings" onClick={() => setViewName('settings')} />
      }
      footer={isStatusVisible && <PairPhoneButton hasPairedPhone={pairing.hasPairedPhone} />}
    >
      {renderPairing(state)}
      <SetupErrors state={state} />
      {isStatusVisible && <TapToClickNotice trackpad={state.trackpad} />}
      <SetupChecklist state={state} />
    </View>
  )
}

function renderPairing({ pairing, phones }: WindowState): ReactNode {
  if (pairing.status === 'starting') {
    return (
      <Headline artwork={<LinkArtwork status="starting" />} title="Starting…">
        If macOS asks to let Tellpad use your keychain, choose Always Allow.
      </Headline>
    )
  }
  if (pairing.status === 'error') return <PairingError errorCode={pairing.errorCode} />
  if (pairing.pairingCode === null) {
    return (
      <>
        <ConnectionStatus pairing={pairing} phones={phones} />
        <NetworkNotice pairing={pairing} />
      </>
    )
  }
  return (
    <>
      <NetworkNotice pairing={pairing} />
      <PairingCode code={pairing.pairingCode} />
    </>
  )
}
