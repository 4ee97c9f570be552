import { LRUCache } from 'lru-cache'
import type { SentenceVerdicts } from '../ai/types'
import type { RequestGate } from './request-gate'
import type { CheckJob, CheckOutcome } from './types'

const MAX_CONCURRENT_REQUESTS = 3
const MAX_CACHED_PARAGRAPHS = 2_000
/** The app runs for weeks, and the evidence on a news story changes. */
const CACHE_TTL_MS = 24 * 60 * 60 * 1_000
const CACHE_OPTIONS = { max: MAX_CACHED_PARAGRAPHS, ttl: CACHE_TTL_MS }

interface ActiveRequest {
  controller: AbortController
  jobs: CheckJob[]
}

/** Answers each job from the cache, from a request in flight, or with a new request. */
export class RequestScheduler {
  private readonly verdictCache = new LRUCache<string, SentenceVerdicts>(CACHE_OPTIONS)
  /** Paragraphs with a billable failure. Look-ahead skips them, or every rest would pay again. */
  private readonly failedKeys = new LRUCache<string, true>(CACHE_OPTIONS)
  /** By cache key, oldest first. */
  private readonly activeRequests = new Map<string, ActiveRequest>()
  private queue: CheckJob[] = []

  constructor(
    private readonly gate: RequestGate,
    private readonly onOutcome: (job: CheckJob, outcome: CheckOutcome) => void,
  ) {}

  /** Drops the queued jobs and dispatches `jobs` in order. A cached job finishes synchronously. */
  replaceQueue(jobs: CheckJob[]): void {
    this.queue = []
    for (const job of jobs) this.dispatchJob(job)
  }

  /** Drops every job, request and cached result. */
  reset(): void {
    this.queue = []
    for (const cacheKey of this.activeRequests.keys()) this.abortRequest(cacheKey)
    this.verdictCache.clear()
    this.failedKeys.clear()
  }

  private dispatchJob(job: CheckJob): void {
    const verdicts = this.verdictCache.get(job.cacheKey)
    if (verdicts) return this.onOutcome(job, { status: 'checked', verdicts })

    const request = this.activeRequests.get(job.cacheKey)
    if (request) return this.joinRequest(request, job)

    const code = this.gate.getBlockingError()
    if (code) return this.onOutcome(job, { status: 'failed', code, isBillable: false })

    if (!job.isHovered && this.failedKeys.has(job.cacheKey)) return
    if (job.isHovered && !this.hasCapacity()) this.abortNewestLookAhead()
    if (this.hasCapacity()) void this.runRequest(job)
    else this.queue.push(job)
  }

  private hasCapacity(): boolean {
    return this.activeRequests.size < MAX_CONCURRENT_REQUESTS
  }

  private joinRequest({ jobs }: ActiveRequest, job: CheckJob): void {
    const duplicate = jobs.find(
      ({ client, paragraphId }) => client === job.client && paragraphId === job.paragraphId,
    )
    if (duplicate) duplicate.isHovered ||= job.isHovered
    else jobs.push(job)
  }

  /** The newest has made the least progress. A request that a `rest` awaits is never aborted. */
  private abortNewestLookAhead(): void {
    const lookAhead = [...this.activeRequests].findLast(([, { jobs }]) =>
      jobs.every((job) => !job.isHovered),
    )
    if (lookAhead) this.abortRequest(lookAhead[0])
  }

  private abortRequest(cacheKey: string): void {
    this.activeRequests.get(cacheKey)?.controller.abort()
    this.activeRequests.delete(cacheKey)
  }

  private async runRequest(firstJob: CheckJob): Promise<void> {
    const { cacheKey, pageText } = firstJob
    const request = { controller: new AbortController(), jobs: [firstJob] }
    this.activeRequests.set(cacheKey, request)
    const outcome = await this.gate.requestCheck(pageText, request.controller.signal)
    if (request.controller.signal.aborted) return

    this.activeRequests.delete(cacheKey)
    if (outcome.status === 'checked') this.verdictCache.set(cacheKey, outcome.verdicts)
    if (outcome.status === 'failed' && outcome.isBillable) this.failedKeys.set(cacheKey, true)
    for (const job of request.jobs) this.onOutcome(job, outcome)
    for (const job of this.queue.splice(0)) this.dispatchJob(job)
  }
}
