import { LEFT_CLICK, SCROLL, TouchScript } from './test-support/touch-script'

jest.useFakeTimers()
afterEach(() => jest.clearAllTimers())

/** Each starts a drag, and returns the ids of the fingers that are down. */
const DRAGS = Object.entries({
  'long-press': (script) => {
    script.landFinger(0)
    script.advanceTime(500)
    script.moveFingers([0], { dx: 40 })
    return [0]
  },
  tap: (script) => {
    script.settings.tapDrag = true
    script.tapFingers([0])
    script.landFinger(0)
    script.moveFingers([0], { dx: 40 })
    return [0]
  },
  'three-finger': (script) => {
    script.settings.threeFingerDrag = true
    script.landFingers([0, 1, 2])
    script.moveFingers([0, 1, 2], { dx: 40 })
    return [0, 1, 2]
  },
  'button zone': (script) => {
    script.landFinger(0, { zone: 'left' })
    script.advanceTime(100)
    script.slideFingers([1], { dx: 40 })
    return [0]
  },
})

describe('cancelTouches', () => {
  test.each(['pad', 'left'])('a cancelled short touch in the %s zone does not click', (zone) => {
    const script = new TouchScript()
    script.landFinger(0, { zone })
    script.advanceTime(40)
    script.recognizer.cancelTouches()
    script.liftFingers([0])

    expect(script.log.actions).toEqual([])
  })

  test.each(DRAGS)('it releases a %s drag', (_, startDrag) => {
    const script = new TouchScript()
    startDrag(script)
    script.log.clearEntries()
    script.recognizer.cancelTouches()

    expect(script.log.getEvents()).toEqual(['left up 1'])
  })

  test.each([
    ['scroll', { dx: 80 }],
    ['magnify', { dx: -80 }],
  ])('it cancels a %s sequence, with no momentum', (name, firstOffset) => {
    const script = new TouchScript()
    script.landFingers([0, 1])
    script.moveEachFinger({ 0: firstOffset, 1: { dx: 80 } })
    script.recognizer.cancelTouches()
    script.advanceTime(1000)

    expect(script.log.getEvents()).toEqual([`${name} began`, `${name} cancelled`])
  })

  test('it ends momentum', () => {
    const script = new TouchScript()
    script.flickFingers([0, 1], { dy: 150 })
    script.recognizer.cancelTouches()

    expect(script.log.getEvents().at(-1)).toBe('momentum ended')
    expect(jest.getTimerCount()).toBe(0)
  })

  test('it discards a pending right click', () => {
    const script = new TouchScript()
    script.tapFingers([0, 1])
    script.recognizer.cancelTouches()
    script.advanceTime(1000)

    expect(script.log.actions).toEqual([])
  })

  test('a cancelled finger is ignored while new fingers work', () => {
    const script = new TouchScript()
    script.landFinger(0)
    script.recognizer.cancelTouches()
    script.moveFingers([0], { dx: 80 })
    script.tapFingers([1])

    expect(script.log.getMoves()).toEqual([])
    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
  })
})

describe('setSurfaceSize during a touch', () => {
  test.each([
    ['a new size cancels it', { width: 844, height: 500 }, false],
    ['the current size leaves it alone', { width: 390, height: 844 }, true],
  ])('%s', (_, size, hasMoves) => {
    const script = new TouchScript()
    script.landFinger(0)
    script.setSurfaceSize(size)
    script.moveFingers([0], { dx: 40 })

    expect(script.log.getMoves().length > 0).toBe(hasMoves)
  })
})

describe('stale messages', () => {
  test.each([
    ['tap', (script) => script.tapFingers([0])],
    ['two-finger tap', (script) => script.tapFingers([0, 1])],
    ['long press', (script) => script.tapFingers([0], { durationMs: 800 })],
    ['button press', (script) => script.tapFingers([0], { zone: 'left', durationMs: 300 })],
    ['slide', (script) => script.slideFingers([0], { dx: 80 })],
    ['flick', (script) => script.flickFingers([0, 1], { dy: 150 })],
    ['swipe', (script) => script.flickFingers([0, 1, 2], { dy: -150 })],
  ])('a stale %s does nothing', (_, performGesture) => {
    const script = new TouchScript()
    script.isStale = true
    performGesture(script)
    script.advanceTime(1000)

    expect(script.log.actions).toEqual([])
    expect(script.log.haptics).toEqual([])
  })

  test.each([
    ['pad', 'began'],
    ['pad', 'ended'],
    ['left', 'began'],
    ['left', 'ended'],
  ])('a tap in the %s zone whose %s is stale does not click', (zone, stalePhase) => {
    const script = new TouchScript()
    script.isStale = stalePhase === 'began'
    script.landFinger(0, { zone })
    script.advanceTime(60)
    script.isStale = stalePhase === 'ended'
    script.liftFingers([0])

    expect(script.log.actions).toEqual([])
  })

  test.each(DRAGS)('a stale lift releases a %s drag', (_, startDrag) => {
    const script = new TouchScript()
    const ids = startDrag(script)
    script.log.clearEntries()
    script.isStale = true
    script.liftFingers(ids)

    expect(script.log.getEvents()).toEqual(['left up 1'])
  })

  test('a flick whose last lift is stale has no momentum', () => {
    const script = new TouchScript()
    script.landFingers([0, 1])
    script.moveFingers([0, 1], { dy: 200 })
    script.liftFingers([0])
    script.isStale = true
    script.liftFingers([1])

    expect(script.log.getEvents()).toEqual(SCROLL)
  })

  test.each([
    ['move', [0]],
    ['scroll', [0, 1]],
  ])('the first fresh %s after a stall does not jump', (type, ids) => {
    const script = new TouchScript()
    script.landFingers(ids)
    script.moveFingers(ids, { dy: 40 })
    script.log.clearEntries()
    script.isStale = true
    script.moveFingers(ids, { dy: 300 })
    script.isStale = false
    script.moveFingers(ids, { dy: 1 }, script.frameMs)

    expect(script.log.actions).toMatchObject([{ type, dy: expect.closeTo(0.7, 0) }])
  })
})
