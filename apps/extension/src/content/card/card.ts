import { checkErrorExplanations, type CheckErrorCode } from '@tellpad/shared/fact-check'
import { containsPoint, getBoundingRect, inflateRect, type Point, type Rect } from '../geometry'
import type { PageSentence } from '../page-sentence'
import type { FlatTree } from '../text/flat-tree'
import { CARD_GAP_PX, getCardLayout } from './card-layout'
import { showOverlay } from './overlay'
import { createErrorCard, createVerdictCard } from './views'

interface Anchor {
  sentence: PageSentence
  cursor: Point
  /** The last known ones: `sentence` has none just after the page has replaced its nodes. */
  rects: Rect[]
}

interface OpenCard {
  view: HTMLElement
  /** Identifies the content: an error code, or a serialized verdict. */
  contentKey: string
  removeOverlay: () => void
}

/** The card of the latest rest. It outlives that rest, so that the cursor can reach its links. */
export class Card {
  /** Null once the user has dismissed the card of this rest. */
  private anchor: Anchor | null = null
  private openCard: OpenCard | null = null
  private readonly dismissedContentKeys = new Set<string>()

  constructor(private readonly tree: FlatTree) {}

  isOpen(): boolean {
    return this.openCard !== null
  }

  setAnchor(sentence: PageSentence, cursor: Point): void {
    if (sentence !== this.anchor?.sentence) this.close()
    this.anchor = { sentence, cursor, rects: sentence.measureRects() }
  }

  /** Closes the card if the sentence has no verdict that calls for one. */
  showVerdict(): void {
    const sentence = this.anchor?.sentence
    if (!sentence?.alertVerdict) return this.close()
    const view = createVerdictCard(sentence.text, sentence.alertVerdict, () => this.dismiss())
    this.open(view, JSON.stringify(sentence.alertVerdict))
  }

  showError(code: CheckErrorCode): void {
    const view = createErrorCard(checkErrorExplanations[code], () => this.dismiss())
    this.open(view, code)
  }

  isErrorDismissed(code: CheckErrorCode): boolean {
    return this.dismissedContentKeys.has(code)
  }

  isAtPoint(point: Point): boolean {
    return containsPoint(this.measureRects(), point)
  }

  /** A cursor that pauses between the sentence and the card is still on its way to a link. */
  closeUnlessNear(point: Point): void {
    if (!this.openCard || !this.anchor) return
    const area = getBoundingRect([...this.measureRects(), ...this.anchor.sentence.measureRects()])
    if (!containsPoint([area], point)) this.close()
  }

  updatePosition(): void {
    if (!this.openCard || !this.anchor || !window.visualViewport) return
    const { view } = this.openCard
    const rects = this.anchor.sentence.measureRects()
    if (rects.length > 0) this.anchor.rects = rects
    const { offsetLeft, offsetTop, width, height } = window.visualViewport
    Object.assign(view.style, { width: '', height: '' })
    const layout = getCardLayout(
      getBoundingRect(this.anchor.rects),
      this.anchor.cursor,
      view.getBoundingClientRect(),
      new DOMRect(offsetLeft, offsetTop, width, height),
    )
    view.style.left = `${layout.x}px`
    view.style.top = `${layout.y}px`
    view.style.width = `${layout.width}px`
    view.style.height = `${layout.height}px`
  }

  close(): void {
    this.openCard?.removeOverlay()
    this.openCard = null
  }

  /** Closes the card at the user's request. It stays closed until the next rest. */
  dismiss(): void {
    if (!this.openCard) return
    this.dismissedContentKeys.add(this.openCard.contentKey)
    this.anchor = null
    this.close()
  }

  /** The open card, with the gap around it. */
  private measureRects(): Rect[] {
    const rect = this.openCard?.view.getBoundingClientRect()
    return rect ? [inflateRect(rect, CARD_GAP_PX, CARD_GAP_PX)] : []
  }

  private open(view: HTMLElement, contentKey: string): void {
    if (!this.anchor || this.openCard?.contentKey === contentKey) return
    this.close()
    const removeOverlay = showOverlay(view, this.anchor.sentence, this.tree)
    this.openCard = { view, contentKey, removeOverlay }
    this.updatePosition()
  }
}
