import type { Phase } from '../gestures/input-action'
import { FIELD, GESTURE_SUBTYPE, PHASE, TAP } from './event-constants'
import type { EventPoster } from './event-poster'

const SWIPE_DIRECTIONS = { pageBack: 4, pageForward: 8 }

/** Every increment goes in a `changed` event, because Chromium ignores the one in `began`. */
export function postMagnify(poster: EventPoster, delta: number, phase: Phase): void {
  function postPhase(eventPhase: Phase, magnification: number): void {
    poster.postGestureEvent(
      TAP.hid,
      GESTURE_SUBTYPE.magnify,
      [[FIELD.gesturePhase, PHASE[eventPhase]]],
      [[FIELD.magnification, magnification]],
    )
  }

  if (phase === 'began') postPhase(phase, 0)
  if (delta !== 0) postPhase('changed', delta)
  if (phase === 'ended' || phase === 'cancelled') postPhase(phase, 0)
}

export function postPageSwipe(poster: EventPoster, command: keyof typeof SWIPE_DIRECTIONS): void {
  poster.postGestureEvent(TAP.hid, GESTURE_SUBTYPE.pageSwipe, [
    [FIELD.gesturePhase, PHASE.began],
    [FIELD.swipeDirection, SWIPE_DIRECTIONS[command]],
  ])
  poster.postGestureEvent(TAP.hid, GESTURE_SUBTYPE.pageSwipe, [[FIELD.gesturePhase, PHASE.ended]])
}

export function postSmartZoom(poster: EventPoster): void {
  poster.postGestureEvent(TAP.hid, GESTURE_SUBTYPE.smartZoom)
}
