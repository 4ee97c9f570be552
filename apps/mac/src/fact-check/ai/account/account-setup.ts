import type { AiSetup, FactCheckOptions } from '../../types'
import { verifyApiKey, type ApiKeyForm } from '../api-key/verify-api-key'
import { signInWithChatGpt } from '../chatgpt/sign-in'
import type { AccountStore } from './account-store'
import type { AiCredentials } from './credential-file'
import { describeSetupError } from './setup-error'

/** Runs one change of AI at a time. The current AI stays in use until its replacement is verified. */
export class AccountSetup {
  private state: AiSetup = { status: 'idle' }
  private attempt = new AbortController()

  constructor(
    private readonly options: FactCheckOptions,
    private readonly accountStore: AccountStore,
    private readonly onChange: () => void,
  ) {}

  getState(): AiSetup {
    return this.state
  }

  saveApiKey(form: ApiKeyForm): Promise<void> {
    const { apiBaseUrl } = this.options.endpoints
    return this.runAttempt('verifyingKey', (signal) => verifyApiKey(form, apiBaseUrl, signal))
  }

  signInWithChatGpt(): Promise<void> {
    return this.runAttempt('waitingForBrowser', (signal) => signInWithChatGpt(this.options, signal))
  }

  removeAccount(): Promise<void> {
    return this.runAttempt('idle', () => Promise.resolve(null))
  }

  cancelAttempt(): void {
    this.attempt.abort()
    this.setState({ status: 'idle' })
  }

  /** Rejects only with an error that has no explanation, such as a failed write. */
  private async runAttempt(
    status: Exclude<AiSetup['status'], 'failed'>,
    getCredentials: (signal: AbortSignal) => Promise<AiCredentials | null>,
  ): Promise<void> {
    this.attempt.abort()
    this.attempt = new AbortController()
    const { signal } = this.attempt
    this.setState({ status })
    try {
      const credentials = await getCredentials(signal)
      signal.throwIfAborted()
      await this.accountStore.replaceCredentials(credentials)
      signal.throwIfAborted()
      this.setState({ status: 'idle' })
    } catch (error) {
      if (signal.aborted) return
      const failure = describeSetupError(error)
      this.setState(failure ?? { status: 'idle' })
      if (!failure) throw error
    }
  }

  private setState(state: AiSetup): void {
    this.state = state
    this.onChange()
  }
}
