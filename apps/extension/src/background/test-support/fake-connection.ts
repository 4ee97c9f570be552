import { MacConnection } from '../mac-connection'

export const TARGET = { url: 'ws://mac.test', token: 'token', isDenied: false }

/** A real `MacConnection` on in-memory sockets, which are listed in `sockets`. */
export function createConnection() {
  const sockets = []
  const connection = new MacConnection(() => {
    const socket = {
      sentMessages: [],
      send: (data) => socket.sentMessages.push(JSON.parse(data)),
      close: jest.fn(),
      receiveMessage: (message) => socket.onmessage({ data: JSON.stringify(message) }),
    }
    sockets.push(socket)
    return socket
  })
  connection.setTarget(TARGET)
  return { connection, sockets }
}
