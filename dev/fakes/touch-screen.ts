import type { RawTouch, RawTouchEvent } from '../../apps/mobile/src/services/touch/raw-touch'
import type { TouchSender } from '../../apps/mobile/src/services/touch/touch-sender'

/** Feeds a TouchSender the responder events of synthetic fingers. Positions are in points. */
export class FakeTouchScreen {
  private readonly touches = new Map<number, RawTouch>()

  constructor(
    private readonly touchSender: TouchSender,
    /** The OS clock that stamps each event, in milliseconds. */
    private readonly getTimestamp: () => number = () => performance.now(),
  ) {}

  landFinger(id: number, x: number, y: number): void {
    this.touchSender.handleStart(this.createEvent([this.setTouch(id, x, y)]))
  }

  moveFinger(id: number, x: number, y: number): void {
    this.touchSender.handleMove(this.createEvent([this.setTouch(id, x, y)]))
  }

  /** The TouchSender sends `ended` in a microtask, or before the next event. */
  liftFinger(id: number): void {
    const touch = this.touches.get(id)
    if (!touch) throw new Error(`no finger with id ${id} is down`)
    this.touches.delete(id)
    this.touchSender.handleEnd(this.createEvent([touch]))
  }

  /** Cancels every finger as React Native reports it: an end event, then the termination. */
  cancelFingers(): void {
    const changedTouches = [...this.touches.values()]
    this.touches.clear()
    this.touchSender.handleEnd(this.createEvent(changedTouches))
    this.touchSender.cancelTouches()
  }

  private setTouch(id: number, x: number, y: number): RawTouch {
    const touch = { identifier: id, pageX: x, pageY: y }
    this.touches.set(id, touch)
    return touch
  }

  private createEvent(changedTouches: RawTouch[]): RawTouchEvent {
    return { timestamp: this.getTimestamp(), touches: [...this.touches.values()], changedTouches }
  }
}
