import type { SystemCommand } from '../input-action'
import type { TrackpadSettings } from '../trackpad-settings'
import type { RecognizerOptions } from '../types'
import type { Vector } from '../vector'

export function sendCommand(options: RecognizerOptions, command: SystemCommand): void {
  options.onAction({ type: 'system', command })
  options.onHaptic('gesture')
}

/** Returns null if `settings` assign nothing to the swipe. `fingerCount` is 3 or more. */
export function getSwipeCommand(
  fingerCount: number,
  travel: Vector,
  settings: TrackpadSettings,
): SystemCommand | null {
  if (fingerCount > 4) return null
  return Math.abs(travel.y) >= Math.abs(travel.x)
    ? getVerticalCommand(fingerCount, travel.y, settings)
    : getHorizontalCommand(fingerCount, travel.x, settings)
}

function getVerticalCommand(
  fingerCount: number,
  travelY: number,
  settings: TrackpadSettings,
): SystemCommand | null {
  const isEnabled =
    fingerCount === 3 ? settings.threeFingerVerticalSwipe : settings.fourFingerVerticalSwipe
  if (!isEnabled) return null
  if (travelY < 0) return settings.missionControlSwipe ? 'missionControl' : null
  return settings.appExposeSwipe ? 'appExpose' : null
}

function getHorizontalCommand(
  fingerCount: number,
  travelX: number,
  settings: TrackpadSettings,
): SystemCommand | null {
  const fourFingerTarget = settings.fourFingerHorizontalSwipe ? 'spaces' : 'off'
  const target = fingerCount === 3 ? settings.threeFingerHorizontalSwipe : fourFingerTarget
  // Content that moves right reveals the Space or page on its left.
  const isContentMovingRight = settings.naturalScrolling ? travelX > 0 : travelX < 0
  switch (target) {
    case 'spaces':
      return isContentMovingRight ? 'spaceLeft' : 'spaceRight'
    case 'pages':
      return isContentMovingRight ? 'pageBack' : 'pageForward'
    case 'off':
      return null
  }
}
