import type { ReactNode } from 'react'
import ConfirmButton from '../commands/ConfirmButton'
import { useSetViewName } from '../navigation'
import type { ButtonProps } from '../ui/Button'

/** Ends on the home view, which shows the new code. */
export default function ResetPairingButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const setViewName = useSetViewName()
  return (
    <ConfirmButton
      label="Reset pairing"
      variant={variant}
      question="Reset pairing?"
      consequence="This Mac gets a new secret. Every phone is disconnected and has to scan the new code."
      command={{ type: 'resetPairing' }}
      onSuccess={() => setViewName('home')}
    />
  )
}
