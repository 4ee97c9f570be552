import { getWindowBounds } from './window-position'

const WORK_AREA = { x: 0, y: 25, width: 1440, height: 875 }
const createIconBounds = (x) => ({ x, y: 0, width: 31, height: 24 })

test('the window is centered under the icon, at whole points', () => {
  expect(getWindowBounds(createIconBounds(1000), WORK_AREA)).toMatchObject({ x: 836, y: 31 })
})

test('the window stays on the display when the icon is near its right edge', () => {
  expect(getWindowBounds(createIconBounds(1400), WORK_AREA).x).toBe(1074)
})

test('the window opens at the top right while the icon has no position yet', () => {
  expect(getWindowBounds(createIconBounds(0), WORK_AREA)).toMatchObject({ x: 1074, y: 31 })
})

test('the window follows the icon to a display with a negative origin', () => {
  const workArea = { x: -1920, y: -155, width: 1920, height: 1055 }

  expect(getWindowBounds(createIconBounds(-500), workArea)).toMatchObject({ x: -664, y: -149 })
})

test.each([
  [875, 620],
  [560, 548],
])('in a work area %i points high, the window is %i points high', (height, expectedHeight) => {
  const bounds = getWindowBounds(createIconBounds(1000), { ...WORK_AREA, height })

  expect(bounds.height).toBe(expectedHeight)
})
