import { ProxiedLink } from '../dev/faults/test-support/proxied-link'
import { startMacStandIn } from '../dev/mac/mac-stand-in'
import { waitUntil } from '../dev/wait-until'

let fixture, proxy, screen
beforeEach(async () => {
  fixture = new ProxiedLink()
  await fixture.start()
  proxy = fixture.proxy
  screen = fixture.screen
})
afterEach(() => fixture.stop())

/** Returns the button states of one more tap, which are down and up on a working link. */
async function recordNextTap() {
  const previousCount = fixture.getButtonStates().length
  await fixture.tapPad()
  await fixture.waitForDelivery()
  return fixture.getButtonStates().slice(previousCount)
}

describe('a silent partition during a drag', () => {
  beforeEach(async () => {
    await fixture.startDrag()
    proxy.stallTraffic()
    screen.moveFinger(0, 260, 400)
    await waitUntil(() => proxy.isHoldingTraffic)
  })

  async function endPartitionAfterTimeout() {
    await jest.advanceTimersByTimeAsync(8_000)
    proxy.resumeTraffic()
    await fixture.waitForState('connected')
  }

  test('releases the button after 3 s', async () => {
    await jest.advanceTimersByTimeAsync(3_000)
    expect(fixture.getButtonStates()).toEqual(['down', 'up'])
  })

  test('is followed by a reconnection with the same pairing', async () => {
    await endPartitionAfterTimeout()
    screen.liftFinger(0)
    expect(fixture.linkStates.at(-2)).toEqual({ state: 'reconnecting' })
    expect(await recordNextTap()).toEqual(['down', 'up'])
  })

  test('leaves nothing of the drag in the new session', async () => {
    const actionCount = fixture.actions.length
    await endPartitionAfterTimeout()
    screen.moveFinger(0, 300, 400)
    screen.liftFinger(0)
    await fixture.advanceTimeWithDelivery(200)
    expect(fixture.actions.slice(actionCount)).toMatchObject([{ type: 'button', isDown: false }])
  })
})

describe('a cut connection during a drag', () => {
  beforeEach(async () => {
    await fixture.startDrag()
    proxy.cutConnections()
    await fixture.waitForState('reconnecting')
    await waitUntil(() => fixture.mac.phoneServer.getPhones().length === 0)
  })

  test('releases the button at once', () => {
    expect(fixture.getButtonStates()).toEqual(['down', 'up'])
  })

  test('is followed by a reconnection after 1 s', async () => {
    screen.liftFinger(0)
    await jest.advanceTimersByTimeAsync(1_000)
    await fixture.waitForState('connected')
    expect(await recordNextTap()).toEqual(['down', 'up'])
  })
})

describe.each([
  ['taps', true],
  ["the session's first taps", false],
])('a 2 s stall with %s queued behind it', (_description, hasEarlierTouch) => {
  beforeEach(async () => {
    if (hasEarlierTouch) await recordNextTap()
    fixture.actions = []

    proxy.stallTraffic()
    for (let tapIndex = 0; tapIndex < 3; tapIndex++) {
      await fixture.tapPad()
      await jest.advanceTimersByTimeAsync(340)
    }
    await jest.advanceTimersByTimeAsync(800)
    proxy.resumeTraffic()
    await fixture.waitForDelivery()
  })

  test('replays none of the taps', () => {
    expect(fixture.actions).toEqual([])
  })

  test('keeps the session, in which the next tap clicks', async () => {
    expect(await recordNextTap()).toEqual(['down', 'up'])
    expect(fixture.linkStates).not.toContainEqual({ state: 'reconnecting' })
  })
})

test('a lift that is queued behind a 2 s stall ends the drag', async () => {
  await fixture.startDrag()
  proxy.stallTraffic()
  screen.liftFinger(0)
  await jest.advanceTimersByTimeAsync(2_000)
  proxy.resumeTraffic()
  await fixture.waitForDelivery()
  expect(fixture.getButtonStates()).toEqual(['down', 'up'])
})

describe('a Mac that is announced at a new address', () => {
  test('is reconnected while the old address drops every packet', async () => {
    proxy.stallTraffic()
    await jest.advanceTimersByTimeAsync(9_000)
    fixture.announceMac()
    await fixture.waitForState('connected')

    expect(fixture.linkStates.at(-1).address.port).toBe(fixture.mac.getPayload().port)
    expect(await recordNextTap()).toEqual(['down', 'up'])
  })

  describe('with another Mac at the old address', () => {
    let otherMac
    beforeEach(async () => {
      otherMac = await startMacStandIn({ name: 'Other Mac' })
      proxy.targetPort = otherMac.getPayload().port
      proxy.cutConnections()
      await fixture.waitForState('reconnecting')
    })
    afterEach(() => otherMac.stopServer())

    test('is reconnected after three handshakes with the other Mac', async () => {
      for (const retryDelayMs of [1_000, 2_000, 4_000]) {
        const expectedCount = fixture.destroyedSocketCount + 1
        jest.advanceTimersByTime(retryDelayMs)
        await waitUntil(() => fixture.destroyedSocketCount === expectedCount)
      }
      fixture.announceMac()
      await fixture.waitForState('connected')

      expect(fixture.linkStates.map(({ state }) => state)).not.toContain('failed')
      expect(await recordNextTap()).toEqual(['down', 'up'])
    })
  })
})

test('a reset secret ends in authRejected', async () => {
  fixture.mac.rotateSecret()
  await fixture.waitForState('reconnecting')
  await jest.advanceTimersByTimeAsync(1_000)
  await fixture.waitForState('failed')
  expect(fixture.linkStates.at(-1).failReason).toBe('authRejected')
})
