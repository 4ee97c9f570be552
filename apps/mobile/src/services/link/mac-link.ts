import type { MacMessage, PhoneMessage } from '@tellpad/shared/protocol'
import { createNanoEvents, type Unsubscribe } from 'nanoevents'
import type { Connection } from './connection-attempt'
import { MacSearch, type FirstRound } from './mac-search'
import { Session } from './session'
import type { AppActivity, LinkPlatform, LinkState, MacLink, MacTarget, NetworkType } from './types'

const CONNECT_TIMEOUT_MS = 8_000
const RECONNECT_TIMEOUT_MS = 60_000

/** What the link is doing. Each phase owns all of its sockets, timers and browses. */
type Phase =
  /** Closed, or refused by the Mac. Only `connect` leaves this phase. */
  | { name: 'stopped' }
  | { name: 'searching'; mac: MacTarget; search: MacSearch }
  | { name: 'connected'; mac: MacTarget; session: Session }
  /** The app is in the background. */
  | { name: 'suspended'; mac: MacTarget }

interface LinkEvents {
  message: (message: MacMessage) => void
  state: (linkState: LinkState) => void
}

class TcpMacLink implements MacLink {
  private readonly emitter = createNanoEvents<LinkEvents>()
  private phase: Phase = { name: 'stopped' }
  private linkState: LinkState = { state: 'idle' }
  /** Whether there has been a session since the last `connect`. */
  private hasConnected = false

  constructor(private readonly platform: LinkPlatform) {
    platform.appActivity.onChange((activity) => this.handleAppActivity(activity))
    platform.networkType.onChange((networkType) => this.handleNetworkType(networkType))
  }

  connect(mac: MacTarget): void {
    this.hasConnected = false
    this.startSearch(mac)
  }

  send(message: PhoneMessage): void {
    if (this.phase.name === 'connected') this.phase.session.sendMessage(message)
  }

  onMessage(listener: LinkEvents['message']): Unsubscribe {
    return this.emitter.on('message', listener)
  }

  onState(listener: LinkEvents['state']): Unsubscribe {
    return this.emitter.on('state', (linkState) => {
      // An earlier listener may have replaced this state by calling `connect` or `close`.
      if (linkState === this.linkState) listener(linkState)
    })
  }

  close(): void {
    this.stopLink({ state: 'idle' })
  }

  /** `active` restarts a search: the attempt that raised a permission prompt may never end. */
  private handleAppActivity(activity: AppActivity): void {
    const { phase } = this
    if (phase.name === 'stopped') return
    if (phase.name === 'connected' && activity !== 'background') return
    if (phase.name === 'searching' && activity === 'inactive') phase.search.suspendTimeout()
    else this.startSearch(phase.mac)
  }

  private handleNetworkType(networkType: NetworkType): void {
    if (this.phase.name !== 'searching') return
    if (networkType === 'wifi') this.startSearch(this.phase.mac)
    else this.reportMissingNetwork()
  }

  /** Replaces the current phase with a new search. In the background, that search has to wait. */
  private startSearch(mac: MacTarget, firstRound: FirstRound = 'immediate'): void {
    if (this.platform.appActivity.getValue() === 'background') {
      this.enterPhase({ name: 'suspended', mac })
    } else {
      const search = this.createSearch(mac)
      this.enterPhase({ name: 'searching', mac, search })
      search.start(this.hasConnected ? RECONNECT_TIMEOUT_MS : CONNECT_TIMEOUT_MS, firstRound)
    }
    this.setLinkState({ state: this.hasConnected ? 'reconnecting' : 'discovering' })
    this.reportMissingNetwork()
  }

  private createSearch(mac: MacTarget): MacSearch {
    return new MacSearch(this.platform, mac, {
      onProgress: (state) => this.reportProgress(state),
      onConnected: (connection) => this.startSession(mac, connection),
      onRefused: (failReason) => this.stopLink({ state: 'failed', failReason }),
      onUnreachable: (failReason) => this.setLinkState({ state: 'failed', failReason }),
    })
  }

  /** `reconnecting` and `failed` remain the state while their attempts run. */
  private reportProgress(state: 'discovering' | 'handshaking'): void {
    const previousState = state === 'discovering' ? 'handshaking' : 'discovering'
    if (this.linkState.state === previousState) this.setLinkState({ state })
  }

  /** A reconnection keeps its timeout, because Wi-Fi often drops for only a few seconds. */
  private reportMissingNetwork(): void {
    if (this.phase.name !== 'searching' || this.linkState.state === 'reconnecting') return
    if (this.platform.networkType.getValue() === 'none') this.phase.search.reportUnreachable('wifi')
  }

  private startSession(target: MacTarget, connection: Connection): void {
    const { address, firstMessage } = connection
    const mac = { ...target, hostHint: address.host, port: address.port }
    const session = new Session(connection, {
      onMessage: (message) => this.emitter.emit('message', message),
      onLost: () => this.startSearch(mac, 'afterBackoff'),
    })
    this.hasConnected = true
    this.enterPhase({ name: 'connected', mac, session })
    this.setLinkState({ state: 'connected', address })
    // A state listener may have closed the session.
    if (this.phase.name === 'connected') this.emitter.emit('message', firstMessage)
  }

  private stopLink(linkState: LinkState): void {
    this.enterPhase({ name: 'stopped' })
    this.setLinkState(linkState)
  }

  private enterPhase(phase: Phase): void {
    if (this.phase.name === 'searching') this.phase.search.stop()
    if (this.phase.name === 'connected') this.phase.session.close()
    this.phase = phase
  }

  private setLinkState(linkState: LinkState): void {
    this.linkState = linkState
    this.emitter.emit('state', linkState)
  }
}

/** Creates an idle link, which follows `platform`'s app activity and network type from now on. */
export function createMacLink(platform: LinkPlatform): MacLink {
  return new TcpMacLink(platform)
}
