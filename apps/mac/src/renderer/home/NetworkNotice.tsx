import type { ReactNode } from 'react'
import CommandButton from '../commands/CommandButton'
import DestinationLink from '../commands/DestinationLink'
import Notice from '../ui/Notice'
import type { ReadyPairing } from './types'

const retryButton = (
  <CommandButton variant="link" command={{ type: 'retryPairing' }}>
    Retry
  </CommandButton>
)

export default function NetworkNotice({ pairing }: { pairing: ReadyPairing }): ReactNode {
  if (pairing.lanAddress === null) {
    return (
      <Notice
        tone="error"
        title="This Mac isn’t on a network"
        nextStep="Join the same Wi-Fi as your phone."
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
          nextStep="Turn it on so phones can find this Mac."
        >
          <DestinationLink destination="localNetworkSettings">Open System Settings</DestinationLink>
          {retryButton}
        </Notice>
      )
    case 'failed':
      return (
        <Notice
          tone="error"
          title="Phones may not find this Mac"
          nextStep="Bonjour didn’t start. Retry, or scan the code again if your phone can’t connect."
        >
          {retryButton}
        </Notice>
      )
  }
}
