import { createNanoEvents, type Unsubscribe } from 'nanoevents'
import type { HapticEngine, HapticPattern } from '../../apps/mobile/src/services/haptics/types'

type PatternListener = (pattern: HapticPattern) => void

export class FakeHapticEngine implements HapticEngine {
  /** Every pattern played, oldest first. */
  readonly playedPatterns: HapticPattern[] = []
  private readonly emitter = createNanoEvents<{ pattern: PatternListener }>()

  playPattern(pattern: HapticPattern): void {
    this.playedPatterns.push(pattern)
    this.emitter.emit('pattern', pattern)
  }

  onPattern(listener: PatternListener): Unsubscribe {
    return this.emitter.on('pattern', listener)
  }
}
