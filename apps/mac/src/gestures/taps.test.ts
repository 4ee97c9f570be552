import {
  DOUBLE_CLICK,
  LEFT_CLICK,
  RIGHT_CLICK,
  SCROLL,
  TouchScript,
} from './test-support/touch-script'

jest.useFakeTimers()

describe('one finger', () => {
  test('a tap clicks when the finger lifts, with one click haptic', () => {
    const script = new TouchScript()
    script.tapFingers([0])

    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
    expect(script.log.haptics).toEqual(['click'])
  })

  test.each([40, 180, 250])('a touch of %d ms that drifts 3 pt clicks', (durationMs) => {
    const script = new TouchScript()
    script.landFinger(0)
    script.moveFingers([0], { dx: 3 }, durationMs)
    script.liftFingers([0])

    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
  })

  test('a 250 ms slide of 6 pt moves the cursor and does not click', () => {
    const script = new TouchScript()
    script.landFinger(0)
    script.moveFingers([0], { dx: 6 }, 250)
    script.liftFingers([0])

    expect(script.log.getEvents()).toEqual([])
    expect(script.log.getCursorOffset().x).toBeGreaterThan(3)
  })

  test('taps 150 ms apart have click counts 1, 2 and 3', () => {
    const script = new TouchScript()
    for (let index = 0; index < 3; index++) {
      script.tapFingers([0])
      script.advanceTime(150)
    }

    expect(script.log.getEvents()).toEqual([...DOUBLE_CLICK, 'left down 3', 'left up 3'])
  })

  test.each([
    [300, [...LEFT_CLICK, ...LEFT_CLICK]],
    [900, DOUBLE_CLICK],
  ])(
    'taps 600 ms apart obey a double-click interval of %d ms',
    (doubleClickIntervalMs, expected) => {
      const script = new TouchScript({ doubleClickIntervalMs })
      script.tapFingers([0])
      script.advanceTime(600)
      script.tapFingers([0])

      expect(script.log.getEvents()).toEqual(expected)
    },
  )

  test.each([
    ['cursor motion', [0]],
    ['a scroll', [0, 1]],
  ])('%s between two taps restarts the click count', (_, ids) => {
    const script = new TouchScript()
    script.tapFingers([0])
    script.slideFingers(ids, { dy: 40 }, 80)
    script.log.clearEntries()
    script.tapFingers([0])

    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
  })

  test.each([2, 7])('an 80 ms tap that drifts %d pt clicks where the cursor was', (dx) => {
    const script = new TouchScript({ trackingSpeed: 3 })
    script.landFinger(0)
    script.moveFingers([0], { dx }, 80)
    script.liftFingers([0])

    expect(script.log.getCursorOffsetAtFirstPress()).toEqual({ x: 0, y: 0 })
  })

  test('a quick stroke that returns to its start is not a tap', () => {
    const script = new TouchScript()
    script.landFinger(0)
    script.moveFingers([0], { dx: 20 }, 40)
    script.moveFingers([0], { dx: -20 }, 40)
    script.liftFingers([0])

    expect(script.log.getEvents()).toEqual([])
  })

  test('a 300 ms touch is not a tap, even if its messages arrive together', () => {
    const script = new TouchScript()
    script.isBurst = true
    script.tapFingers([0], { durationMs: 300 })

    expect(script.log.getEvents()).toEqual([])
  })

  test('a tap whose lift arrives 400 ms late still clicks', () => {
    const script = new TouchScript()
    script.landFinger(0)
    script.advanceTime(60)
    jest.advanceTimersByTime(400)
    script.liftFingers([0])

    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
  })
})

