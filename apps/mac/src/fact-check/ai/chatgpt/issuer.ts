import * as oidc from 'openid-client'
import { isLoopbackUrl } from '../../loopback'
import { CheckError } from '../check-error'

const REQUEST_TIMEOUT_SECONDS = 15

/** Fetches the issuer's metadata, and configures a public client, which has no secret. */
export function discoverIssuer(issuerUrl: string, clientId: string): Promise<oidc.Configuration> {
  const url = new URL(issuerUrl)
  return oidc.discovery(url, clientId, undefined, oidc.None(), {
    timeout: REQUEST_TIMEOUT_SECONDS,
    // As with a base URL, plain http is accepted only on loopback.
    execute: isLoopbackUrl(url) ? [oidc.allowInsecureRequests] : [],
  })
}

function getHttpStatus(error: unknown): number | null {
  if (error instanceof oidc.ResponseBodyError) return error.status
  if (error instanceof oidc.WWWAuthenticateChallengeError) return error.status
  // An error body that is not in OAuth's format gives a ClientError whose cause is the response.
  return error instanceof Error && error.cause instanceof Response ? error.cause.status : null
}

/** Classifies an error of `openid-client`. */
export function convertIssuerError(error: unknown): CheckError {
  const httpStatus = getHttpStatus(error)
  if (httpStatus === 400 || httpStatus === 401) return new CheckError('signInExpired', httpStatus)
  if (httpStatus !== null) return new CheckError('serviceError', httpStatus)
  // A response that fails validation has a code. A failed `fetch` has none.
  const code = error instanceof oidc.ClientError ? error.code : undefined
  return new CheckError(code === undefined || code === 'OAUTH_TIMEOUT' ? 'offline' : 'serviceError')
}
