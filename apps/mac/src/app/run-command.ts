import { ACCESSIBILITY_SETTINGS_URL, openDestination } from './destinations'
import type { MacPlatform } from './mac-platform'
import type { MacServices } from './mac-services'
import type { WindowCommand } from './window-commands'

/** Rejects if the command's change cannot be saved. */
export async function runCommand(
  command: WindowCommand,
  services: MacServices,
  platform: MacPlatform,
): Promise<void> {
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
      platform.setLaunchAtLogin(command.isEnabled)
      return services.launchAtLogin.refreshValue()
    case 'openDestination':
      return openDestination(platform, command.destination)
    case 'relaunch':
      return platform.relaunchApp()
    case 'quit':
      return platform.quitApp()
    default:
      return services.factCheck.handleCommand(command)
  }
}
