import { setUpDriver } from './test-support/driver-fixture'

const { recorder, settings, performActions } = setUpDriver()

const createScroll = (phase, dx = 0, dy = 0) => ({
  type: 'scroll',
  dx,
  dy,
  phase,
  isMomentum: false,
})
const createMomentum = (phase, dy) => ({ ...createScroll(phase, 0, dy), isMomentum: true })
const getFieldValues = (events, field) =>
  events.filter(({ type }) => type === 22).map(({ integers }) => integers[field])

describe('finger scrolling', () => {
  test('a scroll is a continuous pixel event on the session tap', () => {
    const [event] = performActions(createScroll('began', -10, 25))

    expect(event).toEqual({
      tap: 1,
      type: 22,
      flags: 0,
      unit: 0,
      axisCount: 2,
      axes: [25, -10, 0],
      integers: {
        11: 2,
        12: -1,
        88: 1,
        93: 163_840,
        94: -65_536,
        96: 25,
        97: -10,
        99: 1,
        123: 0,
        137: 1,
      },
    })
  })

  test.each([
    ['ended', 4],
    ['cancelled', 8],
  ])('the phases are 1, 2 and, when %s, %i', (lastPhase, expectedValue) => {
    const events = performActions(
      createScroll('began', 0, 5),
      createScroll('changed', 0, 5),
      createScroll(lastPhase),
    )

    expect(getFieldValues(events, 99)).toEqual([1, 2, expectedValue])
  })

  test('the began phase waits for the first whole pixel', () => {
    const events = performActions(createScroll('began', 0, 0.5), createScroll('changed', 0, 0.5))

    expect(getFieldValues(events, 99)).toEqual([1])
    expect(getFieldValues(events, 96)).toEqual([1])
  })

  test('a scroll that never reaches one pixel posts nothing', () => {
    expect(performActions(createScroll('began', 0, 0.25), createScroll('ended'))).toEqual([])
  })

  test('the delta of the last action is posted before an ended event that has none', () => {
    const events = performActions(createScroll('began', 0, 5), createScroll('ended', 0, 3))

    expect(getFieldValues(events, 99)).toEqual([1, 2, 4])
    expect(getFieldValues(events, 96)).toEqual([5, 3, 0])
  })

  test('a second scroll has its own began phase', () => {
    performActions(createScroll('began', 0, 5), createScroll('ended'))

    expect(getFieldValues(performActions(createScroll('began', 0, 5)), 99)).toEqual([1])
  })

  test('a slow scroll adds up to whole lines', () => {
    const changes = Array(3).fill(createScroll('changed', 0, 5))

    const events = performActions(createScroll('began', 0, 5), ...changes)

    expect(getFieldValues(events, 11)).toEqual([0, 1, 0, 1])
  })

  test('turning natural scrolling off clears the inverted field and keeps the sign', () => {
    settings.naturalScrolling = false

    const [event] = performActions(createScroll('began', 0, 5))

    expect(event.integers).toMatchObject({ 96: 5, 137: 0 })
  })

  test('held modifier keys apply to a scroll', () => {
    recorder.setHeldFlags(0x40000)

    expect(performActions(createScroll('began', 0, 5))[0].flags).toBe(0x40000)
  })
})

describe('two-finger page swipe', () => {
  test('each scroll event is followed by a gesture event of 1.67 times its pixels', () => {
    const events = performActions(createScroll('began', 100, -200), createScroll('ended'))

    const gesture = { tap: 1, type: 29, flags: 0 }
    expect(events).toEqual([
      expect.objectContaining({ type: 22 }),
      { ...gesture, integers: { 110: 6, 132: 1 }, doubles: { 116: 167, 119: -334 } },
      expect.objectContaining({ type: 22 }),
      { ...gesture, integers: { 110: 6, 132: 4 }, doubles: { 116: 0, 119: 0 } },
    ])
  })

  test('no gesture event is posted when the setting is off', () => {
    settings.twoFingerPageSwipe = false

    expect(performActions(createScroll('began', 100, 0))).toMatchObject([{ type: 22 }])
  })

  test('no gesture event is posted for momentum', () => {
    expect(performActions(createMomentum('began', 20))).toMatchObject([{ type: 22 }])
  })
})

describe('momentum', () => {
  test.each(['ended', 'cancelled'])('the momentum phases are 1, 2 and, when %s, 3', (lastPhase) => {
    const events = performActions(
      createMomentum('began', 20),
      createMomentum('changed', 10),
      createMomentum(lastPhase),
    )

    expect(events.slice(0, 3).map(({ integers }) => integers)).toMatchObject([
      { 96: 20, 99: 0, 123: 1 },
      { 96: 10, 99: 0, 123: 2 },
      { 96: 0, 99: 0, 123: 3 },
    ])
  })

  test('its end is followed by phases 128 and 8, which stop app-generated momentum', () => {
    performActions(createMomentum('began', 20))

    expect(getFieldValues(performActions(createMomentum('cancelled')), 99)).toEqual([0, 128, 8])
  })

  test('with momentum turned off, app-generated momentum is stopped when the fingers lift', () => {
    settings.momentumScrolling = false

    const events = performActions(createScroll('began', 0, 50), createScroll('ended'))

    expect(getFieldValues(events, 99)).toEqual([1, 4, 128, 8])
  })
})
