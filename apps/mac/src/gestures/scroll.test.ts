import { LEFT_CLICK, MOMENTUM, SCROLL, TouchScript } from './test-support/touch-script'

jest.useFakeTimers()
afterEach(() => jest.clearAllTimers())

function measureScroll(offset, settings = {}) {
  const script = new TouchScript(settings)
  script.slideFingers([0, 1], offset)
  return script.log.getScrollOffset()
}

describe('two-finger scroll', () => {
  test('it is one phase sequence with one haptic, and moves no cursor', () => {
    const script = new TouchScript()
    script.slideFingers([0, 1], { dy: 100 })

    expect(script.log.getEvents()).toEqual(SCROLL)
    expect(script.log.getMoves()).toEqual([])
    expect(script.log.haptics).toEqual(['gesture'])
  })

  test('only the ended phase has a zero delta', () => {
    const script = new TouchScript()
    script.slideFingers([0, 1], { dy: 100 })

    expect(script.log.getScrolls().filter(({ dy }) => dy === 0)).toMatchObject([{ phase: 'ended' }])
  })

  test('the content follows the fingers, until natural scrolling is turned off', () => {
    const script = new TouchScript()
    script.slideFingers([0, 1], { dy: 100 })
    const naturalOffset = script.log.getScrollOffset().y
    script.log.clearEntries()
    script.settings.naturalScrolling = false
    script.slideFingers([0, 1], { dy: 100 })

    expect(naturalOffset).toBeGreaterThan(50)
    expect(script.log.getScrollOffset().y).toBeCloseTo(-naturalOffset)
  })

  test('a higher scroll speed scrolls further', () => {
    const fastOffset = measureScroll({ dy: 100 }, { scrollSpeed: 1 })

    expect(fastOffset.y).toBeGreaterThan(measureScroll({ dy: 100 }).y)
  })

  test('fast fingers in separate messages scroll, even when one is above the other', () => {
    const script = new TouchScript()
    script.hasSeparateMessages = true
    script.frameMs = 16
    script.landFinger(0, { x: 200, y: 500 })
    script.landFinger(1, { x: 200, y: 600 })
    script.advanceTime(100)
    script.moveFingers([0, 1], { dy: -320 }, 128)

    expect(script.log.getEvents()).toEqual(['scroll began'])
  })

  test.each([4, 9, 30])('a first finger that moves %d pt while landing shifts no cursor', (dy) => {
    const script = new TouchScript()
    script.landFinger(0)
    script.moveFingers([0], { dy }, 32)
    script.landFinger(1)
    script.moveFingers([0, 1], { dy: 100 })

    expect(script.log.getCursorOffset()).toEqual({ x: 0, y: 0 })
  })

  test('a finger that starts 32 ms after the other still scrolls', () => {
    const script = new TouchScript()
    script.landFingers([0, 1])
    script.advanceTime(100)
    script.moveFingers([1], { dx: 32 }, 32)
    script.moveFingers([0, 1], { dx: 96 }, 96)

    expect(script.log.getEvents()).toEqual(['scroll began'])
  })

  test.each(['pad', 'scroll'])(
    'a finger that joins a moving one in the %s zone scrolls',
    (zone) => {
      const script = new TouchScript()
      script.landFinger(0)
      script.moveFingers([0], { dx: 40 })
      script.log.clearEntries()
      script.landFinger(1, { zone })
      script.moveFingers([0, 1], { dy: 80 })

      expect(script.log.getEvents()).toEqual(['scroll began'])
      expect(script.log.getMoves()).toEqual([])
    },
  )

  test.each(['pad', 'left'])(
    'a third finger that taps the %s zone does not interrupt it',
    (zone) => {
      const script = new TouchScript()
      script.landFingers([0, 1])
      script.moveFingers([0, 1], { dy: -80 }, 400)
      script.tapFingers([2], { zone })
      script.moveFingers([0, 1], { dy: -80 })

      expect(script.log.getEvents()).toEqual(['scroll began'])
    },
  )
})

