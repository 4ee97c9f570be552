const STEP_COUNT = 10
const STEP_INTERVAL_MS = 8

/**
 * Sends real touch events to the element at `locator`. Each event carries its own timestamp, so a
 * slow machine does not change a gesture's duration or speed.
 */
export async function createTouchDriver(page, locator) {
  const session = await page.context().newCDPSession(page)
  const origin = await locator.boundingBox()

  async function performGesture(frames) {
    const startMs = Date.now()
    const dispatchFrame = (type, points, index) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: points.map(([x, y], id) => ({ id, x: origin.x + x, y: origin.y + y })),
        timestamp: (startMs + index * STEP_INTERVAL_MS) / 1000,
      })
    await Promise.all([
      ...frames.map((points, index) =>
        dispatchFrame(index === 0 ? 'touchStart' : 'touchMove', points, index),
      ),
      dispatchFrame('touchEnd', [], frames.length),
    ])
  }

  return {
    tapFingers: (points) => performGesture([points]),
    slideFingers: (points, [dx, dy]) =>
      performGesture(
        Array.from({ length: STEP_COUNT + 1 }, (_, step) =>
          points.map(([x, y]) => [x + (dx * step) / STEP_COUNT, y + (dy * step) / STEP_COUNT]),
        ),
      ),
  }
}
