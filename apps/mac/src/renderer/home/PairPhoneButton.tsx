import { QrCode } from 'lucide-react'
import type { ReactNode } from 'react'
import CommandButton from '../commands/CommandButton'
import Caption from '../ui/Caption'

export default function PairPhoneButton(): ReactNode {
  return (
    <>
      <CommandButton
        variant="secondary"
        icon={QrCode}
        command={{ type: 'setPairingCodeVisible', isVisible: true }}
      >
        Pair a phone
      </CommandButton>
      <Caption>The code is hidden because it holds this Mac’s secret.</Caption>
    </>
  )
}
