import {
  DOUBLE_CLICK,
  LEFT_CLICK,
  RIGHT_CLICK,
  SCROLL,
  TouchScript,
} from './test-support/touch-script'

jest.useFakeTimers()

function holdLeftZone() {
  const script = new TouchScript()
  script.landFinger(0, { zone: 'left' })
  script.advanceTime(100)
  return script
}

describe('button zones', () => {
  test.each([
    ['left', 'off', LEFT_CLICK],
    ['right', 'off', RIGHT_CLICK],
    ['left', 'right', LEFT_CLICK],
    ['right', 'right', RIGHT_CLICK],
    ['left', 'left', RIGHT_CLICK],
    ['right', 'left', LEFT_CLICK],
  ])(
    'the %s zone with secondaryClickCorner %s sends %j',
    (zone, secondaryClickCorner, expected) => {
      const script = new TouchScript({
        secondaryClickCorner,
        tapToClick: false,
        secondaryClick: false,
      })
      script.tapFingers([0], { zone })

      expect(script.log.getEvents()).toEqual(expected)
    },
  )

  test.each([20, 2000])('a touch of %d ms is one click with one haptic', (durationMs) => {
    const script = new TouchScript()
    script.tapFingers([0], { zone: 'left', durationMs })

    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
    expect(script.log.haptics).toEqual(['click'])
  })

  test('two clicks are a double click', () => {
    const script = new TouchScript()
    script.tapFingers([0], { zone: 'left' })
    script.advanceTime(150)
    script.tapFingers([0], { zone: 'left' })

    expect(script.log.getEvents()).toEqual(DOUBLE_CLICK)
  })

  test('several strokes on the pad during a hold are one drag', () => {
    const script = holdLeftZone()
    script.slideFingers([1], { dx: 80 })
    script.slideFingers([1], { dx: 80 })
    script.liftFingers([0])

    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
    expect(script.log.actions.slice(1, -1)).toEqual(script.log.getMoves())
    expect(script.log.getCursorOffset().x).toBeGreaterThan(150)
  })

  test('a tap or long press on the pad during a hold adds no click or haptic', () => {
    const script = holdLeftZone()
    script.tapFingers([1])
    script.tapFingers([1], { durationMs: 800 })

    expect(script.log.getEvents()).toEqual(['left down 1'])
    expect(script.log.haptics).toEqual(['click'])
  })

  test('the holding finger does not move the cursor', () => {
    const script = holdLeftZone()
    script.moveFingers([0], { dx: 30 })

    expect(script.log.getMoves()).toEqual([])
  })

  test('the button stays down until the last finger in its zone lifts', () => {
    const script = holdLeftZone()
    script.tapFingers([1], { zone: 'left' })
    expect(script.log.getEvents()).toEqual(['left down 1'])

    script.liftFingers([0])
    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
  })

  test('a zone clicks while the pointing finger stays on the pad', () => {
    const script = new TouchScript()
    script.landFinger(0)
    script.moveFingers([0], { dx: 40 })
    script.tapFingers([1], { zone: 'right' })

    expect(script.log.getEvents()).toEqual(RIGHT_CLICK)
  })
})

describe('scroll strip', () => {
  test.each([
    [true, 1],
    [false, -1],
  ])(
    'one finger scrolls vertically, with one haptic (naturalScrolling %s)',
    (naturalScrolling, sign) => {
      const script = new TouchScript({ naturalScrolling })
      script.landFinger(0, { zone: 'scroll' })
      script.moveFingers([0], { dx: -90, dy: 100 })

      const { x, y } = script.log.getScrollOffset()
      expect([x, Math.sign(y)]).toEqual([0, sign])
      expect(script.log.getMoves()).toEqual([])
      expect(script.log.haptics).toEqual(['gesture'])
    },
  )

  test('a flick has momentum', () => {
    const script = new TouchScript()
    script.landFinger(0, { zone: 'scroll' })
    script.moveFingers([0], { dy: 200 })
    script.liftFingers([0])

    expect(script.log.getEvents()).toEqual([...SCROLL, 'momentum began'])
  })

  test.each([60, 800])('a stationary touch of %d ms does nothing', (durationMs) => {
    const script = new TouchScript()
    script.tapFingers([0], { zone: 'scroll', durationMs })

    expect(script.log.actions).toEqual([])
    expect(script.log.haptics).toEqual([])
  })
})

describe.each([
  ['pad', 'left', 0],
  ['left', 'pad', 0],
  ['left', 'pad', 50],
  ['pad', 'right', 50.1],
  ['left', 'right', 20],
  ['scroll', 'pad', 50],
  ['right', 'scroll', 20],
])('fingers in the %s and %s zones, %d ms apart', (firstZone, secondZone, intervalMs) => {
  function landBothFingers() {
    const script = new TouchScript({ smartZoom: false })
    script.landFinger(0, { zone: firstZone })
    script.advanceTime(intervalMs)
    script.landFinger(1, { zone: secondZone })
    return script
  }

  test('scroll as one gesture', () => {
    const script = landBothFingers()
    script.moveFingers([0, 1], { dx: -80 })

    expect(script.log.getEvents()).toEqual(['scroll began'])
    expect(script.log.getMoves()).toEqual([])
  })

  test('tap as one gesture', () => {
    const script = landBothFingers()
    script.advanceTime(100)
    script.liftFingers([0, 1])

    expect(script.log.getEvents()).toEqual(RIGHT_CLICK)
  })
})

test('three fingers in three zones swipe', () => {
  const script = new TouchScript()
  for (const [id, zone] of ['left', 'scroll', 'right'].entries()) {
    script.landFinger(id, { zone })
    script.advanceTime(40)
  }
  script.moveFingers([0, 1, 2], { dy: -100 })

  expect(script.log.getEvents()).toEqual(['missionControl'])
})

test('a pad finger that lands 60 ms after a button zone finger drags', () => {
  const script = new TouchScript()
  script.landFinger(0, { zone: 'left' })
  script.advanceTime(60)
  script.slideFingers([1], { dx: 80 })

  expect(script.log.getEvents()).toEqual(['left down 1'])
  expect(script.log.getCursorOffsetAtFirstPress()).toEqual({ x: 0, y: 0 })
})
