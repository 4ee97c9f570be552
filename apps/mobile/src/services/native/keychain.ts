import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain'
import type { SecretStorage } from '../types'

/** Android rejects an empty username. */
const USERNAME = 'tellpad'

export const secretStorage: SecretStorage = {
  async readSecret(secretRef) {
    const credentials = await getGenericPassword({ service: secretRef })
    return credentials ? credentials.password : null
  },

  async writeSecret(secretRef, secret) {
    const result = await setGenericPassword(USERNAME, secret, {
      service: secretRef,
      // No backup or transfer restores this entry on another iOS device.
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      // An Android Keystore key that needs no biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    })
    if (!result) throw new Error(`setGenericPassword resolved false for service ${secretRef}`)
  },

  async deleteSecret(secretRef) {
    await resetGenericPassword({ service: secretRef })
  },

  listSecretRefs: () => getAllGenericPasswordServices(),
}
