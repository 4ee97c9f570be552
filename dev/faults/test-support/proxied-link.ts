import { NodePhone } from '../../fakes/node-phone'
import { openNodeSocket } from '../../fakes/node-socket'
import { startMacStandIn } from '../../mac/mac-stand-in'
import { waitUntil } from '../../wait-until'
import { FaultProxy } from '../fault-proxy'

/** Far below the delay at which the Mac considers a touch stale. */
const TIME_STEP_MS = 50

/**
 * The phone's real link and touch sender, connected over TCP through a FaultProxy to the Mac
 * stand-in. Both ends run on Jest's fake clock, so the machine's speed changes no result.
 */
export class ProxiedLink {
  onMenuGesture = jest.fn()
  phone = new NodePhone({
    openSocket: (address, listener) => this.openCountedSocket(address, listener),
    onMenuGesture: this.onMenuGesture,
  })
  platform = this.phone.platform
  link = this.phone.link
  screen = this.phone.screen
  linkStates = []
  actions = []
  destroyedSocketCount = 0

  async start() {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
    this.mac = await startMacStandIn()
    this.mac.onAction((action) => this.actions.push(action))
    this.link.onState((linkState) => this.linkStates.push(linkState))

    const payload = this.mac.getPayload()
    this.proxy = new FaultProxy(payload.port)
    await this.phone.connect({ ...payload, port: await this.proxy.listen() })
  }

  async stop() {
    this.phone.close()
    await this.proxy.close()
    await this.mac.stopServer()
    jest.useRealTimers()
  }

  openCountedSocket(address, listener) {
    const socket = openNodeSocket(address, listener)
    const destroy = () => {
      this.destroyedSocketCount += 1
      socket.destroy()
    }
    return { ...socket, destroy }
  }

  /** Announces the Mac at its own port, which is a new address to the phone. */
  announceMac() {
    this.phone.announceMac(this.mac.getPayload())
  }

  waitForState(state) {
    return waitUntil(() => this.linkStates.at(-1).state === state)
  }

  /** Resolves once the Mac has handled every message sent so far, by sending one more. */
  waitForDelivery() {
    const hasFactAlerts = () => this.mac.phoneServer.getPhones().at(-1).hasFactAlerts
    const enabled = !hasFactAlerts()
    this.link.send({ t: 'factAlerts', enabled })
    return waitUntil(() => hasFactAlerts() === enabled)
  }

  /** Advances the clock in steps, and lets the Mac handle each step's messages in time. */
  async advanceTimeWithDelivery(durationMs) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
      await this.waitForDelivery()
      await jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS))
    }
    await this.waitForDelivery()
  }

  /** Taps the pad for 60 ms, without waiting for the Mac. */
  async tapPad() {
    this.screen.landFinger(0, 200, 400)
    await jest.advanceTimersByTimeAsync(60)
    this.screen.liftFinger(0)
  }

  /** Starts a long-press drag with finger 0, and resolves once the button is down. */
  async startDrag() {
    this.screen.landFinger(0, 200, 400)
    await this.advanceTimeWithDelivery(650)
    this.screen.moveFinger(0, 230, 400)
    await waitUntil(() => this.getButtonStates().at(-1) === 'down')
  }

  getButtonStates() {
    const buttonActions = this.actions.filter(({ type }) => type === 'button')
    return buttonActions.map(({ isDown }) => (isDown ? 'down' : 'up'))
  }
}
