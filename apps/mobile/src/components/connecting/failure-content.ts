import type { ComponentType } from 'react'
import type { SessionFailReason } from '../../stores/session-store'
import SecretMissingIllustration from '../illustrations/SecretMissingIllustration'
import AuthRejectedIllustration from './illustrations/AuthRejectedIllustration'
import LocalNetworkIllustration from './illustrations/LocalNetworkIllustration'
import NotFoundIllustration from './illustrations/NotFoundIllustration'
import VersionIllustration from './illustrations/VersionIllustration'
import WifiIllustration from './illustrations/WifiIllustration'

type RecoveryAction = 'retry' | 'rescan' | 'openSettings'

interface FailureContent {
  Illustration: ComponentType
  title: string
  description: string
  steps: string[]
  /** The most useful one is first. */
  actions: RecoveryAction[]
}

const RESCAN_STEPS = ['Click Tellpad in the menu bar', 'Re-scan the code it shows']

export const FAILURE_CONTENT: Record<SessionFailReason, FailureContent> = {
  wifi: {
    Illustration: WifiIllustration,
    title: 'You’re not on Wi-Fi',
    description: 'Tellpad reaches your Mac over Wi-Fi.',
    steps: ['Turn on Wi-Fi on this phone', 'Join the network your Mac is on', 'Pause any VPN'],
    actions: ['retry', 'rescan'],
  },
  notFound: {
    Illustration: NotFoundIllustration,
    title: 'Can’t find your Mac',
    description: 'Tellpad doesn’t seem to be running on it.',
    steps: [
      'Wake the Mac and open Tellpad',
      'Look for its icon in the menu bar',
      'Check both use the same Wi-Fi',
    ],
    actions: ['retry', 'rescan'],
  },
  authRejected: {
    Illustration: AuthRejectedIllustration,
    title: 'The code has changed',
    description: 'Your Mac no longer accepts this phone’s key. Scan its new code to pair again.',
    steps: RESCAN_STEPS,
    actions: ['rescan', 'retry'],
  },
  localNetworkDenied: {
    Illustration: LocalNetworkIllustration,
    title: 'Local Network is off',
    description: 'Tellpad needs it to reach your Mac.',
    steps: ['Open Tellpad in Settings', 'Turn on Local Network'],
    actions: ['openSettings', 'retry', 'rescan'],
  },
  versionMismatch: {
    Illustration: VersionIllustration,
    title: 'Time for an update',
    description: 'Your phone and Mac run versions of Tellpad that can’t talk to each other.',
    steps: ['Update Tellpad on your Mac', 'Update Tellpad on this phone'],
    actions: ['retry', 'rescan'],
  },
  secretMissing: {
    Illustration: SecretMissingIllustration,
    title: 'The key is missing',
    description: 'This phone has no key for this Mac. Keys never come back from a backup.',
    steps: RESCAN_STEPS,
    actions: ['rescan', 'retry'],
  },
}
