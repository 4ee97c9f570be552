import { FakeHapticEngine } from '../../../../../dev/fakes/haptic-engine'
import { HapticPlayer } from './haptic-player'
import { CLICK_PATTERNS, GESTURE_PATTERN, getPatternDurationMs, VERDICT_PATTERNS } from './patterns'

const FALSE_ALERT_DURATION_MS = getPatternDurationMs(VERDICT_PATTERNS.false)

function createPlayer(overrides = {}) {
  const settings = {
    clickStrength: 'medium',
    gestureConfirm: true,
    vibrateOnCorrect: false,
    factAlerts: true,
    showZoneGuides: true,
    ...overrides,
  }
  const engine = new FakeHapticEngine()
  const player = new HapticPlayer(engine, () => settings)
  return { player, settings, playedPatterns: engine.playedPatterns }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('clicks and gestures', () => {
  test.each(['light', 'medium', 'strong'])('a click plays at %s strength', (clickStrength) => {
    const { player, playedPatterns } = createPlayer({ clickStrength })
    player.playFeedback('click')
    expect(playedPatterns).toEqual([CLICK_PATTERNS[clickStrength]])
  })

  test('clickStrength off silences clicks but not gestures', () => {
    const { player, playedPatterns } = createPlayer({ clickStrength: 'off' })
    player.playFeedback('click')
    player.playFeedback('gesture')
    expect(playedPatterns).toEqual([GESTURE_PATTERN])
  })

  test('gestureConfirm off silences gestures but not clicks', () => {
    const { player, playedPatterns } = createPlayer({ gestureConfirm: false })
    player.playFeedback('gesture')
    player.playFeedback('click')
    expect(playedPatterns).toEqual([CLICK_PATTERNS.medium])
  })

  test('a changed setting applies to the next click', () => {
    const { player, settings, playedPatterns } = createPlayer()
    player.playFeedback('click')
    settings.clickStrength = 'strong'
    player.playFeedback('click')
    expect(playedPatterns).toEqual([CLICK_PATTERNS.medium, CLICK_PATTERNS.strong])
  })
})

describe('verdicts', () => {
  test.each(['false', 'uncertain'])('level %s plays its pattern by default', (level) => {
    const { player, playedPatterns } = createPlayer()
    player.playVerdict(level, 'claim-1')
    expect(playedPatterns).toEqual([VERDICT_PATTERNS[level]])
  })

  test('level true is silent by default', () => {
    const { player, playedPatterns } = createPlayer()
    player.playVerdict('true', 'claim-1')
    expect(playedPatterns).toEqual([])
  })

  test('level true plays with vibrateOnCorrect on', () => {
    const { player, playedPatterns } = createPlayer({ vibrateOnCorrect: true })
    player.playVerdict('true', 'claim-1')
    expect(playedPatterns).toEqual([VERDICT_PATTERNS.true])
  })

  test.each(['false', 'uncertain', 'true'])('level %s is silent with factAlerts off', (level) => {
    const { player, playedPatterns } = createPlayer({ factAlerts: false, vibrateOnCorrect: true })
    player.playVerdict(level, 'claim-1')
    expect(playedPatterns).toEqual([])
  })
})

describe('repeated claims', () => {
  test.each([
    [9_999, 1],
    [10_000, 2],
  ])('a claim repeated after %i ms vibrates %i time(s) in total', (delayMs, expectedCount) => {
    const { player, playedPatterns } = createPlayer()
    player.playVerdict('false', 'claim-1')
    jest.advanceTimersByTime(delayMs)
    player.playVerdict('false', 'claim-1')
    expect(playedPatterns).toHaveLength(expectedCount)
  })

  test('each claim has its own interval', () => {
    const { player, playedPatterns } = createPlayer()
    player.playVerdict('false', 'claim-1')
    player.playVerdict('uncertain', 'claim-2')
    player.playVerdict('false', 'claim-1')
    expect(playedPatterns).toEqual([VERDICT_PATTERNS.false, VERDICT_PATTERNS.uncertain])
  })

  test('a dropped repeat does not extend the interval', () => {
    const { player, playedPatterns } = createPlayer()
    player.playVerdict('false', 'claim-1')
    jest.advanceTimersByTime(9_000)
    player.playVerdict('false', 'claim-1')
    jest.advanceTimersByTime(1_000)
    player.playVerdict('false', 'claim-1')
    expect(playedPatterns).toHaveLength(2)
  })

  test('a verdict that played nothing does not start the interval', () => {
    const { player, settings, playedPatterns } = createPlayer()
    player.playVerdict('true', 'claim-1')
    settings.vibrateOnCorrect = true
    player.playVerdict('true', 'claim-1')
    expect(playedPatterns).toEqual([VERDICT_PATTERNS.true])
  })

  test('setting the wall clock forward does not end the interval', () => {
    const { player, playedPatterns } = createPlayer()
    player.playVerdict('false', 'claim-1')
    jest.setSystemTime(Date.now() + 3_600_000)
    player.playVerdict('false', 'claim-1')
    expect(playedPatterns).toHaveLength(1)
  })
})

describe('alert priority', () => {
  test.each(['click', 'gesture'])('a %s 99 ms after the last pulse is dropped', (kind) => {
    const { player, playedPatterns } = createPlayer()
    player.playVerdict('false', 'claim-1')
    jest.advanceTimersByTime(FALSE_ALERT_DURATION_MS + 99)
    player.playFeedback(kind)
    jest.runAllTimers()
    expect(playedPatterns).toEqual([VERDICT_PATTERNS.false])
  })

  test('a click 100 ms after the last pulse plays', () => {
    const { player, playedPatterns } = createPlayer()
    player.playVerdict('false', 'claim-1')
    jest.advanceTimersByTime(FALSE_ALERT_DURATION_MS + 100)
    player.playFeedback('click')
    expect(playedPatterns).toEqual([VERDICT_PATTERNS.false, CLICK_PATTERNS.medium])
  })

  test('an alert directly after a click plays', () => {
    const { player, playedPatterns } = createPlayer()
    player.playFeedback('click')
    player.playVerdict('false', 'claim-1')
    expect(playedPatterns).toEqual([CLICK_PATTERNS.medium, VERDICT_PATTERNS.false])
  })

  test('a short alert does not end the priority of a longer one', () => {
    const { player, playedPatterns } = createPlayer({ vibrateOnCorrect: true })
    player.playVerdict('false', 'claim-1')
    player.playVerdict('true', 'claim-2')
    jest.advanceTimersByTime(FALSE_ALERT_DURATION_MS)
    player.playFeedback('click')
    expect(playedPatterns).toEqual([VERDICT_PATTERNS.false, VERDICT_PATTERNS.true])
  })

  test('a verdict that played nothing drops no click', () => {
    const { player, playedPatterns } = createPlayer()
    player.playVerdict('true', 'claim-1')
    player.playFeedback('click')
    expect(playedPatterns).toEqual([CLICK_PATTERNS.medium])
  })
})
