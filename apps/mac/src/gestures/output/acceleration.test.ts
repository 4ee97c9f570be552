import { accelerateVector } from './acceleration'

function getPointsPerMm(speedMmPerS, speedSetting) {
  return accelerateVector({ x: 1, y: 0 }, { x: speedMmPerS, y: 0 }, speedSetting).x
}

test.each([
  [10, 4.2],
  [50, 6.5],
  [100, 9.4],
  [200, 15.2],
])('the default gain at %d mm/s is %d points per millimetre', (speedMmPerS, expected) => {
  expect(getPointsPerMm(speedMmPerS, 0.6875)).toBeCloseTo(expected, 1)
})

test.each([0, 0.6875, 3])(
  'the gain has no step between curve segments at setting %d',
  (setting) => {
    const ratios = Array.from({ length: 1000 }, (_, index) => {
      return getPointsPerMm(201 + index, setting) / getPointsPerMm(200 + index, setting)
    })

    expect(Math.max(...ratios.map((ratio) => Math.abs(ratio - 1)))).toBeLessThan(0.006)
  },
)

test('a setting between two curves is interpolated', () => {
  const midpoint = (getPointsPerMm(100, 1) + getPointsPerMm(100, 2)) / 2

  expect(getPointsPerMm(100, 1.5)).toBeCloseTo(midpoint)
})

test.each([
  [-1, 0],
  [10, 3],
])('a setting of %d acts as %d', (setting, nearestSetting) => {
  expect(getPointsPerMm(100, setting)).toBe(getPointsPerMm(100, nearestSetting))
})
