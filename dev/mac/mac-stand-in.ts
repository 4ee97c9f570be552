import { randomBytes, randomUUID } from 'node:crypto'
import {
  encodeBase64,
  PROTOCOL_VERSION,
  SECRET_BYTES,
  type MacIdentity,
  type MacMessage,
  type PairingPayload,
} from '@tellpad/shared/protocol'
import { createNanoEvents, type Unsubscribe } from 'nanoevents'
import type { InputAction } from '../../apps/mac/src/gestures/input-action'
import {
  DEFAULT_TRACKPAD_SETTINGS,
  type TrackpadSettings,
} from '../../apps/mac/src/gestures/trackpad-settings'
import { createPhoneServer } from '../../apps/mac/src/link/phone-server'
import type { PhoneServer } from '../../apps/mac/src/link/types'

export interface MacStandInOptions {
  host?: string
  /** 0 picks a free port. */
  port?: number
  secret?: Uint8Array
  id?: string
  name?: string
}

/** The Mac app's real link and recognizer, with an input driver that only reports each action. */
export interface MacStandIn {
  phoneServer: PhoneServer
  getPayload(): PairingPayload
  onAction(listener: (action: InputAction) => void): Unsubscribe
  /** A `status` message also sets what later sessions are told. */
  sendMessage(message: MacMessage): void
  setSettings(changes: Partial<TrackpadSettings>): void
  stopServer(): Promise<void>
  /** Starts or restarts the server, by default on its previous port. */
  startServer(port?: number): Promise<void>
  /** Replaces the secret and closes every session. */
  rotateSecret(): void
}

export async function startMacStandIn(options: MacStandInOptions = {}): Promise<MacStandIn> {
  const { host = '127.0.0.1', id = randomUUID(), name = 'Stand-in Mac' } = options
  const events = createNanoEvents<{ action: (action: InputAction) => void }>()
  let identity: MacIdentity = { id, secret: options.secret ?? randomBytes(SECRET_BYTES) }
  let settings: TrackpadSettings = DEFAULT_TRACKPAD_SETTINGS
  let isAccessibilityGranted = true

  const phoneServer = createPhoneServer({
    inputDriver: { performAction: (action) => events.emit('action', action) },
    getTrackpadSettings: () => settings,
    getIdentity: () => identity,
    isAccessibilityGranted: () => isAccessibilityGranted,
  })
  let port = await phoneServer.listen(options.port ?? 0, host)

  return {
    phoneServer,
    getPayload: () => ({
      v: PROTOCOL_VERSION,
      id,
      name,
      svc: name,
      port,
      secret: encodeBase64(identity.secret),
      host,
    }),
    onAction: (listener) => events.on('action', listener),
    sendMessage(message) {
      if (message.t === 'status') isAccessibilityGranted = message.accessibility
      phoneServer.broadcastMessage(message)
    },
    setSettings(changes) {
      settings = { ...settings, ...changes }
    },
    stopServer: () => phoneServer.close(),
    async startServer(nextPort = port) {
      await phoneServer.close()
      port = await phoneServer.listen(nextPort, host)
    },
    rotateSecret() {
      identity = { id, secret: randomBytes(SECRET_BYTES) }
      phoneServer.closeConnections()
    },
  }
}
