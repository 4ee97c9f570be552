import { FakePreferenceReader } from '../../../../dev/fakes/preference-reader'
import { DEFAULT_TRACKPAD_SETTINGS } from '../gestures/trackpad-settings'
import { readTrackpadPreferences } from './trackpad-preferences'

// macos/preferences.ffi.test.ts covers each key.

function readPreferences({ builtIn = {}, bluetooth = {}, global = {} }) {
  const reader = new FakePreferenceReader()
  reader.writeValues('com.apple.AppleMultitouchTrackpad', builtIn)
  reader.writeValues('com.apple.driver.AppleBluetoothMultitouch.trackpad', bluetooth)
  reader.writeValues('.GlobalPreferences', global)
  return readTrackpadPreferences(reader)
}

test('a Mac without preferences gets the defaults with tap to click on', () => {
  expect(readPreferences({})).toEqual({
    source: 'defaults',
    settings: { ...DEFAULT_TRACKPAD_SETTINGS, tapToClick: true },
  })
})

test('a Mac with only a mouse keeps its scroll direction', () => {
  expect(readPreferences({ global: { 'com.apple.swipescrolldirection': false } })).toMatchObject({
    source: 'defaults',
    settings: { naturalScrolling: false, tapToClick: true },
  })
})

test('tap to click is off on a Mac whose trackpad preferences lack the key', () => {
  expect(readPreferences({ builtIn: { TrackpadPinch: 1 } })).toMatchObject({
    source: 'mac',
    settings: { tapToClick: false },
  })
})

test('the built-in trackpad takes precedence over a Bluetooth one, key by key', () => {
  const { settings } = readPreferences({
    builtIn: { Clicking: false },
    bluetooth: { Clicking: true, TrackpadThreeFingerDrag: true },
  })

  expect(settings).toMatchObject({ tapToClick: false, threeFingerDrag: true })
})

test.each([
  ['1', true],
  ['YES', true],
  ['true', true],
  ['0', false],
  ['NO', false],
  ['false', false],
])('the text %p is read as %p', (text, expectedValue) => {
  const { settings } = readPreferences({ builtIn: { Clicking: text, TrackpadPinch: text } })

  expect(settings).toMatchObject({ tapToClick: expectedValue, pinchToZoom: expectedValue })
})

test.each([
  ['1.5', 1.5],
  [-1, 0],
  [9, 3],
  ['fast', 0.6875],
  [NaN, 0.6875],
])('a tracking speed of %p becomes %p', (value, expectedSpeed) => {
  const { settings } = readPreferences({ global: { 'com.apple.trackpad.scaling': value } })

  expect(settings.trackingSpeed).toBe(expectedSpeed)
})

test('an unknown choice gets the default', () => {
  const { settings } = readPreferences({ builtIn: { TrackpadThreeFingerHorizSwipeGesture: 7 } })

  expect(settings.threeFingerHorizontalSwipe).toBe('spaces')
})
