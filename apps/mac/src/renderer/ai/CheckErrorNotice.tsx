import { checkErrorExplanations, type CheckErrorCode } from '@tellpad/shared/fact-check'
import type { ReactNode } from 'react'
import DestinationLink from '../commands/DestinationLink'
import { useSetViewName } from '../navigation'
import Button from '../ui/Button'
import Notice from '../ui/Notice'

/** Errors that need other credentials. */
const setupActionLabels: Partial<Record<CheckErrorCode, string>> = {
  invalidKey: 'Enter a new key',
  noCredit: 'Use another account',
  signInExpired: 'Sign in again',
  planNotEligible: 'Use another account',
}

/** Errors that a field of the AI view resolves. Errors in neither table pass with time. */
const settingsActionLabels: Partial<Record<CheckErrorCode, string>> = {
  modelUnavailable: 'Choose a model',
  searchUnavailable: 'Choose a model',
  refused: 'Choose a model',
  invalidResponse: 'Choose a model',
  dailyLimitReached: 'Raise the limit',
}

interface Props {
  errorCode: CheckErrorCode
  /** Omitted in the AI view itself. */
  onOpenAiSettings?: () => void
}

export default function CheckErrorNotice({ errorCode, onOpenAiSettings }: Props): ReactNode {
  const setViewName = useSetViewName()
  const setupLabel = setupActionLabels[errorCode]
  const settingsLabel = settingsActionLabels[errorCode]
  return (
    <Notice tone="error" {...checkErrorExplanations[errorCode]}>
      {setupLabel && (
        <Button variant="link" onClick={() => setViewName('aiSetup')}>
          {setupLabel}
        </Button>
      )}
      {settingsLabel && onOpenAiSettings && (
        <Button variant="link" onClick={onOpenAiSettings}>
          {settingsLabel}
        </Button>
      )}
      {errorCode === 'planLimitReached' && (
        <DestinationLink destination="chatGptUsage">See ChatGPT usage</DestinationLink>
      )}
    </Notice>
  )
}
