import { CLICK_PATTERNS, GESTURE_PATTERN, MAX_TAP_DURATION_MS, VERDICT_PATTERNS } from './patterns'

const ALL_PATTERNS = [
  ...Object.values(CLICK_PATTERNS),
  GESTURE_PATTERN,
  ...Object.values(VERDICT_PATTERNS),
]

test.each(['durationMs', 'intensity'])('%s alone distinguishes every pattern', (property) => {
  const signatures = ALL_PATTERNS.map((pattern) => pattern.map((pulse) => pulse[property]).join())
  expect(new Set(signatures).size).toBe(ALL_PATTERNS.length)
})

test.each(['durationMs', 'intensity'])('%s rises with the click strength', (property) => {
  const { light, medium, strong } = CLICK_PATTERNS
  expect(medium[0][property]).toBeGreaterThan(light[0][property])
  expect(strong[0][property]).toBeGreaterThan(medium[0][property])
})

test('the false alert is two full-strength pulses 120 ms apart', () => {
  expect(VERDICT_PATTERNS.false).toMatchObject([
    { startMs: 0, intensity: 1 },
    { startMs: 120, intensity: 1 },
  ])
})

test('no fact alert has the pulse count of the gesture pattern', () => {
  const pulseCounts = Object.values(VERDICT_PATTERNS).map((pattern) => pattern.length)
  expect(pulseCounts).not.toContain(GESTURE_PATTERN.length)
})

test('the uncertain alert lasts over twice as long as any tap', () => {
  expect(VERDICT_PATTERNS.uncertain[0].durationMs).toBeGreaterThan(2 * MAX_TAP_DURATION_MS)
})
