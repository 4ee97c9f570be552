import { checkErrorExplanations, type CheckErrorCode } from '@tellpad/shared/fact-check'
import type { ReactNode } from 'react'
import DestinationLink from '../commands/DestinationLink'
import { useSetViewName, type ViewName } from '../navigation'
import Button from '../ui/Button'
import Notice from '../ui/Notice'

/** Replaces each shared next step that says "in Tellpad’s AI settings", which is this window. */
const nextStepsInWindow: Partial<Record<CheckErrorCode, string>> = {
  invalidKey: 'It may have expired or been revoked.',
  signInExpired: 'Checks resume once you sign in.',
  modelUnavailable: 'Switch to another model.',
  searchUnavailable: 'Switch to a model with web search.',
  invalidResponse: 'Try again, or switch to another model.',
  dailyLimitReached: 'Raise the limit, or wait until tomorrow.',
}

interface ViewLink {
  label: string
  viewName: ViewName
}

const CHOOSE_MODEL: ViewLink = { label: 'Choose a model', viewName: 'ai' }
const CHANGE_ACCOUNT: ViewLink = { label: 'Use another account', viewName: 'aiSetup' }

/** The view in which the user resolves an error. No setting resolves the other errors. */
const viewLinks: Partial<Record<CheckErrorCode, ViewLink>> = {
  invalidKey: { label: 'Enter a new key', viewName: 'aiSetup' },
  signInExpired: { label: 'Sign in again', viewName: 'aiSetup' },
  noCredit: CHANGE_ACCOUNT,
  planNotEligible: CHANGE_ACCOUNT,
  modelUnavailable: CHOOSE_MODEL,
  searchUnavailable: CHOOSE_MODEL,
  invalidResponse: CHOOSE_MODEL,
  refused: CHOOSE_MODEL,
  dailyLimitReached: { label: 'Raise the limit', viewName: 'ai' },
}

interface Props {
  errorCode: CheckErrorCode
  currentViewName: ViewName
}

export default function CheckErrorNotice({ errorCode, currentViewName }: Props): ReactNode {
  const setViewName = useSetViewName()
  const { title, nextStep } = checkErrorExplanations[errorCode]
  const link = viewLinks[errorCode]
  return (
    <Notice tone="error" title={title} nextStep={nextStepsInWindow[errorCode] ?? nextStep}>
      {link && link.viewName !== currentViewName && (
        <Button variant="link" onClick={() => setViewName(link.viewName)}>
          {link.label}
        </Button>
      )}
      {errorCode === 'planLimitReached' && (
        <DestinationLink destination="chatGptUsage">See ChatGPT usage</DestinationLink>
      )}
    </Notice>
  )
}
