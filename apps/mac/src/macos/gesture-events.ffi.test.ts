import { setUpDriver } from './test-support/driver-fixture'

const { performActions } = setUpDriver()

const GESTURE = { tap: 0, type: 29, flags: 0 }
const createMagnify = (phase, delta = 0) => ({ type: 'magnify', delta, phase })

test.each([
  ['ended', 4],
  ['cancelled', 8],
])('a pinch is subtype 8 with phases 1, 2 and, when %s, %i', (lastPhase, expectedValue) => {
  const events = performActions(
    createMagnify('began'),
    createMagnify('changed', -0.125),
    createMagnify(lastPhase),
  )

  expect(events).toEqual([
    { ...GESTURE, integers: { 110: 8, 132: 1 }, doubles: { 113: 0 } },
    { ...GESTURE, integers: { 110: 8, 132: 2 }, doubles: { 113: -0.125 } },
    { ...GESTURE, integers: { 110: 8, 132: expectedValue }, doubles: { 113: 0 } },
  ])
})

test("a pinch's first increment is posted after its began event", () => {
  expect(performActions(createMagnify('began', 0.05))).toMatchObject([
    { integers: { 132: 1 }, doubles: { 113: 0 } },
    { integers: { 132: 2 }, doubles: { 113: 0.05 } },
  ])
})

test.each([
  ['pageBack', 4],
  ['pageForward', 8],
])('%s is a subtype 16 swipe in direction %i', (command, direction) => {
  expect(performActions({ type: 'system', command })).toEqual([
    { ...GESTURE, integers: { 110: 16, 115: direction, 132: 1 } },
    { ...GESTURE, integers: { 110: 16, 132: 4 } },
  ])
})

test('smart zoom is one subtype 22 event', () => {
  expect(performActions({ type: 'system', command: 'smartZoom' })).toEqual([
    { ...GESTURE, integers: { 110: 22 } },
  ])
})
