import type { MouseButton } from '../input-action'
import type { RecognizerOptions } from '../types'
import type { ClickCounter } from './click-counter'

interface Press {
  clickCount: number
  /** A drag and several fingers in a button zone can hold one button. The last releases it. */
  holderCount: number
}

/** Keeps each button's down and up actions strictly alternating. */
export class MouseButtons {
  private readonly presses = new Map<MouseButton, Press>()

  constructor(
    private readonly options: RecognizerOptions,
    private readonly clickCounter: ClickCounter,
  ) {}

  /** Presses `button` with a click haptic. `timeMs` is when the finger landed. */
  pressButton(button: MouseButton, timeMs: number): void {
    if (!this.joinPress(button)) {
      const { doubleClickIntervalMs } = this.options.getSettings()
      this.startPress(button, this.clickCounter.countClick(button, timeMs, doubleClickIntervalMs))
    }
    this.options.onHaptic('click')
  }

  /** The click count is 1 even after a tap, because a double click would open the dragged item. */
  pressDragButton(): void {
    if (this.joinPress('left')) return
    this.clickCounter.resetCount()
    this.startPress('left', 1)
  }

  releaseButton(button: MouseButton): void {
    const press = this.presses.get(button)
    if (!press) return
    press.holderCount -= 1
    if (press.holderCount === 0) this.endPress(button, press)
  }

  clickButton(button: MouseButton, timeMs: number): void {
    this.pressButton(button, timeMs)
    this.releaseButton(button)
  }

  releaseAllButtons(): void {
    for (const [button, press] of this.presses) this.endPress(button, press)
    this.clickCounter.resetCount()
  }

  /** Returns false if `button` is up. */
  private joinPress(button: MouseButton): boolean {
    const press = this.presses.get(button)
    if (press) press.holderCount += 1
    return press !== undefined
  }

  private startPress(button: MouseButton, clickCount: number): void {
    this.presses.set(button, { clickCount, holderCount: 1 })
    this.options.onAction({ type: 'button', button, isDown: true, clickCount })
  }

  private endPress(button: MouseButton, { clickCount }: Press): void {
    this.presses.delete(button)
    this.options.onAction({ type: 'button', button, isDown: false, clickCount })
  }
}
