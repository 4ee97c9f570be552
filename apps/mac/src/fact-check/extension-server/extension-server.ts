import { randomInt, randomUUID } from 'node:crypto'
import {
  EXTENSION_PROTOCOL_VERSION,
  type CheckerMessage,
  type ExtensionMessage,
  type RestMessage,
} from '@tellpad/shared/fact-check'
import type { CheckerClient } from '../checker/types'
import type { ApprovalRequest, ExtensionStatus } from '../types'
import type { ApprovedTokens } from './approved-tokens'
import {
  CLOSE_POLICY_VIOLATION,
  CLOSE_TRY_AGAIN_LATER,
  type ExtensionConnection,
} from './extension-connection'
import { ExtensionListener } from './extension-listener'

const MAX_PENDING_APPROVALS = 3
const MAX_CLIENTS = 16

interface ExtensionServerHandlers {
  onClientConnect: (client: CheckerClient) => void
  onRest: (client: CheckerClient, message: RestMessage) => void
  /** Also called when the client disconnects. */
  onLeave: (client: CheckerClient) => void
  onStatusChange: () => void
}

/** Admits the extensions whose token the user has approved, and passes their messages on. */
export class ExtensionServer {
  private readonly listener = new ExtensionListener((connection) => {
    connection.events.on('message', (message) => this.handleMessage(connection, message))
    connection.events.on('close', () => this.removeConnection(connection))
  })
  private readonly clients = new Set<ExtensionConnection>()
  private readonly pendingApprovals = new Map<
    ExtensionConnection,
    { token: string; request: ApprovalRequest }
  >()
  private port: number | null = null

  constructor(
    private readonly approvedTokens: ApprovedTokens,
    private readonly handlers: ExtensionServerHandlers,
  ) {}

  async start(preferredPort: number): Promise<void> {
    this.port = await this.listener.listen(preferredPort)
    this.handlers.onStatusChange()
  }

  async stop(): Promise<void> {
    await this.listener.close()
    this.port = null
    this.handlers.onStatusChange()
  }

  getStatus(): ExtensionStatus {
    return {
      port: this.port,
      connectedCount: this.clients.size,
      approvedCount: this.approvedTokens.size,
      approvalRequests: [...this.pendingApprovals.values()].map(({ request }) => request),
    }
  }

  broadcastMessage(message: CheckerMessage): void {
    for (const client of this.clients) client.sendMessage(message)
  }

  /** The answer applies to each connection with the request's token. An unknown id is ignored. */
  answerApproval(requestId: string, isApproved: boolean): void {
    const approvals = [...this.pendingApprovals.values()]
    const answered = approvals.find(({ request }) => request.requestId === requestId)
    if (!answered) return
    if (isApproved) this.approvedTokens.add(answered.token)
    for (const [connection, { token }] of this.pendingApprovals) {
      if (token !== answered.token) continue
      if (isApproved) this.admitConnection(connection)
      else this.denyConnection(connection)
    }
  }

  revokeApprovals(): void {
    this.approvedTokens.clear()
    for (const client of this.clients) this.denyConnection(client)
    this.handlers.onStatusChange()
  }

  private handleMessage(connection: ExtensionConnection, message: ExtensionMessage): void {
    if (message.t === 'ping') {
      connection.sendMessage({ t: 'pong' })
    } else if (this.clients.has(connection)) {
      if (message.t === 'rest') this.handlers.onRest(connection, message)
      if (message.t === 'leave') this.handlers.onLeave(connection)
    } else if (message.t === 'hello' && !this.pendingApprovals.has(connection)) {
      this.handleHello(connection, message.v, message.token)
    }
  }

  private handleHello(connection: ExtensionConnection, version: number, token: string): void {
    if (version !== EXTENSION_PROTOCOL_VERSION) {
      connection.sendMessage({ t: 'unsupportedVersion', v: EXTENSION_PROTOCOL_VERSION })
      connection.close(CLOSE_POLICY_VIOLATION, `Protocol version ${version} is not supported`)
    } else if (this.approvedTokens.has(token)) {
      this.admitConnection(connection)
    } else {
      this.requestApproval(connection, token)
    }
  }

  private requestApproval(connection: ExtensionConnection, token: string): void {
    if (this.pendingApprovals.size >= MAX_PENDING_APPROVALS) {
      return connection.close(CLOSE_TRY_AGAIN_LATER, `${MAX_PENDING_APPROVALS} approvals pending`)
    }
    const { browserName } = connection
    const confirmationCode = String(randomInt(100_000, 1_000_000))
    const request = { requestId: randomUUID(), browserName, confirmationCode }
    this.pendingApprovals.set(connection, { token, request })
    connection.completeHandshake()
    connection.sendMessage({ t: 'approvalPending', confirmationCode })
    this.handlers.onStatusChange()
  }

  private admitConnection(connection: ExtensionConnection): void {
    if (this.clients.size >= MAX_CLIENTS) {
      return connection.close(CLOSE_TRY_AGAIN_LATER, `${MAX_CLIENTS} extensions connected`)
    }
    this.pendingApprovals.delete(connection)
    this.clients.add(connection)
    connection.completeHandshake()
    this.handlers.onClientConnect(connection)
    this.handlers.onStatusChange()
  }

  private denyConnection(connection: ExtensionConnection): void {
    connection.sendMessage({ t: 'approvalDenied' })
    connection.close(CLOSE_POLICY_VIOLATION, 'The token is not approved')
    this.removeConnection(connection)
  }

  private removeConnection(connection: ExtensionConnection): void {
    const wasClient = this.clients.delete(connection)
    const wasPending = this.pendingApprovals.delete(connection)
    if (wasClient) this.handlers.onLeave(connection)
    if (wasClient || wasPending) this.handlers.onStatusChange()
  }
}
