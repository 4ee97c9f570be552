import fc from 'fast-check'
import { getSequenceName } from './test-support/action-log'
import {
  arbitrarySettings,
  arbitrarySteps,
  arbitrarySurfaceSize,
  runStep,
} from './test-support/arbitrary-steps'
import { TouchScript } from './test-support/touch-script'

const PARAMETERS = { seed: 20270108, numRuns: 300 }

jest.useFakeTimers()

/** Runs generated steps, then calls `checkScript` with the script and more steps to run. */
function checkAfterAnySteps(checkScript) {
  const inputs = fc.record({
    settings: arbitrarySettings,
    size: arbitrarySurfaceSize,
    steps: arbitrarySteps,
    nextSteps: arbitrarySteps,
  })
  const property = fc.property(inputs, ({ settings, size, steps, nextSteps }) => {
    jest.clearAllTimers()
    const script = new TouchScript(settings)
    script.setSurfaceSize(size)
    for (const step of steps) runStep(script, step)
    checkScript(script, nextSteps)
  })
  fc.assert(property, PARAMETERS)
}

test('after cancelTouches, each button has alternated down and up, and is up', () => {
  checkAfterAnySteps(({ recognizer, log }) => {
    recognizer.cancelTouches()

    for (const button of ['left', 'right']) {
      const events = log.getEvents().filter((event) => event.startsWith(button))
      expect(events.join('')).toMatch(/^([a-z]+ down (\d+)[a-z]+ up \2)*$/)
    }
  })
})

test('after cancelTouches, phase sequences are ordered and ended, and none overlap', () => {
  checkAfterAnySteps(({ recognizer, log }) => {
    recognizer.cancelTouches()

    const phases = log.actions
      .filter((action) => 'phase' in action)
      .map((action) => `${getSequenceName(action)} ${action.phase},`)
    expect(phases.join('')).toMatch(/^((\w+) began,(\2 changed,)*\2 (ended|cancelled),)*$/)
  })
})

test('after cancelTouches, no timer remains', () => {
  checkAfterAnySteps(({ recognizer }) => {
    recognizer.cancelTouches()

    expect(jest.getTimerCount()).toBe(0)
  })
})

test('every number in an action is finite', () => {
  checkAfterAnySteps(({ log }) => {
    const numbers = log.actions.flatMap(Object.values).filter((value) => typeof value === 'number')

    expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([])
  })
})

test('stale messages only release buttons and end phases', () => {
  checkAfterAnySteps((script, nextSteps) => {
    script.log.clearEntries()
    script.isBurst = true
    for (const step of nextSteps) {
      script.isStale = true
      runStep(script, step)
    }

    const isRelease = ({ isDown, phase }) =>
      isDown === false || ['ended', 'cancelled'].includes(phase)
    expect(script.log.actions.filter((action) => !isRelease(action))).toEqual([])
    expect(script.log.haptics).toEqual([])
  })
})

test('without drag lock, lifting every finger leaves nothing for cancelTouches to end', () => {
  const property = fc.property(arbitrarySettings, arbitrarySteps, (settings, steps) => {
    const script = new TouchScript(settings)
    for (const step of steps.filter(({ type }) => type !== 'sendMessage')) {
      runStep(script, step)
      script.settings.dragLock = false
    }
    runStep(script, { type: 'lift', ids: [0, 1, 2, 3] })
    jest.runAllTimers()
    script.log.clearEntries()
    script.recognizer.cancelTouches()

    expect(script.log.actions).toEqual([])
  })
  fc.assert(property, PARAMETERS)
})
