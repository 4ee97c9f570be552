import { MAX_TOUCH_POINTS } from '@tellpad/shared/protocol'
import fc from 'fast-check'
import { DEFAULT_TRACKPAD_SETTINGS } from '../trackpad-settings'
import type { TouchScript } from './touch-script'

const zone = fc.constantFrom('pad', 'pad', 'pad', 'pad', 'scroll', 'left', 'right')
const id = fc.integer({ min: 0, max: 3 })
const ids = fc.constantFrom([0], [0], [1], [0, 1], [0, 1], [0, 1, 2], [0, 1, 2, 3])
const distance = fc.integer({ min: -90, max: 90 })
const offset = fc.record({ dx: distance, dy: distance })
const finiteNumber = fc.double({ noNaN: true, noDefaultInfinity: true })
const coordinate = fc.oneof(
  fc.double({ min: 0, max: 1, noNaN: true }),
  fc.nat(100).map((percent) => percent / 100),
)
const dimension = fc.constantFrom(Number.MIN_VALUE, 390, 844, 10_000)
const speedSetting = fc.constantFrom(0, 0.3125, 3)

const booleanSettings = Object.entries(DEFAULT_TRACKPAD_SETTINGS)
  .filter(([, value]) => typeof value === 'boolean')
  .map(([name]) => [name, fc.constantFrom(true, true, false)])

export const arbitrarySettings = fc.record({
  ...Object.fromEntries(booleanSettings),
  secondaryClickCorner: fc.constantFrom('off', 'left', 'right'),
  threeFingerHorizontalSwipe: fc.constantFrom('off', 'pages', 'spaces'),
  trackingSpeed: speedSetting,
  scrollSpeed: speedSetting,
})

const point = fc.record({
  id: fc.oneof(id, id, finiteNumber),
  x: coordinate,
  y: coordinate,
  phase: fc.constantFrom('began', 'moved', 'ended'),
})

function defineStep(weight: number, type: string, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) }
}

/** Parts of real gestures, which reach every state, mixed with any schema-valid message. */
export const arbitrarySteps = fc.array(
  fc.oneof(
    defineStep(6, 'land', { ids, zone }),
    defineStep(8, 'move', { ids, offset }),
    defineStep(3, 'spread', { offset }),
    defineStep(6, 'lift', { ids }),
    defineStep(4, 'tap', { ids, zone }),
    defineStep(4, 'flick', { ids, offset }),
    defineStep(4, 'wait', { durationMs: fc.constantFrom(20, 60, 200, 600) }),
    defineStep(3, 'setStale', { isStale: fc.constantFrom(false, false, true) }),
    defineStep(2, 'setSettings', { settings: arbitrarySettings }),
    defineStep(1, 'cancel'),
    defineStep(3, 'sendMessage', {
      ts: fc.option(finiteNumber),
      zone,
      points: fc.array(point, { minLength: 1, maxLength: MAX_TOUCH_POINTS }),
    }),
  ),
  { maxLength: 40, size: 'max' },
)

export const arbitrarySurfaceSize = fc.record({ width: dimension, height: dimension })

export function runStep(script: TouchScript, step) {
  const getDownIds = (stepIds: number[]) => stepIds.filter((stepId) => script.hasFinger(stepId))
  switch (step.type) {
    case 'land':
      return step.ids.forEach((stepId) => script.landFinger(stepId, { zone: step.zone }))
    case 'move':
      return script.moveFingers(getDownIds(step.ids), step.offset, 96)
    case 'spread':
      if (getDownIds([0, 1]).length < 2) return
      return script.moveEachFinger({ 0: { dx: -step.offset.dx }, 1: step.offset }, 96)
    case 'lift':
      return script.liftFingers(getDownIds(step.ids))
    case 'tap':
      return script.tapFingers(step.ids, { zone: step.zone })
    case 'flick':
      return script.flickFingers(step.ids, step.offset)
    case 'wait':
      return script.advanceTime(step.durationMs)
    case 'setStale':
      script.isStale = step.isStale
      return
    case 'setSettings':
      Object.assign(script.settings, step.settings)
      return
    case 'cancel':
      return script.recognizer.cancelTouches()
    case 'sendMessage':
      return script.sendMessage({
        t: 'touch',
        ts: step.ts ?? script.ts,
        zone: step.zone,
        points: step.points,
      })
  }
}
