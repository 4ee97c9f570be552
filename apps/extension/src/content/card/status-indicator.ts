import { checkErrorExplanations, type CheckErrorCode } from '@tellpad/shared/fact-check'
import type { PageSentence } from '../page-sentence'
import type { FlatTree } from '../text/flat-tree'
import { addUnderline } from '../underlines'
import { showOverlay } from './overlay'
import { createCheckingIndicator, createErrorIndicator } from './views'

/** A cached result arrives sooner than this, so nothing flashes for it. */
const CHECKING_DELAY_MS = 400

/** A label in a corner of the viewport, where it does not cover the text that is being read. */
export class StatusIndicator {
  private delayTimer: ReturnType<typeof setTimeout> | undefined
  private cleanups: (() => void)[] = []

  constructor(private readonly tree: FlatTree) {}

  showChecking(sentence: PageSentence): void {
    this.hide()
    this.delayTimer = setTimeout(() => {
      this.cleanups = [
        showOverlay(createCheckingIndicator(), sentence, this.tree),
        addUnderline('checking', sentence.createRanges()),
      ]
    }, CHECKING_DELAY_MS)
  }

  showError(sentence: PageSentence, code: CheckErrorCode): void {
    this.hide()
    const view = createErrorIndicator(checkErrorExplanations[code])
    this.cleanups = [showOverlay(view, sentence, this.tree)]
  }

  hide(): void {
    clearTimeout(this.delayTimer)
    this.cleanups.forEach((cleanup) => cleanup())
    this.cleanups = []
  }
}
