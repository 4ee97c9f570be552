import { checkErrorExplanations, type CheckErrorCode } from '@tellpad/shared/fact-check'
import type { AiSetup, FactCheckState } from '../../../apps/mac/src/fact-check/types'
import { SAMPLE_KEY_ACCOUNT } from '../../fakes/window-api'
import type { Scenario, Step } from './types'

const OPEN_KEY_FORM: Step = { select: 'Your own key' }
const ENTER_KEY: Step[] = [OPEN_KEY_FORM, { fill: 'API key', text: 'sample-key-for-screenshots' }]

function createAiScenario(factCheck: Partial<FactCheckState>, steps: Step[] = []): Scenario {
  return { changes: { factCheck }, steps: [{ click: 'AI' }, ...steps] }
}

function createSetupScenario(setup: AiSetup, steps: Step[] = []): Scenario {
  return createAiScenario({ account: { kind: 'none' }, pauseReason: 'noAi', setup }, steps)
}

function createErrorScenario(lastError: CheckErrorCode): Scenario {
  if (lastError === 'dailyLimitReached') {
    return createAiScenario({ lastError, dailyLimit: 5_000, requestCountToday: 5_000 })
  }
  const isKeyError = lastError === 'invalidKey' || lastError === 'noCredit'
  return createAiScenario(isKeyError ? { lastError, account: SAMPLE_KEY_ACCOUNT } : { lastError })
}

const errorCodes = Object.keys(checkErrorExplanations) as CheckErrorCode[]

export const aiScenarios: Record<string, Scenario> = {
  'ai-setup-chatgpt': createSetupScenario({ status: 'idle' }),
  'ai-setup-what-is-sent': createSetupScenario({ status: 'idle' }, [{ scrollTo: 'What is sent' }]),
  'ai-setup-chatgpt-waiting': createSetupScenario({ status: 'waitingForBrowser' }),
  'ai-setup-chatgpt-failed': createSetupScenario({
    status: 'failed',
    field: null,
    explanation: checkErrorExplanations.planNotEligible,
  }),
  'ai-setup-key': createSetupScenario({ status: 'idle' }, [OPEN_KEY_FORM]),
  'ai-setup-key-verifying': createSetupScenario({ status: 'verifyingKey' }, [OPEN_KEY_FORM]),
  'ai-setup-key-rejected': createSetupScenario(
    {
      status: 'failed',
      field: 'apiKey',
      explanation: {
        ...checkErrorExplanations.invalidKey,
        nextStep: 'Check that you copied all of it, or create a new key.',
      },
    },
    ENTER_KEY,
  ),
  'ai-setup-key-offline': createSetupScenario(
    { status: 'failed', field: null, explanation: checkErrorExplanations.offline },
    ENTER_KEY,
  ),
  'ai-account-chatgpt': createAiScenario({}),
  'ai-account-sign-out': createAiScenario({}, [{ click: 'Sign out' }]),
  'ai-account-key': createAiScenario({ account: SAMPLE_KEY_ACCOUNT, checkAhead: false }),
  'ai-account-base-url': createAiScenario({
    account: {
      ...SAMPLE_KEY_ACCOUNT,
      baseUrl: 'https://responses-gateway.eu-west.models.example.com/v1',
      models: [],
    },
  }),
  'ai-account-change-failed': createAiScenario({
    setup: { status: 'failed', field: null, explanation: checkErrorExplanations.offline },
  }),
  'ai-account-unreadable': createAiScenario({ account: { kind: 'unreadable' } }),
  'ai-paused-no-phone': createAiScenario({ pauseReason: 'noPhone' }),
  'ai-paused-alerts-off': createAiScenario({ pauseReason: 'alertsOff' }),
  'ai-limit-invalid': createAiScenario({}, [
    { fill: 'Daily limit', text: 'lots' },
    { press: 'Enter' },
    { scrollTo: 'Spending' },
  ]),
  ...Object.fromEntries(
    errorCodes.map((lastError) => [`ai-error-${lastError}`, createErrorScenario(lastError)]),
  ),
}
