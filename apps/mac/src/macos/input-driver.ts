import type { InputAction, InputDriver, SystemCommand } from '../gestures/input-action'
import type { TrackpadSettings } from '../gestures/trackpad-settings'
import { CoreFoundation } from './core-foundation'
import { loadCoreGraphics } from './core-graphics'
import { CursorTracker } from './cursor-tracker'
import { EventPoster } from './event-poster'
import { postMagnify, postPageSwipe, postSmartZoom } from './gesture-events'
import { HotkeyDriver } from './hotkey-driver'
import type { LibraryPaths } from './library-paths'
import { PointerDriver } from './pointer-driver'
import { ScrollDriver } from './scroll-driver'
import { createActivityReporter } from './user-activity'

/** Posts each action as CoreGraphics events. Without the Accessibility grant macOS drops them. */
export function createInputDriver(
  libraryPaths: LibraryPaths,
  getSettings: () => TrackpadSettings,
): InputDriver {
  const coreFoundation = new CoreFoundation(libraryPaths.coreFoundation)
  const coreGraphics = loadCoreGraphics(libraryPaths.coreGraphics)
  const poster = new EventPoster(coreGraphics, coreFoundation)
  const cursor = new CursorTracker(coreGraphics, coreFoundation)
  const pointerDriver = new PointerDriver(coreGraphics, poster, cursor)
  const scrollDriver = new ScrollDriver(poster, getSettings)
  const hotkeyDriver = new HotkeyDriver(libraryPaths.coreGraphics, poster)
  const reportActivity = createActivityReporter(libraryPaths.ioKit, coreFoundation)

  function postSystemCommand(command: SystemCommand): void {
    if (command === 'smartZoom') postSmartZoom(poster)
    else if (command === 'pageBack' || command === 'pageForward') postPageSwipe(poster, command)
    else hotkeyDriver.pressHotkey(command)
  }

  function postAction(action: InputAction): void {
    switch (action.type) {
      case 'move':
        return pointerDriver.moveCursor(action.dx, action.dy)
      case 'button':
        return action.isDown
          ? pointerDriver.pressButton(action.button, action.clickCount)
          : pointerDriver.releaseButton(action.button)
      case 'scroll':
        return scrollDriver.performScroll(action)
      case 'magnify':
        return postMagnify(poster, action.delta, action.phase)
      case 'system':
        return postSystemCommand(action.command)
    }
  }

  return {
    performAction(action) {
      postAction(action)
      reportActivity()
    },
  }
}
