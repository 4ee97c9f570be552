import {
  MAX_TOUCH_POINTS,
  TOUCH_RESEND_INTERVAL_MS,
  type TouchMessage,
  type TouchPoint,
  type TouchZone,
} from '@tellpad/shared/protocol'
import { Timer } from '../link/timer'
import { getTouchId, type RawTouch } from './raw-touch'
import { getZoneAtPoint, type ZoneLayout } from './zone-layout'

/** One step is under 0.02 pt on a tablet. Positions are absolute, so errors do not add up. */
const COORDINATE_STEP_COUNT = 100_000
const TIMESTAMP_STEPS_PER_MS = 10

interface Finger {
  id: number
  /** The zone in which the finger landed. */
  zone: TouchZone
  x: number
  y: number
  /** The change that the Mac has not been sent yet. */
  pendingPhase: TouchPoint['phase'] | null
  resendTimeMs: number
}

function normalizeCoordinate(positionPt: number, surfacePt: number): number {
  const fraction = Math.min(Math.max(positionPt / surfacePt, 0), 1)
  return Math.round(fraction * COORDINATE_STEP_COUNT) / COORDINATE_STEP_COUNT
}

/** Tracks the fingers that are down, reports their changes, and resends the stationary ones. */
export class FingerReporter {
  private readonly fingers = new Map<number, Finger>()
  private readonly resendTimer = new Timer(() => this.resendStationaryFingers())
  /** The last event's OS time minus the JavaScript clock, which may have another origin. */
  private clockOffsetMs = 0
  private lastSentTimestamp = -Infinity

  constructor(private readonly sendMessage: (message: TouchMessage) => void) {}

  get fingerCount(): number {
    return this.fingers.size
  }

  hasFinger(touch: RawTouch): boolean {
    return this.fingers.has(getTouchId(touch))
  }

  addFinger(touch: RawTouch, layout: ZoneLayout): void {
    if (this.fingers.size === MAX_TOUCH_POINTS) return
    const id = getTouchId(touch)
    this.fingers.set(id, {
      id,
      zone: getZoneAtPoint(layout, touch.pageX, touch.pageY),
      x: normalizeCoordinate(touch.pageX, layout.width),
      y: normalizeCoordinate(touch.pageY, layout.height),
      pendingPhase: 'began',
      resendTimeMs: Infinity,
    })
    if (!this.resendTimer.isRunning) this.resendTimer.start(TOUCH_RESEND_INTERVAL_MS)
  }

  /** An unchanged position is no change, because Android repeats a move event for each finger. */
  moveFinger(touch: RawTouch, layout: ZoneLayout): void {
    const finger = this.fingers.get(getTouchId(touch))
    const x = normalizeCoordinate(touch.pageX, layout.width)
    const y = normalizeCoordinate(touch.pageY, layout.height)
    if (!finger || (finger.x === x && finger.y === y)) return
    finger.x = x
    finger.y = y
    this.markZoneMoved(finger.zone)
  }

  removeFinger(touch: RawTouch): void {
    const finger = this.fingers.get(getTouchId(touch))
    if (finger) finger.pendingPhase = 'ended'
  }

  /** Forgets every finger, and sends nothing. */
  clearFingers(): void {
    this.fingers.clear()
    this.resendTimer.stop()
  }

  /** Sends the changes since the last call, one message for each zone that has any. */
  reportChanges(eventTimestamp: number): void {
    const nowMs = performance.now()
    this.clockOffsetMs = eventTimestamp - nowMs
    this.sendPendingPhases(eventTimestamp, nowMs)
    if (this.fingers.size === 0) this.resendTimer.stop()
  }

  /** A move carries the zone's stationary fingers too, so resends never add to its 120 Hz. */
  private markZoneMoved(zone: TouchZone): void {
    for (const finger of this.fingers.values()) {
      if (finger.zone === zone) finger.pendingPhase ??= 'moved'
    }
  }

  private resendStationaryFingers(): void {
    const nowMs = performance.now()
    for (const finger of this.fingers.values()) {
      if (finger.resendTimeMs <= nowMs) this.markZoneMoved(finger.zone)
    }
    this.sendPendingPhases(nowMs + this.clockOffsetMs, nowMs)

    const resendTimesMs = Array.from(this.fingers.values(), (finger) => finger.resendTimeMs)
    this.resendTimer.start(Math.ceil(Math.min(...resendTimesMs) - nowMs))
  }

  private sendPendingPhases(timestamp: number, nowMs: number): void {
    // An event that waited in a queue can be older than the last resend's estimated time.
    const roundedTimestamp = Math.round(timestamp * TIMESTAMP_STEPS_PER_MS) / TIMESTAMP_STEPS_PER_MS
    const ts = Math.max(roundedTimestamp, this.lastSentTimestamp)
    this.lastSentTimestamp = ts

    for (const { zone, pendingPhase } of this.fingers.values()) {
      if (pendingPhase) {
        this.sendMessage({ t: 'touch', ts, zone, points: this.takePendingPoints(zone, nowMs) })
      }
    }
  }

  private takePendingPoints(zone: TouchZone, nowMs: number): TouchPoint[] {
    const points: TouchPoint[] = []
    for (const finger of this.fingers.values()) {
      const { id, x, y, pendingPhase: phase } = finger
      if (finger.zone !== zone || !phase) continue
      points.push({ id, x, y, phase })
      finger.pendingPhase = null
      finger.resendTimeMs = nowMs + TOUCH_RESEND_INTERVAL_MS
      if (phase === 'ended') this.fingers.delete(id)
    }
    return points
  }
}
