import { z } from 'zod'
import { DEFAULT_TRACKPAD_SETTINGS, type TrackpadSettings } from '../gestures/trackpad-settings'
import type { PreferenceReader } from './preference-reader'

/** In order of precedence: the built-in trackpad, then a Magic Trackpad. */
const TRACKPAD_DOMAINS = [
  'com.apple.AppleMultitouchTrackpad',
  'com.apple.driver.AppleBluetoothMultitouch.trackpad',
]
const GLOBAL_DOMAINS = ['.GlobalPreferences']
const DOCK_DOMAINS = ['com.apple.dock']

const MAX_TRACKING_SPEED = 3

/** Each setting's preference key and conversion. An unknown value converts to undefined. */
type PreferenceTable = {
  [Name in keyof TrackpadSettings]?: [
    key: string,
    convertValue: (value: number) => TrackpadSettings[Name] | undefined,
  ]
}

const CORNERS = ['off', 'left', 'right'] as const
const HORIZONTAL_SWIPES = ['off', 'pages', 'spaces'] as const

const TRACKPAD_PREFERENCES: PreferenceTable = {
  tapToClick: ['Clicking', Boolean],
  secondaryClick: ['TrackpadRightClick', Boolean],
  secondaryClickCorner: ['TrackpadCornerSecondaryClick', (index) => CORNERS[index]],
  momentumScrolling: ['TrackpadMomentumScroll', Boolean],
  pinchToZoom: ['TrackpadPinch', Boolean],
  smartZoom: ['TrackpadTwoFingerDoubleTapGesture', Boolean],
  threeFingerDrag: ['TrackpadThreeFingerDrag', Boolean],
  tapDrag: ['Dragging', Boolean],
  dragLock: ['DragLock', Boolean],
  threeFingerHorizontalSwipe: [
    'TrackpadThreeFingerHorizSwipeGesture',
    (index) => HORIZONTAL_SWIPES[index],
  ],
  threeFingerVerticalSwipe: ['TrackpadThreeFingerVertSwipeGesture', Boolean],
  threeFingerTapLookUp: ['TrackpadThreeFingerTapGesture', Boolean],
  fourFingerHorizontalSwipe: ['TrackpadFourFingerHorizSwipeGesture', Boolean],
  fourFingerVerticalSwipe: ['TrackpadFourFingerVertSwipeGesture', Boolean],
}

const GLOBAL_PREFERENCES: PreferenceTable = {
  naturalScrolling: ['com.apple.swipescrolldirection', Boolean],
  // Users write -1 to either speed to turn acceleration off. 0 is the nearest setting.
  trackingSpeed: [
    'com.apple.trackpad.scaling',
    (speed) => Math.min(Math.max(speed, 0), MAX_TRACKING_SPEED),
  ],
  scrollSpeed: ['com.apple.trackpad.scrolling', (speed) => Math.max(speed, 0)],
  doubleClickIntervalMs: ['com.apple.mouse.doubleClickThreshold', (seconds) => seconds * 1_000],
  twoFingerPageSwipe: ['AppleEnableSwipeNavigateWithScrolls', Boolean],
}

const DOCK_PREFERENCES: PreferenceTable = {
  missionControlSwipe: ['showMissionControlGestureEnabled', Boolean],
  appExposeSwipe: ['showAppExposeGestureEnabled', Boolean],
}

/** `defaults write` stores text, such as "1.5" or "YES", unless it is given a type. */
const numericValueSchema = z.union([z.coerce.number(), z.stringbool().transform(Number)])

export interface TrackpadPreferences {
  settings: TrackpadSettings
  /** `defaults` means that the Mac has no trackpad preferences. */
  source: 'mac' | 'defaults'
}

/** Returns the value of `key` in the first of `domains` that has a numeric one. */
function readNumber(reader: PreferenceReader, domains: string[], key: string): number | undefined {
  return domains
    .map((domain) => reader.readValue(domain, key))
    .filter((value) => value !== null)
    .map((value) => numericValueSchema.safeParse(value).data)
    .find((value) => value !== undefined)
}

function readSettings(
  reader: PreferenceReader,
  domains: string[],
  table: PreferenceTable,
): Partial<TrackpadSettings> {
  for (const domain of domains) reader.synchronizeDomain(domain)

  const entries = Object.entries(table).map(([name, [key, convertValue]]) => {
    const value = readNumber(reader, domains, key)
    return [name, value === undefined ? undefined : convertValue(value)] as const
  })
  return Object.fromEntries(entries.filter(([, setting]) => setting !== undefined))
}

export function readTrackpadPreferences(reader: PreferenceReader): TrackpadPreferences {
  const trackpadSettings = readSettings(reader, TRACKPAD_DOMAINS, TRACKPAD_PREFERENCES)
  const hasTrackpadPreferences = Object.keys(trackpadSettings).length > 0
  return {
    settings: {
      ...DEFAULT_TRACKPAD_SETTINGS,
      // macOS treats an absent `Clicking` as off, but a Mac without a trackpad cannot turn it on.
      tapToClick: !hasTrackpadPreferences,
      ...trackpadSettings,
      ...readSettings(reader, GLOBAL_DOMAINS, GLOBAL_PREFERENCES),
      ...readSettings(reader, DOCK_DOMAINS, DOCK_PREFERENCES),
    },
    source: hasTrackpadPreferences ? 'mac' : 'defaults',
  }
}
