import { setUpRecorder } from '../../../../dev/ffi/test-support/recorder'
import { createAppNapSetter } from './app-nap'

const USER_INITIATED = 0x00ffffff
const IDLE_SYSTEM_SLEEP_DISABLED = 1 << 20

const recorder = setUpRecorder()

function setPreventedInOrder(...values) {
  const setPrevented = createAppNapSetter(recorder.libraryPaths)
  for (const isPrevented of values) setPrevented(isPrevented)
}

test('the activity is user-initiated and allows idle system sleep', () => {
  setPreventedInOrder(true, false)

  expect(recorder.getCalls('beginActivity')).toEqual([
    { options: USER_INITIATED & ~IDLE_SYSTEM_SLEEP_DISABLED, reason: 'A phone is connected' },
  ])
})

test.each([
  [[false], 0],
  [[true, true, false, false], 1],
  [[true, false, true, false], 2],
])('the values %j begin and end %i activities', (values, expectedCount) => {
  setPreventedInOrder(...values)

  expect(recorder.getCalls('beginActivity')).toHaveLength(expectedCount)
  expect(recorder.getCalls('endActivity')).toHaveLength(expectedCount)
})
