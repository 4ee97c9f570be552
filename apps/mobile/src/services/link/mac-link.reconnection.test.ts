import { UNREACHABLE_PEER } from './test-support/fake-network'
import {
  advanceTime,
  createFailedState,
  HINT_HOST,
  LinkFixture,
  NEW_HOST,
  NO_RESOURCES,
} from './test-support/link-fixture'

let fixture
beforeEach(async () => {
  fixture = new LinkFixture()
  await fixture.startSession()
})

describe('after the Mac closes the socket', () => {
  beforeEach(() => fixture.stopMac())

  test('the state is reconnecting at once', () => {
    expect(fixture.stateNames).toEqual(['reconnecting'])
  })

  test('retries wait 1, 2, 4 and then 8 s', async () => {
    await advanceTime(31_000)
    const retryTimesMs = fixture.network.getAttemptTimesMs().slice(1)
    expect(retryTimesMs).toEqual([1_000, 3_000, 7_000, 15_000, 23_000, 31_000])
  })

  test('the state stays reconnecting until the new session starts', async () => {
    await advanceTime(10_000)
    fixture.setPeer(HINT_HOST)
    await advanceTime(5_000)
    expect(fixture.stateNames).toEqual(['reconnecting', 'connected'])
  })

  test('a new session resets the backoff', async () => {
    await advanceTime(10_000)
    fixture.setPeer(HINT_HOST)
    await advanceTime(5_000)
    fixture.mac.closeSocket()
    await advanceTime(1_000)
    expect(fixture.network.getAttemptTimesMs().slice(-2)).toEqual([15_000, 16_000])
  })

  test.each([
    ['wifi', 'notFound'],
    ['none', 'wifi'],
  ])('60 s on network type %s gives %s', async (networkType, failReason) => {
    await fixture.setNetworkType(networkType)
    await advanceTime(59_999)
    expect(fixture.stateNames).toEqual(['reconnecting'])
    await advanceTime(1)
    expect(fixture.linkState).toEqual(createFailedState(failReason))
  })

  test('an announcement at a new address reconnects at once', async () => {
    await advanceTime(20_000)
    fixture.setPeer(NEW_HOST)
    await fixture.announceMac([NEW_HOST])
    expect(fixture.stateNames).toEqual(['reconnecting', 'connected'])
  })

  test('an announcement replaces a stalled attempt at the same address', async () => {
    fixture.setPeer(HINT_HOST, UNREACHABLE_PEER)
    await advanceTime(3_000)
    fixture.setPeer(HINT_HOST)
    await fixture.announceMac([HINT_HOST])
    expect(fixture.linkState.state).toBe('connected')
  })

  test('a failed attempt for an announcement does not postpone the next retry', async () => {
    await advanceTime(2_000)
    await fixture.announceMac([HINT_HOST])
    await advanceTime(1_000)
    expect(fixture.network.getAttemptTimesMs().slice(1)).toEqual([1_000, 2_000, 3_000])
  })

  test.each([20_000, 120_000])(
    'Wi-Fi returning after %d ms reconnects at once',
    async (delayMs) => {
      await fixture.setNetworkType('none')
      await advanceTime(delayMs)
      fixture.setPeer(HINT_HOST)
      await fixture.setNetworkType('wifi')
      expect(fixture.linkState.state).toBe('connected')
    },
  )
})

describe('the background', () => {
  test('closes the session, and runs no timer or browse', async () => {
    await fixture.setAppActivity('background')
    expect(fixture.linkState.state).toBe('reconnecting')
    expect(fixture.countResources()).toEqual(NO_RESOURCES)
  })

  test('stops a search', async () => {
    await fixture.stopMac()
    await fixture.setAppActivity('background')
    expect(fixture.countResources()).toEqual(NO_RESOURCES)
  })

  test('is followed by an immediate reconnection, however long it lasted', async () => {
    await fixture.setAppActivity('background')
    await advanceTime(3_600_000)
    await fixture.setAppActivity('active')
    expect([...new Set(fixture.stateNames)]).toEqual(['reconnecting', 'connected'])
  })

  test('defers a connect until the foreground', async () => {
    await fixture.setAppActivity('background')
    await fixture.connectLink()
    expect(fixture.countResources()).toEqual(NO_RESOURCES)
    await fixture.setAppActivity('active')
    expect(fixture.linkState.state).toBe('connected')
  })
})

test('a session continues behind a system prompt', async () => {
  await fixture.setAppActivity('inactive')
  await advanceTime(30_000)
  await fixture.setAppActivity('active')
  expect(fixture.stateNames).toEqual([])
})
