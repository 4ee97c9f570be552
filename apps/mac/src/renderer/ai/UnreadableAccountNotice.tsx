import type { ReactNode } from 'react'
import CommandButton from '../commands/CommandButton'
import ConfirmButton from '../commands/ConfirmButton'
import { useSetViewName } from '../navigation'
import Button from '../ui/Button'
import Notice from '../ui/Notice'

export default function UnreadableAccountNotice(): ReactNode {
  const setViewName = useSetViewName()
  return (
    <Notice
      tone="error"
      title="Can’t read your sign-in or key"
      nextStep="Checks are paused. Retry, and choose Always Allow if macOS asks about your keychain."
    >
      <CommandButton variant="link" command={{ type: 'retryAiCredentials' }}>
        Retry
      </CommandButton>
      <Button variant="link" onClick={() => setViewName('aiSetup')}>
        Set up again
      </Button>
      <ConfirmButton
        label="Remove"
        variant="dangerLink"
        question="Remove the saved AI?"
        consequence="Tellpad deletes the sign-in or key that it can’t read. Fact alerts stop until you choose an AI."
        command={{ type: 'removeAi' }}
      />
    </Notice>
  )
}
