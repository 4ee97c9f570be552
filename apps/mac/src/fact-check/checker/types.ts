import type { CheckerMessage, CheckErrorCode } from '@tellpad/shared/fact-check'
import type { PageText, SentenceVerdicts } from '../ai/types'

/** An approved extension. */
export interface CheckerClient {
  sendMessage(message: CheckerMessage): void
}

/** One client's interest in one paragraph. Jobs with equal `cacheKey` share a request. */
export interface CheckJob {
  client: CheckerClient
  paragraphId: string
  cacheKey: string
  pageText: PageText
  /** False for a look-ahead paragraph. */
  isHovered: boolean
}

export type CheckOutcome =
  | { status: 'checked'; verdicts: SentenceVerdicts }
  | { status: 'failed'; code: CheckErrorCode; isBillable: boolean }
  /** The request was aborted, or checks were paused before it was sent. */
  | { status: 'cancelled' }
