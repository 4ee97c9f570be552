import { once } from 'node:events'
import { connect, createServer, type Socket } from 'node:net'
import { listenOnLoopback, LOOPBACK_HOST } from '../../apps/mac/src/fact-check/loopback'

/** A TCP proxy between two loopback ports that can stall or cut its connections. */
export class FaultProxy {
  private readonly server = createServer({ noDelay: true }, (socket) => this.acceptSocket(socket))
  private readonly sockets = new Set<Socket>()
  /** The writes and closes that wait for `resumeTraffic`. Null while traffic flows. */
  private heldOperations: (() => void)[] | null = null

  /** A change of `targetPort` applies to later connections. */
  constructor(public targetPort: number) {}

  get isHoldingTraffic(): boolean {
    return Boolean(this.heldOperations?.length)
  }

  /** Listens on a free port, and resolves it. */
  listen(): Promise<number> {
    return listenOnLoopback(this.server, 0)
  }

  /** From now on neither side receives data, or the other side's close. */
  stallTraffic(): void {
    this.heldOperations ??= []
  }

  /** Delivers everything that was held, in order, as TCP does after a stall. */
  resumeTraffic(): void {
    const operations = this.heldOperations ?? []
    this.heldOperations = null
    for (const runOperation of operations) runOperation()
  }

  /** Closes both sides of every connection. */
  cutConnections(): void {
    for (const socket of this.sockets) socket.destroy()
  }

  async close(): Promise<void> {
    this.cutConnections()
    await once(this.server.close(), 'close')
  }

  private acceptSocket(clientSocket: Socket): void {
    const targetSocket = connect({ host: LOOPBACK_HOST, port: this.targetPort, noDelay: true })
    this.forwardTraffic(clientSocket, targetSocket)
    this.forwardTraffic(targetSocket, clientSocket)
  }

  private forwardTraffic(source: Socket, destination: Socket): void {
    this.sockets.add(source)
    source.on('data', (chunk) => this.runOrHold(() => destination.write(chunk)))
    // `close` follows every error.
    source.on('error', () => {})
    source.on('close', () => {
      this.sockets.delete(source)
      this.runOrHold(() => destination.end())
    })
  }

  private runOrHold(operation: () => void): void {
    if (this.heldOperations) this.heldOperations.push(operation)
    else operation()
  }
}
