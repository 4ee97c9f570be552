import { encodeFrame } from '@tellpad/shared/protocol'
import { UNREACHABLE_PEER } from './test-support/fake-network'
import {
  advanceTime,
  flushEvents,
  HINT_HOST,
  LinkFixture,
  NO_RESOURCES,
} from './test-support/link-fixture'
import { createTouchMessage } from './test-support/touch-message'

const CLICK = { t: 'haptic', kind: 'click' }

let fixture
beforeEach(async () => {
  fixture = new LinkFixture()
  await fixture.startSession()
})

const getTimestamps = (type) =>
  fixture.mac.receivedMessages.filter(({ t }) => t === type).map(({ ts }) => ts)

describe('messages', () => {
  test('a message reaches the Mac synchronously', () => {
    fixture.link.send({ t: 'factAlerts', enabled: true })
    expect(fixture.mac.receivedMessages).toEqual([{ t: 'factAlerts', enabled: true }])
  })

  test('a message that arrives one byte at a time is delivered', async () => {
    for (const byte of fixture.mac.channel.encryptMessage(CLICK)) {
      fixture.mac.sendBytes(Uint8Array.of(byte))
    }
    await flushEvents()
    expect(fixture.messages).toEqual([CLICK])
  })

  test('a replayed frame is dropped', async () => {
    const frame = fixture.mac.channel.encryptMessage(CLICK)
    fixture.mac.sendBytes(Buffer.concat([frame, frame]))
    await flushEvents()
    expect(fixture.messages).toEqual([CLICK])
  })

  test('an unknown message is dropped, and the session continues', async () => {
    fixture.mac.sendMessages({ t: 'laterFeature' }, CLICK)
    await flushEvents()
    expect(fixture.messages).toEqual([CLICK])
  })

  test('an invalid frame length ends the session', async () => {
    fixture.mac.sendBytes(Uint8Array.of(0, 0, 0, 0))
    await flushEvents()
    expect(fixture.linkState.state).toBe('reconnecting')
    expect(fixture.countResources().sockets).toBe(0)
  })

  test('a move that waits under backpressure is sent when the socket drains', async () => {
    fixture.link.send(createTouchMessage({ phase: 'began' }))
    fixture.mac.socket.hasBackpressure = true
    for (const ts of [1, 2, 3]) fixture.link.send(createTouchMessage({ ts }))
    fixture.mac.socket.emitEvent('onDrain')
    await flushEvents()
    expect(getTimestamps('touch')).toEqual([0, 1, 3])
  })

  test('no touch from before a reconnection reaches the new session', async () => {
    fixture.link.send(createTouchMessage({ phase: 'began' }))
    fixture.mac.socket.hasBackpressure = true
    for (const ts of [1, 2]) fixture.link.send(createTouchMessage({ ts }))
    fixture.mac.closeSocket()
    await flushEvents()
    fixture.link.send(createTouchMessage({ ts: 3, phase: 'began' }))
    await advanceTime(1_500)
    fixture.link.send(createTouchMessage({ ts: 4, phase: 'began' }))
    expect(getTimestamps('touch')).toEqual([0, 1, 4])
  })

  test("the proof's time is sent once, on the clock of the touches", async () => {
    await advanceTime(1_500)
    for (const ts of [90_000, 90_008]) fixture.link.send(createTouchMessage({ ts }))
    expect(getTimestamps('proofTime')).toEqual([88_500])
  })
})

describe('liveness', () => {
  test('a ping is sent every 2 s', async () => {
    await advanceTime(5_999)
    expect(fixture.mac.receivedMessages).toEqual([{ t: 'ping' }, { t: 'ping' }])
    await advanceTime(1)
    expect(fixture.mac.receivedMessages).toHaveLength(3)
  })

  test('pongs keep an idle session connected, and reach no listener', async () => {
    await advanceTime(120_000)
    expect(fixture.stateNames).toEqual([])
    expect(fixture.messages).toEqual([])
  })

  test('6 s without a pong gives reconnecting', async () => {
    fixture.mac.isAnsweringPings = false
    await advanceTime(5_999)
    expect(fixture.linkState.state).toBe('connected')
    await advanceTime(1)
    expect(fixture.linkState.state).toBe('reconnecting')
  })

  test('a frame with a bad tag does not count for liveness', async () => {
    fixture.mac.isAnsweringPings = false
    await advanceTime(5_000)
    fixture.mac.sendBytes(encodeFrame(new Uint8Array(40).fill(1)))
    await advanceTime(999)
    expect(fixture.linkState.state).toBe('connected')
    await advanceTime(1)
    expect(fixture.linkState.state).toBe('reconnecting')
  })
})

describe('close', () => {
  test('ends a session', () => {
    fixture.link.close()
    expect(fixture.stateNames).toEqual(['idle'])
    expect(fixture.countResources()).toEqual(NO_RESOURCES)
  })

  test('ends a pending attempt', async () => {
    fixture.setPeer(HINT_HOST, UNREACHABLE_PEER)
    await fixture.connectLink()
    fixture.link.close()
    expect(fixture.countResources()).toEqual(NO_RESOURCES)
  })

  test('is followed by no reconnection', async () => {
    fixture.link.close()
    await fixture.setAppActivity('background')
    await fixture.setNetworkType('none')
    await fixture.setAppActivity('active')
    await fixture.setNetworkType('wifi')
    await fixture.announceMac([HINT_HOST])
    await advanceTime(120_000)
    expect(fixture.stateNames).toEqual(['idle'])
    expect(fixture.network.sockets).toHaveLength(1)
  })

  test.each(['discovering', 'handshaking', 'connected'])(
    'in a listener for %s is final, also for later listeners',
    async (stateName) => {
      const laterListener = jest.fn()
      fixture.link.onState(({ state }) => state === stateName && fixture.link.close())
      fixture.link.onState(laterListener)
      await fixture.connectLink()
      expect(laterListener).toHaveBeenLastCalledWith({ state: 'idle' })
      expect(fixture.messages).toEqual([])
      expect(fixture.countResources()).toEqual(NO_RESOURCES)
    },
  )
})
