import type { ReactElement } from 'react'
import ConnectionFailure from '../components/connecting/ConnectionFailure'
import ConnectionIdle from '../components/connecting/ConnectionIdle'
import ConnectionProgress from '../components/connecting/ConnectionProgress'
import { useSession } from '../contexts/app-context'
import type { PairedMac } from '../services/storage/pairing-storage'

export default function ConnectingScreen({ mac }: { mac: PairedMac }): ReactElement {
  const isIdle = useSession((session) => session.state === 'idle')
  const failReason = useSession((session) => session.failReason)

  if (failReason) return <ConnectionFailure macName={mac.name} failReason={failReason} />
  return isIdle ? <ConnectionIdle mac={mac} /> : <ConnectionProgress macName={mac.name} />
}
