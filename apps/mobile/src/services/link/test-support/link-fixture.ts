import { createFakeLinkPlatform } from '../../../../../../dev/fakes/link-platform'
import { createMacLink } from '../mac-link'
import { crypto, FakeMac, FakeNetwork } from './fake-network'

// Documentation addresses (RFC 5737). They exist only in FakeNetwork.
export const HINT_HOST = '192.0.2.1'
export const NEW_HOST = '192.0.2.2'
export const THIRD_HOST = '192.0.2.3'

export const TARGET = {
  id: 'mac-1',
  secret: new Uint8Array(32).fill(1),
  serviceName: 'Studio Mac',
  hostHint: HINT_HOST,
  port: 4000,
}
export const OTHER_SECRET = new Uint8Array(32).fill(2)

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)
export const flushEvents = () => advanceTime(0)
export const createFailedState = (failReason) => ({ state: 'failed', failReason })

/** A real MacLink on a network with no peers. It installs fake timers, starting at time 0. */
export class LinkFixture {
  network = new FakeNetwork()
  mac = new FakeMac(TARGET)
  platform = createFakeLinkPlatform({ crypto, openSocket: this.network.openSocket })
  link = createMacLink(this.platform)
  linkState = { state: 'idle' }
  stateNames = []
  messages = []

  constructor() {
    jest.useFakeTimers()
    this.link.onMessage((message) => this.messages.push(message))
    this.link.onState((linkState) => {
      this.linkState = linkState
      this.stateNames.push(linkState.state)
    })
  }

  setPeer(host, peer = this.mac) {
    this.network.peersByHost.set(host, peer)
  }

  async connectLink(overrides) {
    this.link.connect({ ...TARGET, ...overrides })
    await flushEvents()
  }

  /** Connects to `mac` at the hint, and clears the recorded states and messages. */
  async startSession() {
    this.setPeer(HINT_HOST)
    await this.connectLink()
    this.stateNames = []
    this.messages = []
  }

  async stopMac() {
    this.network.peersByHost.clear()
    this.platform.discovery.withdrawService(TARGET.serviceName)
    this.mac.closeSocket()
    await flushEvents()
  }

  async announceMac(hosts, overrides) {
    const service = { name: TARGET.serviceName, macId: TARGET.id, hosts, port: TARGET.port }
    this.platform.discovery.announceService({ ...service, ...overrides })
    await flushEvents()
  }

  async setAppActivity(activity) {
    this.platform.appActivity.setValue(activity)
    await flushEvents()
  }

  async setNetworkType(networkType) {
    this.platform.networkType.setValue(networkType)
    await flushEvents()
  }

  countResources() {
    return {
      sockets: this.network.getOpenSockets().length,
      timers: jest.getTimerCount(),
      browses: this.platform.discovery.activeBrowseCount,
    }
  }
}

export const NO_RESOURCES = { sockets: 0, timers: 0, browses: 0 }
