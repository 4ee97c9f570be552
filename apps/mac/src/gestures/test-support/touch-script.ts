import {
  DEFAULT_SURFACE_SIZE,
  TOUCH_RESEND_INTERVAL_MS,
  type TouchMessage,
  type TouchPoint,
  type TouchZone,
} from '@tellpad/shared/protocol'
import { GestureRecognizer } from '../gesture-recognizer'
import { DEFAULT_TRACKPAD_SETTINGS, type TrackpadSettings } from '../trackpad-settings'
import type { SurfaceSize } from '../types'
import { ActionLog } from './action-log'

export const LEFT_CLICK = ['left down 1', 'left up 1']
export const DOUBLE_CLICK = [...LEFT_CLICK, 'left down 2', 'left up 2']
export const RIGHT_CLICK = ['right down 1', 'right up 1']
export const SCROLL = ['scroll began', 'scroll ended']
export const MOMENTUM = ['momentum began', 'momentum ended']
export const PINCH = ['magnify began', 'magnify ended']

const FINGER_SPACING_PT = 60

interface ScriptedFinger {
  x: number
  y: number
  zone: TouchZone
}

interface Offset {
  dx?: number
  dy?: number
}

/**
 * Sends a recognizer the messages that a phone would. Distances are in phone points. It advances
 * Jest's fake timers along with `ts`.
 */
export class TouchScript {
  readonly log = new ActionLog()
  readonly settings: TrackpadSettings
  readonly recognizer: GestureRecognizer
  ts = 1_000_000
  frameMs = 8
  /** Sends messages to `handleStaleTouch`. */
  isStale = false
  /** Advances `ts` but not the timers, as when Wi-Fi delivers several messages at once. */
  isBurst = false
  /** Sends one message per finger, all with the same `ts`, instead of one per zone. */
  hasSeparateMessages = false

  private surfaceSize: SurfaceSize = DEFAULT_SURFACE_SIZE
  private readonly fingers = new Map<number, ScriptedFinger>()

  constructor(settings: Partial<TrackpadSettings> = {}) {
    this.settings = { ...DEFAULT_TRACKPAD_SETTINGS, ...settings }
    this.recognizer = new GestureRecognizer({
      getSettings: () => ({ ...this.settings }),
      onAction: (action) => this.log.actions.push(action),
      onHaptic: (kind) => this.log.haptics.push(kind),
    })
  }

  setSurfaceSize(size: SurfaceSize) {
    this.surfaceSize = size
    this.recognizer.setSurfaceSize(size)
  }

  /** By default, fingers land in a row across the pad, in the order of their ids. */
  landFinger(id: number, finger: Partial<ScriptedFinger> = {}) {
    this.fingers.set(id, { x: 100 + id * FINGER_SPACING_PT, y: 400, zone: 'pad', ...finger })
    this.sendFingers([id], 'began')
  }

  landFingers(ids: number[], { intervalMs = 0 } = {}) {
    ids.forEach((id, index) => {
      if (index > 0) this.advanceTime(intervalMs)
      this.landFinger(id)
    })
  }

  liftFingers(ids: number[]) {
    this.sendFingers(ids, 'ended')
    for (const id of ids) this.fingers.delete(id)
  }

  moveFingers(ids: number[], offset: Offset, durationMs = 200) {
    this.moveEachFinger(Object.fromEntries(ids.map((id) => [id, offset])), durationMs)
  }

  moveEachFinger(offsetsById: Record<number, Offset>, durationMs = 200) {
    const ids = Object.keys(offsetsById).map(Number)
    const frameCount = Math.round(durationMs / this.frameMs)
    for (let frame = 0; frame < frameCount; frame++) {
      this.advanceClocks(this.frameMs)
      for (const id of ids) {
        const finger = this.fingers.get(id)!
        finger.x += (offsetsById[id].dx ?? 0) / frameCount
        finger.y += (offsetsById[id].dy ?? 0) / frameCount
      }
      this.sendFingers(ids, 'moved')
    }
  }

  /** Fingers that are down stay still, and are resent. */
  advanceTime(durationMs: number) {
    const resendCount = Math.floor(durationMs / TOUCH_RESEND_INTERVAL_MS)
    for (let index = 0; index < resendCount; index++) {
      this.advanceClocks(TOUCH_RESEND_INTERVAL_MS)
      this.sendFingers([...this.fingers.keys()], 'moved')
    }
    this.advanceClocks(durationMs % TOUCH_RESEND_INTERVAL_MS)
  }

  tapFingers(ids: number[], { zone = 'pad' as TouchZone, durationMs = 60 } = {}) {
    for (const id of ids) this.landFinger(id, { zone })
    this.advanceTime(durationMs)
    this.liftFingers(ids)
  }

  /** Lands, moves, stops and lifts. */
  slideFingers(ids: number[], offset: Offset, durationMs = 200) {
    this.landFingers(ids)
    this.moveFingers(ids, offset, durationMs)
    this.advanceTime(100)
    this.liftFingers(ids)
  }

  /** Lands, moves and lifts without stopping. */
  flickFingers(ids: number[], offset: Offset) {
    this.landFingers(ids)
    this.moveFingers(ids, offset, 120)
    this.liftFingers(ids)
  }

  hasFinger(id: number) {
    return this.fingers.has(id)
  }

  sendMessage(message: TouchMessage) {
    if (this.isStale) this.recognizer.handleStaleTouch(message)
    else this.recognizer.handleTouch(message)
  }

  private advanceClocks(durationMs: number) {
    this.ts += durationMs
    if (!this.isBurst) jest.advanceTimersByTime(durationMs)
  }

  private sendFingers(ids: number[], phase: TouchPoint['phase']) {
    const { width, height } = this.surfaceSize
    const messages = new Map()
    for (const id of ids) {
      const { x, y, zone } = this.fingers.get(id)!
      const key = this.hasSeparateMessages ? id : zone
      if (!messages.has(key)) messages.set(key, { t: 'touch', ts: this.ts, zone, points: [] })
      const point = { id, x: clampCoordinate(x / width), y: clampCoordinate(y / height), phase }
      messages.get(key).points.push(point)
    }
    for (const message of messages.values()) this.sendMessage(message)
  }
}

function clampCoordinate(coordinate: number) {
  return Math.min(Math.max(coordinate, 0), 1)
}
