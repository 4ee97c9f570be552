import type { ServerResponse } from 'node:http'
import type { ServerMetadata } from 'openid-client'
import { sendJson, startHttpServer, type HttpRequest } from './http-server'
import { createIdToken, JSON_WEB_KEY_SET } from './id-token'
import { IssuerGrants, type Grant, type OAuthParameters } from './issuer-grants'
import { STUB_ACCESS_TOKEN_PREFIX, STUB_EMAIL } from './stub-credentials'

const AUTHORIZE_PATH = '/api/accounts/authorize'
const TOKEN_PATH = '/api/accounts/oauth/token'
const REVOKE_PATH = '/api/accounts/oauth/revoke'
const JWKS_PATH = '/.well-known/jwks.json'
const TOKEN_LIFETIME_SECONDS = 3_600

interface StubIssuerOptions {
  failure: 'accessDenied' | 'planScopeDenied' | 'wrongNonce' | 'wrongSignature' | null
  /** If true, each connection is cut before any response. */
  isOffline: boolean
  /** Replaces the answer of the token and revocation endpoints. */
  httpError: { status: number; body: object } | null
  /** Token responses wait for this promise. */
  holdUntil: Promise<void> | null
  /** The time from the issue of a token to its `earliest_refresh_at`. */
  earliestRefreshSeconds: number
}

export interface StubIssuer {
  /** For `endpoints.issuerUrl`. */
  issuerUrl: string
  tokenRequests: OAuthParameters[]
  getValidRefreshTokens: () => string[]
  setOptions: (changes: Partial<StubIssuerOptions>) => void
  close: () => Promise<void>
}

function createMetadata(issuer: string): ServerMetadata {
  return {
    issuer,
    authorization_endpoint: issuer + AUTHORIZE_PATH,
    token_endpoint: issuer + TOKEN_PATH,
    revocation_endpoint: issuer + REVOKE_PATH,
    jwks_uri: issuer + JWKS_PATH,
    id_token_signing_alg_values_supported: ['RS256'],
  }
}

class IssuerRoutes {
  readonly grants = new IssuerGrants()
  readonly tokenRequests: OAuthParameters[] = []
  readonly options: StubIssuerOptions = {
    failure: null,
    isOffline: false,
    httpError: null,
    holdUntil: null,
    earliestRefreshSeconds: 3_240,
  }
  private tokenCount = 0

  async handleRequest({ route, url, body }: HttpRequest, response: ServerResponse): Promise<void> {
    if (this.options.isOffline) return void response.destroy()
    const form = Object.fromEntries(new URLSearchParams(body))
    switch (route) {
      case 'GET /.well-known/openid-configuration':
        return sendJson(response, 200, createMetadata(url.origin))
      case `GET ${JWKS_PATH}`:
        return sendJson(response, 200, JSON_WEB_KEY_SET)
      case `GET ${AUTHORIZE_PATH}`:
        return this.handleAuthorization(Object.fromEntries(url.searchParams), response)
      case `POST ${TOKEN_PATH}`:
        return this.handleTokenRequest(form, url.origin, response)
      case `POST ${REVOKE_PATH}`:
        return this.handleRevocation(form, response)
      default:
        return sendJson(response, 404, { error: 'not_found' })
    }
  }

  private handleAuthorization(query: OAuthParameters, response: ServerResponse): void {
    const callbackUrl = this.grants.authorizeClient(query)
    if (!callbackUrl) return sendJson(response, 400, { error: 'invalid_request' })
    if (this.options.failure === 'accessDenied') {
      callbackUrl.search = `error=access_denied&state=${query.state}`
    }
    response.writeHead(302, { Location: callbackUrl.href }).end()
  }

  private async handleTokenRequest(
    form: OAuthParameters,
    issuer: string,
    response: ServerResponse,
  ): Promise<void> {
    this.tokenRequests.push(form)
    const { httpError, holdUntil } = this.options
    if (httpError) return sendJson(response, httpError.status, httpError.body)
    const grant = this.grants.redeemGrant(form)
    await holdUntil
    if (grant) sendJson(response, 200, this.issueTokens(grant, issuer))
    else sendJson(response, 400, { error: 'invalid_grant' })
  }

  private handleRevocation({ token = '' }: OAuthParameters, response: ServerResponse): void {
    const { httpError } = this.options
    if (httpError) return sendJson(response, httpError.status, httpError.body)
    this.grants.grantsByRefreshToken.delete(token)
    response.end()
  }

  /** Tokens are numbered from 1: `stub-access-1` and `stub-refresh-1`. */
  private issueTokens(grant: Grant, issuer: string): object {
    const { failure, earliestRefreshSeconds } = this.options
    const nowSeconds = Math.floor(Date.now() / 1_000)
    this.tokenCount += 1
    const refreshToken = `stub-refresh-${this.tokenCount}`
    this.grants.grantsByRefreshToken.set(refreshToken, grant)
    const claims = {
      iss: issuer,
      aud: grant.client_id,
      sub: 'stub-user',
      email: STUB_EMAIL,
      nonce: failure === 'wrongNonce' ? 'another-nonce' : grant.nonce,
      iat: nowSeconds,
      exp: nowSeconds + TOKEN_LIFETIME_SECONDS,
    }
    return {
      token_type: 'Bearer',
      access_token: `${STUB_ACCESS_TOKEN_PREFIX}${this.tokenCount}`,
      refresh_token: refreshToken,
      id_token: createIdToken(claims, failure !== 'wrongSignature'),
      scope: failure === 'planScopeDenied' ? 'openid profile email' : grant.scope,
      expires_in: TOKEN_LIFETIME_SECONDS,
      earliest_refresh_at: nowSeconds + earliestRefreshSeconds,
    }
  }
}

/** Serves "Sign in with ChatGPT" on loopback. Its authorize URL redirects to the app at once. */
export async function startStubIssuer(): Promise<StubIssuer> {
  const routes = new IssuerRoutes()
  const { origin, close } = await startHttpServer((request, response) =>
    routes.handleRequest(request, response),
  )
  return {
    issuerUrl: origin,
    tokenRequests: routes.tokenRequests,
    getValidRefreshTokens: () => [...routes.grants.grantsByRefreshToken.keys()],
    setOptions: (changes) => Object.assign(routes.options, changes),
    close,
  }
}
