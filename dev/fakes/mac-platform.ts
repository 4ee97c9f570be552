import { createNanoEvents } from 'nanoevents'
import type { MacPlatform } from '../../apps/mac/src/app/mac-platform'
import type { InputAction, InputDriver } from '../../apps/mac/src/gestures/input-action'
import { FakeBonjour } from './bonjour'
import { FakePreferenceReader } from './preference-reader'
import { FakeSecretCipher } from './secret-cipher'

/** No server can listen on port 0, so requests fail until `aiEndpoints` names a stub. */
const UNREACHABLE_URL = 'http://127.0.0.1:0'

/** What the app asked the Mac to do. */
interface FakeMacEvents {
  action: (action: InputAction) => void
  accessibilityPrompt: () => void
  openUrl: (url: string) => void
  showInFinder: (path: string) => void
  closeWindow: () => void
  relaunch: () => void
  quit: () => void
}

/** A Mac on loopback with free ports. Set its fields to simulate changes: the app polls them. */
export class FakeMacPlatform implements MacPlatform {
  readonly events = createNanoEvents<FakeMacEvents>()
  readonly secretCipher = new FakeSecretCipher()
  readonly preferenceReader = new FakePreferenceReader()
  readonly bonjour = new FakeBonjour()
  readonly extensionsDirectory = '/Applications/Tellpad.app/Contents/Resources/extensions'

  listenHost = '127.0.0.1'
  phonePort = 0
  extensionPort = 0
  aiEndpoints = { issuerUrl: UNREACHABLE_URL, apiBaseUrl: UNREACHABLE_URL }
  computerName = 'Simulated Mac'
  lanAddress: string | null = '127.0.0.1'
  hasAccessibility = true
  launchAtLogin = false
  isAppNapPrevented = false

  constructor(readonly dataDirectory: string) {}

  createInputDriver(): InputDriver {
    return { performAction: (action) => this.events.emit('action', action) }
  }

  getComputerName(): string {
    return this.computerName
  }

  getLanAddress(): string | null {
    return this.lanAddress
  }

  isAccessibilityGranted(): boolean {
    return this.hasAccessibility
  }

  promptForAccessibility(): void {
    this.events.emit('accessibilityPrompt')
  }

  getLaunchAtLogin(): boolean {
    return this.launchAtLogin
  }

  setLaunchAtLogin(isEnabled: boolean): void {
    this.launchAtLogin = isEnabled
  }

  setAppNapPrevented(isPrevented: boolean): void {
    this.isAppNapPrevented = isPrevented
  }

  openExternalUrl(url: string): void {
    this.events.emit('openUrl', url)
  }

  showInFinder(path: string): void {
    this.events.emit('showInFinder', path)
  }

  closeWindow(): void {
    this.events.emit('closeWindow')
  }

  relaunchApp(): void {
    this.events.emit('relaunch')
  }

  quitApp(): void {
    this.events.emit('quit')
  }
}
