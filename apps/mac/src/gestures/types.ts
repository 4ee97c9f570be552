import type { HapticKind } from '@tellpad/shared/protocol'
import type { InputAction } from './input-action'
import type { TrackpadSettings } from './trackpad-settings'

export interface RecognizerOptions {
  /** Called on the touch path, so it must return a cached value. */
  getSettings: () => TrackpadSettings
  onAction: (action: InputAction) => void
  onHaptic: (kind: HapticKind) => void
}

/** In phone points. */
export interface SurfaceSize {
  width: number
  height: number
}
