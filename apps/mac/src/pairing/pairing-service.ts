import {
  decodeBase64,
  formatPairingCode,
  PROTOCOL_VERSION,
  type MacIdentity,
} from '@tellpad/shared/protocol'
import PQueue from 'p-queue'
import type { MacPlatform } from '../app/mac-platform'
import type { PairingErrorCode, PairingState } from '../app/window-state'
import type { PhoneServer } from '../link/types'
import { BonjourAdvertiser } from './bonjour-advertiser'
import { createMacNames } from './mac-names'
import { PairingStore, type Pairing } from './pairing-store'

const ANY_FREE_PORT = 0

/** A pairing whose server is listening on `port`. */
type ActivePairing = Pairing & { port: number }

/** Loads the Mac's identity, opens and advertises its port, and builds the QR code's text. */
export class PairingService {
  private readonly store: PairingStore
  private readonly advertiser: BonjourAdvertiser
  /** Serializes start, reset and stop, which open and close one server. */
  private readonly operations = new PQueue({ concurrency: 1 })
  private pairing: ActivePairing | null = null
  private errorCode: PairingErrorCode | null = null
  private isCodeVisible = false
  private phoneCount = 0

  constructor(
    private readonly platform: MacPlatform,
    private readonly phoneServer: PhoneServer,
  ) {
    this.store = new PairingStore(platform.dataDirectory, platform.secretCipher)
    this.advertiser = new BonjourAdvertiser(platform.bonjour)
  }

  /** Never rejects: a failure appears in the state, and calling it again retries. */
  start(): Promise<void> {
    return this.operations.add(async () => {
      if (!this.pairing) this.errorCode = await this.openStoredPairing()
    })
  }

  /** Replaces the secret and closes every session. A failed save rejects and changes nothing. */
  resetPairing(): Promise<void> {
    return this.operations.add(async () => {
      const pairing = this.store.createPairing()
      this.isCodeVisible = false
      await this.phoneServer.close()
      this.errorCode = await this.openServer(pairing)
      this.isCodeVisible = true
    })
  }

  stop(): Promise<void> {
    return this.operations.add(() => {
      this.deactivatePairing()
      return this.phoneServer.close()
    })
  }

  getIdentity(): MacIdentity {
    if (!this.pairing) throw new Error('getIdentity was called while the server is not listening')
    return { id: this.pairing.id, secret: decodeBase64(this.pairing.secret) }
  }

  getState(): PairingState {
    const { pairing, errorCode } = this
    if (!pairing) return errorCode ? { status: 'error', errorCode } : { status: 'starting' }

    const { id, port, secret, hasPairedPhone } = pairing
    const { macName, serviceName } = createMacNames(this.platform.getComputerName())
    const lanAddress = this.platform.getLanAddress()
    const host = lanAddress ?? undefined
    const payload = { id, name: macName, svc: serviceName, port, secret, host }
    const pairingCode = this.isCodeVisible
      ? formatPairingCode({ v: PROTOCOL_VERSION, ...payload })
      : null
    const bonjour = this.advertiser.getStatus()
    return { status: 'ready', macName, lanAddress, port, bonjour, hasPairedPhone, pairingCode }
  }

  setCodeVisible(isVisible: boolean): void {
    this.isCodeVisible = isVisible
  }

  /** Follows a renamed Mac, and retries a failed registration. */
  refreshAdvertisement(): void {
    if (!this.pairing) return
    const { id, port } = this.pairing
    const { serviceName } = createMacNames(this.platform.getComputerName())
    this.advertiser.advertiseService({ serviceName, macId: id, port })
  }

  /** A new announcement makes waiting phones reconnect without their backoff. */
  restartAdvertisement(): void {
    this.advertiser.stopAdvertising()
    this.refreshAdvertisement()
  }

  handlePhonesChange(): void {
    const previousCount = this.phoneCount
    this.phoneCount = this.phoneServer.getPhones().length
    if (!this.pairing || this.phoneCount <= previousCount) return

    this.isCodeVisible = false
    if (!this.pairing.hasPairedPhone) this.updatePairing({ ...this.pairing, hasPairedPhone: true })
  }

  private async openStoredPairing(): Promise<PairingErrorCode | null> {
    const stored = this.store.loadPairing()
    if (stored.status === 'loaded') return this.openServer(stored.content)
    if (stored.status === 'unreadable') return 'secretUnreadable'

    let pairing: Pairing
    try {
      pairing = this.store.createPairing()
    } catch {
      return 'saveFailed'
    }
    this.isCodeVisible = true
    return this.openServer(pairing)
  }

  private async openServer(pairing: Pairing): Promise<PairingErrorCode | null> {
    const { listenHost, phonePort } = this.platform
    let port: number
    try {
      port = await this.phoneServer
        .listen(pairing.port ?? phonePort, listenHost)
        .catch(() => this.phoneServer.listen(ANY_FREE_PORT, listenHost))
    } catch {
      this.deactivatePairing()
      return 'listenFailed'
    }
    this.pairing = { ...pairing, port }
    if (port !== pairing.port) this.updatePairing(this.pairing)
    this.refreshAdvertisement()
    return null
  }

  private deactivatePairing(): void {
    this.pairing = null
    this.advertiser.stopAdvertising()
  }

  /** The id and secret are already saved, so phones can connect even if this save fails. */
  private updatePairing(pairing: ActivePairing): void {
    this.pairing = pairing
    try {
      this.store.savePairing(pairing)
    } catch (error) {
      console.error('Saving port and hasPairedPhone to pairing.json failed', error)
    }
  }
}
