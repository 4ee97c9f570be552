import { setUpRecorder } from '../../../../dev/ffi/test-support/recorder'
import { readTrackpadPreferences } from '../preferences/trackpad-preferences'
import { createPreferenceReader } from './preferences'

const recorder = setUpRecorder()

const BUILT_IN = 'com.apple.AppleMultitouchTrackpad'
const BLUETOOTH = 'com.apple.driver.AppleBluetoothMultitouch.trackpad'
const GLOBAL = '.GlobalPreferences'
const DOCK = 'com.apple.dock'

describe('values', () => {
  function readValue() {
    const reader = createPreferenceReader(recorder.libraryPaths)
    reader.synchronizeDomain('example.domain')
    return reader.readValue('example.domain', 'ExampleKey')
  }

  test.each([true, false, 0, 2, 0.6875, 'YES'])('%p is read with its type', (value) => {
    recorder.writePreference('example.domain', 'ExampleKey', value)

    expect(readValue()).toBe(value)
  })

  test('an absent key is null', () => {
    expect(readValue()).toBeNull()
  })

  test('an array is null', () => {
    recorder.writePreference('example.domain', 'ExampleKey', [1])

    expect(readValue()).toBeNull()
  })
})

describe('trackpad settings', () => {
  const readSettings = () =>
    readTrackpadPreferences(createPreferenceReader(recorder.libraryPaths)).settings

  // With any trackpad preference, the Mac counts as having a trackpad.
  beforeEach(() => recorder.writePreference(BLUETOOTH, 'TrackpadPinch', 1))

  test('absent keys have the values of a new Mac', () => {
    expect(readSettings()).toEqual({
      tapToClick: false,
      secondaryClick: true,
      secondaryClickCorner: 'off',
      naturalScrolling: true,
      momentumScrolling: true,
      pinchToZoom: true,
      smartZoom: true,
      threeFingerDrag: false,
      tapDrag: false,
      dragLock: false,
      trackingSpeed: 0.6875,
      scrollSpeed: 0.3125,
      doubleClickIntervalMs: 500,
      twoFingerPageSwipe: true,
      threeFingerHorizontalSwipe: 'spaces',
      threeFingerVerticalSwipe: true,
      threeFingerTapLookUp: false,
      fourFingerHorizontalSwipe: true,
      fourFingerVerticalSwipe: true,
      missionControlSwipe: true,
      appExposeSwipe: false,
    })
  })

  test.each([
    [BUILT_IN, 'Clicking', true, { tapToClick: true }],
    [BLUETOOTH, 'Clicking', 1, { tapToClick: true }],
    [BUILT_IN, 'TrackpadRightClick', false, { secondaryClick: false }],
    [BUILT_IN, 'TrackpadCornerSecondaryClick', 1, { secondaryClickCorner: 'left' }],
    [BUILT_IN, 'TrackpadCornerSecondaryClick', 2, { secondaryClickCorner: 'right' }],
    [BUILT_IN, 'TrackpadMomentumScroll', false, { momentumScrolling: false }],
    [BUILT_IN, 'TrackpadPinch', 0, { pinchToZoom: false }],
    [BUILT_IN, 'TrackpadTwoFingerDoubleTapGesture', 0, { smartZoom: false }],
    [BUILT_IN, 'TrackpadThreeFingerDrag', true, { threeFingerDrag: true }],
    [BUILT_IN, 'Dragging', 1, { tapDrag: true }],
    [BUILT_IN, 'DragLock', 1, { dragLock: true }],
    [BUILT_IN, 'TrackpadThreeFingerHorizSwipeGesture', 0, { threeFingerHorizontalSwipe: 'off' }],
    [BUILT_IN, 'TrackpadThreeFingerHorizSwipeGesture', 1, { threeFingerHorizontalSwipe: 'pages' }],
    [BUILT_IN, 'TrackpadThreeFingerHorizSwipeGesture', 2, { threeFingerHorizontalSwipe: 'spaces' }],
    [BUILT_IN, 'TrackpadThreeFingerVertSwipeGesture', 0, { threeFingerVerticalSwipe: false }],
    [BUILT_IN, 'TrackpadThreeFingerVertSwipeGesture', 1, { threeFingerVerticalSwipe: true }],
    [BUILT_IN, 'TrackpadThreeFingerTapGesture', 2, { threeFingerTapLookUp: true }],
    [BUILT_IN, 'TrackpadFourFingerHorizSwipeGesture', 0, { fourFingerHorizontalSwipe: false }],
    [BUILT_IN, 'TrackpadFourFingerVertSwipeGesture', 0, { fourFingerVerticalSwipe: false }],
    [GLOBAL, 'com.apple.swipescrolldirection', false, { naturalScrolling: false }],
    [GLOBAL, 'com.apple.trackpad.scaling', 1.5, { trackingSpeed: 1.5 }],
    [GLOBAL, 'com.apple.trackpad.scrolling', 0.75, { scrollSpeed: 0.75 }],
    [GLOBAL, 'com.apple.mouse.doubleClickThreshold', 0.2, { doubleClickIntervalMs: 200 }],
    [GLOBAL, 'AppleEnableSwipeNavigateWithScrolls', false, { twoFingerPageSwipe: false }],
    [DOCK, 'showMissionControlGestureEnabled', false, { missionControlSwipe: false }],
    [DOCK, 'showAppExposeGestureEnabled', true, { appExposeSwipe: true }],
  ])('%s %s = %p sets only %j', (domain, key, value, expectedChange) => {
    const initialSettings = readSettings()

    recorder.writePreference(domain, key, value)

    expect(readSettings()).toEqual({ ...initialSettings, ...expectedChange })
  })
})
