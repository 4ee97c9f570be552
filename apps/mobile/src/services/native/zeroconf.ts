import { BONJOUR_SERVICE_NAME } from '@tellpad/shared/protocol'
import type { Unsubscribe } from 'nanoevents'
import Zeroconf, { type ScanOptions, type Service } from 'react-native-zeroconf'
import type { DiscoveredService, ServiceDiscovery } from '../link/types'

/** Android's default, NSD, yields one address and sends a reverse DNS query for it. */
const SCAN_OPTIONS: ScanOptions = { type: BONJOUR_SERVICE_NAME, implType: 'DNSSD' }
/** The library omits the scope identifier that a link-local address needs. */
const LINK_LOCAL_IPV6_PATTERN = /^fe80:/i

function convertToDiscoveredService({ name, txt, ipv4, ipv6, port }: Service): DiscoveredService {
  const routableIpv6 = ipv6.filter((host) => !LINK_LOCAL_IPV6_PATTERN.test(host))
  return { name, macId: txt.id ?? null, hosts: [...ipv4, ...routableIpv6], port }
}

/** An error ends the scan silently. The link browses again for each round of attempts. */
function browseServices(listener: (service: DiscoveredService) => void): Unsubscribe {
  const zeroconf = new Zeroconf()
  zeroconf.on('resolved', (service) => listener(convertToDiscoveredService(service)))
  zeroconf.scan(SCAN_OPTIONS)

  return () => {
    zeroconf.stop()
    zeroconf.removeDeviceListeners()
  }
}

/** iOS also answers `denied` while its prompt is open, so the link checks the app's activity. */
async function isLocalNetworkDenied(): Promise<boolean> {
  const zeroconf = new Zeroconf()
  // On Android, a request pauses the app, and each return to the foreground would request again.
  const access = await zeroconf
    .checkLocalNetworkAccess({ type: BONJOUR_SERVICE_NAME, request: false })
    .catch(() => 'unknown')
  zeroconf.removeDeviceListeners()
  return access === 'denied'
}

export const discovery: ServiceDiscovery = { browseServices, isLocalNetworkDenied }
