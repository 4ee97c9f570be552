import type { PhoneConnection } from './phone-connection'

const MAX_PENDING_CONNECTIONS = 32

/** The connections that have not authenticated yet, bounded so that none can lock a phone out. */
export class PendingConnections {
  private readonly connections = new Set<PhoneConnection>()

  addConnection(connection: PhoneConnection): void {
    if (this.connections.size === MAX_PENDING_CONNECTIONS) {
      this.findConnectionToEvict(connection.remoteAddress)?.close()
    }
    this.connections.add(connection)
    connection.events.on('authenticated', () => this.connections.delete(connection))
    connection.events.on('close', () => this.connections.delete(connection))
  }

  closeAll(): void {
    for (const connection of this.connections) connection.close()
  }

  /** The oldest from `remoteAddress` goes first, so a flooding host evicts only its own. */
  private findConnectionToEvict(remoteAddress: string): PhoneConnection | undefined {
    const oldestFirst = [...this.connections]
    return oldestFirst.find((pending) => pending.remoteAddress === remoteAddress) ?? oldestFirst[0]
  }
}
