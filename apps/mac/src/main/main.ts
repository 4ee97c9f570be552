import { app, dialog, Menu, powerMonitor } from 'electron'
import { startMacApp } from '../app/mac-app'
import { createElectronPlatform } from './electron-platform'
import { startMenuBar } from './menu-bar'

async function startApp(): Promise<void> {
  await app.whenReady()
  // An accessory app has no Dock icon and shows no menu, but the menu's shortcuts (⌘V, ⌘W) work.
  app.setActivationPolicy('accessory')
  Menu.setApplicationMenu(
    Menu.buildFromTemplate([
      { label: app.name, submenu: [{ role: 'quit' }] },
      { role: 'fileMenu' },
      { role: 'editMenu' },
    ]),
  )

  const macApp = await startMacApp(createElectronPlatform())
  powerMonitor.on('suspend', () => macApp.handleSleep())
  powerMonitor.on('resume', () => macApp.handleWake())
  // stop() releases the buttons before it returns, so quitting need not wait for the servers.
  app.on('before-quit', () => void macApp.stop())
  await startMenuBar(macApp)
}

function exitWithError(error: unknown): void {
  dialog.showErrorBox('Tellpad could not start', String(error))
  app.exit(1)
}

// Electron emits `ready` only after this module has finished, so startApp cannot be awaited here.
if (app.requestSingleInstanceLock()) startApp().catch(exitWithError)
else app.quit()
