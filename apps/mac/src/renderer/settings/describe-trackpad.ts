import type { TrackpadState } from '../../app/window-state'
import { DEFAULT_TRACKPAD_SETTINGS, type TrackpadSettings } from '../../gestures/trackpad-settings'

const CORNER_LABELS = { off: null, left: 'Bottom left', right: 'Bottom right' }

/** Returns the value of each setting by its label. Null means that the setting is off. */
export function describeTrackpad({
  settings,
  macTapToClick,
}: TrackpadState): Record<string, string | null> {
  return {
    'Tap to click': formatSwitch(settings.tapToClick, macTapToClick ? 'On' : 'On the phone only'),
    'Secondary click': formatSwitch(settings.secondaryClick, '2 fingers'),
    'Secondary click corner': CORNER_LABELS[settings.secondaryClickCorner],
    'Tracking speed': formatSpeed(settings, 'trackingSpeed'),
    'Double-click time': `${Math.round(settings.doubleClickIntervalMs)} ms`,
    'Natural scrolling': formatSwitch(settings.naturalScrolling),
    'Scroll inertia': formatSwitch(settings.momentumScrolling),
    'Scroll speed': formatSpeed(settings, 'scrollSpeed'),
    'Pinch to zoom': formatSwitch(settings.pinchToZoom),
    'Smart zoom': formatSwitch(settings.smartZoom),
    'Tap and drag': formatSwitch(settings.tapDrag, settings.dragLock ? 'With drag lock' : 'On'),
    'Three-finger drag': formatSwitch(settings.threeFingerDrag),
    'Look up': formatSwitch(settings.threeFingerTapLookUp, '3 fingers'),
    ...describeSwipes(settings),
  }
}

function describeSwipes(settings: TrackpadSettings): Record<string, string | null> {
  // Three-finger drag takes precedence over every three-finger swipe.
  const threeFingerTarget = settings.threeFingerDrag ? 'off' : settings.threeFingerHorizontalSwipe
  const verticalSwipe = formatFingerCounts({
    3: settings.threeFingerVerticalSwipe && !settings.threeFingerDrag,
    4: settings.fourFingerVerticalSwipe,
  })
  return {
    'Swipe between pages': formatFingerCounts({
      2: settings.twoFingerPageSwipe,
      3: threeFingerTarget === 'pages',
    }),
    'Swipe between Spaces': formatFingerCounts({
      3: threeFingerTarget === 'spaces',
      4: settings.fourFingerHorizontalSwipe,
    }),
    'Mission Control': settings.missionControlSwipe ? verticalSwipe : null,
    'App Exposé': settings.appExposeSwipe ? verticalSwipe : null,
  }
}

function formatSwitch(isOn: boolean, onLabel = 'On'): string | null {
  return isOn ? onLabel : null
}

function formatFingerCounts(isEnabledByFingerCount: Record<number, boolean>): string | null {
  const fingerCounts = Object.entries(isEnabledByFingerCount)
    .filter(([, isEnabled]) => isEnabled)
    .map(([fingerCount]) => fingerCount)
  return fingerCounts.length > 0 ? `${fingerCounts.join(' or ')} fingers` : null
}

/** macOS shows these speeds as sliders without numbers, so its stored values mean nothing to users. */
function formatSpeed(settings: TrackpadSettings, name: 'trackingSpeed' | 'scrollSpeed'): string {
  if (settings[name] === DEFAULT_TRACKPAD_SETTINGS[name]) return 'Default'
  return settings[name] > DEFAULT_TRACKPAD_SETTINGS[name]
    ? 'Faster than default'
    : 'Slower than default'
}
