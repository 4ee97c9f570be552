import type { CheckErrorCode } from '@tellpad/shared/fact-check'
import { CheckError } from '../ai/check-error'
import { checkParagraph } from '../ai/responses/check-paragraph'
import type { ModelAccess, PageText, SentenceVerdicts } from '../ai/types'
import type { DailyUsage } from './daily-usage'
import type { CheckOutcome } from './types'

const ACCOUNT_ERROR_BACKOFF_MS = 60_000

interface RequestGateOptions {
  usage: DailyUsage
  getModelAccess: () => Promise<ModelAccess>
  isPaused: () => boolean
  /** Called when the request count or the latest error changes. */
  onChange: () => void
}

/** The only path by which page text reaches the AI. It enforces the pause, limit and backoff. */
export class RequestGate {
  private lastError: CheckErrorCode | null = null
  private backoff: { code: CheckErrorCode; endTimeMs: number } | null = null

  constructor(private readonly options: RequestGateOptions) {}

  /** Returns the error with which a request would now be refused without being sent. */
  getBlockingError(): CheckErrorCode | null {
    if (this.backoff && Date.now() < this.backoff.endTimeMs) return this.backoff.code
    return this.options.usage.isLimitReached() ? 'dailyLimitReached' : null
  }

  getLastError(): CheckErrorCode | null {
    return this.getBlockingError() ?? this.lastError
  }

  clearErrors(): void {
    this.lastError = null
    this.backoff = null
  }

  /** Never rejects. */
  async requestCheck(pageText: PageText, signal: AbortSignal): Promise<CheckOutcome> {
    try {
      const access = await this.options.getModelAccess()
      // A token refresh takes time, so the conditions are tested after it.
      if (signal.aborted || this.options.isPaused()) return { status: 'cancelled' }
      const code = this.getBlockingError()
      if (code) return { status: 'failed', code, isBillable: false }

      const verdicts = await this.sendCountedRequest(access, pageText, signal)
      this.lastError = null
      return { status: 'checked', verdicts }
    } catch (error) {
      if (signal.aborted) return { status: 'cancelled' }
      return this.recordError(error instanceof CheckError ? error : new CheckError('serviceError'))
    } finally {
      this.options.onChange()
    }
  }

  /** Counts first, so that neither concurrent requests nor a crash can exceed the limit. */
  private async sendCountedRequest(
    access: ModelAccess,
    pageText: PageText,
    signal: AbortSignal,
  ): Promise<SentenceVerdicts> {
    const undoCount = this.options.usage.countRequest()
    this.options.onChange()
    try {
      return await checkParagraph(access, pageText, signal)
    } catch (error) {
      if (error instanceof CheckError && !error.isBillable) undoCount()
      throw error
    }
  }

  private recordError({ code, isAccountError, isBillable }: CheckError): CheckOutcome {
    this.lastError = code
    if (isAccountError) this.backoff = { code, endTimeMs: Date.now() + ACCOUNT_ERROR_BACKOFF_MS }
    return { status: 'failed', code, isBillable }
  }
}
