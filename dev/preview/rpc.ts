import type { MacMessage } from '@tellpad/shared/protocol'
import type { ChannelOptions } from 'birpc'
import type { WindowCommand } from '../../apps/mac/src/app/window-commands'
import type { WindowState } from '../../apps/mac/src/app/window-state'
import type { InputAction } from '../../apps/mac/src/gestures/input-action'

/** The preview server's WebSocket paths. */
export type SocketPath = '/control' | '/phone-relay' | '/extension-relay'

export interface MacConditions {
  /** While false, the Mac accepts no phone, as if its app had quit. */
  isRunning: boolean
  hasAccessibility: boolean
}

/** The functions that a page calls on the simulated Mac, over `/control`. */
export interface MacControls {
  getState: () => Promise<WindowState>
  sendCommand: (command: WindowCommand) => Promise<void>
  /** Shows the QR code, and resolves its text. */
  showPairingCode: () => Promise<string>
  sendMessage: (message: MacMessage) => void
  handleWindowHidden: () => void
  getConditions: () => MacConditions
  updateConditions: (changes: Partial<MacConditions>) => Promise<void>
}

/** The events that the simulated Mac sends to every page, over `/control`. */
export interface MacEvents {
  handleAction: (action: InputAction) => void
  handleState: (state: WindowState) => void
  handleConditions: (conditions: MacConditions) => void
  handleOpenUrl: (url: string) => void
  handleCloseWindow: () => void
  /** A call to macOS that the preview only logs. */
  handleSystemCall: (description: string) => void
}

/** The members that a browser's WebSocket shares with the ws package's. */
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
