import { screen } from '@testing-library/react-native'
import { AppDriver } from '../test-support/app-driver'

jest.useFakeTimers()

let app
beforeEach(async () => {
  app = new AppDriver()
  await app.openTrackpad()
})

function getLastMessage() {
  return app.services.macLink.sentMessages.at(-1)
}

function getSentPhases(fingerId) {
  const points = app.getSentMessages('touch').flatMap((message) => message.points)
  return points.filter(({ id }) => id === fingerId).map(({ phase }) => phase)
}

test('the surface size is sent before any touch', () => {
  expect(app.getSentMessages('surfaceSize')).toEqual([
    { t: 'surfaceSize', width: 320, height: 640 },
  ])
})

test.each([
  ['pad', [150, 300]],
  ['scroll', [310, 300]],
  ['left', [80, 620]],
  ['right', [240, 620]],
])('a tap in the %s zone is sent as raw touches', async (zone, point) => {
  await app.tapPad(point)
  expect(app.getSentMessages('touch')).toMatchObject([
    { zone, points: [{ phase: 'began' }] },
    { zone, points: [{ phase: 'ended' }] },
  ])
})

test('touching causes no render', async () => {
  const expectedCount = app.renderCount
  await app.touchPad('Start', { 0: [100, 300] })
  for (let x = 101; x <= 120; x++) await app.touchPad('Move', { 0: [x, 300] })
  await app.touchPad('End', { 0: [120, 300] })
  expect(app.getSentMessages('touch')).toHaveLength(22)
  expect(app.renderCount).toBe(expectedCount)
})

test.each([
  ['the system takes the gesture', () => app.touchPad('Cancel', { 0: [150, 300] })],
  ['the app becomes inactive', () => app.setAppState('inactive')],
  ['another screen opens', () => app.chooseMenuItem('Settings')],
])('touches are cancelled when %s', async (_description, interruptTouch) => {
  await app.touchPad('Start', { 0: [150, 300] })
  await interruptTouch()
  expect(getLastMessage()).toEqual({ t: 'touchCancel' })
})

describe('after one of two fingers lifts', () => {
  beforeEach(async () => {
    await app.touchPad('Start', { 0: [100, 300], 1: [80, 620] })
    await app.touchPad('End', { 0: [100, 300] })
  })

  test('its end is sent once', () => {
    expect(getSentPhases(0)).toEqual(['began', 'ended'])
  })

  test('the other finger’s movement is sent', async () => {
    await app.touchPad('Move', { 1: [90, 620] })
    expect(getSentPhases(1)).toEqual(['began', 'moved'])
  })

  test('the other finger’s end is sent', async () => {
    await app.touchPad('End', { 1: [80, 620] })
    expect(getSentPhases(1)).toEqual(['began', 'ended'])
  })

  test('the other finger’s cancellation is sent', async () => {
    await app.touchPad('Cancel', { 1: [80, 620] })
    expect(getLastMessage()).toEqual({ t: 'touchCancel' })
  })

  test('it can land and move again', async () => {
    await app.touchPad('Start', { 0: [100, 300] })
    await app.touchPad('Move', { 0: [120, 300] })
    expect(getSentPhases(0)).toEqual(['began', 'ended', 'began', 'moved'])
  })
})

describe('with two fingers resting in the top-left corner', () => {
  const CORNER_POINTS = { 0: [40, 40], 1: [100, 40] }
  beforeEach(() => app.touchPad('Start', CORNER_POINTS))

  test('the menu opens after 1.5 s', async () => {
    await app.advanceTime(1_499)
    expect(screen.queryByRole('button', { name: 'Disconnect' })).toBeNull()
    await app.advanceTime(1)
    expect(screen.getByRole('button', { name: 'Disconnect' })).toBeVisible()
  })

  test('the gesture ends with a cancellation, so the Mac does not click', async () => {
    await app.advanceTime(1_500)
    await app.touchPad('End', CORNER_POINTS)
    expect(getLastMessage()).toEqual({ t: 'touchCancel' })
  })

  test('a third finger that taps the open menu is not sent', async () => {
    await app.advanceTime(1_500)
    await app.touchPad('Start', { 2: [150, 300] })
    await app.touchPad('End', { 2: [150, 300] })
    expect(getSentPhases(2)).toEqual([])
  })
})

test('touches are sent again after the menu closes', async () => {
  await app.chooseMenuItem('Back to trackpad')
  await app.tapPad()
  expect(getSentPhases(0)).toEqual(['began', 'ended'])
})
