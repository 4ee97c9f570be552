import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'
import { createNanoEvents } from 'nanoevents'
import { ButtonArbiter } from './button-arbiter'
import { PendingConnections } from './pending-connections'
import { PhoneConnection } from './phone-connection'
import { startPhoneSession } from './phone-session'
import type { ConnectedPhone, PhoneServer, PhoneServerOptions } from './types'

export function createPhoneServer(options: PhoneServerOptions): PhoneServer {
  const events = createNanoEvents<{ phonesChange: () => void }>()
  const buttonArbiter = new ButtonArbiter(options.inputDriver)
  const pendingConnections = new PendingConnections()
  const phones = new Map<PhoneConnection, ConnectedPhone>()
  let nextSessionId = 1

  const server = createServer({ noDelay: true }, (socket) => {
    const connection = new PhoneConnection(socket, options.getIdentity())
    pendingConnections.addConnection(connection)
    connection.events.on('authenticated', () => addPhone(connection))
  })
  // listen() reports its own errors. A failed accept leaves the server listening.
  server.on('error', () => {})

  function addPhone(connection: PhoneConnection): void {
    const sessionId = nextSessionId++
    const updatePhone = (hasFactAlerts: boolean): void => {
      phones.set(connection, { sessionId, address: connection.remoteAddress, hasFactAlerts })
      events.emit('phonesChange')
    }

    connection.send({ t: 'status', accessibility: options.isAccessibilityGranted() })
    startPhoneSession(connection, {
      getSettings: options.getTrackpadSettings,
      onAction: (action) => buttonArbiter.performAction(sessionId, action),
      onFactAlertsChange: updatePhone,
    })
    connection.events.on('close', () => {
      phones.delete(connection)
      events.emit('phonesChange')
    })
    updatePhone(false)
  }

  function closeConnections(): void {
    pendingConnections.closeAll()
    for (const connection of phones.keys()) connection.close()
  }

  return {
    async listen(port, host) {
      await once(server.listen(port, host), 'listening')
      return (server.address() as AddressInfo).port
    },
    async close() {
      closeConnections()
      await once(server.close(), 'close')
    },
    closeConnections,
    broadcastMessage(message) {
      for (const connection of phones.keys()) connection.send(message)
    },
    getPhones: () => [...phones.values()],
    onPhonesChange: (listener) => events.on('phonesChange', listener),
  }
}
