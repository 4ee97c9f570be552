import type { DiscoveredService, MacTarget, SocketAddress } from './types'

function isSameAddress(left: SocketAddress, right: SocketAddress): boolean {
  return left.host === right.host && left.port === right.port
}

function removeDuplicates(addresses: SocketAddress[]): SocketAddress[] {
  return addresses.filter(
    (address, index) => addresses.findIndex((other) => isSameAddress(other, address)) === index,
  )
}

/** One Mac's known addresses, and the order in which the current round tries them. */
export class AddressQueue {
  private readonly hintAddresses: SocketAddress[]
  private readonly addressesByServiceName = new Map<string, SocketAddress[]>()
  private untriedAddresses: SocketAddress[] = []
  /** Addresses whose attempt was aborted for an untried one. They are tried again last. */
  private deferredAddresses: SocketAddress[] = []

  constructor({ hostHint, port }: MacTarget) {
    this.hintAddresses = hostHint === null ? [] : [{ host: hostHint, port }]
  }

  /** Queues every known address: the discovered ones, then the hint. */
  startRound(): void {
    const discoveredAddresses = [...this.addressesByServiceName.values()].flat()
    this.untriedAddresses = removeDuplicates([...discoveredAddresses, ...this.hintAddresses])
    this.deferredAddresses = []
  }

  /** Queues the addresses of `service` first, even those that this round has tried. */
  addService({ name, hosts, port }: DiscoveredService): void {
    const addresses = hosts.map((host) => ({ host, port }))
    this.addressesByServiceName.set(name, addresses)
    this.untriedAddresses = removeDuplicates([...addresses, ...this.untriedAddresses])
  }

  /** Returns undefined at the end of the round. */
  takeAddress(): SocketAddress | undefined {
    return this.untriedAddresses.shift() ?? this.deferredAddresses.shift()
  }

  /** Returns whether the first untried address differs from `address`. */
  hasPreferredAlternative(address: SocketAddress): boolean {
    const [firstAddress] = this.untriedAddresses
    return firstAddress !== undefined && !isSameAddress(firstAddress, address)
  }

  hasUntriedAlternative(address: SocketAddress): boolean {
    return this.untriedAddresses.some((other) => !isSameAddress(other, address))
  }

  deferAddress(address: SocketAddress): void {
    this.deferredAddresses = removeDuplicates([...this.deferredAddresses, address])
  }

  /** Removes `address` from the rest of the round. */
  removeAddress(address: SocketAddress): void {
    const isOther = (other: SocketAddress): boolean => !isSameAddress(other, address)
    this.untriedAddresses = this.untriedAddresses.filter(isOther)
    this.deferredAddresses = this.deferredAddresses.filter(isOther)
  }
}
