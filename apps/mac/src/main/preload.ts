import { contextBridge, ipcRenderer, type IpcRendererEvent } from 'electron'
import type { WindowApi } from '../app/window-api'
import type { WindowState } from '../app/window-state'
import { IPC_CHANNELS } from './ipc-channels'

const windowApi: WindowApi = {
  getState: () => ipcRenderer.invoke(IPC_CHANNELS.getState),
  onStateChange(listener) {
    // The event is not passed on, because its `sender` is ipcRenderer.
    const handleChange = (_event: IpcRendererEvent, state: WindowState): void => listener(state)
    ipcRenderer.on(IPC_CHANNELS.stateChange, handleChange)
    return () => {
      ipcRenderer.off(IPC_CHANNELS.stateChange, handleChange)
    }
  },
  sendCommand: (command) => ipcRenderer.invoke(IPC_CHANNELS.sendCommand, command),
}

contextBridge.exposeInMainWorld('tellpad', windowApi)
