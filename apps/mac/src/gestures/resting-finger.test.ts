import { LEFT_CLICK, SCROLL, TouchScript } from './test-support/touch-script'

jest.useFakeTimers()

describe.each(['pad', 'scroll'])('while a finger rests in the %s zone', (zone) => {
  let script

  beforeEach(() => {
    script = new TouchScript()
    script.landFinger(0, { zone })
    script.advanceTime(1000)
  })

  test('another finger moves the cursor instead of pinching', () => {
    script.slideFingers([1], { dx: 120 })

    expect(script.log.getEvents()).toEqual([])
    expect(script.log.getCursorOffset().x).toBeGreaterThan(50)
  })

  test('two other fingers scroll instead of swiping', () => {
    script.slideFingers([1, 2], { dy: -120 })

    expect(script.log.getEvents()).toEqual(SCROLL)
  })

  test('another finger scrolls in the scroll strip', () => {
    script.landFinger(1, { zone: 'scroll' })
    script.moveFingers([1], { dy: 120 })

    expect(script.log.getEvents()).toEqual(['scroll began'])
  })

  test('a tap after a slide clicks, and lifting the resting finger does not', () => {
    script.slideFingers([1], { dx: 120 })
    script.tapFingers([1])
    script.liftFingers([0])

    expect(script.log.getEvents()).toEqual(LEFT_CLICK)
  })

  test('it joins the gesture when it moves', () => {
    script.landFinger(1)
    script.moveFingers([1], { dx: 120 })
    script.moveFingers([0, 1], { dy: 120 })

    expect(script.log.getEvents()).toEqual(['scroll began'])
  })
})
