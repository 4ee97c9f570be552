import { networkInterfaces } from 'node:os'
import { join } from 'node:path'
import { DEFAULT_EXTENSION_PORT } from '@tellpad/shared/fact-check'
import { app, BrowserWindow, safeStorage, shell, systemPreferences } from 'electron'
import type { MacPlatform } from '../app/mac-platform'
import { OPENAI_ENDPOINTS } from '../fact-check/ai/openai-endpoints'
import { createAppNapSetter } from '../macos/app-nap'
import { createBonjour } from '../macos/bonjour'
import { createComputerNameReader } from '../macos/computer-name'
import { createInputDriver } from '../macos/input-driver'
import { SYSTEM_LIBRARY_PATHS } from '../macos/library-paths'
import { createPreferenceReader } from '../macos/preferences'
import { selectLanAddress } from '../pairing/lan-address'
import { relaunchApp } from './relaunch'

/** A listener on every IPv4 interface keeps working when the Mac's address changes. */
const LISTEN_HOST = '0.0.0.0'
/** Below the range that macOS assigns to outgoing connections, so it is rarely taken. */
const DEFAULT_PHONE_PORT = 47_820

/** Call it after the app is ready, which `safeStorage` requires. */
export function createElectronPlatform(): MacPlatform {
  return {
    dataDirectory: app.getPath('userData'),
    extensionsDirectory: app.isPackaged
      ? join(process.resourcesPath, 'extensions')
      : join(app.getAppPath(), '../extension/dist'),
    listenHost: LISTEN_HOST,
    phonePort: DEFAULT_PHONE_PORT,
    extensionPort: DEFAULT_EXTENSION_PORT,
    aiEndpoints: OPENAI_ENDPOINTS,

    secretCipher: safeStorage,
    preferenceReader: createPreferenceReader(SYSTEM_LIBRARY_PATHS),
    bonjour: createBonjour(SYSTEM_LIBRARY_PATHS),
    createInputDriver: (getSettings) => createInputDriver(SYSTEM_LIBRARY_PATHS, getSettings),

    getComputerName: createComputerNameReader(SYSTEM_LIBRARY_PATHS),
    getLanAddress: () => selectLanAddress(networkInterfaces()),

    isAccessibilityGranted: () => systemPreferences.isTrustedAccessibilityClient(false),
    promptForAccessibility: () => systemPreferences.isTrustedAccessibilityClient(true),

    getLaunchAtLogin: () => app.getLoginItemSettings().openAtLogin,
    setLaunchAtLogin: (openAtLogin) => app.setLoginItemSettings({ openAtLogin }),
    setAppNapPrevented: createAppNapSetter(SYSTEM_LIBRARY_PATHS),

    openExternalUrl: (url) => void shell.openExternal(url).catch(console.error),
    showInFinder: (path) => shell.showItemInFolder(path),
    closeWindow: () => BrowserWindow.getFocusedWindow()?.close(),
    relaunchApp,
    quitApp: () => app.quit(),
  }
}
