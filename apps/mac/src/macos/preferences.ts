import koffi from 'koffi'
import type { PreferenceReader, PreferenceValue } from '../preferences/preference-reader'
import { CoreFoundation, type Pointer } from './core-foundation'
import type { LibraryPaths } from './library-paths'

const FLOAT64_NUMBER_TYPE = 6

interface PreferenceFunctions {
  synchronize(domain: Pointer): boolean
  copyValue(key: Pointer, domain: Pointer): Pointer | null
  getTypeId(object: Pointer): number
  getBooleanTypeId(): number
  getNumberTypeId(): number
  getStringTypeId(): number
  getBoolean(object: Pointer): boolean
  getNumber(object: Pointer, numberType: number, value: [number]): boolean
}

function loadPreferenceFunctions(libraryPath: string): PreferenceFunctions {
  const library = koffi.load(libraryPath)
  return {
    synchronize: library.func('bool CFPreferencesAppSynchronize(void *)'),
    copyValue: library.func('void *CFPreferencesCopyAppValue(void *, void *)'),
    getTypeId: library.func('ulong CFGetTypeID(void *)'),
    getBooleanTypeId: library.func('ulong CFBooleanGetTypeID()'),
    getNumberTypeId: library.func('ulong CFNumberGetTypeID()'),
    getStringTypeId: library.func('ulong CFStringGetTypeID()'),
    getBoolean: library.func('bool CFBooleanGetValue(void *)'),
    getNumber: library.func('bool CFNumberGetValue(void *, long, _Out_ double *)'),
  }
}

export function createPreferenceReader(libraryPaths: LibraryPaths): PreferenceReader {
  const coreFoundation = new CoreFoundation(libraryPaths.coreFoundation)
  const functions = loadPreferenceFunctions(libraryPaths.coreFoundation)

  function decodeValue(object: Pointer): PreferenceValue | null {
    const typeId = functions.getTypeId(object)
    if (typeId === functions.getBooleanTypeId()) return functions.getBoolean(object)
    if (typeId === functions.getStringTypeId()) return coreFoundation.readString(object)
    if (typeId !== functions.getNumberTypeId()) return null

    const value: [number] = [0]
    functions.getNumber(object, FLOAT64_NUMBER_TYPE, value)
    return value[0]
  }

  return {
    synchronizeDomain(domain) {
      coreFoundation.runWithString(domain, (domainString) => functions.synchronize(domainString))
    },
    readValue(domain, key) {
      const object = coreFoundation.runWithString(domain, (domainString) =>
        coreFoundation.runWithString(key, (keyString) =>
          functions.copyValue(keyString, domainString),
        ),
      )
      return object === null ? null : coreFoundation.withObject(object, decodeValue)
    },
  }
}
