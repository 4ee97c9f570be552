import type { FactCheckOptions } from '../fact-check/types'
import type { InputDriver } from '../gestures/input-action'
import type { TrackpadSettings } from '../gestures/trackpad-settings'
import type { Bonjour } from '../pairing/bonjour-advertiser'
import type { PreferenceReader } from '../preferences/preference-reader'
import type { SecretCipher } from '../storage/secret-cipher'

/** Everything that the app needs from Electron and macOS. An entry point supplies it. */
export interface MacPlatform {
  dataDirectory: string
  /** Holds the built `chrome` and `safari` extension directories. */
  extensionsDirectory: string
  /** The address on which the phone server listens. */
  listenHost: string
  /** The phone server's preferred port on first run. 0 picks a free port. */
  phonePort: number
  /** The extension server's preferred port. 0 picks a free port. */
  extensionPort: number
  aiEndpoints: FactCheckOptions['endpoints']

  secretCipher: SecretCipher
  preferenceReader: PreferenceReader
  bonjour: Bonjour
  /** The driver calls `getSettings` on the touch path. */
  createInputDriver(getSettings: () => TrackpadSettings): InputDriver

  getComputerName(): string
  /** Returns the IPv4 address at which phones reach this Mac, or null if it is on no LAN. */
  getLanAddress(): string | null

  isAccessibilityGranted(): boolean
  /** Shows the system prompt, which also adds the app to the Accessibility list. */
  promptForAccessibility(): void

  getLaunchAtLogin(): boolean
  setLaunchAtLogin(isEnabled: boolean): void
  setAppNapPrevented(isPrevented: boolean): void

  openExternalUrl(url: string): void
  showInFinder(path: string): void
  closeWindow(): void
  relaunchApp(): void
  quitApp(): void
}