describe('axis lock', () => {
  test.each([
    ['vertical', { dx: 50, dy: 100 }, [0, 1]],
    ['horizontal', { dx: -90, dy: 45 }, [-1, 0]],
    ['free', { dx: 100, dy: -90 }, [1, -1]],
  ])('the scroll is %s for a slide of %j', (_, offset, expectedSigns) => {
    const { x, y } = measureScroll(offset)

    expect([Math.sign(x), Math.sign(y)]).toEqual(expectedSigns)
  })

  test.each([
    [15, false],
    [120, true],
  ])('%d pt sideways during a vertical scroll releases the lock: %s', (dx, isReleased) => {
    const script = new TouchScript()
    script.landFingers([0, 1])
    script.moveFingers([0, 1], { dy: 100 })
    script.moveFingers([0, 1], { dx })
    script.moveFingers([0, 1], { dx: 5, dy: 100 })

    expect(script.log.getScrollOffset().x > 0).toBe(isReleased)
  })
})

describe('momentum', () => {
  test('a flick continues until it ends by itself, with no second haptic', () => {
    const script = new TouchScript()
    script.flickFingers([0, 1], { dy: 150 })
    script.advanceTime(3000)

    expect(script.log.getEvents()).toEqual([...SCROLL, ...MOMENTUM])
    expect(script.log.haptics).toEqual(['gesture'])
    expect(jest.getTimerCount()).toBe(0)
  })

  test.each([true, false])(
    'it starts at the scroll velocity (naturalScrolling %s)',
    (naturalScrolling) => {
      const script = new TouchScript({ naturalScrolling })
      script.flickFingers([0, 1], { dx: 30, dy: 150 })

      const { dy } = script.log.getScrolls().at(-2)
      const [firstStep] = script.log.getScrolls({ isMomentum: true })
      expect(firstStep).toMatchObject({ dx: 0, dy: expect.closeTo(dy) })
    },
  )

  test('each step is shorter than the one before', () => {
    const script = new TouchScript()
    script.flickFingers([0, 1], { dy: 150 })
    script.advanceTime(3000)

    const steps = script.log.getScrolls({ isMomentum: true }).map(({ dy }) => dy)
    expect(steps.length).toBeGreaterThan(50)
    expect(steps).toEqual([...new Set(steps)].sort((a, b) => b - a))
  })

  test.each([8, 32, 56])(
    'fingers that lift %d ms apart have momentum and move no cursor',
    (gapMs) => {
      const script = new TouchScript()
      script.landFingers([0, 1])
      script.moveFingers([0, 1], { dy: 120 }, 120)
      script.liftFingers([0])
      script.moveFingers([1], { dy: gapMs }, gapMs)
      script.liftFingers([1])

      expect(script.log.getEvents()).toEqual([...SCROLL, 'momentum began'])
      expect(script.log.getMoves()).toEqual([])
    },
  )

  test('a flick of only 40 ms scrolls and has momentum', () => {
    const script = new TouchScript()
    script.landFingers([0, 1])
    script.moveFingers([0, 1], { dy: 60 }, 40)
    script.liftFingers([0, 1])

    expect(script.log.getEvents()).toEqual([...SCROLL, 'momentum began'])
  })

  test('a slow release has none', () => {
    const script = new TouchScript()
    script.landFingers([0, 1])
    script.moveFingers([0, 1], { dy: 60 }, 1000)
    script.liftFingers([0, 1])

    expect(script.log.getEvents()).toEqual(SCROLL)
  })

  test('a flick has none with momentum scrolling off', () => {
    const script = new TouchScript({ momentumScrolling: false })
    script.flickFingers([0, 1], { dy: 150 })

    expect(script.log.getEvents()).toEqual(SCROLL)
  })

  test.each([
    [[0], 'pad'],
    [[0, 1], 'pad'],
    [[0], 'scroll'],
    [[0, 1], 'left'],
  ])('a tap of fingers %j in the %s zone stops it and does not click', (ids, zone) => {
    const script = new TouchScript()
    script.flickFingers([0, 1], { dy: 150 })
    script.advanceTime(100)
    script.tapFingers(ids, { zone })

    expect(script.log.getEvents()).toEqual([...SCROLL, ...MOMENTUM])
    expect(jest.getTimerCount()).toBe(0)
  })

  test('a button zone stops it and clicks', () => {
    const script = new TouchScript()
    script.flickFingers([0, 1], { dy: 150 })
    script.tapFingers([0], { zone: 'left' })

    expect(script.log.getEvents()).toEqual([...SCROLL, ...MOMENTUM, ...LEFT_CLICK])
  })

  test('the tap after the one that stopped it clicks', () => {
    const script = new TouchScript()
    script.flickFingers([0, 1], { dy: 150 })
    script.tapFingers([0])
    script.tapFingers([0])

    expect(script.log.getEvents()).toEqual([...SCROLL, ...MOMENTUM, ...LEFT_CLICK])
  })
})
