import { join } from 'node:path'
import type { MacPlatform } from './mac-platform'
import type { Destination } from './window-commands'

const PRIVACY_SETTINGS_URL = 'x-apple.systempreferences:com.apple.preference.security'

export const ACCESSIBILITY_SETTINGS_URL = `${PRIVACY_SETTINGS_URL}?Privacy_Accessibility`

const TARGETS: Record<Destination, { url: string } | { directoryName: string }> = {
  localNetworkSettings: { url: `${PRIVACY_SETTINGS_URL}?Privacy_LocalNetwork` },
  trackpadSettings: { url: 'x-apple.systempreferences:com.apple.Trackpad-Settings.extension' },
  chatGptUsage: { url: 'https://chatgpt.com/settings/usage' },
  openAiApiKeys: { url: 'https://platform.openai.com/api-keys' },
  chromeExtensionDirectory: { directoryName: 'chrome' },
  safariExtensionDirectory: { directoryName: 'safari' },
}

export function openDestination(platform: MacPlatform, destination: Destination): void {
  const target = TARGETS[destination]
  if ('url' in target) platform.openExternalUrl(target.url)
  else platform.showInFinder(join(platform.extensionsDirectory, target.directoryName))
}
