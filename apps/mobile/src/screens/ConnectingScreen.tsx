import type { ReactElement } from 'react'
import ConnectionFailure from '../components/connecting/ConnectionFailure'
import ConnectionIdle from '../components/connecting/ConnectionIdle'
import ConnectionProgress from '../components/connecting/ConnectionProgress'
import { useSession } from '../contexts/app-context'
import type { PairedMac } from '../services/storage/pairing-storage'

export default function ConnectingScreen({ mac }: { mac: PairedMac }): ReactElement {
  const hasSession = useSession((session) => session.macId !== null)
  const failReason = useSession((session) => session.failReason)

  if (failReason) return <ConnectionFailure macName={mac.name} failReason={failReason} />
  return hasSession ? <ConnectionProgress macName={mac.name} /> : <ConnectionIdle mac={mac} />
}
