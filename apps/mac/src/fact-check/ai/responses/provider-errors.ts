import type { CheckErrorCode } from '@tellpad/shared/fact-check'
import { APIConnectionError, APIError } from 'openai'
import { CheckError } from '../check-error'
import type { ApiAccess } from '../types'

/**
 * Matched against an error's `code` and `type`; the first match wins. ChatGPT plan codes have
 * several prefixes, such as `subscription_sharing_`, so no pattern is anchored.
 */
const PROVIDER_CODE_PATTERNS: [RegExp, CheckErrorCode][] = [
  [/insufficient_quota|billing/, 'noCredit'],
  [/usage_limit_exceeded/, 'planLimitReached'],
  [/user_not_eligible/, 'planNotEligible'],
  [/invalid_user/, 'signInExpired'],
  [/unsupported_capability/, 'searchUnavailable'],
  [/invalid_api_key/, 'invalidKey'],
  [/rate_limit/, 'rateLimited'],
  [/model_not_found/, 'modelUnavailable'],
  [/invalid_prompt|content_filter|_policy/, 'refused'],
]

function getCodeForStatus(status: number | undefined, kind: ApiAccess['kind']): CheckErrorCode {
  switch (status) {
    case 401:
      return kind === 'chatGpt' ? 'signInExpired' : 'invalidKey'
    case 402:
      return 'noCredit'
    case 403:
      return kind === 'chatGpt' ? 'planNotEligible' : 'invalidKey'
    case 408:
    case 504:
      return 'timeout'
    case 429:
      return 'rateLimited'
    default:
      return 'serviceError'
  }
}

function getCodeForApiError(error: APIError, kind: ApiAccess['kind']): CheckErrorCode {
  const { status, code, type, param, message } = error
  // The credential's kind decides what a 401 means, whatever code comes with it.
  if (status === 401) return getCodeForStatus(status, kind)
  const match = PROVIDER_CODE_PATTERNS.find(([pattern]) => pattern.test(`${code} ${type}`))
  if (match) return match[1]
  // A model that lacks a feature gives a 400 with no code, which names the parameter or the tool.
  if (param?.startsWith('tool') || /web.search/i.test(message)) return 'searchUnavailable'
  if (param === 'model' || param?.startsWith('text.format')) return 'modelUnavailable'
  return getCodeForStatus(status, kind)
}

/** Classifies anything that the SDK or the reading of its stream throws. */
export function convertProviderError(error: unknown, kind: ApiAccess['kind']): CheckError {
  if (error instanceof CheckError) return error
  if (error instanceof APIConnectionError) return new CheckError('offline')
  if (error instanceof APIError) {
    const apiError = error as APIError
    return new CheckError(getCodeForApiError(apiError, kind), apiError.status)
  }
  return new CheckError(error instanceof SyntaxError ? 'invalidResponse' : 'serviceError')
}
