import { createBirpc } from 'birpc'
import { createNanoEvents } from 'nanoevents'
import { createJsonChannel, type MacControls, type MacEvents } from '../rpc'
import { getSocketUrl } from '../socket-url'

const socket = new WebSocket(getSocketUrl('/control'))
await new Promise((resolve) => socket.addEventListener('open', resolve))

export const macEvents = createNanoEvents<MacEvents>()

export const mac = createBirpc<MacControls, MacEvents>(
  {
    handleAction: (action) => macEvents.emit('handleAction', action),
    handleState: (state) => macEvents.emit('handleState', state),
    handleOpenUrl: (url) => macEvents.emit('handleOpenUrl', url),
  },
  // No timeout: the command for a sign-in lasts as long as the sign-in.
  { ...createJsonChannel(socket), timeout: -1 },
)
