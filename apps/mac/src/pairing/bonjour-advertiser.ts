import { isDeepStrictEqual } from 'node:util'

/** Failures are retried, because the user can allow Local Network access at any time. */
const RETRY_INTERVAL_MS = 5_000

export type BonjourStatus = 'advertising' | 'denied' | 'failed'

export interface BonjourService {
  serviceName: string
  macId: string
  port: number
}

export interface BonjourRegistration {
  /** Returns `advertising` unless the responder's latest reply is an error. It never blocks. */
  getStatus(): BonjourStatus
  unregister(): void
}

export interface Bonjour {
  registerService(service: BonjourService): BonjourRegistration
}

interface Advertisement {
  service: BonjourService
  registration: BonjourRegistration
  registeredAtMs: number
}

function isRetryDue({ registration, registeredAtMs }: Advertisement): boolean {
  const hasFailed = registration.getStatus() !== 'advertising'
  return hasFailed && performance.now() - registeredAtMs >= RETRY_INTERVAL_MS
}

/** Keeps at most one service registered. */
export class BonjourAdvertiser {
  private advertisement: Advertisement | null = null
  private status: BonjourStatus = 'advertising'

  constructor(private readonly bonjour: Bonjour) {}

  getStatus(): BonjourStatus {
    return this.status
  }

  /** Call it periodically. It reads the status, and registers `service` if changed or failed. */
  advertiseService(service: BonjourService): void {
    const previous = this.advertisement
    if (previous) {
      // A retry's own status is read on the next call, after the responder has replied.
      this.status = previous.registration.getStatus()
      if (isDeepStrictEqual(previous.service, service) && !isRetryDue(previous)) return
    }
    this.stopAdvertising()
    const registration = this.bonjour.registerService(service)
    this.advertisement = { service, registration, registeredAtMs: performance.now() }
  }

  stopAdvertising(): void {
    this.advertisement?.registration.unregister()
    this.advertisement = null
  }
}
