import { ACCESSIBILITY_SETTINGS_URL, openDestination } from './destinations'
import type { MacPlatform } from './mac-platform'
import type { MacServices } from './mac-services'
import type { WindowCommand } from './window-commands'

/** macOS reports no error when it refuses a login item, so the result is read back. */
function setLaunchAtLogin(isEnabled: boolean, services: MacServices, platform: MacPlatform): void {
  platform.setLaunchAtLogin(isEnabled)
  services.launchAtLogin.refreshValue()
  if (services.launchAtLogin.getValue() !== isEnabled) {
    throw new Error(`macOS did not set the login item to isEnabled = ${isEnabled}`)
  }
}

/** `safeStorage` asks the keychain once in a process, so only a new process can ask again. */
function isRetryAfterKeychainFailure({ type }: WindowCommand, platform: MacPlatform): boolean {
  const isRetry = type === 'retryPairing' || type === 'retryAiCredentials'
  return isRetry && !platform.secretCipher.isEncryptionAvailable()
}

/** Rejects if the command's change cannot be saved. */
export async function runCommand(
  command: WindowCommand,
  services: MacServices,
  platform: MacPlatform,
): Promise<void> {
  if (isRetryAfterKeychainFailure(command, platform)) return platform.relaunchApp()

  switch (command.type) {
    case 'setPairingCodeVisible':
      return services.pairing.setCodeVisible(command.isVisible)
    case 'retryPairing':
      return services.pairing.start()
    case 'resetPairing':
      return services.pairing.resetPairing()
    case 'requestAccessibility':
      platform.promptForAccessibility()
      return platform.openExternalUrl(ACCESSIBILITY_SETTINGS_URL)
    case 'setAlwaysTapToClick':
      return services.trackpad.setAlwaysTapToClick(command.isEnabled)
    case 'setLaunchAtLogin':
      return setLaunchAtLogin(command.isEnabled, services, platform)
    case 'openDestination':
      return openDestination(platform, command.destination)
    case 'closeWindow':
      return platform.closeWindow()
    case 'relaunch':
      return platform.relaunchApp()
    case 'quit':
      return platform.quitApp()
    default:
      return services.factCheck.handleCommand(command)
  }
}
