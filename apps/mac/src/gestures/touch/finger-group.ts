import {
  averageVectors,
  getDistance,
  getDotProduct,
  getLength,
  subtractVectors,
  type Vector,
} from '../vector'
import type { Finger } from './finger'

/** A finger with less than this fraction of the longest travel is stationary. */
const STATIONARY_TRAVEL_RATIO = 0.3
/** Parallel fingers travel within 35° of their mean direction. */
const MIN_PARALLEL_COSINE = Math.cos((35 * Math.PI) / 180)

export type FingerPair = readonly [Finger, Finger]

export function isPair(fingers: readonly Finger[]): fingers is FingerPair {
  return fingers.length === 2
}

/** Whether another finger can still join. The first lift shows that the group is complete. */
export function isGroupLanding(fingers: readonly Finger[]): boolean {
  return fingers.some((finger) => finger.isLanding()) && !fingers.some((finger) => finger.isLifting)
}

export function consumeMeanDelta(fingers: readonly Finger[]): Vector {
  return averageVectors(fingers.map((finger) => finger.consumeDelta()))
}

export function getMeanVelocity(fingers: readonly Finger[]): Vector {
  return averageVectors(fingers.map((finger) => finger.getVelocity()))
}

export function getMeanTravel(fingers: readonly Finger[]): Vector {
  return averageVectors(fingers.map((finger) => finger.getTravel()))
}

export function getMaxTravelMm(fingers: readonly Finger[]): number {
  return Math.max(...fingers.map((finger) => getLength(finger.getTravel())))
}

export function getStationaryFingers(fingers: readonly Finger[]): Finger[] {
  const thresholdMm = getMaxTravelMm(fingers) * STATIONARY_TRAVEL_RATIO
  return fingers.filter((finger) => getLength(finger.getTravel()) < thresholdMm)
}

export function isTravelParallel(fingers: readonly Finger[]): boolean {
  const mean = getMeanTravel(fingers)
  return fingers.every((finger) => {
    const travel = finger.getTravel()
    return getDotProduct(travel, mean) > MIN_PARALLEL_COSINE * getLength(travel) * getLength(mean)
  })
}

/** How much the fingers' travel has changed the distance between them. */
export function getSpanChangeMm([first, second]: FingerPair): number {
  const initialSpanMm = getDistance(
    subtractVectors(first.position, first.getTravel()),
    subtractVectors(second.position, second.getTravel()),
  )
  return Math.abs(getDistance(first.position, second.position) - initialSpanMm)
}
