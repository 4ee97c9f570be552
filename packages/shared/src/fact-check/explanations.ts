import type { CheckErrorCode, PauseReason } from './messages'

/** User-facing text, shared by the card, the popup and the menu bar window. */
export interface Explanation {
  title: string
  nextStep: string
}

export const pauseExplanations: Record<PauseReason, Explanation> = {
  noAi: { title: 'No AI chosen', nextStep: 'Click Tellpad in the menu bar and choose an AI.' },
  noPhone: {
    title: 'No phone connected',
    nextStep: 'Open Tellpad on your phone to resume checks.',
  },
  alertsOff: {
    title: 'Fact alerts are off',
    nextStep: 'Turn on Fact alerts in Settings on your phone.',
  },
}

export const checkErrorExplanations: Record<CheckErrorCode, Explanation> = {
  invalidKey: {
    title: 'The API key was rejected',
    nextStep: 'Enter a valid key in Tellpad’s AI settings.',
  },
  noCredit: {
    title: 'Your AI account has no credit',
    nextStep: 'Add credit with your AI provider, then try again.',
  },
  rateLimited: {
    title: 'Too many requests',
    nextStep: 'Your AI provider asked for a pause. Try again in a minute.',
  },
  signInExpired: {
    title: 'Your ChatGPT sign-in expired',
    nextStep: 'Sign in again in Tellpad’s AI settings.',
  },
  planNotEligible: {
    title: 'This ChatGPT plan can’t be used',
    nextStep: 'Sign in with a Plus or Pro plan, or use an API key.',
  },
  planLimitReached: {
    title: 'Your ChatGPT plan is at its limit',
    nextStep: 'See when it resets at chatgpt.com/settings/usage.',
  },
  modelUnavailable: {
    title: 'That model isn’t available',
    nextStep: 'Choose another model in Tellpad’s AI settings.',
  },
  searchUnavailable: {
    title: 'The AI couldn’t search the web',
    nextStep: 'Choose a model with web search in Tellpad’s AI settings.',
  },
  refused: {
    title: 'The AI declined to check this text',
    nextStep: 'Look it up yourself, or try another model.',
  },
  timeout: {
    title: 'The check took too long',
    nextStep: 'Rest the cursor on the sentence again to retry.',
  },
  offline: {
    title: 'Can’t reach the AI',
    nextStep: 'Check your Mac’s internet connection, then try again.',
  },
  invalidResponse: {
    title: 'The AI’s answer couldn’t be read',
    nextStep: 'Try again, or choose another model in Tellpad’s AI settings.',
  },
  serviceError: { title: 'The AI service had a problem', nextStep: 'Try again in a few minutes.' },
  dailyLimitReached: {
    title: 'Today’s checks are used up',
    nextStep: 'Raise the daily limit in Tellpad’s AI settings, or wait until tomorrow.',
  },
}
