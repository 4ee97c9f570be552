import type { ReadResult } from '../../../storage/json-file'
import type { AiAccount } from '../../types'
import { refreshTokens, revokeTokens } from '../chatgpt/tokens'
import type { Endpoints, ModelAccess } from '../types'
import type { AiCredentials, ChatGptTokens, CredentialFile } from './credential-file'

const KEY_SUFFIX_LENGTH = 4

/** At most half of the key, since a local service can have a very short one. */
function getKeySuffix(apiKey: string): string {
  return apiKey.slice(Math.ceil(apiKey.length / 2)).slice(-KEY_SUFFIX_LENGTH)
}

/** Holds the chosen AI's credentials, and keeps a ChatGPT account's tokens valid. */
export class AccountStore {
  private stored: ReadResult<AiCredentials> = { status: 'missing' }
  /** A refresh token is valid once, so concurrent requests share one refresh. */
  private readonly pendingRefreshes = new Map<ChatGptTokens, Promise<ChatGptTokens>>()

  constructor(
    private readonly file: CredentialFile,
    private readonly endpoints: Endpoints,
    /** Called when the account or its model changes, but not for a token refresh. */
    private readonly onChange: () => void,
  ) {}

  /** Reads the file, unless credentials are already in memory. */
  loadCredentials(): void {
    if (this.stored.status !== 'loaded') this.setStored(this.file.read())
  }

  hasCredentials(): boolean {
    return this.stored.status === 'loaded'
  }

  getAccount(): AiAccount {
    const credentials = this.getCredentials()
    if (!credentials) return { kind: this.stored.status === 'missing' ? 'none' : 'unreadable' }
    const { kind, model, models } = credentials
    if (kind === 'chatGpt') return { kind, email: credentials.email, model, models }
    const { apiKey, baseUrl } = credentials
    return { kind, keySuffix: getKeySuffix(apiKey), baseUrl, model, models }
  }

  /** Rejects with a CheckError if a token refresh fails. */
  async getModelAccess(): Promise<ModelAccess> {
    const credentials = this.getCredentials()
    if (!credentials) throw new Error(`No credentials to use: the file is ${this.stored.status}`)
    const { kind, model } = credentials
    const { apiBaseUrl } = this.endpoints
    if (kind === 'apiKey') {
      const baseUrl = credentials.baseUrl ?? apiBaseUrl
      return { kind, model, baseUrl, bearerToken: credentials.apiKey }
    }
    const { accessToken } = await this.getValidTokens(credentials.tokens)
    return { kind, model, baseUrl: apiBaseUrl, bearerToken: accessToken }
  }

  selectModel(model: string): void {
    const credentials = this.getCredentials()
    if (credentials) this.saveCredentials({ ...credentials, model })
  }

  /** Saves `credentials` (null removes the AI), then revokes the ChatGPT tokens that they replace. */
  async replaceCredentials(credentials: AiCredentials | null): Promise<void> {
    const oldTokens = this.getTokens()
    this.saveCredentials(credentials)
    // Revocation can end every token of a client, which would include the new ones.
    if (!oldTokens || oldTokens.clientId === this.getTokens()?.clientId) return
    const rotatedTokens = await this.pendingRefreshes.get(oldTokens)?.catch(() => null)
    await revokeTokens(this.endpoints, rotatedTokens ?? oldTokens)
  }

  private getCredentials(): AiCredentials | null {
    return this.stored.status === 'loaded' ? this.stored.content : null
  }

  private getTokens(): ChatGptTokens | null {
    const credentials = this.getCredentials()
    return credentials?.kind === 'chatGpt' ? credentials.tokens : null
  }

  private saveCredentials(credentials: AiCredentials | null): void {
    if (credentials) this.file.write(credentials)
    else this.file.delete()
    this.setStored(credentials ? { status: 'loaded', content: credentials } : { status: 'missing' })
  }

  private setStored(stored: ReadResult<AiCredentials>): void {
    this.stored = stored
    this.onChange()
  }

  private async getValidTokens(tokens: ChatGptTokens): Promise<ChatGptTokens> {
    if (Date.now() < tokens.refreshAtMs) return tokens
    const refresh = this.pendingRefreshes.get(tokens) ?? this.rotateTokens(tokens)
    this.pendingRefreshes.set(tokens, refresh)
    return refresh.finally(() => this.pendingRefreshes.delete(tokens))
  }

  private async rotateTokens(oldTokens: ChatGptTokens): Promise<ChatGptTokens> {
    const tokens = await refreshTokens(this.endpoints, oldTokens)
    const credentials = this.getCredentials()
    // The user can sign out or choose another AI during the refresh.
    if (credentials?.kind !== 'chatGpt' || credentials.tokens !== oldTokens) return tokens
    credentials.tokens = tokens
    try {
      this.file.write(credentials)
    } catch {
      // The old refresh token is void, so the new tokens stay in use although they are not saved.
    }
    return tokens
  }
}
