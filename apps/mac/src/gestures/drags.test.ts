import { DOUBLE_CLICK, LEFT_CLICK, TouchScript } from './test-support/touch-script'

jest.useFakeTimers()

describe('long-press drag', () => {
  test('a 500 ms hold vibrates and presses nothing', () => {
    const script = new TouchScript()
    script.landFinger(0)
    script.advanceTime(400)
    expect(script.log.haptics).toEqual([])

    script.advanceTime(100)
    expect(script.log.haptics).toEqual(['gesture'])
    expect(script.log.actions).toEqual([])
  })

  test.each([true, false])('movement after the hold is one drag (tapToClick %s)', (tapToClick) => {
    const script = new TouchScript({ tapToClick })
    script.landFinger(0)
    script.advanceTime(500)
    script.moveFingers([0], { dx: 80 })
    script.liftFingers([0])

    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
    expect(script.log.getCursorOffsetAtFirstPress()).toEqual({ x: 0, y: 0 })
    expect(script.log.getCursorOffset().x).toBeGreaterThan(50)
    expect(script.log.haptics).toEqual(['gesture'])
  })

  test('a finger that settles and then jitters still arms the drag', () => {
    const script = new TouchScript()
    script.landFinger(0)
    script.moveFingers([0], { dy: 5 }, 104)
    for (let frame = 0; frame < 50; frame++) {
      script.moveFingers([0], { dx: frame % 2 === 0 ? 2 : -2 }, script.frameMs)
    }

    expect(script.log.haptics).toEqual(['gesture'])
  })

  test('a resting thumb that drifts 30 pt in 10 s never clicks', () => {
    const script = new TouchScript()
    script.slideFingers([0], { dx: 30 }, 10_000)

    expect(script.log.getEvents()).toEqual([])
  })

  test('a resting thumb that rolls as it lifts does not click', () => {
    const script = new TouchScript()
    script.landFinger(0, { x: 195, y: 422 })
    script.advanceTime(800)
    const points = [{ id: 0, x: 0.54, y: 0.5, phase: 'ended' }]
    script.recognizer.handleTouch({ t: 'touch', ts: script.ts + 8, zone: 'pad', points })

    expect(script.log.actions).toEqual([])
  })

  test('a hold that reaches 500 ms only with its lift does not vibrate', () => {
    const script = new TouchScript()
    script.landFinger(0)
    script.advanceTime(450)
    script.advanceTime(50)
    script.liftFingers([0])

    expect(script.log.haptics).toEqual([])
  })

  test('slow aiming at 9 pt/s does not arm a drag', () => {
    const script = new TouchScript()
    script.slideFingers([0], { dx: 18 }, 2000)

    expect(script.log.haptics).toEqual([])
  })

  test('a pause after pointer motion does not arm a drag', () => {
    const script = new TouchScript()
    script.landFinger(0)
    script.moveFingers([0], { dx: 40 })
    script.advanceTime(2000)

    expect(script.log.haptics).toEqual([])
  })

  test('a network stall does not arm a drag', () => {
    const script = new TouchScript()
    script.landFinger(0)
    jest.advanceTimersByTime(2000)
    script.moveFingers([0], { dx: 40 })

    expect(script.log.haptics).toEqual([])
  })
})

function tapAndSlide(settings, gapMs = 100) {
  const script = new TouchScript(settings)
  script.tapFingers([0])
  script.log.clearEntries()
  script.advanceTime(gapMs)
  script.slideFingers([0], { dx: 80 })
  return script
}

describe('tap drag', () => {
  test('a slide after a tap drags the tapped item, with click count 1 and one haptic', () => {
    const { log } = tapAndSlide({ tapDrag: true })

    expect(log.getEvents()).toEqual(LEFT_CLICK)
    expect(log.getCursorOffsetAtFirstPress()).toEqual({ x: 0, y: 0 })
    expect(log.haptics).toEqual(['gesture'])
  })

  test.each([
    [100, { tapDrag: false }],
    [100, { tapDrag: true, tapToClick: false }],
    [400, { tapDrag: true }],
  ])('a slide %d ms after a tap does not drag with %j', (gapMs, settings) => {
    expect(tapAndSlide(settings, gapMs).log.getEvents()).toEqual([])
  })

  test('fingers that land while moving after a tap scroll instead', () => {
    const script = new TouchScript({ tapDrag: true })
    script.tapFingers([0])
    script.landFinger(0)
    script.moveFingers([0], { dy: 30 }, 32)
    script.landFinger(1)
    script.moveFingers([0, 1], { dy: 100 })

    expect(script.log.getEvents()).toEqual([...LEFT_CLICK, 'scroll began'])
  })

  test('a second tap is still a double click', () => {
    const script = new TouchScript({ tapDrag: true })
    script.tapFingers([0])
    script.advanceTime(100)
    script.tapFingers([0])

    expect(script.log.getEvents()).toEqual(DOUBLE_CLICK)
  })
})

describe('drag lock', () => {
  const DRAG_LOCK = { tapDrag: true, dragLock: true }

  test('the button stays down across pauses and strokes', () => {
    const script = tapAndSlide(DRAG_LOCK)
    script.advanceTime(2000)
    script.slideFingers([0], { dy: 80 })

    expect(script.log.getEvents()).toEqual(['left down 1'])
    expect(script.log.getCursorOffset().y).toBeGreaterThan(50)
  })

  test.each(['pad', 'left'])(
    'a tap in the %s zone ends the drag, with one click haptic',
    (zone) => {
      const script = tapAndSlide(DRAG_LOCK)
      script.log.clearEntries()
      script.tapFingers([0], { zone })

      expect(script.log.getEvents()).toEqual(['left up 1'])
      expect(script.log.haptics).toEqual(['click'])
    },
  )

  test('a stale tap ends the drag', () => {
    const script = tapAndSlide(DRAG_LOCK)
    script.isStale = true
    script.tapFingers([0])

    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
  })

  test('turning the setting off ends the drag at the next lift', () => {
    const script = tapAndSlide(DRAG_LOCK)
    script.settings.dragLock = false
    script.slideFingers([0], { dy: 80 })

    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
  })

  test('a long-press drag does not lock', () => {
    const script = new TouchScript(DRAG_LOCK)
    script.landFinger(0)
    script.advanceTime(600)
    script.moveFingers([0], { dy: 80 })
    script.liftFingers([0])

    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
  })
})

describe('three-finger drag', () => {
  test('it replaces the three-finger swipe, with one haptic', () => {
    const script = new TouchScript({ threeFingerDrag: true })
    script.slideFingers([0, 1, 2], { dy: -100 })

    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
    expect(script.log.getCursorOffsetAtFirstPress()).toEqual({ x: 0, y: 0 })
    expect(script.log.getCursorOffset().y).toBeLessThan(-50)
    expect(script.log.haptics).toEqual(['gesture'])
  })

  test('it continues with one finger', () => {
    const script = new TouchScript({ threeFingerDrag: true })
    script.landFingers([0, 1, 2])
    script.moveFingers([0, 1, 2], { dy: -50 })
    script.liftFingers([1, 2])
    script.moveFingers([0], { dx: 80 })

    expect(script.log.getEvents()).toEqual(['left down 1'])
    expect(script.log.getCursorOffset().x).toBeGreaterThan(50)
  })

  test('four fingers still swipe', () => {
    const script = new TouchScript({ threeFingerDrag: true })
    script.slideFingers([0, 1, 2, 3], { dy: -100 })

    expect(script.log.getEvents()).toEqual(['missionControl'])
  })
})
