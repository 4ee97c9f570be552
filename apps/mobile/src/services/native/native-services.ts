import { Linking } from 'react-native'
import { createMacLink } from '../link/mac-link'
import type { Services } from '../types'
import { appActivity } from './app-state'
import { createHapticEngine } from './haptic-feedback'
import { setKeepAwake } from './keep-awake'
import { secretStorage } from './keychain'
import { lazyCamera } from './lazy-camera'
import { createKeyValueStorage } from './mmkv'
import { NetworkMonitor } from './net-info'
import { cryptoProvider } from './quick-crypto'
import { createSocketOpener } from './tcp-socket'
import { discovery } from './zeroconf'

/** Call it once: the services live as long as the app. */
export function createNativeServices(): Services {
  const networkMonitor = new NetworkMonitor()
  return {
    macLink: createMacLink({
      crypto: cryptoProvider,
      openSocket: createSocketOpener(() => networkMonitor.shouldBindToWifi()),
      discovery,
      networkType: networkMonitor,
      appActivity,
    }),
    keyValueStorage: createKeyValueStorage(),
    secretStorage,
    hapticEngine: createHapticEngine(),
    camera: lazyCamera,
    setKeepAwake,
    openSystemSettings: () => void Linking.openSettings(),
  }
}
