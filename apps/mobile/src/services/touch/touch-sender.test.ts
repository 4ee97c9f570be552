import {
  createTouchFixture,
  LAYOUT,
  NO_INSETS,
  OS_CLOCK_ORIGIN_MS,
} from './test-support/touch-fixture'
import { computeZoneLayout } from './zone-layout'

const LANDSCAPE_LAYOUT = computeZoneLayout({ width: 800, height: 400 }, NO_INSETS)

const createTouch = (identifier, pageX, pageY) => ({ identifier, pageX, pageY })
const createEvent = (touches, overrides) => ({
  timestamp: OS_CLOCK_ORIGIN_MS,
  touches,
  changedTouches: touches,
  ...overrides,
})
const flushMicrotasks = () => Promise.resolve()

let fixture, sender, screen
beforeEach(() => {
  fixture = createTouchFixture()
  sender = fixture.sender
  screen = fixture.screen
})

const getElapsedTimesMs = (messages) => messages.map(({ ts }) => ts - OS_CLOCK_ORIGIN_MS)

describe('touch messages', () => {
  test('a landing is sent with the OS time and coordinates relative to the whole surface', () => {
    screen.landFinger(3, 300, 760)
    expect(fixture.getTouchMessages()).toEqual([
      {
        t: 'touch',
        ts: OS_CLOCK_ORIGIN_MS,
        zone: 'right',
        points: [{ id: 3, x: 0.75, y: 0.95, phase: 'began' }],
      },
    ])
  })

  test('a lift is sent with its final position, without waiting for a timer', async () => {
    screen.landFinger(0, 200, 400)
    sender.handleEnd(createEvent([], { changedTouches: [createTouch(0, 220, 400)] }))
    await flushMicrotasks()
    expect(fixture.getPoints().at(-1)).toEqual({ id: 0, x: 0.55, y: 0.5, phase: 'ended' })
  })

  test('a finger keeps the zone in which it landed', () => {
    screen.landFinger(0, 390, 400)
    screen.moveFinger(0, 100, 790)
    expect(fixture.getTouchMessages().map(({ zone }) => zone)).toEqual(['scroll', 'scroll'])
  })

  test('an identifier that is reused in the same call stack is a new finger', () => {
    screen.landFinger(0, 200, 400)
    screen.liftFinger(0)
    screen.landFinger(0, 390, 400)
    expect(fixture.getTouchMessages().map(({ zone, points }) => [zone, points[0].phase])).toEqual([
      ['pad', 'began'],
      ['pad', 'ended'],
      ['scroll', 'began'],
    ])
  })

  test('an event becomes one message for each zone', () => {
    sender.handleStart(
      createEvent([createTouch(0, 200, 400), createTouch(1, 50, 790), createTouch(2, 250, 400)]),
    )
    expect(fixture.getTouchMessages()).toMatchObject([
      { zone: 'pad', points: [{ id: 0 }, { id: 2 }] },
      { zone: 'left', points: [{ id: 1 }] },
    ])
  })

  test('a twelfth finger is ignored', () => {
    for (let id = 0; id < 12; id++) screen.landFinger(id, 200, 400)
    screen.moveFinger(0, 210, 400)
    expect(fixture.messages.at(-1).points).toHaveLength(11)
  })

  test('a position outside the surface is clamped', () => {
    screen.landFinger(0, 200, 400)
    screen.moveFinger(0, -30, 900)
    expect(fixture.getPoints().at(-1)).toMatchObject({ x: 0, y: 1 })
  })

  test('coordinates are rounded to 5 decimals and ts to 1', () => {
    sender.handleStart(createEvent([createTouch(0, 400 / 3, 400)], { timestamp: 1234.5678 }))
    expect(fixture.messages.at(-1)).toMatchObject({ ts: 1234.6, points: [{ x: 0.33333 }] })
  })

  test('240 moves of 0.25 pt on a tablet are all sent, and lose no distance', () => {
    sender.setLayout(computeZoneLayout({ width: 1366, height: 1024 }, NO_INSETS))
    screen.landFinger(0, 300, 400)
    for (let index = 1; index <= 240; index++) screen.moveFinger(0, 300 + index * 0.25, 400)
    const points = fixture.getPoints()
    expect(points).toHaveLength(241)
    expect((points.at(-1).x - points[0].x) * 1366).toBeCloseTo(60, 1)
  })

  test('a move that iOS omits from changedTouches is sent', () => {
    sender.handleStart(createEvent([createTouch(0, 200, 400), createTouch(1, 50, 760)]))
    const touches = [createTouch(0, 240, 400), createTouch(1, 100, 760)]
    sender.handleMove(createEvent(touches, { changedTouches: [touches[0]] }))
    expect(fixture.getPoints().at(-1)).toMatchObject({ id: 1, x: 0.25, phase: 'moved' })
  })

  test('a move that Android emits once for each finger is sent once', () => {
    sender.handleStart(createEvent([createTouch(0, 200, 400), createTouch(1, 250, 400)]))
    const moveEvent = createEvent([createTouch(0, 200, 410), createTouch(1, 250, 410)])
    sender.handleMove(moveEvent)
    sender.handleMove(moveEvent)
    expect(fixture.getTouchMessages()).toHaveLength(2)
  })
})

