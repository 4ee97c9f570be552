import type { ReactNode } from 'react'
import ConfirmButton from '../commands/ConfirmButton'
import type { ButtonProps } from '../ui/Button'

export default function ResetPairingButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  return (
    <ConfirmButton
      label="Reset pairing"
      variant={variant}
      question="Reset pairing?"
      consequence="This Mac gets a new secret. Every phone is disconnected and has to scan the new code."
      command={{ type: 'resetPairing' }}
    />
  )
}
