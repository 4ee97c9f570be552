// Electron's binary does not run in tests. This is the part of its API that the menu bar uses.
import { EventEmitter } from 'node:events'

/** The latest tray, window and context menu, and the IPC handlers by channel. */
export const instances = { ipcHandlers: {} }

export const app = Object.assign(new EventEmitter(), {
  getAppPath: () => '/app',
  hide: jest.fn(),
  relaunch: jest.fn(),
  quit: jest.fn(),
})

export const Menu = {
  buildFromTemplate: (template) => ({ popup: () => (instances.contextMenu = template) }),
  sendActionToFirstResponder: jest.fn(),
}

export const nativeTheme = { shouldUseDarkColors: false }

const DISPLAY = { workArea: { x: 0, y: 25, width: 1440, height: 875 } }

export const screen = {
  getCursorScreenPoint: () => ({ x: 0, y: 0 }),
  getDisplayMatching: () => DISPLAY,
  getDisplayNearestPoint: () => DISPLAY,
}

export const ipcMain = {
  handle: (channel, handler) => (instances.ipcHandlers[channel] = handler),
}

export class Tray extends EventEmitter {
  setToolTip = jest.fn()
  setIgnoreDoubleClickEvents = jest.fn()
  getBounds = () => ({ x: 1000, y: 0, width: 30, height: 24 })

  constructor() {
    super()
    instances.tray = this
  }
}

export class BrowserWindow extends EventEmitter {
  visibility = 'hidden'
  webContents = Object.assign(new EventEmitter(), {
    mainFrame: {},
    send: jest.fn(),
    isCrashed: jest.fn(),
    isDestroyed: jest.fn(),
    setWindowOpenHandler: jest.fn(),
    session: {
      setPermissionRequestHandler: jest.fn(),
      setPermissionCheckHandler: jest.fn(),
      setSpellCheckerEnabled: jest.fn(),
    },
  })
  loadFile = jest.fn()
  reload = jest.fn()
  isDestroyed = jest.fn()
  setBounds = jest.fn()
  setVisibleOnAllWorkspaces = jest.fn()
  isFocused = () => this.visibility === 'focused'
  show = () => (this.visibility = 'focused')
  showInactive = () => (this.visibility = 'inactive')
  hide = () => (this.visibility = 'hidden')

  constructor(options) {
    super()
    this.options = options
    instances.window = this
  }

  blur() {
    this.visibility = 'inactive'
    this.emit('blur')
  }
}
