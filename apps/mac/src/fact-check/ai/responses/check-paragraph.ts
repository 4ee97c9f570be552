import { zodTextFormat } from 'openai/helpers/zod'
import type { ResponseCreateParamsStreaming } from 'openai/resources/responses/responses'
import type { ModelAccess, PageText, SentenceVerdicts } from '../types'
import { callProvider } from './call-provider'
import { answerSchema, formatPageText, INSTRUCTIONS } from './prompt'
import { readOutputItems } from './response-stream'
import { extractVerdicts } from './verdicts'

/** One search takes up to 50 s, and a paragraph can need several. */
const CHECK_TIMEOUT_MS = 120_000

/** A ChatGPT plan rejects system messages, a string `input`, `temperature` and token limits. */
function createRequestBody(model: string, pageText: PageText): ResponseCreateParamsStreaming {
  return {
    model,
    instructions: INSTRUCTIONS,
    input: [{ role: 'user', content: formatPageText(pageText) }],
    tools: [{ type: 'web_search' }],
    // With 'auto', a model can answer from memory, and that verdict has no source to show.
    tool_choice: 'required',
    include: ['web_search_call.action.sources'],
    text: { format: zodTextFormat(answerSchema, 'fact_check') },
    store: false,
    stream: true,
  }
}

/** Sends one request for the whole paragraph. Rejects only with a CheckError. */
export function checkParagraph(
  access: ModelAccess,
  pageText: PageText,
  signal: AbortSignal,
): Promise<SentenceVerdicts> {
  return callProvider({ access, signal, timeoutMs: CHECK_TIMEOUT_MS }, async (client, options) => {
    const stream = await client.responses.create(createRequestBody(access.model, pageText), options)
    return extractVerdicts(await readOutputItems(stream), pageText.sentences.length)
  })
}
