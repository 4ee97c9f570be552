import type { Explanation } from '@tellpad/shared/fact-check'
import type { ReactNode } from 'react'
import CommandButton from '../commands/CommandButton'
import { useSetViewName } from '../navigation'
import Button from '../ui/Button'
import Notice from '../ui/Notice'

/** Reports a failed change of AI to a user who has left the setup view. */
export default function SetupFailureNotice({
  explanation,
}: {
  explanation: Explanation
}): ReactNode {
  const setViewName = useSetViewName()
  return (
    <Notice tone="error" {...explanation}>
      <Button variant="link" onClick={() => setViewName('aiSetup')}>
        Return to setup
      </Button>
      <CommandButton variant="link" command={{ type: 'cancelAiSetup' }}>
        Dismiss
      </CommandButton>
    </Notice>
  )
}
