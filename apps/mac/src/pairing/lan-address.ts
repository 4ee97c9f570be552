import type { NetworkInterfaceInfo } from 'node:os'

/** macOS names Wi-Fi and Ethernet en0, en1 and so on. VPNs, bridges and VMs have other prefixes. */
const PHYSICAL_INTERFACE_PATTERN = /^en\d+$/

/** Link-local (no DHCP lease), and the translator's address on an IPv6-only network. */
const UNREACHABLE_PREFIXES = ['169.254.', '192.0.0.']

function isLanAddress({ family, address }: NetworkInterfaceInfo): boolean {
  return family === 'IPv4' && !UNREACHABLE_PREFIXES.some((prefix) => address.startsWith(prefix))
}

/** Returns the IPv4 address of the lowest-numbered physical interface that has one, or null. */
export function selectLanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string | null {
  const lanInterface = Object.keys(interfaces)
    .filter((name) => PHYSICAL_INTERFACE_PATTERN.test(name))
    .sort((left, right) => left.localeCompare(right, 'en', { numeric: true }))
    .flatMap((name) => interfaces[name] ?? [])
    .find(isLanAddress)
  return lanInterface?.address ?? null
}
