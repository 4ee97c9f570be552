import type { MacIdentity, MacMessage } from '@tellpad/shared/protocol'
import type { Unsubscribe } from 'nanoevents'
import type { InputDriver } from '../gestures/input-action'
import type { TrackpadSettings } from '../gestures/trackpad-settings'

export interface ConnectedPhone {
  sessionId: number
  /** The phone's IP address. The protocol carries no phone name. */
  address: string
  hasFactAlerts: boolean
}

export interface PhoneServerOptions {
  inputDriver: InputDriver
  /** Called on the touch path, so it must return a cached value. */
  getTrackpadSettings: () => TrackpadSettings
  /** Called for each new connection. */
  getIdentity: () => MacIdentity
  /** Called for each new session's first `status` message. */
  isAccessibilityGranted: () => boolean
}

/** The TCP server that phones connect to. */
export interface PhoneServer {
  /**
   * Resolves the bound port, or rejects with Node's error (such as EADDRINUSE). Port 0 picks a
   * free port. It can be called again after a rejection or `close`.
   */
  listen(port: number, host: string): Promise<number>
  /** Stops listening and closes every connection. */
  close(): Promise<void>
  /** Closes every connection, releases its buttons before returning, and keeps listening. */
  closeConnections(): void
  broadcastMessage(message: MacMessage): void
  getPhones(): ConnectedPhone[]
  /** Fires when a phone connects, disconnects or changes its fact alerts setting. */
  onPhonesChange(listener: () => void): Unsubscribe
}
