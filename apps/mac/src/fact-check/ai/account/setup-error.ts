import { checkErrorExplanations, type Explanation } from '@tellpad/shared/fact-check'
import type { AiSetup } from '../../types'
import { CheckError } from '../check-error'

type SetupFailure = Extract<AiSetup, { status: 'failed' }>

const SETUP_ERRORS = {
  keyMissing: {
    field: 'apiKey',
    title: 'Enter an API key',
    nextStep: 'Create one with your AI provider and paste it here.',
  },
  keyMalformed: {
    field: 'apiKey',
    title: 'That doesn’t look like an API key',
    nextStep: 'Copy the whole key again, with nothing else.',
  },
  keyRejected: {
    field: 'apiKey',
    title: checkErrorExplanations.invalidKey.title,
    nextStep: 'Check that you copied all of it, or create a new key.',
  },
  urlMalformed: {
    field: 'baseUrl',
    title: 'That isn’t a base URL',
    nextStep: 'Enter one like https://api.example.com/v1, with no password and no “?” part.',
  },
  urlInsecure: {
    field: 'baseUrl',
    title: 'That address isn’t encrypted',
    nextStep: 'Use https://. Plain http:// works only for a service on this Mac.',
  },
  urlUnreachable: {
    field: 'baseUrl',
    title: 'Can’t reach that address',
    nextStep: 'Check the base URL and your Mac’s internet connection.',
  },
  urlNotResponsesApi: {
    field: 'baseUrl',
    title: 'There’s no Responses API at that address',
    nextStep: 'Check the base URL. It usually ends in /v1.',
  },
  modelUnknown: {
    field: 'model',
    title: 'This key has no model by that name',
    nextStep: 'Check the spelling, or leave it empty to use the default.',
  },
  signInDeclined: {
    field: null,
    title: 'The sign-in was declined',
    nextStep: 'Try again and allow access, or use an API key.',
  },
  signInTimeout: {
    field: null,
    title: 'The sign-in wasn’t finished in time',
    nextStep: 'Try again, and finish signing in in your browser.',
  },
  signInFailed: {
    field: null,
    title: 'The sign-in didn’t work',
    nextStep: 'Try again, or use an API key.',
  },
  planNotShared: {
    field: null,
    title: 'Tellpad can’t use your ChatGPT plan',
    nextStep: 'Sign in with a Plus or Pro account and allow plan usage, or use an API key.',
  },
  revocationFailed: {
    field: null,
    title: 'Signed out on this Mac only',
    nextStep: 'ChatGPT didn’t confirm it. You can also disconnect Tellpad in ChatGPT’s settings.',
  },
  keychainUnavailable: {
    field: null,
    title: 'Tellpad can’t use your keychain',
    nextStep: 'Unlock your login keychain and allow access, then try again.',
  },
} satisfies Record<string, Explanation & Pick<SetupFailure, 'field'>>

/** A failure that only choosing or removing an AI can have. */
export class SetupError extends Error {
  constructor(readonly code: keyof typeof SETUP_ERRORS) {
    super(`AI setup failed: code ${code}`)
  }
}

/** Returns what the window shows for `error`, or null unless it is a SetupError or a CheckError. */
export function describeSetupError(error: unknown): SetupFailure | null {
  if (error instanceof SetupError) {
    const { field, ...explanation } = SETUP_ERRORS[error.code]
    return { status: 'failed', field, explanation }
  }
  if (error instanceof CheckError) {
    // The text for a check's timeout tells the user to rest the cursor again.
    const code = error.code === 'timeout' ? 'offline' : error.code
    return { status: 'failed', field: null, explanation: checkErrorExplanations[code] }
  }
  return null
}
