import type {
  Bonjour,
  BonjourRegistration,
  BonjourService,
  BonjourStatus,
} from '../../apps/mac/src/pairing/bonjour-advertiser'

/** Lists the registered services, and sends nothing to the network. */
export class FakeBonjour implements Bonjour {
  /** The outcome of later registrations. */
  status: BonjourStatus = 'advertising'
  services: BonjourService[] = []

  registerService(service: BonjourService): BonjourRegistration {
    const { status } = this
    if (status === 'advertising') this.services.push(service)
    return {
      getStatus: () => status,
      unregister: () => {
        this.services = this.services.filter((registered) => registered !== service)
      },
    }
  }
}
