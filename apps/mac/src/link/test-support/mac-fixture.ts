import { once } from 'node:events'
import { connect } from 'node:net'
import { connectRawPhone } from '../../../../../dev/fakes/raw-phone'
import { startMacStandIn } from '../../../../../dev/mac/mac-stand-in'

export const createTouch = (ts, zone, phase, x = 0.5) => ({
  t: 'touch',
  ts,
  zone,
  points: [{ id: 0, x, y: 0.5, phase }],
})

export const createTap = (ts) => [
  createTouch(ts, 'pad', 'began'),
  createTouch(ts + 60, 'pad', 'ended'),
]

/** Lands in the left button zone, and stays long enough to press the button. */
export const createButtonHold = (ts) => [
  createTouch(ts, 'left', 'began'),
  createTouch(ts + 100, 'left', 'moved'),
]

/** Starts a phone server on loopback for each test. Its timeouts run on Jest's fake clock. */
export function setUpMac() {
  const mac = {
    connectPhone: () => connectRawPhone(mac.standIn.getPayload()),
    async connectSocket() {
      const socket = connect(mac.standIn.getPayload().port, '127.0.0.1')
      await once(socket, 'connect')
      return socket.on('error', () => {}).resume()
    },
    getPhones: () => mac.standIn.phoneServer.getPhones(),
    getButtonStates: () =>
      mac.actions
        .filter(({ type }) => type === 'button')
        .map(({ isDown }) => (isDown ? 'down' : 'up')),
  }

  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
    mac.actions = []
    mac.standIn = await startMacStandIn()
    mac.standIn.onAction((action) => mac.actions.push(action))
  })

  afterEach(async () => {
    await mac.standIn.stopServer()
    jest.useRealTimers()
  })

  return mac
}
