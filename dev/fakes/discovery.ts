import { createNanoEvents, type Unsubscribe } from 'nanoevents'
import type { DiscoveredService, ServiceDiscovery } from '../../apps/mobile/src/services/link/types'

type ServiceListener = (service: DiscoveredService) => void

/** Bonjour in memory. It sends nothing on the network. */
export class FakeDiscovery implements ServiceDiscovery {
  private readonly servicesByName = new Map<string, DiscoveredService>()
  private readonly emitter = createNanoEvents<{ service: ServiceListener }>()
  private isDenied = false

  get activeBrowseCount(): number {
    return this.emitter.events.service?.length ?? 0
  }

  /** Reports `service` to every active browse, and to later ones until it is withdrawn. */
  announceService(service: DiscoveredService): void {
    this.servicesByName.set(service.name, service)
    if (!this.isDenied) this.emitter.emit('service', service)
  }

  withdrawService(name: string): void {
    this.servicesByName.delete(name)
  }

  /** While `isDenied` is true, no service is reported. Sockets are not affected. */
  setLocalNetworkDenied(isDenied: boolean): void {
    this.isDenied = isDenied
  }

  browseServices(listener: ServiceListener): Unsubscribe {
    // Like Bonjour, it reports the services that are already announced asynchronously.
    for (const service of this.servicesByName.values()) {
      void Promise.resolve().then(() => {
        if (!this.isDenied && this.emitter.events.service?.includes(listener)) listener(service)
      })
    }
    return this.emitter.on('service', listener)
  }

  isLocalNetworkDenied(): Promise<boolean> {
    return Promise.resolve(this.isDenied)
  }
}
