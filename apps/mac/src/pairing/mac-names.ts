import { truncateMacName } from '@tellpad/shared/protocol'

const FALLBACK_MAC_NAME = 'Mac'
/** A Bonjour instance name is one DNS label. */
const MAX_SERVICE_NAME_BYTES = 63

export interface MacNames {
  /** The name that phones show. */
  macName: string
  /** The Bonjour instance name. */
  serviceName: string
}

export function createMacNames(computerName: string): MacNames {
  const macName = truncateMacName(computerName.trim()) || FALLBACK_MAC_NAME
  // encodeInto stops before the first code point that does not fit.
  const { read } = new TextEncoder().encodeInto(macName, new Uint8Array(MAX_SERVICE_NAME_BYTES))
  return { macName, serviceName: macName.slice(0, read) }
}
