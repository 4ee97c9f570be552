import { createFactCheckService } from '../fact-check/fact-check-service'
import type { FactCheckService } from '../fact-check/types'
import type { TrackpadSettings } from '../gestures/trackpad-settings'
import { createPhoneServer } from '../link/phone-server'
import type { PhoneServer } from '../link/types'
import { PairingService } from '../pairing/pairing-service'
import { TrackpadService } from '../preferences/trackpad-service'
import { CachedValue } from './cached-value'
import type { MacPlatform } from './mac-platform'

export interface MacServices {
  accessibility: CachedValue<boolean>
  launchAtLogin: CachedValue<boolean>
  trackpad: TrackpadService
  phoneServer: PhoneServer
  pairing: PairingService
  factCheck: FactCheckService
}

/** Creates the services without starting them. */
export function createMacServices(platform: MacPlatform): MacServices {
  const accessibility = new CachedValue(() => platform.isAccessibilityGranted())
  const launchAtLogin = new CachedValue(() => platform.getLaunchAtLogin())
  const trackpad = new TrackpadService(platform.dataDirectory, platform.preferenceReader)
  const getTrackpadSettings = (): TrackpadSettings => trackpad.getState().settings

  const phoneServer = createPhoneServer({
    inputDriver: platform.createInputDriver(getTrackpadSettings),
    getTrackpadSettings,
    getIdentity: () => pairing.getIdentity(),
    isAccessibilityGranted: () => accessibility.getValue(),
  })
  const pairing: PairingService = new PairingService(platform, phoneServer)

  const factCheck = createFactCheckService({
    dataDirectory: platform.dataDirectory,
    secretCipher: platform.secretCipher,
    phoneServer,
    openExternalUrl: (url) => platform.openExternalUrl(url),
    extensionPort: platform.extensionPort,
    endpoints: platform.aiEndpoints,
  })

  return { accessibility, launchAtLogin, trackpad, phoneServer, pairing, factCheck }
}
