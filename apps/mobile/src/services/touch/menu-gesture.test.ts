import { createTouchFixture } from './test-support/touch-fixture'

let fixture, screen, onMenuGesture
beforeEach(() => {
  fixture = createTouchFixture()
  screen = fixture.screen
  onMenuGesture = fixture.onMenuGesture
})

describe('two fingers in the corner', () => {
  beforeEach(() => {
    screen.landFinger(0, 40, 80)
    screen.landFinger(1, 140, 80)
  })

  test('open the menu once, after 1.5 s', () => {
    jest.advanceTimersByTime(1_499)
    expect(onMenuGesture).not.toHaveBeenCalled()
    jest.advanceTimersByTime(1)
    expect(onMenuGesture).toHaveBeenCalledTimes(1)
    expect(jest.getTimerCount()).toBe(0)
  })

  test('are cancelled before the menu opens', () => {
    onMenuGesture.mockImplementation(() => fixture.messages.at(-1))
    jest.advanceTimersByTime(1_500)
    expect(onMenuGesture).toHaveReturnedWith({ t: 'touchCancel' })
  })

  test.each([
    ['one drifts 15 pt', () => screen.moveFinger(0, 55, 80)],
    ['the holding hand touches an edge', () => screen.landFinger(2, 399, 600)],
    ['the link fails', () => fixture.setLinkState('failed')],
    ['the link reconnects', () => fixture.setLinkState('connected')],
  ])('open the menu although %s', (_description, interruptHold) => {
    jest.advanceTimersByTime(1_000)
    interruptHold()
    jest.advanceTimersByTime(500)
    expect(onMenuGesture).toHaveBeenCalledTimes(1)
  })

  test.each([
    ['one lifts', () => screen.liftFinger(1)],
    ['one moves 25 pt', () => screen.moveFinger(0, 65, 80)],
    ['a third lands in the corner', () => screen.landFinger(2, 90, 40)],
    ['the OS cancels them', () => screen.cancelFingers()],
  ])('do not open the menu if %s', async (_description, interruptHold) => {
    jest.advanceTimersByTime(1_000)
    interruptHold()
    await jest.advanceTimersByTimeAsync(5_000)
    expect(onMenuGesture).not.toHaveBeenCalled()
  })

  test('can start a scroll with no delay', () => {
    jest.advanceTimersByTime(50)
    screen.moveFinger(0, 42, 80)
    expect(fixture.messages.at(-1).points[0]).toMatchObject({ x: 0.105, phase: 'moved' })
  })
})

describe('one finger that has been in the corner for 2 s', () => {
  beforeEach(() => {
    screen.landFinger(0, 40, 80)
    jest.advanceTimersByTime(2_000)
  })

  test('opens the menu 1.5 s after a second finger lands', () => {
    screen.landFinger(1, 140, 80)
    jest.advanceTimersByTime(1_499)
    expect(onMenuGesture).not.toHaveBeenCalled()
    jest.advanceTimersByTime(1)
    expect(onMenuGesture).toHaveBeenCalledTimes(1)
  })

  test('does not open the menu with a second finger outside the corner', () => {
    screen.landFinger(1, 250, 80)
    jest.advanceTimersByTime(5_000)
    expect(onMenuGesture).not.toHaveBeenCalled()
  })

  test('is reported as stationary when it drifts', async () => {
    screen.moveFinger(0, 55, 80)
    jest.advanceTimersByTime(200)
    screen.liftFinger(0)
    await jest.advanceTimersByTimeAsync(0)
    expect(new Set(fixture.getPoints().map(({ x }) => x))).toEqual(new Set([0.1]))
  })

  test('is reported at its real position once it moves more than 20 pt', () => {
    screen.moveFinger(0, 64, 80)
    screen.moveFinger(0, 44, 80)
    expect(fixture.getPoints().slice(-2)).toMatchObject([{ x: 0.16 }, { x: 0.11 }])
  })
})
