import { createMMKV } from 'react-native-mmkv'
import { createKeyValueStorage } from './mmkv'

jest.mock('react-native-nitro-modules', () => ({}))
// Under Jest, the library's own createMMKV returns its in-memory implementation.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}))

test('reads back a stored string', () => {
  const storage = createKeyValueStorage()
  storage.setString('name', 'Zoë’s Mac 🖥️')
  expect(storage.getString('name')).toBe('Zoë’s Mac 🖥️')
})

test('a removed key is no longer listed', () => {
  const storage = createKeyValueStorage()
  storage.setString('first', '1')
  storage.setString('second', '2')
  storage.removeKey('first')
  expect(storage.listKeys()).toEqual(['second'])
})

test('removing a missing key does not throw', () => {
  expect(() => createKeyValueStorage().removeKey('missing')).not.toThrow()
})

test('a failed removal throws', () => {
  const storage = createKeyValueStorage()
  storage.setString('first', '1')
  jest.spyOn(createMMKV.mock.results.at(-1).value, 'remove').mockReturnValue(false)
  expect(() => storage.removeKey('first')).toThrow('first')
})

test('asks MMKV to recover a damaged file instead of discarding it', () => {
  createKeyValueStorage()
  expect(createMMKV.mock.lastCall[0].recoveryStrategy).toBe('recover-on-error')
})
