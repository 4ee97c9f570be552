import { createHash, createHmac, randomBytes } from 'node:crypto'
import type { Paragraph, RestMessage } from '@tellpad/shared/fact-check'
import type { SentenceVerdicts } from '../ai/types'
import type { FactCheckOptions } from '../types'
import type { RequestGate } from './request-gate'
import { RequestScheduler } from './request-scheduler'
import type { CheckerClient, CheckJob, CheckOutcome } from './types'

/** The sentence on which the cursor rests. The Mac has one cursor, however many browsers connect. */
interface Rest {
  job: CheckJob
  sentenceIndex: number
  isAnswered: boolean
}

function createJob(
  client: CheckerClient,
  title: string,
  { id, sentences }: Paragraph,
  isHovered: boolean,
): CheckJob {
  const cacheKey = createHash('sha256').update(JSON.stringify(sentences)).digest('base64')
  return { client, paragraphId: id, cacheKey, pageText: { title, sentences }, isHovered }
}

/** Turns cursor rests into check jobs, and their outcomes into extension and phone messages. */
export class Checker {
  private readonly scheduler: RequestScheduler
  /** Without this key, a claim id cannot be matched against a guessed text. */
  private readonly claimIdKey = randomBytes(32)
  private rest: Rest | null = null

  constructor(
    gate: RequestGate,
    private readonly phoneServer: FactCheckOptions['phoneServer'],
  ) {
    this.scheduler = new RequestScheduler(gate, (job, outcome) => this.sendOutcome(job, outcome))
  }

  handleRest(client: CheckerClient, message: RestMessage): void {
    const { title, paragraph, sentenceIndex, nextParagraphs } = message
    const hoveredJob = createJob(client, title, paragraph, true)
    const lookAheadJobs = nextParagraphs.map((next) => createJob(client, title, next, false))
    this.rest = { job: hoveredJob, sentenceIndex, isAnswered: false }
    this.scheduler.replaceQueue([hoveredJob, ...lookAheadJobs])
  }

  handleLeave(client: CheckerClient): void {
    if (this.rest?.job.client === client) this.endRest()
  }

  /** Requests in flight continue, since they are paid for and the cursor may return. */
  endRest(): void {
    this.rest = null
    this.scheduler.replaceQueue([])
  }

  /** Queues only the hovered paragraph, and only if its rest has no answer yet. */
  requeueRest(): void {
    this.scheduler.replaceQueue(this.rest && !this.rest.isAnswered ? [this.rest.job] : [])
  }

  /** Aborts every request and clears the cache. */
  reset(): void {
    this.scheduler.reset()
  }

  private sendOutcome(job: CheckJob, outcome: CheckOutcome): void {
    const { client, paragraphId } = job
    if (this.rest?.job.cacheKey === job.cacheKey && !this.rest.isAnswered) {
      this.rest.isAnswered = true
      if (outcome.status === 'checked') this.broadcastVerdict(this.rest, outcome.verdicts)
    }
    if (outcome.status === 'checked') {
      client.sendMessage({ t: 'result', paragraphId, verdicts: outcome.verdicts })
    } else if (outcome.status === 'failed' && job.isHovered) {
      client.sendMessage({ t: 'checkError', paragraphId, code: outcome.code })
    }
  }

  private broadcastVerdict({ job, sentenceIndex }: Rest, verdicts: SentenceVerdicts): void {
    const verdict = verdicts[sentenceIndex]
    if (!verdict) return
    const claimId = createHmac('sha256', this.claimIdKey)
      .update(`${job.cacheKey}:${sentenceIndex}`)
      .digest('base64url')
    this.phoneServer.broadcastMessage({ t: 'verdict', level: verdict.level, claimId })
  }
}
