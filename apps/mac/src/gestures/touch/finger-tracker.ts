import {
  DEFAULT_SURFACE_SIZE,
  MAX_TOUCH_POINTS,
  type TouchMessage,
  type TouchPoint,
  type TouchZone,
} from '@tellpad/shared/protocol'
import type { SurfaceSize } from '../types'
import type { Vector } from '../vector'
import { Finger } from './finger'
import type { FingerEvent } from './finger-event'
import type { TouchClock } from './touch-clock'

const MM_PER_PHONE_POINT = 0.16

/** Turns touch messages into finger events, in which every `up` follows its own `down`. */
export class FingerTracker {
  surfaceSize: SurfaceSize = DEFAULT_SURFACE_SIZE
  private readonly fingersById = new Map<number, Finger>()

  constructor(
    private readonly clock: TouchClock,
    private readonly onEvent: (event: FingerEvent) => void,
  ) {}

  handleMessage({ ts, zone, points }: TouchMessage, { isStale }: { isStale: boolean }): void {
    this.clock.advanceTime(ts)
    for (const point of points) {
      // A `began` for an id that is still down means that its `ended` was lost.
      if (point.phase === 'began') this.removeFinger(point.id, { isStale: true })
      else this.updateFinger(point, isStale)
    }
    if (!isStale) this.onEvent({ type: 'update' })
    for (const point of points) {
      if (point.phase === 'began') this.addFinger(point, zone, isStale)
      if (point.phase === 'ended') this.removeFinger(point.id, { isStale })
    }
  }

  clearFingers(): void {
    this.fingersById.clear()
  }

  private addFinger(point: TouchPoint, zone: TouchZone, isStale: boolean): void {
    if (this.fingersById.has(point.id) || this.fingersById.size >= MAX_TOUCH_POINTS) return
    const finger = new Finger(zone, this.getPosition(point), this.clock)
    finger.canClick = !isStale
    this.fingersById.set(point.id, finger)
    this.onEvent({ type: 'down', finger })
  }

  private updateFinger(point: TouchPoint, isStale: boolean): void {
    const finger = this.fingersById.get(point.id)
    if (!finger) return
    finger.isLifting = point.phase === 'ended'
    if (isStale) finger.setStalePosition(this.getPosition(point))
    else finger.setPosition(this.getPosition(point))
  }

  private removeFinger(id: number, { isStale }: { isStale: boolean }): void {
    const finger = this.fingersById.get(id)
    if (!finger) return
    this.fingersById.delete(id)
    if (isStale) finger.canClick = false
    this.onEvent({ type: 'up', finger, isStale })
  }

  private getPosition({ x, y }: TouchPoint): Vector {
    const { width, height } = this.surfaceSize
    return { x: x * width * MM_PER_PHONE_POINT, y: y * height * MM_PER_PHONE_POINT }
  }
}
