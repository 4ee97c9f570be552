import { connect } from 'node:net'
import type { OpenSocket } from '../../apps/mobile/src/services/link/types'

/** The phone's TCP socket, over node:net. */
export const openNodeSocket: OpenSocket = ({ host, port }, listener) => {
  const socket = connect({ host, port, noDelay: true })
  const reportClose = (): void => listener.onClose()

  socket.on('connect', () => listener.onConnect())
  socket.on('data', (chunk) => listener.onData(chunk))
  socket.on('drain', () => listener.onDrain())
  socket.on('close', reportClose)
  // `close` follows every error, and the link does not classify errors.
  socket.on('error', () => {})

  return {
    write: (bytes) => socket.readyState === 'open' && socket.write(bytes),
    destroy() {
      socket.off('close', reportClose)
      socket.destroy()
    },
  }
}
