import { TouchScript } from './test-support/touch-script'

jest.useFakeTimers()

const OFFSETS = { up: { dy: -100 }, down: { dy: 100 }, left: { dx: -100 }, right: { dx: 100 } }

function swipeFingers(fingerCount, direction, settings) {
  const script = new TouchScript(settings)
  script.flickFingers([...Array(fingerCount).keys()], OFFSETS[direction])
  return script.log
}

test.each([
  [3, 'up', {}, 'missionControl'],
  [3, 'down', { appExposeSwipe: true }, 'appExpose'],
  [3, 'left', {}, 'spaceRight'],
  [3, 'right', {}, 'spaceLeft'],
  [3, 'left', { naturalScrolling: false }, 'spaceLeft'],
  [3, 'up', { naturalScrolling: false }, 'missionControl'],
  [3, 'left', { threeFingerHorizontalSwipe: 'pages' }, 'pageForward'],
  [3, 'right', { threeFingerHorizontalSwipe: 'pages' }, 'pageBack'],
  [4, 'up', { threeFingerVerticalSwipe: false }, 'missionControl'],
  [4, 'down', { appExposeSwipe: true }, 'appExpose'],
  [4, 'left', { threeFingerHorizontalSwipe: 'pages' }, 'spaceRight'],
  [4, 'right', { threeFingerHorizontalSwipe: 'off' }, 'spaceLeft'],
])(
  '%d fingers %s with %j send one %s and one haptic',
  (fingerCount, direction, settings, command) => {
    const log = swipeFingers(fingerCount, direction, settings)

    expect(log.actions).toEqual([{ type: 'system', command }])
    expect(log.haptics).toEqual(['gesture'])
  },
)

test.each([
  [3, 'up', { threeFingerVerticalSwipe: false }],
  [3, 'up', { missionControlSwipe: false }],
  [3, 'down', { appExposeSwipe: false }],
  [3, 'left', { threeFingerHorizontalSwipe: 'off' }],
  [4, 'up', { fourFingerVerticalSwipe: false }],
  [4, 'left', { fourFingerHorizontalSwipe: false }],
  [5, 'up', {}],
])('%d fingers %s with %j do nothing', (fingerCount, direction, settings) => {
  const log = swipeFingers(fingerCount, direction, settings)

  expect(log.actions).toEqual([])
  expect(log.haptics).toEqual([])
})

test.each([false, true])(
  'three fingers that land 20 ms apart send only Mission Control (separate messages %s)',
  (hasSeparateMessages) => {
    const script = new TouchScript()
    script.hasSeparateMessages = hasSeparateMessages
    script.landFingers([0, 1, 2], { intervalMs: 20 })
    script.moveFingers([0, 1, 2], OFFSETS.up)
    script.liftFingers([0, 1, 2])

    expect(script.log.actions).toEqual([{ type: 'system', command: 'missionControl' }])
  },
)

test('fingers that land and lift 40 ms apart while moving neither scroll nor shift the cursor', () => {
  const script = new TouchScript()
  const ids = [0, 1, 2]
  for (const id of ids) {
    script.landFinger(id)
    script.moveFingers(ids.slice(0, id + 1), { dy: -50 }, 40)
  }
  for (const id of ids) {
    script.moveFingers(ids.slice(id), { dy: -50 }, 40)
    script.liftFingers([id])
  }

  expect(script.log.getEvents()).toEqual(['missionControl'])
  expect(script.log.getCursorOffset()).toEqual({ x: 0, y: 0 })
})

test('a third finger that lands just after a scroll began turns it into a swipe', () => {
  const script = new TouchScript()
  script.landFingers([0, 1])
  script.moveFingers([0, 1], { dy: -30 }, 96)
  script.landFinger(2)
  script.moveFingers([0, 1, 2], OFFSETS.up)

  expect(script.log.getEvents()).toEqual(['scroll began', 'scroll cancelled', 'missionControl'])
})

test('a movement of 25 pt is too short to swipe', () => {
  const script = new TouchScript()
  script.slideFingers([0, 1, 2], { dy: -25 })

  expect(script.log.actions).toEqual([])
})

test('a thumb and three fingers that spread do not swipe', () => {
  const script = new TouchScript()
  script.landFingers([0, 1, 2, 3])
  script.moveEachFinger({ 0: OFFSETS.down, 1: OFFSETS.up, 2: OFFSETS.up, 3: OFFSETS.up })

  expect(script.log.actions).toEqual([])
})
