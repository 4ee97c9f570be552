import { ipcMain, type IpcMainInvokeEvent, type WebContents } from 'electron'
import type { WindowApi } from '../app/window-api'
import type { WindowCommand } from '../app/window-commands'
import { IPC_CHANNELS } from './ipc-channels'

/** Serves `windowApi` to the main frame of `webContents`, and to no other sender. */
export function serveWindowApi(webContents: WebContents, windowApi: WindowApi): void {
  function assertSender({ senderFrame }: IpcMainInvokeEvent): void {
    if (senderFrame !== webContents.mainFrame) {
      throw new Error('senderFrame is not the main frame of the menu bar window')
    }
  }

  ipcMain.handle(IPC_CHANNELS.getState, (event) => {
    assertSender(event)
    return windowApi.getState()
  })
  // sendCommand validates `command` against windowCommandSchema.
  ipcMain.handle(IPC_CHANNELS.sendCommand, (event, command: WindowCommand) => {
    assertSender(event)
    return windowApi.sendCommand(command)
  })
  windowApi.onStateChange((state) => {
    if (!webContents.isDestroyed()) webContents.send(IPC_CHANNELS.stateChange, state)
  })
}
