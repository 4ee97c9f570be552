import { createNanoEvents, type Unsubscribe } from 'nanoevents'
import type { ObservableValue } from '../../apps/mobile/src/services/link/types'

export class FakeObservableValue<Value> implements ObservableValue<Value> {
  private readonly emitter = createNanoEvents<{ change: (value: Value) => void }>()

  constructor(private value: Value) {}

  getValue(): Value {
    return this.value
  }

  /** Notifies the listeners synchronously, unless `value` is the current value. */
  setValue(value: Value): void {
    if (value === this.value) return
    this.value = value
    this.emitter.emit('change', value)
  }

  onChange(listener: (value: Value) => void): Unsubscribe {
    return this.emitter.on('change', listener)
  }
}
