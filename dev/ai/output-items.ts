import type {
  ResponseFunctionWebSearch,
  ResponseOutputItem,
  ResponseOutputMessage,
  ResponseOutputText,
} from 'openai/resources/responses/responses'
import type { SentenceAnswer } from '../../apps/mac/src/fact-check/ai/responses/prompt'
import type { SentenceVerdicts } from '../../apps/mac/src/fact-check/ai/types'

export function createSearchItem(
  urls: string[],
  status: ResponseFunctionWebSearch['status'] = 'completed',
): ResponseFunctionWebSearch {
  const sources = urls.map((url) => ({ type: 'url' as const, url }))
  return { type: 'web_search_call', id: 'ws_stub', status, action: { type: 'search', sources } }
}

export function createMessageItem(
  part: ResponseOutputMessage['content'][number],
): ResponseOutputMessage {
  return {
    type: 'message',
    id: 'msg_stub',
    role: 'assistant',
    status: 'completed',
    content: [part],
  }
}

export function createTextItem(
  text: string,
  annotations: ResponseOutputText['annotations'] = [],
): ResponseOutputMessage {
  return createMessageItem({ type: 'output_text', text, annotations })
}

/** Returns the JSON with which a model gives `verdicts`. */
export function formatAnswer(verdicts: SentenceVerdicts): string {
  const sentences = verdicts.map((verdict, index): SentenceAnswer => ({
    index,
    verdict: verdict?.level ?? 'noClaim',
    correction: verdict?.correction ?? null,
    sources: verdict?.sources ?? [],
  }))
  return JSON.stringify({ sentences })
}

/** Returns the output of a model whose search finds every source of `verdicts`. */
export function createOutputItems(verdicts: SentenceVerdicts): ResponseOutputItem[] {
  const urls = verdicts.flatMap((verdict) => verdict?.sources ?? []).map(({ url }) => url)
  return [
    { ...createTextItem('Searching for sources.'), phase: 'commentary' },
    createSearchItem(urls),
    { ...createTextItem(formatAnswer(verdicts)), phase: 'final_answer' },
  ]
}
