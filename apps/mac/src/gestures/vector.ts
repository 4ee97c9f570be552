/** x grows to the right and y grows downward. */
export interface Vector {
  readonly x: number
  readonly y: number
}

export const ZERO_VECTOR: Vector = { x: 0, y: 0 }

export function addVectors(a: Vector, b: Vector): Vector {
  return { x: a.x + b.x, y: a.y + b.y }
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y }
}

/** Unlike scaling by -1, this never produces -0. */
export function negateVector(vector: Vector): Vector {
  return subtractVectors(ZERO_VECTOR, vector)
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return { x: vector.x * factor, y: vector.y * factor }
}

/** `vectors` must not be empty. */
export function averageVectors(vectors: readonly Vector[]): Vector {
  return scaleVector(vectors.reduce(addVectors), 1 / vectors.length)
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y
}

export function getLength(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector))
}

export function getDistance(a: Vector, b: Vector): number {
  return getLength(subtractVectors(a, b))
}

export function isZeroVector(vector: Vector): boolean {
  return vector.x === 0 && vector.y === 0
}
