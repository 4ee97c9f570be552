import { NO_INSETS } from './test-support/touch-fixture'
import { computeZoneLayout, getZoneAtPoint, isInMenuCorner } from './zone-layout'

const MIN_TARGET_PT = 44
/** The distance between the centres of two adjacent fingertips: 20 mm. */
const FINGER_SPACING_PT = 125

describe.each([
  ['a small phone', 320, 568, {}],
  ['a small phone in landscape', 568, 320, {}],
  ['a phone with a notch', 390, 844, { top: 47, bottom: 34 }],
  ['a phone with a notch in landscape', 844, 390, { left: 47, right: 47, bottom: 21 }],
  ['a tablet', 1024, 1366, { top: 24, bottom: 20 }],
  ['a tablet in landscape', 1366, 1024, { top: 24, bottom: 20 }],
])('%s', (_device, width, height, nonZeroInsets) => {
  const insets = { ...NO_INSETS, ...nonZeroInsets }
  const layout = computeZoneLayout({ width, height }, insets)

  test('each corner of the surface is in its own zone', () => {
    expect(getZoneAtPoint(layout, 0, 0)).toBe('pad')
    expect(getZoneAtPoint(layout, width, 0)).toBe('scroll')
    expect(getZoneAtPoint(layout, 0, height)).toBe('left')
    expect(getZoneAtPoint(layout, width, height)).toBe('right')
  })

  test('both strips have at least 44 pt inside the safe area', () => {
    expect(width - insets.right - layout.scrollStripLeft).toBeGreaterThanOrEqual(MIN_TARGET_PT)
    expect(height - insets.bottom - layout.buttonStripTop).toBeGreaterThanOrEqual(MIN_TARGET_PT)
  })

  test('the pad covers at least two thirds of the surface', () => {
    expect((layout.scrollStripLeft * layout.buttonStripTop) / (width * height)).toBeGreaterThan(
      2 / 3,
    )
  })

  test('the menu corner fits two adjacent fingers inside the safe area', () => {
    expect(isInMenuCorner(layout, insets.left + 40 + FINGER_SPACING_PT, insets.top + 100)).toBe(
      true,
    )
  })

  test('the menu corner excludes the centre of the pad', () => {
    expect(isInMenuCorner(layout, layout.scrollStripLeft / 2, layout.buttonStripTop / 2)).toBe(
      false,
    )
  })
})
