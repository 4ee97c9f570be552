import type { Unsubscribe } from 'nanoevents'
import type { WindowCommand } from './window-commands'
import type { WindowState } from './window-state'

/** The whole interface between the renderer and the main process: `window.tellpad`. */
export interface WindowApi {
  getState(): Promise<WindowState>
  onStateChange(listener: (state: WindowState) => void): Unsubscribe
  /**
   * Resolves when `command` has finished, so the caller must set no timeout: `saveApiKey` and
   * `signInWithChatGpt` resolve only when the attempt succeeds, fails or is cancelled, and
   * `factCheck.setup` then holds any failure. Rejects if `command` is invalid or its change cannot
   * be saved.
   */
  sendCommand(command: WindowCommand): Promise<void>
}
