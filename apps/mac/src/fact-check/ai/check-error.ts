import type { CheckErrorCode } from '@tellpad/shared/fact-check'

const ACCOUNT_ERROR_CODES = new Set<CheckErrorCode>([
  'invalidKey',
  'noCredit',
  'rateLimited',
  'signInExpired',
  'planNotEligible',
  'planLimitReached',
  'modelUnavailable',
])

/** A failed provider request. It omits the provider's message, which can quote the API key. */
export class CheckError extends Error {
  constructor(
    readonly code: CheckErrorCode,
    /** Null unless the provider answered with an HTTP error. */
    readonly httpStatus: number | null = null,
  ) {
    super(`The provider request failed: code ${code}, httpStatus ${httpStatus}`)
  }

  /** True if a request for any other text would fail in the same way. */
  get isAccountError(): boolean {
    return ACCOUNT_ERROR_CODES.has(this.code)
  }

  /** False if the provider was not reached or rejected the request. */
  get isBillable(): boolean {
    const isRejected = this.isAccountError || (this.httpStatus !== null && this.httpStatus < 500)
    return !isRejected && this.code !== 'offline'
  }
}
