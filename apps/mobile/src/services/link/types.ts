import type {
  CryptoProvider,
  MacIdentity,
  MacMessage,
  PhoneMessage,
} from '@tellpad/shared/protocol'
import type { Unsubscribe } from 'nanoevents'

export type FailReason =
  'wifi' | 'notFound' | 'authRejected' | 'localNetworkDenied' | 'versionMismatch'

export interface SocketAddress {
  host: string
  port: number
}

export interface MacTarget extends MacIdentity {
  serviceName: string
  hostHint: string | null
  port: number
}

export type LinkState =
  | { state: 'idle' | 'discovering' | 'handshaking' | 'reconnecting' }
  | { state: 'connected'; address: SocketAddress }
  | { state: 'failed'; failReason: FailReason }

/** The phone's connection to one Mac: discovery, handshake, liveness and reconnection. */
export interface MacLink {
  /** Aborts any session or pending attempt, then connects to `mac` and stays connected. */
  connect(mac: MacTarget): void
  /** Drops `message` unless the state is `connected`. */
  send(message: PhoneMessage): void
  onMessage(listener: (message: MacMessage) => void): Unsubscribe
  /** `connected` is reported before the session's first message, which is a `status`. */
  onState(listener: (linkState: LinkState) => void): Unsubscribe
  /** Moves to `idle`. Nothing reconnects until the next `connect`. */
  close(): void
}

export interface SocketListener {
  onConnect(): void
  onData(chunk: Uint8Array): void
  /** Follows a `write` that returned false, once the socket accepts data again. */
  onDrain(): void
  /** Called at most once, for a failed connect, an error or a close. Never after `destroy`. */
  onClose(): void
}

/** A TCP connection with TCP_NODELAY set. */
export interface TcpSocket {
  /** Returns false under backpressure. Does nothing before `onConnect` or after the close. */
  write(bytes: Uint8Array): boolean
  destroy(): void
}

/** Never calls `listener` synchronously. */
export type OpenSocket = (address: SocketAddress, listener: SocketListener) => TcpSocket

export interface DiscoveredService {
  /** The Bonjour instance name. */
  name: string
  /** The TXT record's `id`. */
  macId: string | null
  /** IP literals, the preferred one first. */
  hosts: string[]
  port: number
}

export interface ServiceDiscovery {
  /** Browses for Tellpad services until the result is called. A service can be reported again. */
  browseServices(listener: (service: DiscoveredService) => void): Unsubscribe
  /** Can take several seconds. Resolves false if the answer is unknown. */
  isLocalNetworkDenied(): Promise<boolean>
}

/** The default route. `wifi` includes Ethernet; `other` is cellular or a VPN. */
export type NetworkType = 'wifi' | 'other' | 'none' | 'unknown'

/** `inactive` is the foreground behind a system prompt. */
export type AppActivity = 'active' | 'inactive' | 'background'

/** A value of the operating system that changes over time. */
export interface ObservableValue<Value> {
  getValue(): Value
  onChange(listener: (value: Value) => void): Unsubscribe
}

export interface LinkPlatform {
  crypto: CryptoProvider
  openSocket: OpenSocket
  discovery: ServiceDiscovery
  networkType: ObservableValue<NetworkType>
  appActivity: ObservableValue<AppActivity>
}
