import type { KeyValueStorage } from '../../apps/mobile/src/services/types'

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>()
  /** The methods that throw instead of running. */
  readonly failingMethods = new Set<keyof KeyValueStorage>()

  getString(key: string): string | undefined {
    this.throwIfFailing('getString')
    return this.values.get(key)
  }

  setString(key: string, value: string): void {
    this.throwIfFailing('setString')
    this.values.set(key, value)
  }

  removeKey(key: string): void {
    this.throwIfFailing('removeKey')
    this.values.delete(key)
  }

  listKeys(): string[] {
    this.throwIfFailing('listKeys')
    return [...this.values.keys()]
  }

  private throwIfFailing(method: keyof KeyValueStorage): void {
    if (this.failingMethods.has(method)) throw new Error(`${method} is in failingMethods`)
  }
}
