import { join } from 'node:path'
import { app, screen, Tray, type Event } from 'electron'
import type { MacApp } from '../app/mac-app'
import { getWindowPosition } from '../app/window-position'
import {
  shouldShowAtLaunch,
  shouldShowOnChange,
  shouldStayOpenOnBlur,
} from '../app/window-visibility'
import { createBrowserWindow } from './browser-window'
import { serveWindowApi } from './window-ipc'

/** Adds the menu bar icon, and loads the window that opens under it. */
export async function startMenuBar(macApp: MacApp): Promise<void> {
  const { windowApi } = macApp
  // macOS tints an image whose name ends in Template to suit the menu bar.
  const tray = new Tray(join(app.getAppPath(), 'assets/trayTemplate.png'))
  const window = createBrowserWindow()
  serveWindowApi(window.webContents, windowApi)
  await window.loadFile('dist/renderer/index.html')
  let state = await windowApi.getState()

  function showWindow({ takesFocus }: { takesFocus: boolean }): void {
    const iconBounds = tray.getBounds()
    const { x, y } = getWindowPosition(iconBounds, screen.getDisplayMatching(iconBounds).workArea)
    window.setPosition(x, y)
    if (window.webContents.isCrashed()) window.reload()
    if (takesFocus) window.show()
    else window.showInactive()
  }

  function hideWindow(): void {
    window.hide()
    macApp.handleWindowHidden()
  }

  function hideInsteadOfClosing(event: Event): void {
    event.preventDefault()
    hideWindow()
  }

  tray.setToolTip('Tellpad')
  tray.setIgnoreDoubleClickEvents(true)
  tray.on('click', () => (window.isFocused() ? hideWindow() : showWindow({ takesFocus: true })))
  // Opening the app again shows the window, which helps when the notch hides the icon.
  app.on('activate', () => showWindow({ takesFocus: true }))
  app.on('second-instance', () => showWindow({ takesFocus: true }))

  window.on('focus', () => macApp.handleWindowFocused())
  window.on('blur', () => {
    if (!window.isDestroyed() && !shouldStayOpenOnBlur(state)) hideWindow()
  })
  window.on('close', hideInsteadOfClosing)
  // A window that refuses to close would cancel the quit.
  app.on('before-quit', () => window.off('close', hideInsteadOfClosing))

  windowApi.onStateChange((nextState) => {
    // Taking the focus would close the extension's popup, which shows the code to compare.
    if (shouldShowOnChange(state, nextState)) showWindow({ takesFocus: false })
    state = nextState
  })
  if (shouldShowAtLaunch(state)) showWindow({ takesFocus: true })
}
