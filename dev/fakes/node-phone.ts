import * as nodeCrypto from 'node:crypto'
import {
  createCryptoProvider,
  decodeBase64,
  DEFAULT_SURFACE_SIZE,
  type PairingPayload,
} from '@tellpad/shared/protocol'
import { createMacLink } from '../../apps/mobile/src/services/link/mac-link'
import type { LinkState, MacLink, OpenSocket } from '../../apps/mobile/src/services/link/types'
import { TouchSender } from '../../apps/mobile/src/services/touch/touch-sender'
import { computeZoneLayout } from '../../apps/mobile/src/services/touch/zone-layout'
import { createFakeLinkPlatform, type FakeLinkPlatform } from './link-platform'
import { openNodeSocket } from './node-socket'
import { FakeTouchScreen } from './touch-screen'

const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 }

interface NodePhoneOptions {
  openSocket?: OpenSocket
  onMenuGesture?: () => void
}

/** The phone app's real link and touch sender on Node's sockets, without its screens. */
export class NodePhone {
  readonly platform: FakeLinkPlatform
  readonly link: MacLink
  readonly screen: FakeTouchScreen
  private readonly touchSender: TouchSender

  constructor({ openSocket = openNodeSocket, onMenuGesture = () => {} }: NodePhoneOptions = {}) {
    this.platform = createFakeLinkPlatform({ crypto: createCryptoProvider(nodeCrypto), openSocket })
    this.link = createMacLink(this.platform)
    this.touchSender = new TouchSender(this.link, onMenuGesture)
    this.touchSender.setLayout(computeZoneLayout(DEFAULT_SURFACE_SIZE, SAFE_AREA_INSETS))
    this.screen = new FakeTouchScreen(this.touchSender)
  }

  /** Resolves once the link is connected. */
  connect({ id, secret, svc, host, port }: PairingPayload): Promise<void> {
    this.link.connect({
      id,
      secret: decodeBase64(secret),
      serviceName: svc,
      hostHint: host ?? null,
      port,
    })
    return this.waitForNextState('connected')
  }

  waitForNextState(expectedState: LinkState['state']): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.link.onState(({ state }) => {
        if (state !== expectedState) return
        unsubscribe()
        resolve()
      })
    })
  }

  announceMac({ id, svc, port }: PairingPayload): void {
    this.platform.discovery.announceService({ name: svc, macId: id, hosts: ['127.0.0.1'], port })
  }

  close(): void {
    this.touchSender.dispose()
    this.link.close()
  }
}
