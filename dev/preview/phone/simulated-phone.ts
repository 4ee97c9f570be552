import type { PairingPayload } from '@tellpad/shared/protocol'
import {
  CLICK_PATTERNS,
  GESTURE_PATTERN,
  VERDICT_PATTERNS,
} from '../../../apps/mobile/src/services/haptics/patterns'
import { createMacLink } from '../../../apps/mobile/src/services/link/mac-link'
import { createFakeLinkPlatform } from '../../fakes/link-platform'
import { FakeObservableValue } from '../../fakes/observable-value'
import { createFakePhoneServices } from '../../fakes/phone-services'
import { nobleCrypto } from './noble-crypto'
import { openRelayedSocket } from './relayed-socket'

const PATTERN_DESCRIPTIONS = new Map([
  [CLICK_PATTERNS.light, 'Light click'],
  [CLICK_PATTERNS.medium, 'Medium click'],
  [CLICK_PATTERNS.strong, 'Strong click'],
  [GESTURE_PATTERN, 'Gesture: three rising taps'],
  [VERDICT_PATTERNS.false, 'False: two strong pulses'],
  [VERDICT_PATTERNS.uncertain, 'Hard to verify: one weak pulse'],
  [VERDICT_PATTERNS.true, 'Correct: a soft tick'],
])

interface PhoneConditions {
  isWifiOn: boolean
  isCameraAllowed: boolean
  isLocalNetworkAllowed: boolean
}

/** The services that the preview passes to the phone app: the real MacLink, and fake hardware. */
export class SimulatedPhone {
  private readonly isMacReachable = new FakeObservableValue(true)
  private readonly linkPlatform = createFakeLinkPlatform({
    crypto: nobleCrypto,
    openSocket: (_address, listener) => openRelayedSocket(listener, this.isMacReachable),
  })
  readonly services = createFakePhoneServices({
    macLink: createMacLink(this.linkPlatform),
    openSystemSettings: () => alert('In the preview, use the checkboxes under Phone instead.'),
  })

  setConditions({ isWifiOn, isCameraAllowed, isLocalNetworkAllowed }: PhoneConditions): void {
    // On a phone these change in system settings, while the app is in the background.
    this.linkPlatform.appActivity.setValue('background')
    this.isMacReachable.setValue(isWifiOn && isLocalNetworkAllowed)
    this.linkPlatform.discovery.setLocalNetworkDenied(!isLocalNetworkAllowed)
    this.linkPlatform.networkType.setValue(isWifiOn ? 'wifi' : 'none')
    this.services.camera.setPermission(isCameraAllowed ? 'granted' : 'denied')
    this.linkPlatform.appActivity.setValue('active')
    // react-native-web reports this event as an AppState change.
    document.dispatchEvent(new Event('visibilitychange'))
  }

  setMacAnnounced({ id, svc, port }: PairingPayload, isAnnounced: boolean): void {
    const { discovery } = this.linkPlatform
    if (isAnnounced) discovery.announceService({ name: svc, macId: id, hosts: ['127.0.0.1'], port })
    else discovery.withdrawService(svc)
  }

  onVibration(listener: (description: string) => void): void {
    this.services.hapticEngine.onPattern((pattern) =>
      listener(PATTERN_DESCRIPTIONS.get(pattern) ?? JSON.stringify(pattern)),
    )
  }
}
