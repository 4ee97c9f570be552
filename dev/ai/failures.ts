import type { ErrorObject } from 'openai/resources/shared'
import type { ResponseError, ResponseOutputItem } from 'openai/resources/responses/responses'
import { createMessageItem, createSearchItem, createTextItem } from './output-items'
import type { ResponseStream } from './response-stream'

/** An HTTP error, or a function that streams a failure in place of the successful `items`. */
export type Failure =
  | { status: number; error: ErrorObject }
  | ((stream: ResponseStream, items: ResponseOutputItem[]) => void)

function createHttpFailure(status: number, details: Partial<ErrorObject>): Failure {
  const defaults = { type: 'invalid_request_error', code: null, param: null, message: 'Stub error' }
  return { status, error: { ...defaults, ...details } }
}

/** `code` is a string because the SDK's type lacks the codes of a ChatGPT plan. */
function createStreamFailure(code: string): Failure {
  const error = { code, message: 'Stub error' } as ResponseError
  return (stream) => stream.sendStatus('failed', { error })
}

function removeSearches(items: ResponseOutputItem[]): ResponseOutputItem[] {
  return items.filter(({ type }) => type !== 'web_search_call')
}

export const FAILURES = {
  invalidKey: createHttpFailure(401, { code: 'invalid_api_key' }),
  paymentRequired: createHttpFailure(402, {}),
  noCredit: createHttpFailure(429, { type: 'insufficient_quota', code: 'insufficient_quota' }),
  rateLimited: createHttpFailure(429, { type: 'requests', code: 'rate_limit_exceeded' }),
  modelNotFound: createHttpFailure(404, { code: 'model_not_found' }),
  schemaUnsupported: createHttpFailure(400, { param: 'text.format' }),
  searchUnsupported: createHttpFailure(400, { param: 'tools' }),
  promptFlagged: createHttpFailure(400, { code: 'invalid_prompt' }),
  serverError: createHttpFailure(500, { type: 'server_error' }),
  gatewayTimeout: createHttpFailure(504, { type: 'server_error' }),

  planLimitReached: createHttpFailure(429, { code: 'subscription_sharing_usage_limit_exceeded' }),
  planNotEligible: createHttpFailure(403, { code: 'subscription_sharing_user_not_eligible' }),
  planLacksSearch: createHttpFailure(400, { code: 'subscription_sharing_unsupported_capability' }),
  planUserInvalid: createHttpFailure(401, { code: 'subscription_sharing_invalid_user' }),
  planUnavailable: createHttpFailure(503, { code: 'subscription_sharing_usage_unavailable' }),

  serverErrorInStream: createStreamFailure('server_error'),
  rateLimitedInStream: createStreamFailure('rate_limit_exceeded'),
  planLimitReachedInStream: createStreamFailure('subscription_sharing_usage_limit_exceeded'),
  planUserInvalidInStream: createStreamFailure('subscription_sharing_invalid_user'),
  noCreditInStream: (stream) =>
    stream.sendEvent({ type: 'error', code: 'insufficient_quota', message: 'Stub', param: null }),
  contentFiltered: (stream) =>
    stream.sendStatus('incomplete', { incomplete_details: { reason: 'content_filter' } }),
  outputTruncated: (stream) =>
    stream.sendStatus('incomplete', { incomplete_details: { reason: 'max_output_tokens' } }),
  refusal: (stream) =>
    stream.sendCompletedOutput([createMessageItem({ type: 'refusal', refusal: 'Stub refusal' })]),
  searchFailed: (stream, items) =>
    stream.sendCompletedOutput([createSearchItem([], 'failed'), ...removeSearches(items)]),
  searchSkipped: (stream, items) => stream.sendCompletedOutput(removeSearches(items)),
  proseAnswer: (stream) =>
    stream.sendCompletedOutput([createSearchItem([]), createTextItem('It is all true.')]),
  malformedEvent: (stream) => stream.httpResponse.write('data: {"type":\n\n'),
  completionMissing: (stream, items) => stream.sendItems(items),
  connectionLost: (stream) => stream.httpResponse.socket?.end(),
} satisfies Record<string, Failure>

export type FailureName = keyof typeof FAILURES
