import koffi from 'koffi'
import { CoreFoundation, type Pointer } from './core-foundation'
import type { LibraryPaths } from './library-paths'

/** `NSActivityUserInitiatedAllowingIdleSystemSleep`. */
const ACTIVITY_OPTIONS = 0x00ef_ffff
const ACTIVITY_REASON = 'A phone is connected'

interface ObjcRuntime {
  getClass(name: string): Pointer
  getSelector(name: string): Pointer
  retain(object: Pointer): Pointer
  release(object: Pointer): void
  getProcessInfo(processInfoClass: Pointer, selector: Pointer): Pointer
  beginActivity(processInfo: Pointer, selector: Pointer, options: number, reason: Pointer): Pointer
  endActivity(processInfo: Pointer, selector: Pointer, activity: Pointer): void
}

function loadObjcRuntime(libraryPath: string): ObjcRuntime {
  const library = koffi.load(libraryPath)
  return {
    getClass: library.func('void *objc_getClass(str)'),
    getSelector: library.func('void *sel_registerName(str)'),
    retain: library.func('void *objc_retain(void *)'),
    release: library.func('void objc_release(void *)'),
    // objc_msgSend takes the signature of the method that it calls, so each method binds it again.
    getProcessInfo: library.func('void *objc_msgSend(void *, void *)'),
    beginActivity: library.func('void *objc_msgSend(void *, void *, uint64, void *)'),
    endActivity: library.func('void objc_msgSend(void *, void *, void *)'),
  }
}

/**
 * App Nap throttles an app that has no visible window, which would make the cursor lag. Electron's
 * `powerSaveBlocker` also prevents system sleep, so an idle phone would keep the Mac awake.
 */
export function createAppNapSetter(libraryPaths: LibraryPaths): (isPrevented: boolean) => void {
  const coreFoundation = new CoreFoundation(libraryPaths.coreFoundation)
  const objc = loadObjcRuntime(libraryPaths.libObjc)
  const processInfoClass = objc.getClass('NSProcessInfo')
  const processInfo = objc.getProcessInfo(processInfoClass, objc.getSelector('processInfo'))
  let activity: Pointer | null = null

  function beginActivity(): void {
    if (activity) return
    const selector = objc.getSelector('beginActivityWithOptions:reason:')
    // The result is autoreleased, and the activity would end with it.
    activity = coreFoundation.runWithString(ACTIVITY_REASON, (reason) =>
      objc.retain(objc.beginActivity(processInfo, selector, ACTIVITY_OPTIONS, reason)),
    )
  }

  function endActivity(): void {
    if (!activity) return
    objc.endActivity(processInfo, objc.getSelector('endActivity:'), activity)
    objc.release(activity)
    activity = null
  }

  return (isPrevented) => (isPrevented ? beginActivity() : endActivity())
}
