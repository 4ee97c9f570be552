import type { Point } from './core-graphics'

/** Turns fractional deltas into the whole ones that event fields hold, without losing distance. */
export class DeltaAccumulator {
  private remainder: Point = { x: 0, y: 0 }

  /** Returns the whole part of the delta plus the remainder, and keeps the fraction. */
  addDelta(dx: number, dy: number): Point {
    const x = this.remainder.x + dx
    const y = this.remainder.y + dy
    this.remainder = { x: x % 1, y: y % 1 }
    return { x: x - this.remainder.x, y: y - this.remainder.y }
  }
}

export function isZeroDelta({ x, y }: Point): boolean {
  return x === 0 && y === 0
}
