import { createMMKV } from 'react-native-mmkv'
import type { KeyValueStorage } from '../types'

export function createKeyValueStorage(): KeyValueStorage {
  // By default, MMKV discards every key when the file's checksum or length is wrong.
  const mmkv = createMMKV({ id: 'tellpad', recoveryStrategy: 'recover-on-error' })
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey(key) {
      // `remove` returns false both for a missing key and for a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`MMKV failed to remove key ${key}`)
      }
    },
    listKeys: () => mmkv.getAllKeys(),
  }
}
