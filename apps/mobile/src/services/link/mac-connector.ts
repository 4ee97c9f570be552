import { AddressQueue } from './address-queue'
import { ConnectionAttempt, type AttemptFailure, type Connection } from './connection-attempt'
import { MacBrowser } from './mac-browser'
import { Timer } from './timer'
import type { DiscoveredService, FailReason, LinkPlatform, MacTarget, SocketAddress } from './types'

/** How long an attempt may keep another address waiting. */
const GRACE_PERIOD_MS = 1_000
/** How long an attempt in its grace period may keep an announcement waiting. */
const ANNOUNCEMENT_DELAY_MS = 250
const MAX_REJECTION_COUNT = 3

/** A failure that the Mac's own reply caused, and that no automatic retry can fix. */
export type Refusal = Extract<FailReason, 'authRejected' | 'versionMismatch'>

export interface ConnectorListener {
  onProgress: (state: 'discovering' | 'handshaking') => void
  onConnected: (connection: Connection) => void
  onRefused: (refusal: Refusal) => void
}

/** Tries a Mac's addresses, one socket at a time: on `startRound`, and on each announcement. */
export class MacConnector {
  private readonly addresses: AddressQueue
  private readonly browser: MacBrowser
  private readonly graceTimer = new Timer(() => this.preemptAttempt())
  private readonly announcementTimer = new Timer(() => this.applyAnnouncement())
  private attempt: ConnectionAttempt | null = null
  private rejectionCount = 0
  /** A refusal is unauthenticated, so it is reported only after the round's other addresses. */
  private refusal: Refusal | null = null

  constructor(
    private readonly platform: LinkPlatform,
    private readonly mac: MacTarget,
    private readonly listener: ConnectorListener & { onRoundFailed: () => void },
  ) {
    this.addresses = new AddressQueue(mac)
    this.browser = new MacBrowser(platform.discovery, mac, (service) =>
      this.handleAnnouncement(service),
    )
  }

  startBrowsing(): void {
    this.browser.refreshBrowse()
  }

  /** A round tries each known address once. One that is in progress runs to its end instead. */
  startRound(): void {
    if (!this.attempt) {
      this.addresses.startRound()
      this.tryNextAddress()
    }
    this.browser.refreshBrowse()
  }

  /** Ends the attempt and the browse. The listener is not called again. */
  stop(): void {
    this.browser.stop()
    this.attempt?.abort()
    this.clearAttempt()
  }

  private handleAnnouncement(service: DiscoveredService): void {
    this.addresses.addService(service)
    if (!this.graceTimer.isRunning) this.applyAnnouncement()
    else if (!this.announcementTimer.isRunning) this.announcementTimer.start(ANNOUNCEMENT_DELAY_MS)
  }

  /** Opens a socket to the first announced address, unless its handshake is in progress. */
  private applyAnnouncement(): void {
    const { attempt } = this
    if (!attempt) return this.tryNextAddress()
    if (this.addresses.hasPreferredAlternative(attempt.address)) return this.deferAttempt(attempt)

    if (!attempt.isSocketConnected) {
      // TCP backs off while a host is down, so a new socket is faster even to the same address.
      attempt.abort()
      this.startAttempt(attempt.address)
    } else if (!this.graceTimer.isRunning) {
      this.preemptAttempt()
    }
  }

  /** Defers an attempt that is past its grace period, if another address is still untried. */
  private preemptAttempt(): void {
    if (this.attempt && this.addresses.hasUntriedAlternative(this.attempt.address)) {
      this.addresses.removeAddress(this.attempt.address)
      this.deferAttempt(this.attempt)
    }
  }

  private deferAttempt(attempt: ConnectionAttempt): void {
    attempt.abort()
    this.addresses.deferAddress(attempt.address)
    this.tryNextAddress()
  }

  private tryNextAddress(): void {
    this.clearAttempt()
    const address = this.addresses.takeAddress()
    if (!address && this.refusal) return this.listener.onRefused(this.refusal)

    if (address) this.startAttempt(address)
    else this.listener.onRoundFailed()
    this.listener.onProgress('discovering')
  }

  private startAttempt(address: SocketAddress): void {
    // Consecutive sockets to one address share its grace period.
    if (!this.graceTimer.isRunning) this.graceTimer.start(GRACE_PERIOD_MS)
    this.attempt = new ConnectionAttempt(this.platform, this.mac, address, {
      onHandshakeStart: () => this.listener.onProgress('handshaking'),
      onConnected: (connection) => {
        this.clearAttempt()
        this.listener.onConnected(connection)
      },
      onFailed: (failure) => this.handleFailure(address, failure),
    })
  }

  private handleFailure(address: SocketAddress, failure: AttemptFailure): void {
    this.rejectionCount = failure === 'rejected' ? this.rejectionCount + 1 : 0
    if (failure === 'rejected' && this.rejectionCount < MAX_REJECTION_COUNT) {
      return this.startAttempt(address)
    }
    if (failure === 'rejected' || failure === 'versionMismatch') {
      this.refusal = failure === 'rejected' ? 'authRejected' : failure
      this.addresses.removeAddress(address)
    }
    this.tryNextAddress()
  }

  private clearAttempt(): void {
    this.attempt = null
    this.graceTimer.stop()
    this.announcementTimer.stop()
  }
}
