import { join } from 'node:path'
import { app, Menu, screen, Tray, type BrowserWindow, type Event } from 'electron'
import type { MacApp } from '../app/mac-app'
import { getWindowBounds } from '../app/window-position'
import {
  shouldShowAtLaunch,
  shouldShowOnChange,
  shouldStayOpenOnBlur,
} from '../app/window-visibility'
import { createBrowserWindow } from './browser-window'
import { wasRelaunched } from './relaunch'
import { serveWindowApi } from './window-ipc'

function reloadIfCrashed(window: BrowserWindow): void {
  if (window.webContents.isCrashed()) window.reload()
}

function showUnderIcon(window: BrowserWindow, tray: Tray): void {
  const iconBounds = tray.getBounds()
  window.setBounds(getWindowBounds(iconBounds, screen.getDisplayMatching(iconBounds).workArea))
  reloadIfCrashed(window)
  window.show()
}

/**
 * The user compares an approval code with the one in the extension's popup. Taking the focus would
 * close that popup, and a window under the icon would cover it.
 */
function showCenteredWithoutFocus(window: BrowserWindow): void {
  const { workArea } = screen.getDisplayNearestPoint(screen.getCursorScreenPoint())
  window.setBounds(getWindowBounds(workArea, workArea))
  reloadIfCrashed(window)
  // This reverses `app.hide`. `app.show` would also activate the app.
  Menu.sendActionToFirstResponder('unhideWithoutActivation')
  window.showInactive()
}

/** Adds the menu bar icon, and loads the window that opens under it. */
export async function startMenuBar(macApp: MacApp): Promise<void> {
  const { windowApi } = macApp
  // macOS tints an image whose name ends in Template to suit the menu bar.
  const tray = new Tray(join(app.getAppPath(), 'assets/trayTemplate.png'))
  const window = createBrowserWindow()
  serveWindowApi(window.webContents, windowApi)
  await window.loadFile('dist/renderer/index.html')
  let state = await windowApi.getState()

  function showWindow(): void {
    showUnderIcon(window, tray)
  }

  function hideWindow(): void {
    window.hide()
    macApp.handleWindowHidden()
  }

  /** An app keeps the keyboard focus after its last window hides, unless the app hides too. */
  function dismissWindow(): void {
    hideWindow()
    app.hide()
  }

  function toggleWindow(): void {
    if (window.isFocused()) dismissWindow()
    else showWindow()
  }

  function dismissInsteadOfClosing(event: Event): void {
    event.preventDefault()
    dismissWindow()
  }

  tray.setToolTip('Tellpad')
  tray.setIgnoreDoubleClickEvents(true)
  tray.on('click', toggleWindow)
  tray.on('right-click', toggleWindow)
  // Opening the app again shows the window, which helps when the notch hides the icon.
  app.on('activate', showWindow)
  app.on('second-instance', showWindow)

  window.on('focus', () => macApp.handleWindowFocused())
  window.on('blur', () => {
    if (!window.isDestroyed() && !shouldStayOpenOnBlur(state)) hideWindow()
  })
  window.on('close', dismissInsteadOfClosing)
  // A window that refuses to close would cancel the quit.
  app.on('before-quit', () => window.off('close', dismissInsteadOfClosing))

  windowApi.onStateChange((nextState) => {
    if (shouldShowOnChange(state, nextState) && !window.isFocused()) {
      showCenteredWithoutFocus(window)
    }
    state = nextState
  })
  // The user asks for a relaunch in the window, and expects to see its result there.
  if (shouldShowAtLaunch(state) || wasRelaunched()) showWindow()
}
