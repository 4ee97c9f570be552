import { createMove, setUpDriver } from './test-support/driver-fixture'

const { recorder, performActions } = setUpDriver()

const createDown = (button, clickCount = 1) => ({
  type: 'button',
  button,
  isDown: true,
  clickCount,
})
const createUp = (button, clickCount = 1) => ({ type: 'button', button, isDown: false, clickCount })
const createClick = (clickCount) => [createDown('left', clickCount), createUp('left', clickCount)]
const getLocations = (events) => events.map(({ x, y }) => [x, y])
const getTypes = (events) => events.map(({ type }) => type)
const getEventNumbers = (events) => events.map(({ integers }) => integers[0])

describe('moves', () => {
  test('a move is posted to the HID tap at the cursor location plus its delta', () => {
    expect(performActions(createMove(12, -7))).toEqual([
      { tap: 0, type: 5, flags: 0, x: 112, y: 193, button: 0, integers: { 4: 12, 5: -7 } },
    ])
  })

  test('a move of under one point posts nothing', () => {
    expect(performActions(createMove(0.5, -0.75))).toEqual([])
  })

  test('240 moves of a quarter point travel 60 points', () => {
    const events = performActions(...Array(240).fill(createMove(0.25, -0.25)))

    expect(events).toHaveLength(60)
    expect(events.at(-1)).toMatchObject({ x: 160, y: 140, integers: { 4: 1, 5: -1 } })
  })

  test('a burst loses no distance while macOS still reports the old location', () => {
    const events = performActions(createMove(10, 0), createMove(10, 0), createMove(10, 5))

    expect(getLocations(events).at(-1)).toEqual([130, 205])
  })

  test('after a pause, a move starts where a physical mouse left the cursor', () => {
    performActions(createMove(10, 0))
    jest.advanceTimersByTime(100)
    recorder.setCursorLocation(700.5, 500)

    expect(getLocations(performActions(createMove(10, 0)))).toEqual([[710.5, 500]])
  })
})

describe('displays', () => {
  test.each([
    ['left', -5000, 0, [0, 200]],
    ['right', 5000, 0, [1439, 200]],
    ['top', 0, -5000, [100, 0]],
    ['bottom', 0, 5000, [100, 899]],
    ['bottom right', 5000, 5000, [1439, 899]],
  ])('the cursor stops at the %s edge', (_edge, dx, dy, expectedLocation) => {
    expect(getLocations(performActions(createMove(dx, dy)))).toEqual([expectedLocation])
  })

  test('a move against an edge still reports its delta', () => {
    recorder.setCursorLocation(100, 899)

    expect(performActions(createMove(0, 30))).toMatchObject([{ y: 899, integers: { 5: 30 } }])
  })

  test('the cursor leaves an edge at once after pushing against it', () => {
    performActions(createMove(-5000, 0))

    expect(getLocations(performActions(createMove(3, 0)))).toEqual([[3, 200]])
  })

  test('the cursor crosses to a display with a negative origin', () => {
    recorder.addDisplay(-1920, -180, 1920, 1080)

    expect(getLocations(performActions(createMove(-150, -300)))).toEqual([[-50, -100]])
  })

  test('the cursor stays on its display where the next one does not adjoin it', () => {
    recorder.addDisplay(1440, 500, 1920, 1080)
    recorder.setCursorLocation(1450, 1200)

    expect(getLocations(performActions(createMove(-50, 0)))).toEqual([[1440, 1200]])
  })

  test('a cursor that slides along the top edge crosses to the next display', () => {
    recorder.addDisplay(1440, 0, 1920, 1080)
    recorder.setCursorLocation(1435, 0)

    expect(getLocations(performActions(createMove(20, -3)))).toEqual([[1455, 0]])
  })

  test('a cursor that slides along the left edge crosses to the display above', () => {
    recorder.addDisplay(0, -1080, 1920, 1080)
    recorder.setCursorLocation(0, 5)

    expect(getLocations(performActions(createMove(-3, -20)))).toEqual([[0, -15]])
  })

  test('a cursor on an unplugged display returns to the main one', () => {
    recorder.setCursorLocation(3000, 400)

    expect(getLocations(performActions(createMove(1, 0)))).toEqual([[1439, 400]])
  })
})

describe('buttons', () => {
  test.each([
    ['left', 0, [1, 6, 2]],
    ['right', 1, [3, 7, 4]],
  ])('a %s drag repeats the event number and click count of its press', (name, button, types) => {
    const events = performActions(createDown(name, 2), createMove(5, 6), createUp(name, 2))

    const common = { tap: 0, flags: 0, button }
    expect(events).toEqual([
      { ...common, type: types[0], x: 100, y: 200, integers: { 0: 1, 1: 2 } },
      { ...common, type: types[1], x: 105, y: 206, integers: { 0: 1, 1: 2, 4: 5, 5: 6 } },
      { ...common, type: types[2], x: 105, y: 206, integers: { 0: 1, 1: 2 } },
    ])
  })

  test('a triple click counts 1, 2 and 3 on both down and up', () => {
    const events = performActions(...[1, 2, 3].flatMap(createClick))

    expect(events.map(({ integers }) => integers[1])).toEqual([1, 1, 2, 2, 3, 3])
  })

  test('a click right after a move is posted at the new location', () => {
    const [, down] = performActions(createMove(40, 0), createDown('left'))

    expect(down).toMatchObject({ x: 140, y: 200 })
  })

  test('a move after a release is not a drag', () => {
    expect(getTypes(performActions(...createClick(1), createMove(1, 0)))).toEqual([1, 2, 5])
  })

  test('with both buttons held, the first one drags until it is released', () => {
    performActions(createDown('left'), createDown('right'))

    const events = performActions(createMove(1, 0), createUp('left'), createMove(1, 0))

    expect(getTypes(events)).toEqual([6, 2, 7])
  })

  test('pressing a held button releases it first', () => {
    expect(getTypes(performActions(createDown('left'), createDown('left')))).toEqual([1, 2, 1])
  })

  test('releasing a button that is not held posts nothing', () => {
    expect(performActions(createUp('left'))).toEqual([])
  })

  test('held modifier keys apply to the press, the drag and the release', () => {
    recorder.setHeldFlags(0x100000 | 0x20000)

    const events = performActions(createDown('left'), createMove(1, 0), createUp('left'))

    expect(events.map(({ flags }) => flags)).toEqual([0x120000, 0x120000, 0x120000])
  })
})

describe('event numbers', () => {
  test('the first follows the summed counts of left, right and other presses', () => {
    recorder.setEventCount(1, 500)
    recorder.setEventCount(3, 40)
    recorder.setEventCount(25, 2)

    expect(getEventNumbers(performActions(createDown('left')))).toEqual([543])
  })

  test('each press has the next one', () => {
    const events = performActions(...createClick(1), ...createClick(1))

    expect(getEventNumbers(events)).toEqual([1, 1, 2, 2])
  })

  test('they skip the physical clicks made in between', () => {
    performActions(...createClick(1))
    recorder.setEventCount(1, 10)

    expect(getEventNumbers(performActions(createDown('left')))).toEqual([11])
  })
})
