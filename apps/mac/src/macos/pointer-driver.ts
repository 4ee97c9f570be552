import type { MouseButton } from '../gestures/input-action'
import type { CoreGraphics } from './core-graphics'
import type { CursorTracker } from './cursor-tracker'
import { DeltaAccumulator, isZeroDelta } from './delta-accumulator'
import { EVENT_TYPE, FIELD, HID_SYSTEM_STATE } from './event-constants'
import type { EventPoster, FieldValues } from './event-poster'

const BUTTONS = {
  left: {
    number: 0,
    downType: EVENT_TYPE.leftMouseDown,
    dragType: EVENT_TYPE.leftMouseDragged,
    upType: EVENT_TYPE.leftMouseUp,
  },
  right: {
    number: 1,
    downType: EVENT_TYPE.rightMouseDown,
    dragType: EVENT_TYPE.rightMouseDragged,
    upType: EVENT_TYPE.rightMouseUp,
  },
}

const DOWN_TYPES = [EVENT_TYPE.leftMouseDown, EVENT_TYPE.rightMouseDown, EVENT_TYPE.otherMouseDown]

/** Posts moves, presses, drags and releases. */
export class PointerDriver {
  private readonly accumulator = new DeltaAccumulator()
  /** For each held button, the event number and click count that its drags and release repeat. */
  private readonly presses = new Map<MouseButton, FieldValues>()
  private eventNumber = 0

  constructor(
    private readonly coreGraphics: CoreGraphics,
    private readonly poster: EventPoster,
    private readonly cursor: CursorTracker,
  ) {}

  moveCursor(dx: number, dy: number): void {
    const delta = this.accumulator.addDelta(dx, dy)
    if (isZeroDelta(delta)) return

    const location = this.cursor.advanceLocation(delta)
    const deltaFields: FieldValues = [
      [FIELD.mouseDeltaX, delta.x],
      [FIELD.mouseDeltaY, delta.y],
    ]
    const [oldestPress] = this.presses
    if (oldestPress) {
      const [button, pressFields] = oldestPress
      const { dragType, number } = BUTTONS[button]
      this.poster.postMouseEvent(dragType, location, number, [...pressFields, ...deltaFields])
    } else {
      this.poster.postMouseEvent(EVENT_TYPE.mouseMoved, location, BUTTONS.left.number, deltaFields)
    }
  }

  /** Another phone's press of `button` ends first, so apps never see two downs in a row. */
  pressButton(button: MouseButton, clickCount: number): void {
    this.releaseButton(button)
    const pressFields: FieldValues = [
      [FIELD.eventNumber, this.advanceEventNumber()],
      [FIELD.clickCount, clickCount],
    ]
    this.presses.set(button, pressFields)
    const { downType, number } = BUTTONS[button]
    this.poster.postMouseEvent(downType, this.cursor.getLocation(), number, pressFields)
  }

  releaseButton(button: MouseButton): void {
    const pressFields = this.presses.get(button)
    if (!pressFields) return
    this.presses.delete(button)
    const { upType, number } = BUTTONS[button]
    this.poster.postMouseEvent(upType, this.cursor.getLocation(), number, pressFields)
  }

  /** macOS 27 raises and drags windows only for presses numbered in sequence with physical ones. */
  private advanceEventNumber(): number {
    const systemPressCount = DOWN_TYPES.reduce(
      (sum, type) => sum + this.coreGraphics.getEventCount(HID_SYSTEM_STATE, type),
      0,
    )
    this.eventNumber = Math.max(this.eventNumber, systemPressCount) + 1
    return this.eventNumber
  }
}
