import { CLICK_PATTERNS, VERDICT_PATTERNS } from '../haptics/patterns'
import { mockNativeModule } from './test-support/native-modules'

const nativeModule = mockNativeModule('RNHapticFeedback', {
  isSupported: jest.fn(),
  trigger: jest.fn(),
  triggerPattern: jest.fn(),
})
const { createHapticEngine } = jest.requireActual('./haptic-feedback')

jest.useFakeTimers()
beforeEach(() => jest.clearAllMocks())

describe('with pattern support', () => {
  beforeEach(() => nativeModule.isSupported.mockReturnValue(true))

  test('the false alert is one native call with two continuous events', () => {
    createHapticEngine().playPattern(VERDICT_PATTERNS.false)
    expect(nativeModule.triggerPattern.mock.calls.map(([events]) => events)).toMatchObject([
      [
        { type: 'continuous', time: 0 },
        { type: 'continuous', time: 120 },
      ],
    ])
  })

  test('a tap is a transient event with the duration that Android needs', () => {
    createHapticEngine().playPattern([{ startMs: 0, durationMs: 40, intensity: 1, sharpness: 0.8 }])
    expect(nativeModule.triggerPattern.mock.lastCall[0]).toEqual([
      { type: 'transient', time: 0, duration: 40, intensity: 1, sharpness: 0.8 },
    ])
  })

  test('a pattern overrides the silent ringer on Android', () => {
    createHapticEngine().playPattern(CLICK_PATTERNS.medium)
    expect(nativeModule.triggerPattern.mock.lastCall[1].ignoreAndroidSystemSettings).toBe(true)
  })
})

describe('without Core Haptics', () => {
  const getPlayedPresets = () => nativeModule.trigger.mock.calls.map(([preset]) => preset)
  beforeEach(() => nativeModule.isSupported.mockReturnValue(false))

  test.each([
    ['correct tick', 'selection', VERDICT_PATTERNS.true],
    ['uncertain alert', 'impactLight', VERDICT_PATTERNS.uncertain],
    ['light click', 'impactLight', CLICK_PATTERNS.light],
    ['medium click', 'impactMedium', CLICK_PATTERNS.medium],
    ['strong click', 'impactHeavy', CLICK_PATTERNS.strong],
  ])('the %s plays %s at once', (_name, expectedPreset, pattern) => {
    createHapticEngine().playPattern(pattern)
    expect(getPlayedPresets()).toEqual([expectedPreset])
  })

  test('the second pulse of the false alert plays after 120 ms', () => {
    createHapticEngine().playPattern(VERDICT_PATTERNS.false)
    jest.advanceTimersByTime(119)
    expect(getPlayedPresets()).toEqual(['impactHeavy'])
    jest.advanceTimersByTime(1)
    expect(getPlayedPresets()).toEqual(['impactHeavy', 'impactHeavy'])
  })
})
