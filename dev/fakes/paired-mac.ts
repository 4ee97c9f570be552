import {
  encodeBase64,
  PROTOCOL_VERSION,
  SECRET_BYTES,
  type PairingPayload,
} from '@tellpad/shared/protocol'
import { PairingStorage } from '../../apps/mobile/src/services/storage/pairing-storage'
import type { Services } from '../../apps/mobile/src/services/types'

const MS_PER_DAY = 86_400_000
const PAIRED_DAYS_AGO = 400

export interface SampleMacOptions extends Partial<PairingPayload> {
  /** Omitted for a Mac that has never connected. */
  connectedDaysAgo?: number
}

function formatDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * MS_PER_DAY).toISOString()
}

export function createSamplePayload(overrides: Partial<PairingPayload> = {}): PairingPayload {
  return {
    v: PROTOCOL_VERSION,
    id: 'studio',
    name: 'Studio MacBook Air',
    svc: 'Studio MacBook Air',
    port: 47_800,
    secret: encodeBase64(new Uint8Array(SECRET_BYTES).fill(7)),
    ...overrides,
  }
}

/** Stores a pairing as an earlier run of the app would have. */
export async function storeSampleMac(
  services: Pick<Services, 'keyValueStorage' | 'secretStorage'>,
  { connectedDaysAgo, ...overrides }: SampleMacOptions = {},
): Promise<void> {
  const storage = new PairingStorage(services.keyValueStorage, services.secretStorage)
  storage.saveMac({
    ...(await storage.savePairing(createSamplePayload(overrides))),
    createdAt: formatDaysAgo(PAIRED_DAYS_AGO),
    lastConnectedAt: connectedDaysAgo === undefined ? null : formatDaysAgo(connectedDaysAgo),
  })
}
