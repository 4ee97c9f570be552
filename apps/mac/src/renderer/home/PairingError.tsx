import type { Explanation } from '@tellpad/shared/fact-check'
import { RotateCw } from 'lucide-react'
import type { ReactNode } from 'react'
import type { PairingErrorCode } from '../../app/window-state'
import LinkArtwork from '../artwork/LinkArtwork'
import CommandButton from '../commands/CommandButton'
import ResetPairingButton from '../settings/ResetPairingButton'
import ButtonGroup from '../ui/ButtonGroup'
import Headline from '../ui/Headline'

const explanations: Record<PairingErrorCode, Explanation> = {
  secretUnreadable: {
    title: 'Can’t read the secret',
    nextStep:
      'Retry, and choose Always Allow if macOS asks about your keychain. Or reset, and pair your phones again.',
  },
  saveFailed: {
    title: 'Can’t save the pairing',
    nextStep:
      'Check that this Mac has free disk space. Then retry, and choose Always Allow if macOS asks about your keychain.',
  },
  listenFailed: {
    title: 'Phones can’t connect',
    nextStep:
      'Tellpad couldn’t open a network port. Allow it in your firewall or security app, then retry.',
  },
}

export default function PairingError({ errorCode }: { errorCode: PairingErrorCode }): ReactNode {
  const { title, nextStep } = explanations[errorCode]
  return (
    <>
      <Headline artwork={<LinkArtwork status="failed" />} title={title}>
        {nextStep}
      </Headline>
      <ButtonGroup>
        <CommandButton variant="primary" icon={RotateCw} command={{ type: 'retryPairing' }}>
          Retry
        </CommandButton>
        {errorCode === 'secretUnreadable' && <ResetPairingButton variant="secondary" />}
      </ButtonGroup>
    </>
  )
}
