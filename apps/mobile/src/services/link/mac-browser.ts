import type { Unsubscribe } from 'nanoevents'
import type { DiscoveredService, MacTarget, ServiceDiscovery } from './types'

/** Resolving a service can take this long, and a restart would abort it. */
const MIN_BROWSE_DURATION_MS = 5_000

/** Bonjour renames conflicting instances, so the name counts only without a TXT `id`. */
function isServiceOfMac(service: DiscoveredService, mac: MacTarget): boolean {
  return service.macId === null ? service.name === mac.serviceName : service.macId === mac.id
}

/** Browses Bonjour for one Mac. */
export class MacBrowser {
  private stopBrowsing: Unsubscribe | null = null
  private startTimeMs = -Infinity

  constructor(
    private readonly discovery: ServiceDiscovery,
    private readonly mac: MacTarget,
    private readonly onAnnouncement: (service: DiscoveredService) => void,
  ) {}

  /**
   * Starts a new browse, unless the current one is recent. An old browse may have ended on an
   * error, and does not report a new address for a service that it has already resolved.
   */
  refreshBrowse(): void {
    const nowMs = performance.now()
    if (nowMs - this.startTimeMs < MIN_BROWSE_DURATION_MS) return

    this.stop()
    this.startTimeMs = nowMs
    this.stopBrowsing = this.discovery.browseServices((service) => {
      if (isServiceOfMac(service, this.mac)) this.onAnnouncement(service)
    })
  }

  stop(): void {
    this.stopBrowsing?.()
    this.stopBrowsing = null
  }
}
