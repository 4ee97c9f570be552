import { ProxiedLink } from '../dev/faults/test-support/proxied-link'
import { waitUntil } from '../dev/wait-until'

let fixture, screen
beforeEach(async () => {
  fixture = new ProxiedLink()
  await fixture.start()
  screen = fixture.screen
})
afterEach(() => fixture.stop())

test('a tap clicks, and the click vibration comes back', async () => {
  const messages = []
  fixture.link.onMessage((message) => messages.push(message))
  await fixture.tapPad()
  await waitUntil(() => messages.length > 0)
  expect(fixture.getButtonStates()).toEqual(['down', 'up'])
  expect(messages).toEqual([{ t: 'haptic', kind: 'click' }])
})

test("a session's first tap clicks after an idle second", async () => {
  await fixture.advanceTimeWithDelivery(1_000)
  await fixture.tapPad()
  await fixture.waitForDelivery()
  expect(fixture.getButtonStates()).toEqual(['down', 'up'])
})

test('every move of 120 Hz input with ±2 ms jitter moves the cursor', async () => {
  const moveCount = 48
  screen.landFinger(0, 200, 200)
  const startTimeMs = performance.now()
  for (let index = 1; index <= moveCount; index++) {
    const jitterMs = index % 2 === 0 ? -2 : 2
    await jest.advanceTimersByTimeAsync(
      startTimeMs + (index * 1_000) / 120 + jitterMs - performance.now(),
    )
    screen.moveFinger(0, 200, 210 + index * 5)
  }
  await fixture.waitForDelivery()
  expect(fixture.actions.filter(({ type }) => type === 'move')).toHaveLength(moveCount)
})

test('a short touch that the OS cancels does not click', async () => {
  screen.landFinger(0, 200, 400)
  await fixture.advanceTimeWithDelivery(60)
  screen.cancelFingers()
  await fixture.advanceTimeWithDelivery(300)
  expect(fixture.actions).toEqual([])
})

test('a drag that the OS cancels releases the button', async () => {
  await fixture.startDrag()
  screen.cancelFingers()
  await fixture.waitForDelivery()
  expect(fixture.getButtonStates()).toEqual(['down', 'up'])
})

test.each([0, 200, 450, 1_000])(
  'the menu gesture does not click when its fingers land %d ms apart and drift',
  async (landingGapMs) => {
    screen.landFinger(0, 40, 100)
    await fixture.advanceTimeWithDelivery(landingGapMs)
    screen.moveFinger(0, 52, 100)
    screen.landFinger(1, 150, 100)
    await fixture.advanceTimeWithDelivery(700)
    screen.moveFinger(0, 40, 112)
    screen.moveFinger(1, 150, 112)
    await fixture.advanceTimeWithDelivery(800)
    screen.liftFinger(0)
    screen.liftFinger(1)
    await fixture.advanceTimeWithDelivery(300)

    expect(fixture.onMenuGesture).toHaveBeenCalledTimes(1)
    expect(fixture.getButtonStates()).toEqual([])
  },
)
