import { encodeFrame, encodeUtf8 } from '@tellpad/shared/protocol'
import { createScriptedPeer, FakeMac } from './test-support/fake-network'
import {
  advanceTime,
  createFailedState,
  HINT_HOST,
  LinkFixture,
  NEW_HOST,
  NO_RESOURCES,
  OTHER_SECRET,
  TARGET,
} from './test-support/link-fixture'

const encodeJsonFrame = (value) => encodeFrame(encodeUtf8(JSON.stringify(value)))
const createNewerMac = (id) =>
  createScriptedPeer(encodeJsonFrame({ t: 'unsupportedVersion', v: 2, id }))
/** Creates a peer that delegates each connection to the next of `peers`. */
const createPeerSequence = (...peers) => ({
  acceptSocket: (socket) => peers.shift().acceptSocket(socket),
})

const rekeyedMac = new FakeMac({ id: TARGET.id, secret: OTHER_SECRET })
const closingPeer = { acceptSocket: (socket) => socket.emitEvent('onClose') }

let fixture
beforeEach(() => {
  fixture = new LinkFixture()
})

describe('a handshake', () => {
  test('connected is reported before the status message', async () => {
    const events = []
    fixture.link.onState(({ state }) => events.push(state))
    fixture.link.onMessage(({ t }) => events.push(t))
    await fixture.startSession()
    expect(events.slice(-2)).toEqual(['connected', 'status'])
  })

  test('a message in the same chunk as the status is delivered', async () => {
    fixture.mac.firstMessages.push({ t: 'haptic', kind: 'click' })
    fixture.setPeer(HINT_HOST)
    await fixture.connectLink()
    expect(fixture.messages).toEqual(fixture.mac.firstMessages)
  })

  test('a first message other than status fails the attempt', async () => {
    fixture.mac.firstMessages = [{ t: 'haptic', kind: 'click' }]
    fixture.setPeer(HINT_HOST)
    await fixture.connectLink()
    expect(fixture.stateNames).toEqual(['discovering', 'handshaking', 'discovering'])
    expect(fixture.messages).toEqual([])
  })

  test.each([
    ['an unexpected frame', encodeJsonFrame({ t: 'pong' })],
    ['an invalid frame length', encodeUtf8('HTTP/1.1 400 Bad Request')],
  ])('%s closes the socket', async (_description, reply) => {
    fixture.setPeer(HINT_HOST, createScriptedPeer(reply))
    await fixture.connectLink()
    expect(fixture.countResources().sockets).toBe(0)
  })

  test('a peer that sends nothing is closed after 5 s', async () => {
    fixture.setPeer(HINT_HOST, createScriptedPeer())
    await fixture.connectLink()
    await advanceTime(4_999)
    expect(fixture.countResources().sockets).toBe(1)
    await advanceTime(1)
    expect(fixture.countResources().sockets).toBe(0)
  })
})

describe('rejections', () => {
  test('the third rejection in a row gives authRejected, with no backoff', async () => {
    fixture.setPeer(HINT_HOST, rekeyedMac)
    await fixture.announceMac([HINT_HOST])
    await fixture.connectLink()
    expect(fixture.linkState).toEqual(createFailedState('authRejected'))
    expect(fixture.network.sockets).toHaveLength(3)
  })

  test('a valid proof after two rejections connects', async () => {
    fixture.setPeer(HINT_HOST, createPeerSequence(rekeyedMac, rekeyedMac, fixture.mac))
    await fixture.connectLink()
    expect(fixture.linkState.state).toBe('connected')
  })

  test('a closed socket is not a rejection', async () => {
    fixture.setPeer(HINT_HOST, createPeerSequence(rekeyedMac, rekeyedMac, closingPeer))
    await fixture.connectLink()
    expect(fixture.linkState.state).toBe('discovering')
  })

  test('connect resets the rejection count', async () => {
    const twoRejections = [rekeyedMac, rekeyedMac]
    fixture.setPeer(
      HINT_HOST,
      createPeerSequence(...twoRejections, createScriptedPeer(), ...twoRejections, fixture.mac),
    )
    await fixture.connectLink()
    await fixture.connectLink()
    expect(fixture.linkState.state).toBe('connected')
  })

  test('a Mac that resets its secret during a session gives authRejected', async () => {
    await fixture.startSession()
    await fixture.stopMac()
    fixture.setPeer(HINT_HOST, rekeyedMac)
    await advanceTime(1_000)
    expect(fixture.linkState).toEqual(createFailedState('authRejected'))
  })
})

test('unsupportedVersion from another Mac is not a versionMismatch', async () => {
  fixture.setPeer(HINT_HOST, createNewerMac('mac-2'))
  await fixture.connectLink()
  expect(fixture.linkState.state).toBe('discovering')
})

describe.each([
  ['authRejected', rekeyedMac],
  ['versionMismatch', createNewerMac(TARGET.id)],
])('%s', (failReason, refusingPeer) => {
  beforeEach(() => fixture.setPeer(HINT_HOST, refusingPeer))

  test('leaves no socket, timer or browse', async () => {
    await fixture.connectLink()
    expect(fixture.linkState).toEqual(createFailedState(failReason))
    expect(fixture.countResources()).toEqual(NO_RESOURCES)
  })

  test('is not reported when another resolved address connects', async () => {
    fixture.setPeer(NEW_HOST)
    await fixture.announceMac([NEW_HOST])
    await fixture.connectLink()
    expect(fixture.stateNames).not.toContain('failed')
    expect(fixture.linkState.state).toBe('connected')
  })

  test('is reported after the other resolved addresses fail', async () => {
    await fixture.announceMac([NEW_HOST])
    await fixture.connectLink()
    expect(fixture.network.getAttemptedHosts().at(-1)).toBe(NEW_HOST)
    expect(fixture.linkState).toEqual(createFailedState(failReason))
  })

  test('is not retried on an announcement, Wi-Fi or the foreground', async () => {
    await fixture.connectLink()
    const attemptCount = fixture.network.sockets.length
    await fixture.announceMac([HINT_HOST])
    await fixture.setNetworkType('none')
    await fixture.setNetworkType('wifi')
    await fixture.setAppActivity('background')
    await fixture.setAppActivity('active')
    expect(fixture.network.sockets).toHaveLength(attemptCount)
    expect(fixture.linkState).toEqual(createFailedState(failReason))
  })
})
