export interface RawTouch {
  /** A small integer that is reused as soon as the finger lifts. React Native types it as text. */
  identifier: number | string
  /** Points from the root view's top-left corner, where the touch surface must start. */
  pageX: number
  pageY: number
}

/** The fields of a responder event's `nativeEvent` that the trackpad reads. */
export interface RawTouchEvent {
  /** The OS event time, in monotonic milliseconds. */
  timestamp: number
  /** Every finger that is down. */
  touches: readonly RawTouch[]
  changedTouches: readonly RawTouch[]
}

export function getTouchId(touch: RawTouch): number {
  return Number(touch.identifier)
}
