import type { Explanation } from '@tellpad/shared/fact-check'
import type { FactCheckOptions } from '../../types'
import type { AiCredentials } from '../account/credential-file'
import { fetchModels, selectDefaultModel } from '../account/models'
import { describeSetupError } from '../account/setup-error'
import {
  buildAuthorizationUrl,
  createAuthorizationRequest,
  exchangeAuthorizationCode,
} from './authorization'
import { CallbackServer } from './callback-server'
import { loadRegistration } from './registration'

const SIGNED_IN: Explanation = {
  title: 'You’re signed in',
  nextStep: 'You can close this tab and return to Tellpad.',
}
const INTERRUPTED: Explanation = {
  title: 'The sign-in was stopped',
  nextStep: 'Click Tellpad in the menu bar to start again.',
}

/** Runs OpenAI's "Sign in with ChatGPT" flow for open-source apps in the user's browser. */
export async function signInWithChatGpt(
  { dataDirectory, endpoints, openExternalUrl }: FactCheckOptions,
  signal: AbortSignal,
): Promise<AiCredentials> {
  const registration = loadRegistration(dataDirectory)
  const request = createAuthorizationRequest(endpoints, registration)
  const callbackServer = new CallbackServer(request.state)
  try {
    const authorizationUrl = await buildAuthorizationUrl(request, await callbackServer.listen())
    signal.throwIfAborted()
    // A client id belongs to one ChatGPT account. It is kept only if this sign-in succeeds, so
    // that a user who changes accounts gets a new registration on the next attempt.
    registration.saveClientId(null)
    openExternalUrl(authorizationUrl.href)
    const callbackUrl = await callbackServer.waitForCallback(signal)

    const { email, tokens } = await exchangeAuthorizationCode(request, callbackUrl)
    const models = await fetchModels(
      { kind: 'chatGpt', baseUrl: endpoints.apiBaseUrl, bearerToken: tokens.accessToken },
      signal,
    )
    registration.saveClientId(tokens.clientId)
    await callbackServer.close(SIGNED_IN)
    return { kind: 'chatGpt', email, tokens, model: selectDefaultModel(models), models }
  } catch (error) {
    const failure = signal.aborted ? null : describeSetupError(error)
    await callbackServer.close(failure?.explanation ?? INTERRUPTED)
    throw error
  }
}
