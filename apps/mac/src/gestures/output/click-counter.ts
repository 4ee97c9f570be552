import type { InputAction, MouseButton } from '../input-action'
import { addVectors, getLength, ZERO_VECTOR } from '../vector'

const MAX_CURSOR_OFFSET_POINTS = 5

/** Counts double and triple clicks, which macOS leaves to the sender of the events. */
export class ClickCounter {
  private lastClick: { button: MouseButton; timeMs: number; count: number } | null = null
  /** Cursor motion since `lastClick`, in Mac points. */
  private cursorOffset = ZERO_VECTOR

  /** Records a press and returns its click count. */
  countClick(button: MouseButton, timeMs: number, intervalMs: number): number {
    const { lastClick } = this
    const isRepeat =
      lastClick?.button === button &&
      timeMs - lastClick.timeMs <= intervalMs &&
      getLength(this.cursorOffset) <= MAX_CURSOR_OFFSET_POINTS
    const count = isRepeat ? lastClick.count + 1 : 1
    this.lastClick = { button, timeMs, count }
    this.cursorOffset = ZERO_VECTOR
    return count
  }

  /** Tracks the cursor. A scroll, zoom or system command changes what is under it. */
  observeAction(action: InputAction): void {
    if (action.type === 'move') {
      this.cursorOffset = addVectors(this.cursorOffset, { x: action.dx, y: action.dy })
    } else if (action.type !== 'button') {
      this.resetCount()
    }
  }

  resetCount(): void {
    this.lastClick = null
  }
}
