import fc from 'fast-check'
import { MoveThrottle } from './move-throttle'
import { createTouchMessage } from './test-support/touch-message'

const SEED = 20_270_108
const FRAME_INTERVAL_MS = 1_000 / 120

let throttle, writtenMessages, hasBackpressure

function resetThrottle() {
  jest.useFakeTimers()
  writtenMessages = []
  hasBackpressure = false
  throttle = new MoveThrottle((message) => {
    writtenMessages.push(message)
    return !hasBackpressure
  })
}
beforeEach(resetThrottle)

const sendTouch = (fields) => throttle.sendMessage(createTouchMessage(fields))
const sendMoves = (...timestamps) => timestamps.forEach((ts) => sendTouch({ ts }))
const getWrittenTimestamps = () => writtenMessages.map(({ ts }) => ts)

describe('the rate limit', () => {
  test('allows a burst of two, however long the pause before it', () => {
    jest.advanceTimersByTime(10_000)
    sendMoves(1, 2, 3)
    expect(getWrittenTimestamps()).toEqual([1, 2])
  })

  test('writes the latest waiting move after one interval', () => {
    sendMoves(1, 2, 3, 4)
    jest.advanceTimersByTime(Math.ceil(FRAME_INTERVAL_MS))
    expect(getWrittenTimestamps()).toEqual([1, 2, 4])
  })

  test('reduces 250 Hz input to 120 Hz', () => {
    for (let ts = 0; ts < 1_000; ts += 4) {
      sendMoves(ts)
      jest.advanceTimersByTime(4)
    }
    expect(writtenMessages.length).toBeGreaterThanOrEqual(120)
    expect(writtenMessages.length).toBeLessThanOrEqual(122)
  })

  test.each([[['pad']], [['pad', 'left']]])(
    'delays no move of 120 Hz input with ±2 ms jitter in zones %j',
    (zones) => {
      const jitterArbitrary = fc.array(fc.integer({ min: -2, max: 2 }), { minLength: 240 })
      const property = fc.property(jitterArbitrary, (jittersMs) => {
        resetThrottle()
        return jittersMs.every((jitterMs, index) => {
          const ts = (index + 1) * FRAME_INTERVAL_MS
          jest.advanceTimersByTime(ts + jitterMs - performance.now())
          for (const zone of zones) sendTouch({ ts, zone })
          return writtenMessages.length === (index + 1) * zones.length
        })
      })
      fc.assert(property, { seed: SEED, numRuns: 25 })
    },
  )

  test('keeps ts in order when one zone waits and another need not', () => {
    sendMoves(1, 2, 3)
    sendTouch({ ts: 4, zone: 'left' })
    jest.advanceTimersByTime(100)
    expect(getWrittenTimestamps()).toEqual([1, 2, 3, 4])
  })

  test('does not apply to began and ended', () => {
    for (let id = 0; id < 10; id++) {
      sendTouch({ id, phase: 'began' })
      sendTouch({ id, phase: 'ended' })
    }
    expect(writtenMessages).toHaveLength(20)
  })

  test('clearMoves drops the waiting move and its timer', () => {
    sendMoves(1, 2, 3)
    throttle.clearMoves()
    sendTouch({ ts: 4, phase: 'ended' })
    expect(getWrittenTimestamps()).toEqual([1, 2, 4])
    expect(jest.getTimerCount()).toBe(0)
  })
})

describe('under backpressure', () => {
  beforeEach(() => {
    hasBackpressure = true
    throttle.sendMessage({ t: 'ping' })
    writtenMessages = []
  })

  function drainSocket() {
    hasBackpressure = false
    throttle.handleDrain()
  }

  test('no move is written', () => {
    sendMoves(1)
    jest.advanceTimersByTime(1_000)
    expect(writtenMessages).toEqual([])
  })

  test('the latest position of each finger is kept', () => {
    sendTouch({ ts: 1, id: 0, x: 0.1 })
    sendTouch({ ts: 2, id: 1, x: 0.2 })
    sendTouch({ ts: 3, id: 0, x: 0.3 })
    drainSocket()
    expect(writtenMessages).toMatchObject([
      {
        ts: 3,
        points: [
          { id: 1, x: 0.2 },
          { id: 0, x: 0.3 },
        ],
      },
    ])
  })

  test('each zone keeps its own message, in order of ts', () => {
    sendTouch({ ts: 1, zone: 'pad' })
    sendTouch({ ts: 2, zone: 'left', id: 1 })
    sendTouch({ ts: 3, zone: 'pad' })
    drainSocket()
    expect(writtenMessages).toMatchObject([
      { ts: 2, zone: 'left' },
      { ts: 3, zone: 'pad' },
    ])
  })

  test.each(['began', 'ended'])('%s is written at once, after the waiting move', (phase) => {
    sendMoves(1, 2)
    sendTouch({ ts: 3, phase })
    expect(getWrittenTimestamps()).toEqual([2, 3])
  })
})
