import type { FactCheckState } from '../fact-check/types'
import type { TrackpadSettings } from '../gestures/trackpad-settings'
import type { ConnectedPhone } from '../link/types'

export type PairingErrorCode = 'secretUnreadable' | 'saveFailed' | 'listenFailed'

export type PairingState =
  | { status: 'starting' }
  | { status: 'error'; errorCode: PairingErrorCode }
  | {
      status: 'ready'
      macName: string
      /** Null while the Mac is on no local network. */
      lanAddress: string | null
      port: number
      bonjour: 'advertising' | 'denied' | 'failed'
      /** True once a phone has authenticated with the current secret. */
      hasPairedPhone: boolean
      /** The QR code's text, which holds the secret. Null while the code is hidden. */
      pairingCode: string | null
    }

export interface TrackpadState {
  /** The settings in effect, with `alwaysTapToClick` applied. */
  settings: TrackpadSettings
  /** `defaults` means that the Mac has no trackpad preferences. */
  source: 'mac' | 'defaults'
  /** The Mac's own tap to click preference. */
  macTapToClick: boolean
  alwaysTapToClick: boolean
}

/** Everything that the menu bar window shows. */
export interface WindowState {
  pairing: PairingState
  isAccessibilityGranted: boolean
  phones: ConnectedPhone[]
  trackpad: TrackpadState
  launchAtLogin: boolean
  factCheck: FactCheckState
}
