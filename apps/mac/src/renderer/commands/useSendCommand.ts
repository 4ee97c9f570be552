import { createContext } from 'react'
import type { WindowCommand } from '../../app/window-commands'
import type { WindowState } from '../../app/window-state'
import { useRequiredContext } from '../useRequiredContext'

/** Resolves the state after `command`, or null if it was rejected and the user has been told. */
type SendCommand = (command: WindowCommand) => Promise<WindowState | null>

export const CommandContext = createContext<SendCommand | null>(null)

export function useSendCommand(): SendCommand {
  return useRequiredContext(CommandContext)
}
