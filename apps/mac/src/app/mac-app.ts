import type { PhoneServer } from '../link/types'
import { CachedValue } from './cached-value'
import type { MacPlatform } from './mac-platform'
import { createMacServices, type MacServices } from './mac-services'
import { runCommand } from './run-command'
import type { WindowApi } from './window-api'
import { windowCommandSchema } from './window-commands'
import type { WindowState } from './window-state'

/** macOS has no documented notification for trackpad preferences or the Accessibility grant. */
const POLL_INTERVAL_MS = 1_000

export interface MacApp {
  windowApi: WindowApi
  phoneServer: PhoneServer
  /** Closes every session, which releases its buttons. */
  handleSleep(): void
  handleWake(): void
  handleWindowFocused(): void
  /** Removes the pairing code from the state. */
  handleWindowHidden(): void
  /** Releases every button before it returns, and resolves when both servers are closed. */
  stop(): Promise<void>
}

function readWindowState(services: MacServices): WindowState {
  return {
    pairing: services.pairing.getState(),
    isAccessibilityGranted: services.accessibility.getValue(),
    phones: services.phoneServer.getPhones(),
    trackpad: services.trackpad.getState(),
    launchAtLogin: services.launchAtLogin.getValue(),
    factCheck: services.factCheck.getState(),
  }
}

export async function startMacApp(platform: MacPlatform): Promise<MacApp> {
  const services = createMacServices(platform)
  const { accessibility, launchAtLogin, trackpad, phoneServer, pairing, factCheck } = services
  const windowState = new CachedValue(() => readWindowState(services))

  function pollSystem(): void {
    accessibility.refreshValue()
    trackpad.refreshPreferences()
    pairing.refreshAdvertisement()
    windowState.refreshValue()
  }

  accessibility.onChange((isGranted) => {
    phoneServer.broadcastMessage({ t: 'status', accessibility: isGranted })
  })
  phoneServer.onPhonesChange(() => {
    pairing.handlePhonesChange()
    platform.setAppNapPrevented(phoneServer.getPhones().length > 0)
    // App Nap may have delayed the timer while no phone was connected.
    pollSystem()
  })
  factCheck.onStateChange(() => windowState.refreshValue())

  await Promise.all([pairing.start(), factCheck.start()])
  windowState.refreshValue()
  const pollTimer = setInterval(pollSystem, POLL_INTERVAL_MS)

  return {
    windowApi: {
      getState: () => Promise.resolve(windowState.getValue()),
      onStateChange: (listener) => windowState.onChange(listener),
      async sendCommand(command) {
        await runCommand(windowCommandSchema.parse(command), services, platform)
        windowState.refreshValue()
      },
    },
    phoneServer,
    handleSleep: () => phoneServer.closeConnections(),
    handleWake() {
      pollSystem()
      pairing.restartAdvertisement()
    },
    handleWindowFocused() {
      // Only the window uses this value, and reading it is slow, so it is not polled.
      launchAtLogin.refreshValue()
      pollSystem()
    },
    handleWindowHidden() {
      pairing.setCodeVisible(false)
      windowState.refreshValue()
    },
    async stop() {
      clearInterval(pollTimer)
      phoneServer.closeConnections()
      await Promise.all([pairing.stop(), factCheck.stop()])
    },
  }
}
