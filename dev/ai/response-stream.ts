import type { ServerResponse } from 'node:http'
import type {
  Response,
  ResponseOutputItem,
  ResponseStreamEvent,
} from 'openai/resources/responses/responses'

type UnnumberedEvent<Event = ResponseStreamEvent> = Event extends unknown
  ? Omit<Event, 'sequence_number'>
  : never

/** `output` stays empty in every event, as it can with a ChatGPT plan. */
const BASE_RESPONSE: Response = {
  id: 'resp_stub',
  object: 'response',
  created_at: 0,
  model: 'stub',
  output: [],
  output_text: '',
  error: null,
  incomplete_details: null,
  instructions: null,
  metadata: null,
  parallel_tool_calls: true,
  temperature: null,
  tool_choice: 'required',
  tools: [{ type: 'web_search' }],
  top_p: null,
}

/** Writes one streamed response as server-sent events. */
export class ResponseStream {
  private sequenceNumber = 0

  constructor(readonly httpResponse: ServerResponse) {
    httpResponse.writeHead(200, { 'Content-Type': 'text/event-stream' })
    const response: Response = { ...BASE_RESPONSE, status: 'in_progress' }
    this.sendEvent({ type: 'response.created', response })
  }

  sendEvent(event: UnnumberedEvent): void {
    const data = JSON.stringify({ ...event, sequence_number: this.sequenceNumber++ })
    this.httpResponse.write(`event: ${event.type}\ndata: ${data}\n\n`)
  }

  sendItems(items: ResponseOutputItem[]): void {
    for (const [index, item] of items.entries()) {
      this.sendEvent({ type: 'response.output_item.done', output_index: index, item })
    }
  }

  sendStatus(status: 'completed' | 'failed' | 'incomplete', details: Partial<Response> = {}): void {
    const response = { ...BASE_RESPONSE, ...details, status }
    this.sendEvent({ type: `response.${status}`, response })
  }

  sendCompletedOutput(items: ResponseOutputItem[]): void {
    this.sendItems(items)
    this.sendStatus('completed')
  }
}
