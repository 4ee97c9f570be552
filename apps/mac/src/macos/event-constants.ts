// docs/macos-events.md gives the source of each value, and says which are undocumented by Apple.

/** Where an event enters the system: with the hardware's events, or in the login session. */
export const TAP = { hid: 0, session: 1 } as const

export const EVENT_TYPE = {
  leftMouseDown: 1,
  leftMouseUp: 2,
  rightMouseDown: 3,
  rightMouseUp: 4,
  mouseMoved: 5,
  leftMouseDragged: 6,
  rightMouseDragged: 7,
  otherMouseDown: 25,
  gesture: 29,
} as const

export const GESTURE_SUBTYPE = { scroll: 6, magnify: 8, pageSwipe: 16, smartZoom: 22 } as const

export const FIELD = {
  eventNumber: 0,
  clickCount: 1,
  mouseDeltaX: 4,
  mouseDeltaY: 5,
  scrollLinesY: 11,
  scrollLinesX: 12,
  scrollIsContinuous: 88,
  scrollFixedPointLinesY: 93,
  scrollFixedPointLinesX: 94,
  scrollPixelsY: 96,
  scrollPixelsX: 97,
  scrollPhase: 99,
  gestureSubtype: 110,
  magnification: 113,
  swipeDirection: 115,
  gestureScrollX: 116,
  gestureScrollY: 119,
  momentumPhase: 123,
  gesturePhase: 132,
  scrollIsInverted: 137,
} as const

/** The values of `FIELD.scrollPhase` and `FIELD.gesturePhase`. */
export const PHASE = {
  none: 0,
  began: 1,
  changed: 2,
  ended: 4,
  cancelled: 8,
  mayBegin: 128,
} as const

/** The values of `FIELD.momentumPhase`. */
export const MOMENTUM_PHASE = { none: 0, began: 1, changed: 2, ended: 3, cancelled: 3 } as const

/** The event source state of the physical keyboard and mouse. */
export const HID_SYSTEM_STATE = 1
