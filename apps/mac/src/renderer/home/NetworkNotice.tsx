import type { ReactNode } from 'react'
import DestinationLink from '../commands/DestinationLink'
import Notice from '../ui/Notice'
import type { ReadyPairing } from './types'

export default function NetworkNotice({ pairing }: { pairing: ReadyPairing }): ReactNode {
  if (pairing.lanAddress === null) {
    return (
      <Notice
        tone="error"
        title="This Mac isn’t on a network"
        nextStep="Join the same Wi-Fi as your phone. Tellpad picks up the change by itself."
      />
    )
  }
  switch (pairing.bonjour) {
    case 'advertising':
      return null
    case 'denied':
      return (
        <Notice
          tone="error"
          title="Local Network access is off"
          nextStep="Turn it on for Tellpad, so phones can find this Mac when its address changes."
        >
          <DestinationLink destination="localNetworkSettings">Open System Settings</DestinationLink>
        </Notice>
      )
    case 'failed':
      return (
        <Notice
          tone="error"
          title="Phones may not find this Mac"
          nextStep="Bonjour didn’t start, and Tellpad keeps trying. If your phone can’t connect, scan the code again."
        />
      )
  }
}
