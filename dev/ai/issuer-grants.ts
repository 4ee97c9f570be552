import { createHash, randomUUID } from 'node:crypto'
import { z } from 'zod'

const REGISTRATION_CLIENT_ID = 'dynamic_agent_client'

/** What OpenAI documents as required of an open-source app's authorization request. */
const authorizationSchema = z
  .object({
    response_type: z.literal('code'),
    client_id: z.string(),
    agent_name_hint: z.string().optional(),
    ext_agent_host_id: z.templateLiteral(['urn:uuid:', z.uuidv4()]),
    redirect_uri: z.string().regex(/^http:\/\/127\.0\.0\.1:\d+\/auth\/callback$/),
    scope: z.string(),
    resource: z.url(),
    state: z.string(),
    nonce: z.string(),
    code_challenge: z.string(),
    code_challenge_method: z.literal('S256'),
  })
  .refine((query) => query.client_id !== REGISTRATION_CLIENT_ID || query.agent_name_hint)

export type Grant = z.infer<typeof authorizationSchema>
export type OAuthParameters = Record<string, string | undefined>

/** The issuer's authorization codes and refresh tokens. Each can be redeemed once. */
export class IssuerGrants {
  readonly grantsByRefreshToken = new Map<string, Grant>()
  private readonly grantsByCode = new Map<string, Grant>()

  /** Returns the callback URL, or null if `query` is invalid. */
  authorizeClient(query: OAuthParameters): URL | null {
    const grant = authorizationSchema.safeParse(query).data
    if (!grant) return null
    const code = randomUUID()
    const callbackUrl = new URL(grant.redirect_uri)
    callbackUrl.search = new URLSearchParams({ code, state: grant.state }).toString()
    if (grant.client_id === REGISTRATION_CLIENT_ID) {
      grant.client_id = `oaiapp_${randomUUID()}`
      callbackUrl.searchParams.set('client_id', grant.client_id)
    }
    this.grantsByCode.set(code, grant)
    return callbackUrl
  }

  /** Returns null unless `form` has a valid code or refresh token, with its client and resource. */
  redeemGrant(form: OAuthParameters): Grant | null {
    const grant =
      form.grant_type === 'refresh_token' ? this.redeemRefreshToken(form) : this.redeemCode(form)
    if (!grant) return null
    return grant.client_id === form.client_id && grant.resource === form.resource ? grant : null
  }

  private redeemCode({ code = '', code_verifier = '' }: OAuthParameters): Grant | undefined {
    const grant = this.grantsByCode.get(code)
    this.grantsByCode.delete(code)
    const challenge = createHash('sha256').update(code_verifier).digest('base64url')
    return grant?.code_challenge === challenge ? grant : undefined
  }

  private redeemRefreshToken({ refresh_token = '' }: OAuthParameters): Grant | undefined {
    const grant = this.grantsByRefreshToken.get(refresh_token)
    this.grantsByRefreshToken.delete(refresh_token)
    return grant
  }
}
