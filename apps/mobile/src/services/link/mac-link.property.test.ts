import { encodeFrame, encodeUtf8 } from '@tellpad/shared/protocol'
import fc from 'fast-check'
import {
  createScriptedPeer,
  delayPeer,
  FakeMac,
  UNREACHABLE_PEER,
} from './test-support/fake-network'
import {
  advanceTime,
  createFailedState,
  HINT_HOST,
  LinkFixture,
  NEW_HOST,
  OTHER_SECRET,
  TARGET,
  THIRD_HOST,
} from './test-support/link-fixture'

const SEED = 20_270_108
const OTHER_TARGET = {
  id: 'mac-2',
  secret: OTHER_SECRET,
  serviceName: 'Kitchen Mac',
  hostHint: NEW_HOST,
  port: 5000,
}

const targetArbitrary = fc.constantFrom(TARGET, OTHER_TARGET)
const hostArbitrary = fc.constantFrom(HINT_HOST, NEW_HOST, THIRD_HOST)
const createEventArbitrary = (type, fields) => fc.record({ type: fc.constant(type), ...fields })

/** Only `wait` lets sockets answer, so the other events also interrupt handshakes. */
const eventArbitrary = fc.oneof(
  createEventArbitrary('connect', { target: targetArbitrary }),
  createEventArbitrary('close'),
  createEventArbitrary('activity', { value: fc.constantFrom('active', 'inactive', 'background') }),
  createEventArbitrary('network', { value: fc.constantFrom('wifi', 'other', 'none') }),
  createEventArbitrary('denial', { value: fc.boolean() }),
  createEventArbitrary('announce', { target: targetArbitrary, host: hostArbitrary }),
  createEventArbitrary('startMac', {
    target: targetArbitrary,
    host: hostArbitrary,
    secret: fc.constantFrom(TARGET.secret, OTHER_SECRET),
    delayMs: fc.constantFrom(1, 1_500),
  }),
  createEventArbitrary('dropPackets', { host: hostArbitrary }),
  createEventArbitrary('closeSocket'),
  {
    weight: 5,
    arbitrary: createEventArbitrary('wait', { durationMs: fc.constantFrom(0, 600, 2_500, 9_000) }),
  },
)

async function applyEvent(fixture, event) {
  const { link, platform, network } = fixture
  const { target, host, value } = event
  const handlers = {
    connect: () => link.connect(target),
    close: () => link.close(),
    activity: () => platform.appActivity.setValue(value),
    network: () => platform.networkType.setValue(value),
    denial: () => platform.discovery.setLocalNetworkDenied(value),
    announce: () =>
      platform.discovery.announceService({
        name: target.serviceName,
        macId: target.id,
        hosts: [host],
        port: target.port,
      }),
    startMac: () =>
      fixture.setPeer(
        host,
        delayPeer(new FakeMac({ ...target, secret: event.secret }), event.delayMs),
      ),
    dropPackets: () => fixture.setPeer(host, UNREACHABLE_PEER),
    closeSocket: () => network.getOpenSockets()[0]?.emitEvent('onClose'),
    wait: () => advanceTime(event.durationMs),
  }
  await handlers[event.type]()
}

/** `target` is null after a close. Each target has its own port, which identifies its sockets. */
function expectOnlyCurrentTarget({ network, platform, linkState }, target) {
  const openAddresses = network.getOpenSockets().map((socket) => socket.address)
  const isRunning = target !== null && platform.appActivity.getValue() !== 'background'

  expect(network.maxOpenSocketCount).toBeLessThanOrEqual(1)
  expect(openAddresses.filter(({ port }) => !isRunning || port !== target.port)).toEqual([])
  expect(platform.discovery.activeBrowseCount).toBeLessThanOrEqual(isRunning ? 1 : 0)
  expect(linkState.state === 'idle').toBe(target === null)
  if (linkState.state === 'connected') expect(openAddresses).toEqual([linkState.address])
}

test('after any events, at most one socket is open and no stale attempt changes the state', async () => {
  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { maxLength: 40, size: 'max' }),
    async (events) => {
      const fixture = new LinkFixture()
      fixture.setPeer(HINT_HOST)
      fixture.setPeer(NEW_HOST, delayPeer(new FakeMac(OTHER_TARGET), 500))
      let target = null

      for (const event of [...events, { type: 'close' }, { type: 'wait', durationMs: 1_500 }]) {
        if (event.type === 'connect') target = event.target
        if (event.type === 'close') target = null
        await applyEvent(fixture, event)
        expectOnlyCurrentTarget(fixture, target)
      }
      expect(jest.getTimerCount()).toBe(0)
    },
  )
  await fc.assert(property, { seed: SEED, numRuns: 200 })
})

describe('any bytes from the peer', () => {
  const chunksArbitrary = fc.array(
    fc.oneof(
      fc.uint8Array(),
      fc.uint8Array({ minLength: 1, maxLength: 80, size: 'max' }).map((body) => encodeFrame(body)),
      fc.json().map((text) => encodeFrame(encodeUtf8(text))),
    ),
  )

  test('during the handshake throw no error and end in notFound', async () => {
    const property = fc.asyncProperty(chunksArbitrary, async (chunks) => {
      const fixture = new LinkFixture()
      fixture.setPeer(HINT_HOST, createScriptedPeer())
      await fixture.connectLink()
      for (const chunk of chunks) fixture.network.sockets[0].listener.onData(chunk)
      await advanceTime(8_000)
      expect(fixture.linkState).toEqual(createFailedState('notFound'))
    })
    await fc.assert(property, { seed: SEED })
  })

  test('during a session throw no error and deliver no message', async () => {
    const property = fc.asyncProperty(chunksArbitrary, async (chunks) => {
      const fixture = new LinkFixture()
      await fixture.startSession()
      for (const chunk of chunks) fixture.mac.socket.listener.onData(chunk)
      expect(fixture.messages).toEqual([])
    })
    await fc.assert(property, { seed: SEED })
  })
})