describe('a stationary finger', () => {
  test('is resent every 100 ms, with ts on the OS clock', () => {
    screen.landFinger(0, 200, 400)
    jest.advanceTimersByTime(250)
    expect(getElapsedTimesMs(fixture.getTouchMessages())).toEqual([0, 100, 200])
    expect(fixture.getPoints().at(-1)).toEqual({ id: 0, x: 0.5, y: 0.5, phase: 'moved' })
  })

  test('is first resent 100 ms after its last move', () => {
    screen.landFinger(0, 200, 400)
    jest.advanceTimersByTime(70)
    screen.moveFinger(0, 210, 400)
    jest.advanceTimersByTime(150)
    expect(getElapsedTimesMs(fixture.getTouchMessages())).toEqual([0, 70, 170])
  })

  function slidePadFinger(moveCount) {
    screen.landFinger(1, 200, 400)
    for (let index = 1; index <= moveCount; index++) {
      jest.advanceTimersByTime(8)
      screen.moveFinger(1, 200 + index, 400)
    }
  }

  test('is resent while a finger moves in another zone', () => {
    screen.landFinger(0, 50, 790)
    slidePadFinger(30)
    const buttonMessages = fixture.getTouchMessages().filter(({ zone }) => zone === 'left')
    expect(getElapsedTimesMs(buttonMessages)).toEqual([0, 100, 200])
  })

  test('is part of the moves in its own zone, and adds no message to them', () => {
    screen.landFinger(0, 100, 400)
    slidePadFinger(30)
    const moveMessages = fixture.getTouchMessages().slice(2)
    expect(moveMessages.map(({ points }) => points.length)).toEqual(Array(30).fill(2))
  })

  test('never makes ts go backwards when an older event follows a resend', () => {
    screen.landFinger(0, 200, 400)
    jest.advanceTimersByTime(100)
    sender.handleMove(
      createEvent([createTouch(0, 210, 400)], { timestamp: OS_CLOCK_ORIGIN_MS + 95 }),
    )
    expect(getElapsedTimesMs(fixture.getTouchMessages())).toEqual([0, 100, 100])
  })

  test('leaves no timer when it lifts', async () => {
    screen.landFinger(0, 200, 400)
    screen.liftFinger(0)
    await flushMicrotasks()
    expect(jest.getTimerCount()).toBe(0)
  })
})

describe('cancellation', () => {
  beforeEach(() => screen.landFinger(0, 200, 400))

  test('a touch that the OS cancels sends touchCancel and never ended', async () => {
    screen.cancelFingers()
    await jest.advanceTimersByTimeAsync(1_000)
    expect(fixture.getMessageKinds()).toEqual(['surfaceSize', 'began', 'touchCancel'])
  })

  test('a finger that stays down after cancelTouches is ignored', async () => {
    sender.cancelTouches()
    screen.moveFinger(0, 250, 400)
    screen.liftFinger(0)
    await flushMicrotasks()
    expect(fixture.getMessageKinds()).toEqual(['surfaceSize', 'began', 'touchCancel'])
  })

  test('a finger whose end event was lost is cancelled when its identifier is reused', () => {
    screen.landFinger(0, 300, 600)
    expect(fixture.getMessageKinds()).toEqual(['surfaceSize', 'began', 'touchCancel', 'began'])
  })

  test('a rotation cancels the fingers before it sends the new size', () => {
    sender.setLayout(LANDSCAPE_LAYOUT)
    expect(fixture.getMessageKinds().slice(-2)).toEqual(['touchCancel', 'surfaceSize'])
  })

  test('a finger from before a session is not sent in it', () => {
    fixture.setLinkState('connected')
    screen.moveFinger(0, 250, 400)
    jest.advanceTimersByTime(1_000)
    expect(fixture.getTouchMessages()).toHaveLength(1)
  })

  test('dispose sends touchCancel, and nothing after it', () => {
    sender.dispose()
    fixture.setLinkState('connected')
    jest.advanceTimersByTime(1_000)
    expect(fixture.getMessageKinds()).toEqual(['surfaceSize', 'began', 'touchCancel'])
  })
})

describe('surfaceSize', () => {
  const PORTRAIT_MESSAGE = { t: 'surfaceSize', width: 400, height: 800 }

  test('is sent again when a session starts', () => {
    fixture.setLinkState('reconnecting')
    fixture.setLinkState('connected')
    expect(fixture.messages).toEqual([PORTRAIT_MESSAGE, PORTRAIT_MESSAGE])
  })

  test('is sent when the size changes', () => {
    sender.setLayout(LANDSCAPE_LAYOUT)
    expect(fixture.messages).toEqual([
      PORTRAIT_MESSAGE,
      { t: 'surfaceSize', width: 800, height: 400 },
    ])
  })

  test.each([
    ['the same size', { ...LAYOUT }],
    ['an empty surface', computeZoneLayout({ width: 0, height: 0 }, NO_INSETS)],
  ])('is not sent for %s', (_description, layout) => {
    sender.setLayout(layout)
    expect(fixture.messages).toEqual([PORTRAIT_MESSAGE])
  })
})
