import { setUpRecorder } from '../../../../../dev/ffi/test-support/recorder'
import { DEFAULT_TRACKPAD_SETTINGS } from '../../gestures/trackpad-settings'
import { createInputDriver } from '../input-driver'

/** Gives each test the real input driver, on a 1440 × 900 display with the cursor at (100, 200). */
export function setUpDriver(macroNames) {
  const recorder = setUpRecorder(macroNames)
  const settings = {}
  let driver

  beforeEach(() => {
    jest.useFakeTimers()
    Object.assign(settings, DEFAULT_TRACKPAD_SETTINGS)
    recorder.addDisplay(0, 0, 1440, 900)
    recorder.setCursorLocation(100, 200)
    driver = createInputDriver(recorder.libraryPaths, () => settings)
  })

  afterEach(() => jest.useRealTimers())

  /** Returns the events that `actions` posted. */
  function performActions(...actions) {
    const previousCount = recorder.getCalls('CGEventPost').length
    for (const action of actions) driver.performAction(action)
    return recorder.getCalls('CGEventPost').slice(previousCount)
  }

  return { recorder, settings, performActions }
}

export const createMove = (dx, dy) => ({ type: 'move', dx, dy })
