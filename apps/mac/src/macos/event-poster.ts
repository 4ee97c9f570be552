import type { CoreFoundation, Pointer } from './core-foundation'
import type { CoreGraphics, Point } from './core-graphics'
import { EVENT_TYPE, FIELD, HID_SYSTEM_STATE, TAP } from './event-constants'

const PIXEL_SCROLL_UNIT = 0
const SCROLL_AXIS_COUNT = 2

/** Fields are set in order. */
export type FieldValues = [field: number, value: number][]

/** Creates, posts and releases events. Each carries the modifier keys that the user is holding. */
export class EventPoster {
  constructor(
    private readonly coreGraphics: CoreGraphics,
    private readonly coreFoundation: CoreFoundation,
  ) {}

  postMouseEvent(type: number, location: Point, button: number, integers: FieldValues): void {
    const event = this.coreGraphics.createMouseEvent(null, type, location, button)
    this.postAndRelease(TAP.hid, event, integers)
  }

  postScrollEvent({ x, y }: Point, integers: FieldValues): void {
    const { coreGraphics } = this
    const event = coreGraphics.createScrollEvent(
      null,
      PIXEL_SCROLL_UNIT,
      SCROLL_AXIS_COUNT,
      y,
      x,
      0,
    )
    this.postAndRelease(TAP.session, event, integers)
  }

  postGestureEvent(
    tap: number,
    subtype: number,
    integers: FieldValues = [],
    doubles: FieldValues = [],
  ): void {
    const event = this.coreGraphics.createEvent(null)
    this.coreGraphics.setType(event, EVENT_TYPE.gesture)
    this.coreGraphics.setIntegerField(event, FIELD.gestureSubtype, subtype)
    for (const [field, value] of doubles) this.coreGraphics.setDoubleField(event, field, value)
    this.postAndRelease(tap, event, integers)
  }

  /** Only the key-down carries `flags`. On the key-up they would stay set for later events. */
  postKeyPress(keyCode: number, flags: number): void {
    const keyDown = this.coreGraphics.createKeyboardEvent(null, keyCode, true)
    this.postAndRelease(TAP.session, keyDown, [], flags)
    const keyUp = this.coreGraphics.createKeyboardEvent(null, keyCode, false)
    this.postAndRelease(TAP.session, keyUp, [])
  }

  private postAndRelease(
    tap: number,
    event: Pointer,
    integers: FieldValues,
    flags = this.coreGraphics.getFlags(HID_SYSTEM_STATE),
  ): void {
    this.coreFoundation.withObject(event, () => {
      for (const [field, value] of integers) this.coreGraphics.setIntegerField(event, field, value)
      this.coreGraphics.setFlags(event, flags)
      this.coreGraphics.postEvent(tap, event)
    })
  }
}
