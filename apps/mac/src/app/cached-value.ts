import { isDeepStrictEqual } from 'node:util'
import { createNanoEvents, type Unsubscribe } from 'nanoevents'

/** Holds the latest result of `readValue`, and notifies listeners only when that result changes. */
export class CachedValue<Value> {
  private readonly events = createNanoEvents<{ change: (value: Value) => void }>()
  private value: Value

  constructor(private readonly readValue: () => Value) {
    this.value = readValue()
  }

  getValue(): Value {
    return this.value
  }

  refreshValue(): void {
    const value = this.readValue()
    if (isDeepStrictEqual(value, this.value)) return
    this.value = value
    this.events.emit('change', value)
  }

  onChange(listener: (value: Value) => void): Unsubscribe {
    return this.events.on('change', listener)
  }
}
