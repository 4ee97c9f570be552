import { setUpRecorder } from '../../../../dev/ffi/test-support/recorder'
import { createComputerNameReader } from './computer-name'

const recorder = setUpRecorder()

test.each(['Office Mac mini', 'Café’s Mac 💻', '거실의맥북프로'])(
  'it reads the name %s',
  (name) => {
    recorder.setComputerName(name)

    expect(createComputerNameReader(recorder.libraryPaths)()).toBe(name)
  },
)

test('an unset name is empty', () => {
  expect(createComputerNameReader(recorder.libraryPaths)()).toBe('')
})
