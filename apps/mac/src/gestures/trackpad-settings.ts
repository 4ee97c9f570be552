export interface TrackpadSettings {
  tapToClick: boolean
  /** A two-finger tap is a right click. */
  secondaryClick: boolean
  /** The bottom corner that makes a right click. */
  secondaryClickCorner: 'off' | 'left' | 'right'
  naturalScrolling: boolean
  momentumScrolling: boolean
  pinchToZoom: boolean
  smartZoom: boolean
  threeFingerDrag: boolean
  /** Tap, then touch again and move, to drag. */
  tapDrag: boolean
  /** A tap drag continues after the finger lifts, until the next tap. */
  dragLock: boolean
  /** From 0 to 3, as macOS stores it. */
  trackingSpeed: number
  /** As macOS stores it; the default is 0.3125. */
  scrollSpeed: number
  doubleClickIntervalMs: number
  twoFingerPageSwipe: boolean
  threeFingerHorizontalSwipe: 'off' | 'pages' | 'spaces'
  threeFingerVerticalSwipe: boolean
  threeFingerTapLookUp: boolean
  fourFingerHorizontalSwipe: boolean
  fourFingerVerticalSwipe: boolean
  missionControlSwipe: boolean
  appExposeSwipe: boolean
}

/** A new Mac's settings, except that `tapToClick` is on. */
export const DEFAULT_TRACKPAD_SETTINGS: Readonly<TrackpadSettings> = {
  tapToClick: true,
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
}
