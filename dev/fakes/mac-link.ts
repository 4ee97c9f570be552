import type { MacMessage, PhoneMessage } from '@tellpad/shared/protocol'
import { createNanoEvents, type Unsubscribe } from 'nanoevents'
import type {
  LinkState,
  MacLink,
  MacTarget,
  SocketAddress,
} from '../../apps/mobile/src/services/link/types'

interface LinkEvents {
  state: (linkState: LinkState) => void
  message: (message: MacMessage) => void
}

/** A link with no network. It stays in `discovering` until its owner changes the state. */
export class FakeMacLink implements MacLink {
  /** The argument of every `connect` call, oldest first. */
  readonly targets: MacTarget[] = []
  /** Every message sent while connected, oldest first. */
  readonly sentMessages: PhoneMessage[] = []
  state: LinkState['state'] = 'idle'
  private readonly emitter = createNanoEvents<LinkEvents>()

  connect(mac: MacTarget): void {
    this.targets.push(mac)
    this.emitState({ state: 'discovering' })
  }

  send(message: PhoneMessage): void {
    if (this.state === 'connected') this.sentMessages.push(message)
  }

  onMessage(listener: LinkEvents['message']): Unsubscribe {
    return this.emitter.on('message', listener)
  }

  onState(listener: LinkEvents['state']): Unsubscribe {
    return this.emitter.on('state', listener)
  }

  close(): void {
    this.emitState({ state: 'idle' })
  }

  /** Completes the handshake as the real link does: `connected`, then a `status` message. */
  acceptConnection(address: SocketAddress = { host: '192.0.2.10', port: 47_800 }): void {
    this.emitState({ state: 'connected', address })
    this.emitMessage({ t: 'status', accessibility: true })
  }

  emitState(linkState: LinkState): void {
    this.state = linkState.state
    this.emitter.emit('state', linkState)
  }

  emitMessage(message: MacMessage): void {
    this.emitter.emit('message', message)
  }
}
