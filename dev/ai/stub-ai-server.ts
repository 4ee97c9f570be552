import type { ServerResponse } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'
import { parseJson } from '@tellpad/shared/protocol'
import type { ResponseOutputItem } from 'openai/resources/responses/responses'
import { z } from 'zod'
import type { PageText } from '../../apps/mac/src/fact-check/ai/types'
import { getSampleVerdict } from '../samples/article'
import { FAILURES, type Failure, type FailureName } from './failures'
import { sendJson, startHttpServer, type HttpRequest } from './http-server'
import { API_KEY_MODEL_LIST, CHATGPT_MODEL_LIST } from './model-lists'
import { createOutputItems } from './output-items'
import { ResponseStream } from './response-stream'
import { STUB_ACCESS_TOKEN_PREFIX } from './stub-credentials'

export interface StubAiOptions {
  /** The time from the start of a stream to its output. */
  delayMs: number
  /** If true, each stream starts and then waits for its check's `release`. */
  isHolding: boolean
  /** `invalidKey` fails every route. The others fail only checks. */
  failure: FailureName | null
  /** If true, each connection is cut before any response. */
  isOffline: boolean
  hasModelList: boolean
  /** The default gives the sample article's verdicts, and none for other text. */
  createOutput: (sentences: string[]) => ResponseOutputItem[]
}

interface RecordedCheck extends PageText {
  request: HttpRequest
  /** True once the response has ended or the client has aborted it. */
  isClosed: boolean
  /** Sends the output of a held or delayed stream. */
  release: () => void
}

export interface StubAiServer {
  /** For `endpoints.apiBaseUrl`, or for the base URL of an API key. */
  baseUrl: string
  /** Every HTTP request, in order of arrival. */
  requests: HttpRequest[]
  /** The requests that carried page text. */
  checks: RecordedCheck[]
  /** Applies to requests that arrive later. */
  setOptions: (changes: Partial<StubAiOptions>) => void
  close: () => Promise<void>
}

const DEFAULT_OPTIONS: StubAiOptions = {
  delayMs: 0,
  isHolding: false,
  failure: null,
  isOffline: false,
  hasModelList: true,
  createOutput: (sentences) => createOutputItems(sentences.map(getSampleVerdict)),
}

/** The rules of a ChatGPT plan, which are stricter than those of an API key. */
const requestBodySchema = z.object({
  model: z.string(),
  input: z.tuple([z.object({ role: z.literal('user'), content: z.string() })]),
  store: z.literal(false),
  stream: z.literal(true),
  max_output_tokens: z.never().optional(),
  max_tool_calls: z.never().optional(),
  metadata: z.never().optional(),
  temperature: z.never().optional(),
})

const pageTextSchema = z.object({
  title: z.string(),
  sentences: z.array(z.object({ text: z.string() }).transform(({ text }) => text)),
})

/** The page text is the line of JSON between the prompt's two delimiter lines. */
function parsePageText(requestBody: string): PageText | null {
  const prompt = parseJson(requestBody, requestBodySchema)?.input[0].content
  return parseJson(prompt?.split('\n')[1] ?? '', pageTextSchema)
}

function answerCheck(check: RecordedCheck, response: ServerResponse, options: StubAiOptions): void {
  const failure: Failure | null = options.failure && FAILURES[options.failure]
  if (failure && 'status' in failure) {
    return sendJson(response, failure.status, { error: failure.error })
  }
  const stream = new ResponseStream(response)
  const items = options.createOutput(check.sentences)
  check.release = () => {
    if (check.isClosed || response.writableEnded) return
    if (failure) failure(stream, items)
    else stream.sendCompletedOutput(items)
    response.end()
  }
  if (!options.isHolding) void sleep(options.delayMs, null, { ref: false }).then(check.release)
}

/** Serves the Responses API and its model list on loopback. */
export async function startStubAiServer(
  initialOptions: Partial<StubAiOptions> = {},
): Promise<StubAiServer> {
  const options = { ...DEFAULT_OPTIONS, ...initialOptions }
  const requests: HttpRequest[] = []
  const checks: RecordedCheck[] = []

  const { origin, close } = await startHttpServer((request, response) => {
    requests.push(request)
    const isResponsesRoute = request.route === 'POST /v1/responses'
    const pageText = isResponsesRoute ? parsePageText(request.body) : null
    if (options.isOffline) {
      response.destroy()
    } else if (pageText) {
      const check: RecordedCheck = { ...pageText, request, isClosed: false, release: () => {} }
      checks.push(check)
      response.once('close', () => (check.isClosed = true))
      answerCheck(check, response, options)
    } else if (options.failure === 'invalidKey') {
      sendJson(response, 401, { error: { code: 'invalid_api_key' } })
    } else if (isResponsesRoute) {
      sendJson(response, 400, { error: { type: 'invalid_request_error' } })
    } else if (request.route === 'GET /v1/models' && options.hasModelList) {
      const isChatGpt = request.headers.authorization?.includes(STUB_ACCESS_TOKEN_PREFIX)
      sendJson(response, 200, isChatGpt ? CHATGPT_MODEL_LIST : API_KEY_MODEL_LIST)
    } else {
      sendJson(response, 404, { error: { message: `Unknown route: ${request.route}` } })
    }
  })

  return {
    baseUrl: `${origin}/v1`,
    requests,
    checks,
    setOptions: (changes) => Object.assign(options, changes),
    close,
  }
}
