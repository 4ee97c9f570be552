import type { Finger } from './finger'

export interface UpEvent {
  type: 'up'
  finger: Finger
  /** The lift happened too long ago to tap, press or start momentum. It still releases. */
  isStale: boolean
}

export type FingerEvent =
  | { type: 'down'; finger: Finger }
  /** A fresh message updated the time and positions. Timeouts are checked on this event. */
  | { type: 'update' }
  | UpEvent
