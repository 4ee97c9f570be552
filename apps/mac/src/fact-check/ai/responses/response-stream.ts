import { APIError } from 'openai'
import type { ResponseOutputItem, ResponseStreamEvent } from 'openai/resources/responses/responses'
import { CheckError } from '../check-error'

/** Wraps an error event, which the SDK yields, in the class that it throws for an HTTP error. */
function createStreamError(details: object | null): APIError {
  return new APIError(undefined, details ?? undefined, undefined, undefined)
}

/**
 * Resolves the output items of a completed response. They are collected as they arrive, because a
 * ChatGPT plan's `response.completed` event can have an empty `output`.
 */
export async function readOutputItems(
  stream: AsyncIterable<ResponseStreamEvent>,
): Promise<ResponseOutputItem[]> {
  const items: ResponseOutputItem[] = []
  for await (const event of stream) {
    switch (event.type) {
      case 'response.output_item.done':
        items.push(event.item)
        break
      case 'response.completed':
        return items
      case 'response.incomplete': {
        const isFiltered = event.response.incomplete_details?.reason === 'content_filter'
        throw new CheckError(isFiltered ? 'refused' : 'invalidResponse')
      }
      case 'response.failed':
        throw createStreamError(event.response.error)
      case 'error':
        throw createStreamError(event)
      default:
      // Progress and delta events repeat what the finished items hold.
    }
  }
  throw new CheckError('invalidResponse')
}
