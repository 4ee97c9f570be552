import {
  createScriptedPeer,
  delayPeer,
  FakeMac,
  UNREACHABLE_PEER,
} from './test-support/fake-network'
import {
  advanceTime,
  HINT_HOST,
  LinkFixture,
  NEW_HOST,
  OTHER_SECRET,
  THIRD_HOST,
} from './test-support/link-fixture'

let fixture
beforeEach(() => {
  fixture = new LinkFixture()
})

describe('the host hint', () => {
  test('a valid hint connects without waiting for a timer', async () => {
    fixture.setPeer(HINT_HOST)
    await fixture.connectLink()
    expect(fixture.stateNames).toEqual(['discovering', 'handshaking', 'connected'])
  })

  test('the hint is tried before a discovered address', async () => {
    fixture.setPeer(NEW_HOST)
    await fixture.announceMac([NEW_HOST])
    await fixture.connectLink()
    expect(fixture.network.getAttemptedHosts()).toEqual([HINT_HOST, NEW_HOST])
  })

  test.each([
    ['drops every packet', UNREACHABLE_PEER],
    ['accepts the connection and sends nothing', createScriptedPeer()],
  ])('a stale hint that %s costs 250 ms', async (_description, stalePeer) => {
    fixture.setPeer(HINT_HOST, stalePeer)
    fixture.setPeer(NEW_HOST)
    await fixture.announceMac([NEW_HOST])
    await fixture.connectLink()
    await advanceTime(250)
    expect(fixture.linkState.state).toBe('connected')
    expect(fixture.network.maxOpenSocketCount).toBe(1)
  })

  test.each([
    ['drops every packet', UNREACHABLE_PEER],
    ['accepts the connection and sends nothing', createScriptedPeer()],
  ])('a hint that %s for over 1 s is abandoned on an announcement', async (_description, peer) => {
    fixture.setPeer(HINT_HOST, peer)
    fixture.setPeer(NEW_HOST)
    await fixture.connectLink()
    await advanceTime(1_500)
    await fixture.announceMac([NEW_HOST])
    expect(fixture.linkState.state).toBe('connected')
  })

  test('a stale hint costs 1 s when a cached announcement still lists it first', async () => {
    fixture.setPeer(HINT_HOST, UNREACHABLE_PEER)
    fixture.setPeer(NEW_HOST)
    await fixture.announceMac([HINT_HOST, NEW_HOST])
    await fixture.connectLink()
    await advanceTime(1_000)
    expect(fixture.linkState.state).toBe('connected')
  })

  test('a slow hint connects when nothing is discovered', async () => {
    fixture.setPeer(HINT_HOST, delayPeer(fixture.mac, 4_000))
    await fixture.connectLink()
    await advanceTime(4_000)
    expect(fixture.linkState.state).toBe('connected')
  })

  test('a Mac that is announced just after it dropped a connect is reached in 250 ms', async () => {
    fixture.setPeer(HINT_HOST, UNREACHABLE_PEER)
    await fixture.connectLink()
    fixture.setPeer(HINT_HOST)
    await fixture.announceMac([HINT_HOST])
    await advanceTime(250)
    expect(fixture.linkState.state).toBe('connected')
  })

  test('a slow handshake is not restarted when discovery confirms its address', async () => {
    fixture.setPeer(HINT_HOST, createScriptedPeer())
    await fixture.announceMac([HINT_HOST])
    await fixture.connectLink()
    await advanceTime(3_000)
    expect(fixture.network.getAttemptedHosts()).toEqual([HINT_HOST])
  })

  test('a slow hint is tried again after the discovered address fails', async () => {
    fixture.setPeer(HINT_HOST, delayPeer(fixture.mac, 3_000))
    await fixture.announceMac([NEW_HOST])
    await fixture.connectLink()
    await advanceTime(4_000)
    expect(fixture.network.getAttemptedHosts()).toEqual([HINT_HOST, NEW_HOST, HINT_HOST])
    expect(fixture.linkState.state).toBe('connected')
  })

  test('another Mac at the hint is not a rejection, and discovery continues', async () => {
    fixture.setPeer(HINT_HOST, new FakeMac({ id: 'mac-2', secret: OTHER_SECRET }))
    fixture.setPeer(NEW_HOST)
    await fixture.connectLink()
    await advanceTime(7_500)
    expect(fixture.linkState.state).toBe('discovering')
    await fixture.announceMac([NEW_HOST])
    expect(fixture.linkState.state).toBe('connected')
  })

  test('the address of a session becomes the hint for its reconnection', async () => {
    fixture.setPeer(NEW_HOST)
    await fixture.announceMac([NEW_HOST], { port: 5000 })
    await fixture.connectLink()
    await fixture.stopMac()
    await advanceTime(1_000)
    expect(fixture.network.sockets.at(-1).address).toEqual({ host: NEW_HOST, port: 5000 })
  })
})

describe('discovery', () => {
  beforeEach(async () => {
    fixture.setPeer(NEW_HOST)
    await fixture.connectLink({ hostHint: null })
  })

  test('the connected state carries the discovered host and port', async () => {
    await fixture.announceMac([NEW_HOST], { port: 5000 })
    expect(fixture.linkState).toEqual({
      state: 'connected',
      address: { host: NEW_HOST, port: 5000 },
    })
  })

  test('a renamed service is matched by its TXT id', async () => {
    await fixture.announceMac([NEW_HOST], { name: 'Studio Mac (2)' })
    expect(fixture.linkState.state).toBe('connected')
  })

  test('a service without a TXT id is matched by its name', async () => {
    await fixture.announceMac([NEW_HOST], { macId: null })
    expect(fixture.linkState.state).toBe('connected')
  })

  test.each([
    ['the same name and another TXT id', { macId: 'mac-2' }],
    ['another name and no TXT id', { macId: null, name: 'Kitchen Mac' }],
  ])('a service with %s is never contacted', async (_description, overrides) => {
    await fixture.announceMac([NEW_HOST], overrides)
    expect(fixture.network.sockets).toEqual([])
  })

  test('an unreachable first address delays the second by 1 s', async () => {
    fixture.setPeer(THIRD_HOST, UNREACHABLE_PEER)
    await fixture.announceMac([THIRD_HOST, NEW_HOST])
    await advanceTime(1_000)
    expect(fixture.network.getAttemptTimesMs()).toEqual([0, 1_000])
    expect(fixture.linkState.state).toBe('connected')
  })

  test('browsing stops once the link is connected', async () => {
    await fixture.announceMac([NEW_HOST])
    expect(fixture.countResources().browses).toBe(0)
  })

  test('a retry restarts the browse only after it has run for 5 s', async () => {
    const browseServices = jest.spyOn(fixture.platform.discovery, 'browseServices')
    await advanceTime(6_999)
    expect(browseServices).not.toHaveBeenCalled()
    await advanceTime(1)
    expect(browseServices).toHaveBeenCalledTimes(1)
    expect(fixture.countResources().browses).toBe(1)
  })
})
