import * as oidc from 'openid-client'
import type { ChatGptTokens } from '../account/credential-file'
import { SetupError } from '../account/setup-error'
import type { Endpoints } from '../types'
import { convertIssuerError, discoverIssuer } from './issuer'

const DEFAULT_LIFETIME_SECONDS = 3_600
const REFRESH_MARGIN_SECONDS = 120

/** Shortly before the access token expires, but not before `earliest_refresh_at` (Unix seconds). */
export function getRefreshTimeMs(response: oidc.TokenEndpointResponse): number {
  const lifetimeSeconds = response.expires_in ?? DEFAULT_LIFETIME_SECONDS
  const earliestSeconds = Number(response.earliest_refresh_at) || 0
  const nearExpiryMs = Date.now() + (lifetimeSeconds - REFRESH_MARGIN_SECONDS) * 1_000
  return Math.max(nearExpiryMs, earliestSeconds * 1_000)
}

/** On success, `tokens.refreshToken` is no longer valid. Rejects with a CheckError. */
export async function refreshTokens(
  { issuerUrl, apiBaseUrl }: Endpoints,
  { clientId, refreshToken }: ChatGptTokens,
): Promise<ChatGptTokens> {
  try {
    const config = await discoverIssuer(issuerUrl, clientId)
    const response = await oidc.refreshTokenGrant(config, refreshToken, { resource: apiBaseUrl })
    return {
      clientId,
      accessToken: response.access_token,
      refreshToken: response.refresh_token ?? refreshToken,
      refreshAtMs: getRefreshTimeMs(response),
    }
  } catch (error) {
    throw convertIssuerError(error)
  }
}

/** Rejects with a SetupError unless the issuer confirms the revocation. */
export async function revokeTokens(
  { issuerUrl }: Endpoints,
  { clientId, refreshToken }: ChatGptTokens,
): Promise<void> {
  try {
    const config = await discoverIssuer(issuerUrl, clientId)
    await oidc.tokenRevocation(config, refreshToken, { token_type_hint: 'refresh_token' })
  } catch {
    throw new SetupError('revocationFailed')
  }
}
