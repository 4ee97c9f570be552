import { DelayTracker } from './delay-tracker'

test('the offset between the two clocks is not a delay', () => {
  expect(new DelayTracker().measureDelay(9_000_000, 50)).toBe(0)
})

test('delay is measured from the fastest delivery so far', () => {
  const tracker = new DelayTracker()
  tracker.measureDelay(0, 1_000)
  tracker.measureDelay(300, 1_000)
  expect(tracker.measureDelay(100, 1_000)).toBe(200)
})

test('the baseline rises 1 ms per second, so clock drift does not accumulate', () => {
  const tracker = new DelayTracker()
  tracker.measureDelay(0, 0)
  expect(tracker.measureDelay(999_000 - 200, 1_000_000)).toBeCloseTo(200)
})
