import type { RecognizerOptions } from '../types'
import { ClickCounter } from './click-counter'
import { Magnifier } from './magnifier'
import { Momentum } from './momentum'
import { MouseButtons } from './mouse-buttons'
import { Pointer } from './pointer'
import { Scroller } from './scroller'
import { TapActions } from './tap-actions'

/** Owns every pressed button, open phase and timer, so that `cancelActions` can end them all. */
export class GestureOutput {
  readonly options: RecognizerOptions
  readonly pointer: Pointer
  readonly buttons: MouseButtons
  readonly tapActions: TapActions
  readonly scroller: Scroller
  readonly momentum: Momentum
  readonly magnifier: Magnifier

  constructor(options: RecognizerOptions) {
    const clickCounter = new ClickCounter()
    this.options = {
      ...options,
      onAction: (action) => {
        clickCounter.observeAction(action)
        options.onAction(action)
      },
    }
    this.pointer = new Pointer(this.options)
    this.buttons = new MouseButtons(this.options, clickCounter)
    this.tapActions = new TapActions(this.options, this.buttons)
    this.scroller = new Scroller(this.options)
    this.momentum = new Momentum(this.options)
    this.magnifier = new Magnifier(this.options)
  }

  cancelActions(): void {
    this.tapActions.discardPendingTap()
    this.buttons.releaseAllButtons()
    this.scroller.endScroll('cancelled')
    this.momentum.stopMomentum()
    this.magnifier.endPinch('cancelled')
  }
}
