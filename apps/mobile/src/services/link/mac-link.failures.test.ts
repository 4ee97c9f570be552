import { delayPeer, UNREACHABLE_PEER } from './test-support/fake-network'
import {
  advanceTime,
  createFailedState,
  HINT_HOST,
  LinkFixture,
  NEW_HOST,
} from './test-support/link-fixture'

let fixture
beforeEach(() => {
  fixture = new LinkFixture()
})

/** Makes the next permission check resolve "denied" after `delayMs`, as iOS does at its timeout. */
function denyNextCheckAfter(delayMs) {
  jest
    .spyOn(fixture.platform.discovery, 'isLocalNetworkDenied')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, delayMs, true)))
}

describe('notFound', () => {
  beforeEach(() => fixture.connectLink())

  test('is reported after 8 s', async () => {
    await advanceTime(7_999)
    expect(fixture.linkState.state).toBe('discovering')
    await advanceTime(1)
    expect(fixture.linkState).toEqual(createFailedState('notFound'))
  })

  test('ends the scheduled retries', async () => {
    await advanceTime(120_000)
    expect(fixture.network.getAttemptTimesMs()).toEqual([0, 1_000, 3_000, 7_000])
  })

  test('becomes connected when the Mac is announced', async () => {
    await advanceTime(120_000)
    fixture.setPeer(NEW_HOST)
    await fixture.announceMac([NEW_HOST])
    expect(fixture.stateNames).toEqual(['discovering', 'failed', 'connected'])
  })

  test('stays in place when an announced Mac cannot be reached', async () => {
    await advanceTime(8_000)
    await fixture.announceMac([NEW_HOST])
    await advanceTime(120_000)
    expect(fixture.stateNames).toEqual(['discovering', 'failed'])
  })

  test('does not abort an attempt in progress', async () => {
    await advanceTime(7_900)
    fixture.setPeer(NEW_HOST, delayPeer(fixture.mac, 500))
    await fixture.announceMac([NEW_HOST])
    await advanceTime(500)
    expect(fixture.linkState.state).toBe('connected')
  })

  test('becomes wifi when the network is lost', async () => {
    await advanceTime(8_000)
    await fixture.setNetworkType('none')
    expect(fixture.linkState).toEqual(createFailedState('wifi'))
  })

  test('is the reason when the network type is unknown', async () => {
    await fixture.setNetworkType('unknown')
    await advanceTime(8_000)
    expect(fixture.linkState).toEqual(createFailedState('notFound'))
  })
})

describe('wifi', () => {
  test('is reported at once when there is no network', async () => {
    await fixture.setNetworkType('none')
    await fixture.connectLink()
    expect(fixture.linkState).toEqual(createFailedState('wifi'))
  })

  test('is reported again for each connect', async () => {
    await fixture.setNetworkType('none')
    await fixture.connectLink()
    await fixture.connectLink()
    expect(fixture.stateNames).toEqual(['discovering', 'failed', 'discovering', 'failed'])
  })

  test('is reported after 8 s on a cellular network', async () => {
    await fixture.setNetworkType('other')
    await fixture.connectLink()
    await advanceTime(7_999)
    expect(fixture.linkState.state).toBe('discovering')
    await advanceTime(1)
    expect(fixture.linkState).toEqual(createFailedState('wifi'))
  })

  test.each(['none', 'other', 'unknown'])(
    'a reachable Mac connects on network type %s',
    async (networkType) => {
      fixture.setPeer(HINT_HOST)
      await fixture.setNetworkType(networkType)
      await fixture.connectLink()
      expect(fixture.linkState.state).toBe('connected')
    },
  )

  test('becomes connected when Wi-Fi returns', async () => {
    await fixture.setNetworkType('none')
    await fixture.connectLink()
    fixture.setPeer(HINT_HOST)
    await fixture.setNetworkType('wifi')
    expect(fixture.linkState.state).toBe('connected')
  })

  test('takes precedence over a denied permission check', async () => {
    fixture.platform.discovery.setLocalNetworkDenied(true)
    await fixture.setNetworkType('other')
    await fixture.connectLink()
    await advanceTime(8_000)
    expect(fixture.linkState).toEqual(createFailedState('wifi'))
  })
})

describe('localNetworkDenied', () => {
  test('is reported instead of notFound when the check takes 5 s', async () => {
    denyNextCheckAfter(5_000)
    await fixture.connectLink()
    await advanceTime(20_000)
    expect(fixture.stateNames).toEqual(['discovering', 'failed'])
    expect(fixture.linkState).toEqual(createFailedState('localNetworkDenied'))
  })

  test('replaces notFound when the check ends after the timeout', async () => {
    denyNextCheckAfter(10_000)
    await fixture.connectLink()
    await advanceTime(20_000)
    expect(fixture.linkState).toEqual(createFailedState('localNetworkDenied'))
  })

  test('is not reported while the permission prompt is open', async () => {
    denyNextCheckAfter(5_000)
    await fixture.connectLink()
    await advanceTime(3_000)
    await fixture.setAppActivity('inactive')
    await advanceTime(20_000)
    expect(fixture.linkState.state).toBe('discovering')
  })

  test('is not reported by a check that a prompt interrupted', async () => {
    denyNextCheckAfter(5_000)
    await fixture.connectLink()
    await advanceTime(3_000)
    await fixture.setAppActivity('inactive')
    await fixture.setAppActivity('active')
    await advanceTime(20_000)
    expect(fixture.linkState).toEqual(createFailedState('notFound'))
  })

  test('becomes connected when the user returns from granting the permission', async () => {
    fixture.platform.discovery.setLocalNetworkDenied(true)
    await fixture.connectLink()
    await advanceTime(8_000)
    await fixture.setAppActivity('background')
    fixture.platform.discovery.setLocalNetworkDenied(false)
    fixture.setPeer(HINT_HOST)
    await fixture.setAppActivity('active')
    expect(fixture.linkState.state).toBe('connected')
  })
})

describe('a system prompt', () => {
  test('suspends the timeout of a search that starts behind it', async () => {
    await fixture.setAppActivity('inactive')
    await fixture.connectLink()
    await advanceTime(120_000)
    expect(fixture.linkState.state).toBe('discovering')
  })

  test('is followed by a full 8 s timeout', async () => {
    await fixture.connectLink()
    await advanceTime(6_000)
    await fixture.setAppActivity('inactive')
    await advanceTime(30_000)
    await fixture.setAppActivity('active')
    await advanceTime(7_999)
    expect(fixture.stateNames).not.toContain('failed')
    await advanceTime(1)
    expect(fixture.linkState).toEqual(createFailedState('notFound'))
  })

  test('is followed by a new attempt, since the one that raised it may never end', async () => {
    fixture.setPeer(HINT_HOST, UNREACHABLE_PEER)
    await fixture.connectLink()
    await fixture.setAppActivity('inactive')
    fixture.setPeer(HINT_HOST)
    await fixture.setAppActivity('active')
    expect(fixture.linkState.state).toBe('connected')
  })
})
