import { setUpApp } from '../app/test-support/app-fixture'
import { IPC_CHANNELS } from './ipc-channels'
import { startMenuBar } from './menu-bar'
import { relaunchApp } from './relaunch'
import { app, instances, Menu } from './test-support/electron-mock'

jest.mock('electron', () => jest.requireActual('./test-support/electron-mock'))

const mac = setUpApp()

async function launchMenuBar() {
  app.removeAllListeners()
  await mac.launchApp()
  await startMenuBar(mac.app)
}

/** Emits a cancelable event, and returns whether a listener canceled it. */
function emitCancelable(emitter, eventName) {
  const preventDefault = jest.fn()
  emitter.emit(eventName, { preventDefault })
  return preventDefault.mock.calls.length > 0
}

beforeEach(launchMenuBar)

afterEach(() => jest.clearAllMocks())

describe('visibility', () => {
  test('the window opens under the icon on first run', () => {
    expect(instances.window.visibility).toBe('focused')
    expect(instances.window.setBounds.mock.lastCall).toMatchObject([{ x: 835, y: 31 }])
  })

  test('the window stays hidden at launch once a phone has paired', async () => {
    await mac.pairPhone()

    await launchMenuBar()

    expect(instances.window.visibility).toBe('hidden')
  })

  test('the window opens again after a relaunch', async () => {
    await mac.pairPhone()
    relaunchApp()
    const [{ args }] = app.relaunch.mock.lastCall
    jest.replaceProperty(process, 'argv', [process.execPath, ...args])

    await launchMenuBar()

    expect(instances.window.visibility).toBe('focused')
  })

  test.each(['click', 'right-click'])('a %s on the icon toggles the window', (eventName) => {
    instances.tray.emit(eventName)
    expect(instances.window.visibility).toBe('hidden')

    instances.tray.emit(eventName)
    expect(instances.window.visibility).toBe('focused')
  })

  test('a system prompt during setup leaves the window and its code showing', async () => {
    instances.window.blur()

    expect(instances.window.visibility).toBe('inactive')
    expect((await mac.getPairingState()).pairingCode).not.toBeNull()
  })

  test('after setup, a blur hides the window and its code', async () => {
    await mac.pairPhone()
    await mac.scanCode()

    instances.window.blur()

    expect(instances.window.visibility).toBe('hidden')
    expect((await mac.getPairingState()).pairingCode).toBeNull()
  })

  test('closing the window hides it', () => {
    expect(emitCancelable(instances.window, 'close')).toBe(true)
    expect(instances.window.visibility).toBe('hidden')
  })

  test('closing the window returns the keyboard focus to the previous app', () => {
    emitCancelable(instances.window, 'close')

    expect(app.hide).toHaveBeenCalledTimes(1)
  })

  test('the window does not cancel a quit', () => {
    app.emit('before-quit')

    expect(emitCancelable(instances.window, 'close')).toBe(false)
  })

  test.each(['activate', 'second-instance'])('the %s event shows the window', (eventName) => {
    instances.window.hide()

    app.emit(eventName)

    expect(instances.window.visibility).toBe('focused')
  })

  test('a crashed renderer is reloaded when the window opens', () => {
    instances.window.hide()
    instances.window.webContents.isCrashed.mockReturnValue(true)

    instances.tray.emit('click')

    expect(instances.window.reload).toHaveBeenCalledTimes(1)
  })
})

describe('a state that needs attention', () => {
  function causePairingError() {
    jest.spyOn(mac.app.phoneServer, 'listen').mockRejectedValue(new Error('listen EMFILE'))
    return mac.sendCommand('resetPairing')
  }

  test('it opens the window without taking the focus', async () => {
    emitCancelable(instances.window, 'close')

    await causePairingError()

    expect(Menu.sendActionToFirstResponder).toHaveBeenCalledWith('unhideWithoutActivation')
    expect(instances.window.visibility).toBe('inactive')
  })

  test("it centers the window, clear of a browser's toolbar popup", async () => {
    instances.window.hide()

    await causePairingError()

    expect(instances.window.setBounds.mock.lastCall).toMatchObject([{ x: 540 }])
  })

  test('it does not move a window that is in use', async () => {
    instances.window.setBounds.mockClear()

    await causePairingError()

    expect(instances.window.setBounds).not.toHaveBeenCalled()
  })
})

test('a secondary click in a text field offers Paste', () => {
  instances.window.webContents.emit('context-menu', {}, { isEditable: true })

  expect(instances.contextMenu).toContainEqual({ role: 'paste' })
})

describe('isolation', () => {
  test('the renderer is sandboxed and context-isolated', () => {
    expect(instances.window.options.webPreferences).toMatchObject({
      sandbox: true,
      contextIsolation: true,
    })
  })

  test('navigation is canceled', () => {
    expect(emitCancelable(instances.window.webContents, 'will-navigate')).toBe(true)
  })

  test('new windows are denied', () => {
    const [handleWindowOpen] = instances.window.webContents.setWindowOpenHandler.mock.lastCall

    expect(handleWindowOpen({ url: 'https://example.test' })).toEqual({ action: 'deny' })
  })

  test('permission requests are denied', () => {
    const { webContents } = instances.window
    const [handleRequest] = webContents.session.setPermissionRequestHandler.mock.lastCall
    const respond = jest.fn()

    handleRequest(webContents, 'media', respond)

    expect(respond).toHaveBeenCalledWith(false)
  })
})

describe('IPC', () => {
  const COMMAND = { type: 'setLaunchAtLogin', isEnabled: true }

  test("the window's command runs, and the new state is sent back", async () => {
    const { mainFrame, send } = instances.window.webContents

    await instances.ipcHandlers[IPC_CHANNELS.sendCommand]({ senderFrame: mainFrame }, COMMAND)

    expect(send.mock.calls).toMatchObject([[IPC_CHANNELS.stateChange, { launchAtLogin: true }]])
  })

  test.each(['getState', 'sendCommand'])('%s is refused for another frame', (name) => {
    const handleMessage = instances.ipcHandlers[IPC_CHANNELS[name]]

    expect(() => handleMessage({ senderFrame: {} }, COMMAND)).toThrow('senderFrame')
  })
})
