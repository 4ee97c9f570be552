import { DEFAULT_TRACKPAD_SETTINGS } from '../../gestures/trackpad-settings'
import { describeTrackpad } from './describe-trackpad'

test.each([
  ['Tap to click', null, { tapToClick: false }],
  ['Secondary click corner', 'Bottom left', { secondaryClickCorner: 'left' }],
  ['Tracking speed', 'Default', { trackingSpeed: 0.6875 }],
  ['Tracking speed', 'Faster than default', { trackingSpeed: 2 }],
  ['Scroll speed', 'Slower than default', { scrollSpeed: 0 }],
  ['Tap and drag', 'With drag lock', { tapDrag: true, dragLock: true }],
  ['Tap and drag', null, { tapDrag: false, dragLock: true }],
  ['Swipe between pages', '2 or 3 fingers', { threeFingerHorizontalSwipe: 'pages' }],
  ['Swipe between Spaces', '4 fingers', { threeFingerDrag: true }],
  ['Mission Control', '3 or 4 fingers', {}],
  ['Mission Control', null, { threeFingerDrag: true, fourFingerVerticalSwipe: false }],
  ['App Exposé', null, { appExposeSwipe: false }],
])('%s is %j with %j', (label, expected, changes) => {
  const settings = { ...DEFAULT_TRACKPAD_SETTINGS, ...changes }
  expect(describeTrackpad({ settings, macTapToClick: true })[label]).toBe(expected)
})

test('tap to click that only the override enables is marked as such', () => {
  const values = describeTrackpad({ settings: DEFAULT_TRACKPAD_SETTINGS, macTapToClick: false })
  expect(values['Tap to click']).toBe('On the phone only')
})
