import { join } from 'node:path'
import { darkColors, lightColors } from '@tellpad/shared/theme'
import { app, BrowserWindow, Menu, nativeTheme } from 'electron'
import { WINDOW_SIZE } from '../app/window-position'

/** Creates a hidden, empty window that cannot navigate, open windows or gain a permission. */
export function createBrowserWindow(): BrowserWindow {
  const window = new BrowserWindow({
    ...WINDOW_SIZE,
    show: false,
    frame: false,
    resizable: false,
    minimizable: false,
    maximizable: false,
    fullscreenable: false,
    acceptFirstMouse: true,
    backgroundColor: (nativeTheme.shouldUseDarkColors ? darkColors : lightColors).background,
    webPreferences: {
      preload: join(app.getAppPath(), 'dist/preload/preload.cjs'),
      sandbox: true,
      contextIsolation: true,
      spellcheck: false,
    },
  })
  window.setVisibleOnAllWorkspaces(true, {
    visibleOnFullScreen: true,
    skipTransformProcessType: true,
  })

  const { webContents } = window
  webContents.on('will-navigate', (event) => event.preventDefault())
  webContents.setWindowOpenHandler(() => ({ action: 'deny' }))
  // Electron has no default context menu, and an API key is usually pasted.
  webContents.on('context-menu', (_event, { isEditable }) => {
    if (!isEditable) return
    Menu.buildFromTemplate([{ role: 'cut' }, { role: 'copy' }, { role: 'paste' }]).popup()
  })

  const { session } = webContents
  session.setPermissionRequestHandler((_webContents, _permission, respond) => respond(false))
  session.setPermissionCheckHandler(() => false)
  session.setSpellCheckerEnabled(false)
  return window
}
