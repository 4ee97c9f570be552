import * as oidc from 'openid-client'
import type { ChatGptTokens } from '../account/credential-file'
import { SetupError } from '../account/setup-error'
import type { Endpoints } from '../types'
import { convertIssuerError, discoverIssuer } from './issuer'
import type { Registration } from './registration'
import { getRefreshTimeMs } from './tokens'

/** Asks OpenAI to register a client during the sign-in. The callback carries the issued id. */
const REGISTRATION_CLIENT_ID = 'dynamic_agent_client'
const PLAN_USAGE_SCOPE = 'chatgpt.tokens.use.direct'
const SCOPES = `openid profile email offline_access resource.invoke ${PLAN_USAGE_SCOPE}`

/** The values that tie an authorization request to its callback. */
export interface AuthorizationRequest {
  endpoints: Endpoints
  registration: Registration
  state: string
  nonce: string
  codeVerifier: string
}

function throwSignInError(error: unknown): never {
  const checkError = convertIssuerError(error)
  throw checkError.code === 'offline' ? checkError : new SetupError('signInFailed')
}

export function createAuthorizationRequest(
  endpoints: Endpoints,
  registration: Registration,
): AuthorizationRequest {
  return {
    endpoints,
    registration,
    state: oidc.randomState(),
    nonce: oidc.randomNonce(),
    codeVerifier: oidc.randomPKCECodeVerifier(),
  }
}

export async function buildAuthorizationUrl(
  { endpoints, registration, state, nonce, codeVerifier }: AuthorizationRequest,
  redirectUri: string,
): Promise<URL> {
  const clientId = registration.clientId ?? REGISTRATION_CLIENT_ID
  const config = await discoverIssuer(endpoints.issuerUrl, clientId).catch(throwSignInError)
  return oidc.buildAuthorizationUrl(config, {
    redirect_uri: redirectUri,
    scope: SCOPES,
    resource: endpoints.apiBaseUrl,
    state,
    nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    ext_agent_host_id: registration.hostId,
    ...(registration.clientId === null && { agent_name_hint: 'Tellpad' }),
  })
}

/** Throws for an error callback, and for a client id that is missing or differs from the stored one. */
function readClientId({ searchParams }: URL, storedClientId: string | null): string {
  if (searchParams.get('error') === 'access_denied') throw new SetupError('signInDeclined')
  const clientId = searchParams.get('client_id') ?? storedClientId
  const isMismatch = storedClientId !== null && clientId !== storedClientId
  if (searchParams.has('error') || !clientId || clientId === REGISTRATION_CLIENT_ID || isMismatch) {
    throw new SetupError('signInFailed')
  }
  return clientId
}

/** Verifies the state, the ID token's signature and nonce, and the grant of plan usage. */
export async function exchangeAuthorizationCode(
  { endpoints, registration, state, nonce, codeVerifier }: AuthorizationRequest,
  callbackUrl: URL,
): Promise<{ email: string | null; tokens: ChatGptTokens }> {
  const clientId = readClientId(callbackUrl, registration.clientId)
  const config = await discoverIssuer(endpoints.issuerUrl, clientId).catch(throwSignInError)
  oidc.enableNonRepudiationChecks(config)
  const checks = { pkceCodeVerifier: codeVerifier, expectedState: state, expectedNonce: nonce }
  const response = await oidc
    .authorizationCodeGrant(config, callbackUrl, checks, { resource: endpoints.apiBaseUrl })
    .catch(throwSignInError)

  if (!response.scope?.split(' ').includes(PLAN_USAGE_SCOPE)) throw new SetupError('planNotShared')
  if (!response.refresh_token) throw new SetupError('signInFailed')
  const email = response.claims()?.email
  return {
    email: typeof email === 'string' ? email : null,
    tokens: {
      clientId,
      accessToken: response.access_token,
      refreshToken: response.refresh_token,
      refreshAtMs: getRefreshTimeMs(response),
    },
  }
}
