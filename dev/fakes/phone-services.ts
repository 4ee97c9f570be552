import type { Services } from '../../apps/mobile/src/services/types'
import { createFakeCamera, type FakeCamera } from './camera'
import { FakeHapticEngine } from './haptic-engine'
import { FakeKeyValueStorage } from './key-value-storage'
import { FakeMacLink } from './mac-link'
import { FakeSecretStorage } from './secret-storage'

export interface FakePhoneServices extends Services {
  macLink: FakeMacLink
  keyValueStorage: FakeKeyValueStorage
  secretStorage: FakeSecretStorage
  hapticEngine: FakeHapticEngine
  camera: FakeCamera
}

/** Creates the services of a freshly installed app. They run in Jest and in a browser. */
export function createFakePhoneServices<Overrides extends Partial<Services> = Record<never, never>>(
  overrides?: Overrides,
): Omit<FakePhoneServices, keyof Overrides> & Overrides {
  const services: FakePhoneServices = {
    macLink: new FakeMacLink(),
    keyValueStorage: new FakeKeyValueStorage(),
    secretStorage: new FakeSecretStorage(),
    hapticEngine: new FakeHapticEngine(),
    camera: createFakeCamera(),
    setKeepAwake: () => undefined,
    openSystemSettings: () => undefined,
  }
  return Object.assign(services, overrides)
}
