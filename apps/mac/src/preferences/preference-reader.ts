export type PreferenceValue = boolean | number | string

/** Reads macOS user defaults. */
export interface PreferenceReader {
  /** Makes other processes' changes to `domain` visible to `readValue`. */
  synchronizeDomain(domain: string): void
  /** Returns null if `key` is absent, or holds a collection, a date or binary data. */
  readValue(domain: string, key: string): PreferenceValue | null
}
