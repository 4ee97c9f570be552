import { MacConnector, type ConnectorListener, type Refusal } from './mac-connector'
import { RetrySchedule } from './retry-schedule'
import { Timer } from './timer'
import type { FailReason, LinkPlatform, MacTarget } from './types'

/** Most searches end sooner, and the check's 5 s on iOS still ends before an 8 s timeout. */
const PERMISSION_CHECK_DELAY_MS = 2_000

export type FirstRound = 'immediate' | 'afterBackoff'

type UnreachableReason = Exclude<FailReason, Refusal>

interface SearchListener extends ConnectorListener {
  /** Scheduled retries have ended. An attempt in progress or an announcement can still connect. */
  onUnreachable: (reason: UnreachableReason) => void
}

/** Retries a Mac with backoff until a timeout, and then classifies the failure. */
export class MacSearch {
  private readonly connector: MacConnector
  private readonly retrySchedule = new RetrySchedule(() => this.connector.startRound())
  private readonly timeoutTimer = new Timer(() => this.handleTimeout())
  private readonly permissionTimer = new Timer(() => void this.checkPermission())
  /** Whether the search has run, with the app active, ever since the check started. */
  private isPermissionCheckTrusted = false

  constructor(
    private readonly platform: LinkPlatform,
    mac: MacTarget,
    private readonly listener: SearchListener,
  ) {
    this.connector = new MacConnector(platform, mac, {
      ...listener,
      onRoundFailed: () => this.retrySchedule.scheduleRetry(),
    })
  }

  start(timeoutMs: number, firstRound: FirstRound): void {
    if (this.platform.appActivity.getValue() === 'active') {
      this.timeoutTimer.start(timeoutMs)
      this.permissionTimer.start(PERMISSION_CHECK_DELAY_MS)
    }
    if (firstRound === 'immediate') {
      this.connector.startRound()
    } else {
      this.retrySchedule.scheduleRetry()
      this.connector.startBrowsing()
    }
  }

  /** For a system prompt, behind which iOS reports denial before the user has answered. */
  suspendTimeout(): void {
    this.timeoutTimer.stop()
    this.permissionTimer.stop()
    this.isPermissionCheckTrusted = false
  }

  reportUnreachable(reason: UnreachableReason): void {
    this.timeoutTimer.stop()
    this.permissionTimer.stop()
    this.retrySchedule.stop()
    this.listener.onUnreachable(reason)
  }

  /** The listener is not called again. */
  stop(): void {
    this.suspendTimeout()
    this.retrySchedule.stop()
    this.connector.stop()
  }

  private handleTimeout(): void {
    this.reportUnreachable(this.isOffWifi() ? 'wifi' : 'notFound')
  }

  private async checkPermission(): Promise<void> {
    this.isPermissionCheckTrusted = true
    const isDenied = await this.platform.discovery.isLocalNetworkDenied()
    if (isDenied && this.isPermissionCheckTrusted && !this.isOffWifi()) {
      this.reportUnreachable('localNetworkDenied')
    }
  }

  private isOffWifi(): boolean {
    const networkType = this.platform.networkType.getValue()
    return networkType === 'none' || networkType === 'other'
  }
}
