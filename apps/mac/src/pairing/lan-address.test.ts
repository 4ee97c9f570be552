import { selectLanAddress } from './lan-address'

const createAddresses = (...addresses) =>
  addresses.map((address) => ({ address, family: address.includes(':') ? 'IPv6' : 'IPv4' }))

test('it selects the IPv4 address of Wi-Fi while a VPN is connected', () => {
  const interfaces = {
    utun4: createAddresses('10.8.0.2'),
    en0: createAddresses('fe80::1', '192.168.1.20'),
  }

  expect(selectLanAddress(interfaces)).toBe('192.168.1.20')
})

test('it prefers the lowest-numbered interface', () => {
  const interfaces = { en10: createAddresses('172.20.10.2'), en2: createAddresses('10.0.0.7') }

  expect(selectLanAddress(interfaces)).toBe('10.0.0.7')
})

test('it skips an interface that has no DHCP lease', () => {
  const interfaces = { en0: createAddresses('169.254.12.34'), en1: createAddresses('10.0.0.7') }

  expect(selectLanAddress(interfaces)).toBe('10.0.0.7')
})

test.each([
  ['loopback', 'lo0', '127.0.0.1'],
  ['a VPN', 'utun3', '100.101.102.103'],
  ['an IPsec VPN', 'ipsec0', '10.1.2.3'],
  ['a bridge', 'bridge100', '192.168.64.1'],
  ['a virtual machine', 'vmenet0', '192.168.105.1'],
  ['a link-local network', 'en0', '169.254.12.34'],
  ['an IPv6-only network', 'en0', '192.0.0.2'],
])('it never selects the address of %s', (_kind, name, address) => {
  expect(selectLanAddress({ [name]: createAddresses(address) })).toBeNull()
})
