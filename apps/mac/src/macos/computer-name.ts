import koffi from 'koffi'
import { CoreFoundation, type Pointer } from './core-foundation'
import type { LibraryPaths } from './library-paths'

/** Returns a function that reads the Mac's name in System Settings, or '' if it has none. */
export function createComputerNameReader(libraryPaths: LibraryPaths): () => string {
  const coreFoundation = new CoreFoundation(libraryPaths.coreFoundation)
  const copyComputerName: (store: null, encoding: null) => Pointer | null = koffi
    .load(libraryPaths.systemConfiguration)
    .func('void *SCDynamicStoreCopyComputerName(void *, void *)')

  return () => {
    const name = copyComputerName(null, null)
    if (name === null) return ''
    return coreFoundation.withObject(name, () => coreFoundation.readString(name))
  }
}
