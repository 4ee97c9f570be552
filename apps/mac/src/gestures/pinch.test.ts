import { PINCH, SCROLL, TouchScript } from './test-support/touch-script'

jest.useFakeTimers()

/** The fingers start 120 pt apart, side by side. */
function moveTwoFingers(leftOffset, rightOffset, settings = {}) {
  const script = new TouchScript(settings)
  script.landFinger(0, { x: 130 })
  script.landFinger(1, { x: 250 })
  script.moveEachFinger({ 0: leftOffset, 1: rightOffset }, 400)
  script.advanceTime(100)
  script.liftFingers([0, 1])
  return script.log
}

test('a pinch is one phase sequence with one haptic, and moves no cursor', () => {
  const log = moveTwoFingers({ dx: -60 }, { dx: 60 })

  expect(log.getEvents()).toEqual(PINCH)
  expect(log.getMoves()).toEqual([])
  expect(log.haptics).toEqual(['gesture'])
})

test('doubling the distance between the fingers doubles the zoom', () => {
  expect(moveTwoFingers({ dx: -60 }, { dx: 60 }).getZoomFactor()).toBeCloseTo(2, 1)
})

test('halving the distance between the fingers halves the zoom', () => {
  expect(moveTwoFingers({ dx: 30 }, { dx: -30 }).getZoomFactor()).toBeCloseTo(0.5, 1)
})

test('fingers that meet within one message leave a positive zoom', () => {
  const script = new TouchScript()
  script.landFinger(0, { x: 50 })
  script.landFinger(1, { x: 330 })
  script.advanceTime(100)
  script.moveEachFinger({ 0: { dx: 140 }, 1: { dx: -140 } }, script.frameMs)

  expect(script.log.getZoomFactor()).toBeGreaterThan(0)
  expect(script.log.getZoomFactor()).toBeLessThan(0.2)
})

test('one finger can stay still', () => {
  expect(moveTwoFingers({}, { dx: 80 }).getEvents()).toEqual(PINCH)
})

test('fingers that spread slightly during a scroll do not zoom', () => {
  expect(moveTwoFingers({ dx: -20, dy: 120 }, { dx: 20, dy: 150 }).getEvents()).toEqual(SCROLL)
})

test('a rotation neither zooms nor scrolls', () => {
  expect(moveTwoFingers({ dx: 4, dy: -20 }, { dx: -4, dy: 20 }).actions).toEqual([])
})

test('a pinch does nothing with pinch to zoom off', () => {
  const log = moveTwoFingers({ dx: -60 }, { dx: 60 }, { pinchToZoom: false })

  expect(log.actions).toEqual([])
  expect(log.haptics).toEqual([])
})
