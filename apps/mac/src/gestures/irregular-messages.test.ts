import { MAX_TOUCH_POINTS } from '@tellpad/shared/protocol'
import { LEFT_CLICK, TouchScript } from './test-support/touch-script'
import { FingerTracker } from './touch/finger-tracker'
import { TouchClock } from './touch/touch-clock'

jest.useFakeTimers()

function createMessage(ts, ...points) {
  const defaults = { id: 0, x: 0.5, y: 0.5 }
  return { t: 'touch', ts, zone: 'pad', points: points.map((point) => ({ ...defaults, ...point })) }
}

function sendMessages(...messages) {
  const { recognizer, log } = new TouchScript()
  for (const message of messages) recognizer.handleTouch(message)
  return log
}

test('a finger whose began was never seen is ignored', () => {
  const log = sendMessages(
    createMessage(0, { phase: 'moved' }),
    createMessage(8, { phase: 'moved', x: 0.6 }),
    createMessage(16, { phase: 'ended', x: 0.6 }),
  )

  expect(log.actions).toEqual([])
})

test('an ended far from its began is not a tap', () => {
  const log = sendMessages(
    createMessage(0, { phase: 'began' }),
    createMessage(60, { phase: 'ended', x: 0.7 }),
  )

  expect(log.getEvents()).toEqual([])
})

test('duplicate ids in one message are one finger', () => {
  const log = sendMessages(
    createMessage(0, { phase: 'began' }, { phase: 'began' }),
    createMessage(60, { phase: 'ended' }, { phase: 'ended' }),
  )

  expect(log.getEvents()).toEqual(LEFT_CLICK)
})

test.each([0, 0.001, -5])(
  'a 1 pt move %d ms after the previous message does not jump',
  (stepMs) => {
    const log = sendMessages(
      createMessage(1000, { phase: 'began' }),
      createMessage(1000 + stepMs, { phase: 'moved', x: 0.5 + 1 / 390 }),
    )

    expect(log.getCursorOffset().x).toBeCloseTo(0.7, 0)
  },
)

test('a second began for an id releases the button that the id held', () => {
  const script = new TouchScript()
  script.landFinger(0, { zone: 'left' })
  script.advanceTime(100)
  script.landFinger(0)

  expect(script.log.getEvents()).toEqual(LEFT_CLICK)
})

test.each([Number.MAX_VALUE, -Number.MAX_VALUE])('timing recovers after a ts of %d', (ts) => {
  const script = new TouchScript()
  script.recognizer.handleTouch(createMessage(ts, { phase: 'moved' }))
  script.tapFingers([0], { durationMs: 300 })
  script.tapFingers([0], { durationMs: 60 })

  expect(script.log.getEvents()).toEqual(LEFT_CLICK)
})

test('endless began messages track at most MAX_TOUCH_POINTS fingers', () => {
  const events = []
  const tracker = new FingerTracker(new TouchClock(), (event) => events.push(event))
  for (let id = 0; id < 100; id++) {
    tracker.handleMessage(createMessage(id, { id, phase: 'began' }), { isStale: false })
  }

  expect(events.filter(({ type }) => type === 'down')).toHaveLength(MAX_TOUCH_POINTS)
})
