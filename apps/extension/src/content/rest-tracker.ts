import { containsPoint, type Point, type Rect } from './geometry'

export const REST_DELAY_MS = 300
/** The lookup runs in this last part of the delay, so a large page does not delay the alert. */
const LOOKUP_LEAD_MS = 50
/** How often a rest checks that the page has not moved or removed its sentence. */
export const VERIFY_INTERVAL_MS = 200

interface RestTrackerOptions<Sentence> {
  findSentence: (point: Point) => Promise<Sentence | null>
  measureSentence: (sentence: Sentence) => Rect[]
  onRest: (sentence: Sentence, point: Point) => void
  /** The cursor came to rest where there is no sentence. */
  onMiss: (point: Point) => void
  onLeave: () => void
  /** Follows `onLeave` if the sentence moved or disappeared from under the cursor. */
  onSentenceMove: () => void
}

/** Turns cursor events into rests. While the cursor moves, it only compares cached rectangles. */
export class RestTracker<Sentence> {
  private point: Point | null = null
  private rest: { sentence: Sentence; rects: Rect[] } | null = null
  private restTimer: ReturnType<typeof setTimeout> | undefined
  private verifyTimer: ReturnType<typeof setInterval> | undefined

  constructor(private readonly options: RestTrackerOptions<Sentence>) {}

  /** The sentence that the cursor rests on. */
  getSentence(): Sentence | null {
    return this.rest?.sentence ?? null
  }

  handleMove(point: Point): void {
    this.point = point
    if (this.rest && !containsPoint(this.rest.rects, point)) this.endRest()
    this.restartRestTimer(point)
  }

  /** Postpones a rest, but starts none: the page may be scrolling itself. */
  handleScroll(): void {
    this.verifyRest()
    if (this.restTimer !== undefined && this.point) this.restartRestTimer(this.point)
  }

  handleInterrupt(): void {
    this.point = null
    this.stopRestTimer()
    this.endRest()
  }

  /** Ends the current rest, and starts another at the same point. */
  repeatRest(): void {
    this.endRest()
    if (this.point) this.restartRestTimer(this.point)
  }

  endRest(): void {
    if (!this.rest) return
    this.rest = null
    clearInterval(this.verifyTimer)
    this.options.onLeave()
  }

  private restartRestTimer(point: Point): void {
    this.stopRestTimer()
    this.restTimer = setTimeout(() => this.startLookup(point), REST_DELAY_MS - LOOKUP_LEAD_MS)
  }

  private stopRestTimer(): void {
    clearTimeout(this.restTimer)
    this.restTimer = undefined
  }

  private startLookup(point: Point): void {
    this.stopRestTimer()
    this.verifyRest()
    if (this.rest) return

    // The timer is set first, because most of the lookup is synchronous.
    this.restTimer = setTimeout(() => void this.startRest(point, lookup), LOOKUP_LEAD_MS)
    const lookup = this.options.findSentence(point)
  }

  private async startRest(point: Point, lookup: Promise<Sentence | null>): Promise<void> {
    this.stopRestTimer()
    const sentence = await lookup
    if (this.point !== point) return
    const rects = sentence ? this.options.measureSentence(sentence) : []
    if (!sentence || !containsPoint(rects, point)) return this.options.onMiss(point)

    this.rest = { sentence, rects }
    this.verifyTimer = setInterval(() => {
      if (this.restTimer === undefined) void this.refreshRest()
    }, VERIFY_INTERVAL_MS)
    this.options.onRest(sentence, point)
  }

  /** If the page has rendered the same text into new nodes, a lookup binds the sentence to them. */
  private async refreshRest(): Promise<void> {
    if (this.rest && this.point && this.options.measureSentence(this.rest.sentence).length === 0) {
      await this.options.findSentence(this.point)
    }
    this.verifyRest()
  }

  private verifyRest(): void {
    if (!this.rest || !this.point) return
    this.rest.rects = this.options.measureSentence(this.rest.sentence)
    if (containsPoint(this.rest.rects, this.point)) return
    this.endRest()
    this.options.onSentenceMove()
  }
}