describe('two fingers', () => {
  test('with smart zoom off, a tap right-clicks at once, with one click haptic', () => {
    const script = new TouchScript({ smartZoom: false })
    script.tapFingers([0, 1])

    expect(script.log.getEvents()).toEqual(RIGHT_CLICK)
    expect(script.log.haptics).toEqual(['click'])
  })

  test('with smart zoom on, a tap right-clicks after 200 ms', () => {
    const script = new TouchScript()
    script.tapFingers([0, 1])
    script.advanceTime(199)
    expect(script.log.getEvents()).toEqual([])

    script.advanceTime(1)
    expect(script.log.getEvents()).toEqual(RIGHT_CLICK)
  })

  test('drifting fingers that land and lift 70 ms apart right-click where the cursor was', () => {
    const script = new TouchScript({ smartZoom: false })
    script.landFinger(0)
    script.moveFingers([0], { dx: 4 }, 70)
    script.landFinger(1)
    script.moveFingers([0, 1], { dy: 4 }, 70)
    script.liftFingers([0])
    script.moveFingers([1], { dy: 4 }, 70)
    script.liftFingers([1])

    expect(script.log.getEvents()).toEqual(RIGHT_CLICK)
    expect(script.log.getCursorOffsetAtFirstPress()).toEqual({ x: 0, y: 0 })
  })

  test.each([true, false])(
    'a double tap is one smart zoom (secondaryClick %s)',
    (secondaryClick) => {
      const script = new TouchScript({ secondaryClick })
      script.tapFingers([0, 1])
      script.advanceTime(180)
      script.tapFingers([0, 1], { durationMs: 150 })
      script.advanceTime(1000)

      expect(script.log.getEvents()).toEqual(['smartZoom'])
      expect(script.log.haptics).toEqual(['gesture'])
    },
  )

  test('taps 450 ms apart that arrive together are two right clicks', () => {
    const script = new TouchScript()
    script.isBurst = true
    script.tapFingers([0, 1])
    script.advanceTime(450)
    script.tapFingers([0, 1])
    jest.runAllTimers()

    expect(script.log.getEvents()).toEqual([...RIGHT_CLICK, ...RIGHT_CLICK])
  })

  test('a pending right click happens before the next slide moves the cursor', () => {
    const script = new TouchScript()
    script.tapFingers([0, 1])
    script.slideFingers([0], { dx: 50 })

    expect(script.log.getCursorOffsetAtFirstPress()).toEqual({ x: 0, y: 0 })
  })

  test.each([
    ['tap', (script) => script.tapFingers([0]), LEFT_CLICK],
    ['button zone click', (script) => script.tapFingers([0], { zone: 'left' }), LEFT_CLICK],
    ['scroll strip tap', (script) => script.tapFingers([0], { zone: 'scroll' }), []],
    ['scroll', (script) => script.slideFingers([0, 1], { dy: 50 }), SCROLL],
  ])('a pending right click happens before the next %s', (_, performGesture, expected) => {
    const script = new TouchScript()
    script.tapFingers([0, 1])
    performGesture(script)

    expect(script.log.getEvents()).toEqual([...RIGHT_CLICK, ...expected])
  })

  test.each([0, 120, 700])(
    'a hold whose fingers land %d ms apart presses nothing',
    (intervalMs) => {
      const script = new TouchScript()
      script.landFingers([0, 1], { intervalMs })
      script.moveEachFinger({ 0: { dx: 5 }, 1: { dy: -4 } }, 1500)
      script.liftFingers([0, 1])
      script.advanceTime(1000)

      expect(script.log.actions).toEqual([])
    },
  )
})

test('a three-finger tap is Look Up, with one gesture haptic', () => {
  const script = new TouchScript({ threeFingerTapLookUp: true })
  script.tapFingers([0, 1, 2])

  expect(script.log.getEvents()).toEqual(['lookUp'])
  expect(script.log.haptics).toEqual(['gesture'])
})

test.each([
  [[0], { tapToClick: false }],
  [[0, 1], { tapToClick: false }],
  [[0, 1], { secondaryClick: false }],
  [[0, 1, 2], { threeFingerTapLookUp: false }],
  [[0, 1, 2, 3], { threeFingerTapLookUp: true }],
])('a tap of fingers %j does nothing with %j', (ids, settings) => {
  const script = new TouchScript(settings)
  script.tapFingers(ids)
  script.advanceTime(1000)

  expect(script.log.actions).toEqual([])
  expect(script.log.haptics).toEqual([])
})
