import { checkErrorExplanations, type CheckErrorCode } from '@tellpad/shared/fact-check'
import type { ReactNode } from 'react'
import DestinationLink from '../commands/DestinationLink'
import { useSetViewName, type ViewName } from '../navigation'
import Button from '../ui/Button'
import Notice from '../ui/Notice'

interface ErrorAction {
  label: string
  viewName: ViewName
  /** Replaces shared text that directs the user to this window. */
  nextStep?: string
}

const CHOOSE_MODEL: ErrorAction = { label: 'Choose a model', viewName: 'ai' }
const CHANGE_ACCOUNT: ErrorAction = { label: 'Use another account', viewName: 'aiSetup' }

/** No setting resolves the errors that are missing here. */
const actions: Partial<Record<CheckErrorCode, ErrorAction>> = {
  invalidKey: {
    label: 'Enter a new key',
    viewName: 'aiSetup',
    nextStep: 'It may have expired or been revoked.',
  },
  signInExpired: {
    label: 'Sign in again',
    viewName: 'aiSetup',
    nextStep: 'Checks resume once you sign in.',
  },
  noCredit: CHANGE_ACCOUNT,
  planNotEligible: CHANGE_ACCOUNT,
  modelUnavailable: { ...CHOOSE_MODEL, nextStep: 'Switch to another model.' },
  searchUnavailable: { ...CHOOSE_MODEL, nextStep: 'Switch to a model with web search.' },
  invalidResponse: { ...CHOOSE_MODEL, nextStep: 'Try again, or switch to another model.' },
  refused: CHOOSE_MODEL,
  dailyLimitReached: {
    label: 'Raise the limit',
    viewName: 'ai',
    nextStep: 'Raise the limit, or wait until tomorrow.',
  },
}

interface Props {
  errorCode: CheckErrorCode
  currentViewName: ViewName
}

export default function CheckErrorNotice({ errorCode, currentViewName }: Props): ReactNode {
  const setViewName = useSetViewName()
  const { title, nextStep } = checkErrorExplanations[errorCode]
  const action = actions[errorCode]
  return (
    <Notice tone="error" title={title} nextStep={action?.nextStep ?? nextStep}>
      {action && action.viewName !== currentViewName && (
        <Button variant="link" onClick={() => setViewName(action.viewName)}>
          {action.label}
        </Button>
      )}
      {errorCode === 'planLimitReached' && (
        <DestinationLink destination="chatGptUsage">See ChatGPT usage</DestinationLink>
      )}
    </Notice>
  )
}
