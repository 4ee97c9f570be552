/** All coordinates are CSS pixels from the top left corner of the viewport. */
export interface Point {
  x: number
  y: number
}

export interface Rect {
  left: number
  top: number
  right: number
  bottom: number
}

export function containsPoint(rects: Rect[], { x, y }: Point): boolean {
  return rects.some(
    (rect) => rect.left <= x && x <= rect.right && rect.top <= y && y <= rect.bottom,
  )
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    outer.left <= inner.left &&
    inner.right <= outer.right &&
    outer.top <= inner.top &&
    inner.bottom <= outer.bottom
  )
}

export function getCenter({ left, top, right, bottom }: Rect): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 }
}

/** Negative for the intersection of two rectangles that do not touch. */
export function getShortestSide({ left, top, right, bottom }: Rect): number {
  return Math.min(right - left, bottom - top)
}

export function inflateRect({ left, top, right, bottom }: Rect, dx: number, dy: number): Rect {
  return { left: left - dx, top: top - dy, right: right + dx, bottom: bottom + dy }
}

export function intersectRects(first: Rect, second: Rect): Rect {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  }
}

export function getBoundingRect(rects: Rect[]): Rect {
  return {
    left: Math.min(...rects.map(({ left }) => left)),
    top: Math.min(...rects.map(({ top }) => top)),
    right: Math.max(...rects.map(({ right }) => right)),
    bottom: Math.max(...rects.map(({ bottom }) => bottom)),
  }
}
