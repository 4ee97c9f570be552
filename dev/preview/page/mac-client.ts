import { createBirpc } from 'birpc'
import { createNanoEvents } from 'nanoevents'
import { create } from 'zustand'
import { createJsonChannel, type MacConditions, type MacControls, type MacEvents } from '../rpc'
import { getSocketUrl } from '../socket-url'

const socket = new WebSocket(getSocketUrl('/control'))
await new Promise((resolve) => socket.addEventListener('open', resolve))

export const macEvents = createNanoEvents<MacEvents>()

export const mac = createBirpc<MacControls, MacEvents>(
  {
    handleAction: (action) => macEvents.emit('handleAction', action),
    handleState: (state) => macEvents.emit('handleState', state),
    handleConditions: (conditions) => macEvents.emit('handleConditions', conditions),
    handleOpenUrl: (url) => macEvents.emit('handleOpenUrl', url),
    handleCloseWindow: () => macEvents.emit('handleCloseWindow'),
    handleSystemCall: (description) => macEvents.emit('handleSystemCall', description),
  },
  // No timeout: the command for a sign-in lasts as long as the sign-in.
  { ...createJsonChannel(socket), timeout: -1 },
)

const initialConditions = await mac.getConditions()
export const useMacConditions = create(() => initialConditions)
macEvents.on('handleConditions', (conditions) => useMacConditions.setState(conditions))

/** Shows `changes` at once, before the server confirms them. */
export function updateMacConditions(changes: Partial<MacConditions>): void {
  useMacConditions.setState(changes)
  void mac.updateConditions(changes)
}
