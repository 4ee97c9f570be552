import { QrCode } from 'lucide-react'
import type { ReactNode } from 'react'
import CommandButton from '../commands/CommandButton'
import Caption from '../ui/Caption'

export default function PairPhoneButton({
  hasPairedPhone,
}: {
  hasPairedPhone: boolean
}): ReactNode {
  return (
    <>
      <CommandButton
        variant={hasPairedPhone ? 'secondary' : 'primary'}
        icon={QrCode}
        command={{ type: 'setPairingCodeVisible', isVisible: true }}
      >
        Pair a phone
      </CommandButton>
      <Caption>The code stays hidden because it holds a secret.</Caption>
    </>
  )
}
