import type { Verdict } from '@tellpad/shared/fact-check'
import type { TextSpan } from '../messages'
import type { Rect } from './geometry'
import type { TextPiece } from './text/text-pieces'
import { createSpanRanges, getLineRects } from './text/text-ranges'
import { addUnderline } from './underlines'

/** A verdict that gets an underline and a card. */
export type AlertVerdict = Verdict & { level: 'false' | 'uncertain' }

/** A sentence at its position in the page. */
export class PageSentence {
  /** Null if the sentence is unchecked, is correct, or states no fact. */
  alertVerdict: AlertVerdict | null = null
  private removeUnderline: (() => void) | null = null

  constructor(
    private pieces: TextPiece[],
    private span: TextSpan,
  ) {}

  get text(): string {
    return this.span.text
  }

  /** Empty once the page has changed or removed the text. */
  createRanges(): Range[] {
    return createSpanRanges(this.pieces, this.span)
  }

  measureRects(): Rect[] {
    return this.createRanges().flatMap(getLineRects)
  }

  /** True if `other` has the same text, at the same position or after the page removed this one. */
  matches(other: PageSentence | undefined): boolean {
    if (this.text !== other?.text) return false
    const [range] = this.createRanges()
    if (!range) return true
    const [otherRange] = other.createRanges()
    return (
      range.startContainer === otherRange?.startContainer &&
      range.startOffset === otherRange.startOffset
    )
  }

  /** Moves this sentence, with its underline, to the nodes of `other`. */
  copyPosition(other: PageSentence): void {
    this.pieces = other.pieces
    this.span = other.span
    this.setVerdict(this.alertVerdict)
  }

  setVerdict(verdict: Verdict | null): void {
    this.removeUnderline?.()
    this.alertVerdict =
      verdict && verdict.level !== 'true' ? { ...verdict, level: verdict.level } : null
    this.removeUnderline =
      this.alertVerdict && addUnderline(this.alertVerdict.level, this.createRanges())
  }
}
