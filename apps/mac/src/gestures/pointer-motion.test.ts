import { TouchScript } from './test-support/touch-script'

jest.useFakeTimers()

function measureSlide({ durationMs = 400, frameMs = 8, trackingSpeed = 0.6875 }) {
  const script = new TouchScript({ trackingSpeed })
  script.frameMs = frameMs
  script.slideFingers([0], { dx: 200 }, durationMs)
  return script.log.getCursorOffset().x
}

test('a slide moves the cursor in its direction, with no click and no haptic', () => {
  const script = new TouchScript()
  script.slideFingers([0], { dx: 60, dy: -60 })

  const { x, y } = script.log.getCursorOffset()
  expect(x).toBeGreaterThan(0)
  expect(y).toBeCloseTo(-x)
  expect(script.log.getEvents()).toEqual([])
  expect(script.log.haptics).toEqual([])
})

test('each moved message gives one move, and a stationary resend gives none', () => {
  const script = new TouchScript()
  script.landFinger(0)
  script.moveFingers([0], { dx: 60 }, 120 * script.frameMs)
  script.advanceTime(1000)

  expect(script.log.actions).toHaveLength(120)
})

test('a slide at 30 pt/s moves the cursor one point within 75 ms', () => {
  const script = new TouchScript()
  script.frameMs = 16
  script.landFinger(0)
  script.moveFingers([0], { dx: 30 * 0.064 }, 64)

  expect(script.log.getCursorOffset().x).toBeGreaterThanOrEqual(1)
})

test('240 moves of 0.25 pt travel as far as 15 moves of 4 pt at the same speed', () => {
  const [fine, coarse] = [8, 128].map((frameMs) => {
    const script = new TouchScript()
    script.frameMs = frameMs
    script.slideFingers([0], { dx: 60 }, 240 * 8)
    return script.log.getCursorOffset().x
  })

  expect(fine).toBeGreaterThan(30)
  expect(fine).toBeCloseTo(coarse)
})

test('a fast slide travels further than a slow one of the same length', () => {
  expect(measureSlide({ durationMs: 160 })).toBeGreaterThan(2 * measureSlide({ durationMs: 2000 }))
})

test('a higher tracking speed travels further', () => {
  expect(measureSlide({ trackingSpeed: 2 })).toBeGreaterThan(measureSlide({ trackingSpeed: 1 }))
})

test('60 Hz and 120 Hz travel the same distance', () => {
  expect(measureSlide({ frameMs: 16 })).toBeCloseTo(measureSlide({ frameMs: 8 }))
})

test('messages that arrive in a burst travel the same distance', () => {
  const script = new TouchScript()
  script.isBurst = true
  script.slideFingers([0], { dx: 200 }, 400)

  expect(script.log.getCursorOffset().x).toBeCloseTo(measureSlide({ durationMs: 400 }))
})

test('landing elsewhere with a reused id moves nothing', () => {
  const script = new TouchScript()
  script.landFinger(0, { x: 78, y: 169 })
  script.advanceTime(300)
  script.liftFingers([0])
  script.landFinger(0, { x: 273, y: 591 })
  script.advanceTime(300)

  expect(script.log.actions).toEqual([])
})

test('a diagonal stays diagonal on a landscape surface', () => {
  const script = new TouchScript()
  script.setSurfaceSize({ width: 1180, height: 820 })
  script.slideFingers([0], { dx: 80, dy: 80 })

  const { x, y } = script.log.getCursorOffset()
  expect(y / x).toBeCloseTo(1)
})

test.each([
  ['scroll', { 0: { dy: -80 }, 1: { dy: -80 } }],
  ['pinch', { 0: { dx: -50 }, 1: { dx: 50 } }],
  ['swipe', { 0: { dy: -80 }, 1: { dy: -80 }, 2: { dy: -80 } }],
])('the finger that remains after a %s moves the cursor, with no jump or click', (_, offsets) => {
  const script = new TouchScript()
  const ids = Object.keys(offsets).map(Number)
  script.landFingers(ids)
  script.moveEachFinger(offsets)
  script.liftFingers(ids.slice(1))
  script.log.clearEntries()
  script.moveFingers([0], { dx: 40 }, 20 * script.frameMs)
  script.liftFingers([0])

  const distances = script.log.getMoves().map(({ dx, dy }) => Math.hypot(dx, dy))
  expect(distances.length).toBeGreaterThanOrEqual(12)
  expect(Math.max(...distances)).toBeLessThan(3)
  expect(script.log.getEvents()).toEqual([])
})
