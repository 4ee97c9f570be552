import type {
  ObservableValue,
  SocketListener,
  TcpSocket,
} from '../../../apps/mobile/src/services/link/types'
import { getSocketUrl } from '../socket-url'

/** Opens a TCP connection to the simulated Mac through the preview server, while `isReachable`. */
export function openRelayedSocket(
  listener: SocketListener,
  isReachable: ObservableValue<boolean>,
): TcpSocket {
  const socket = new WebSocket(getSocketUrl('/phone-relay'))
  socket.binaryType = 'arraybuffer'
  socket.onopen = () => (isReachable.getValue() ? listener.onConnect() : socket.close())
  socket.onmessage = (event: MessageEvent<ArrayBuffer>) =>
    listener.onData(new Uint8Array(event.data))
  socket.onclose = () => listener.onClose()
  const unsubscribe = isReachable.onChange(() => socket.close())
  socket.addEventListener('close', unsubscribe)

  return {
    write(bytes) {
      if (socket.readyState === WebSocket.OPEN) socket.send(new Uint8Array(bytes))
      return true
    },
    destroy() {
      socket.onclose = null
      socket.close()
    },
  }
}
