import type {
  PreferenceReader,
  PreferenceValue,
} from '../../apps/mac/src/preferences/preference-reader'

type DomainValues = Record<string, PreferenceValue>

/** As on macOS, a written value is read only after its domain is synchronized. */
export class FakePreferenceReader implements PreferenceReader {
  private readonly writtenDomains = new Map<string, DomainValues>()
  private readonly synchronizedDomains = new Map<string, DomainValues>()

  /** Simulates a change in System Settings. */
  writeValues(domain: string, values: DomainValues): void {
    this.writtenDomains.set(domain, { ...this.writtenDomains.get(domain), ...values })
  }

  synchronizeDomain(domain: string): void {
    this.synchronizedDomains.set(domain, this.writtenDomains.get(domain) ?? {})
  }

  readValue(domain: string, key: string): PreferenceValue | null {
    return this.synchronizedDomains.get(domain)?.[key] ?? null
  }
}
