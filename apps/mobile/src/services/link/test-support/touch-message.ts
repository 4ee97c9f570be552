/** Creates a message with one point: by default, a move on the pad. */
export function createTouchMessage({ ts = 0, zone = 'pad', id = 0, x = 0.5, phase = 'moved' }) {
  return { t: 'touch', ts, zone, points: [{ id, x, y: 0.5, phase }] }
}
