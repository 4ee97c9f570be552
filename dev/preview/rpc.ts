import type { MacMessage } from '@tellpad/shared/protocol'
import type { ChannelOptions } from 'birpc'
import type { WindowCommand } from '../../apps/mac/src/app/window-commands'
import type { WindowState } from '../../apps/mac/src/app/window-state'
import type { InputAction } from '../../apps/mac/src/gestures/input-action'

/** The preview server's WebSocket paths. */
export type SocketPath = '/control' | '/phone-relay' | '/extension-relay'

/** What the page can ask of the simulated Mac, over `/control`. */
export interface MacControls {
  getState: () => Promise<WindowState>
  sendCommand: (command: WindowCommand) => Promise<void>
  /** Shows the QR code, and resolves its text. */
  showPairingCode: () => Promise<string>
  sendMessage: (message: MacMessage) => void
  setAccessibility: (isGranted: boolean) => void
  /** While false, the Mac accepts no phone, as if its app had quit. */
  setListening: (isListening: boolean) => Promise<void>
}

/** What the simulated Mac tells the page, over `/control`. */
export interface MacEvents {
  handleAction: (action: InputAction) => void
  handleState: (state: WindowState) => void
  handleOpenUrl: (url: string) => void
}

/** What a browser's WebSocket and the ws package's have in common. */
interface TextSocket {
  send(text: string): void
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void
}

export function createJsonChannel(socket: TextSocket): ChannelOptions {
  return {
    post: (text: string) => socket.send(text),
    on: (listener) => socket.addEventListener('message', (event) => listener(event.data)),
    serialize: JSON.stringify,
    deserialize: JSON.parse,
  }
}
