import { DEFAULT_TRACKPAD_SETTINGS } from '../../../apps/mac/src/gestures/trackpad-settings'
import { SAMPLE_APPROVAL_REQUEST, SAMPLE_PAIRING } from '../../fakes/window-api'
import { aiScenarios } from './ai-scenarios'
import { homeScenarios, LONG_MAC_NAME } from './home-scenarios'
import type { Scenario, Step } from './types'

const OPEN_ACCESSIBILITY: Step = { click: 'Accessibility' }
const OPEN_EXTENSION: Step = { click: 'Browser extension' }
const OPEN_SETTINGS: Step = { click: 'Settings' }

const noBrowsers = { connectedCount: 0, approvedCount: 0 }
const pendingApproval = { ...noBrowsers, approvalRequests: [SAMPLE_APPROVAL_REQUEST] }

/** Each state of the window, by the name of its screenshot. */
export const scenarios: Record<string, Scenario> = {
  ...homeScenarios,
  ...aiScenarios,
  'accessibility-missing': {
    changes: { isAccessibilityGranted: false },
    steps: [OPEN_ACCESSIBILITY],
  },
  'accessibility-granted': { steps: [OPEN_ACCESSIBILITY] },
  'extension-chrome': { changes: { extension: noBrowsers }, steps: [OPEN_EXTENSION] },
  'extension-safari': {
    changes: { extension: noBrowsers },
    steps: [OPEN_EXTENSION, { select: 'Safari' }],
  },
  'extension-connected': { steps: [OPEN_EXTENSION] },
  'extension-forget': { steps: [OPEN_EXTENSION, { click: 'Forget' }] },
  'extension-other-port': {
    changes: { extension: { ...noBrowsers, port: 50_312 } },
    steps: [OPEN_EXTENSION],
  },
  'extension-not-listening': {
    changes: { extension: { ...noBrowsers, port: null } },
    steps: [OPEN_EXTENSION],
  },
  'extension-approval': { changes: { extension: pendingApproval } },
  'extension-approval-rejected': {
    changes: { extension: pendingApproval },
    rejectingMethod: 'sendCommand',
    steps: [{ click: 'Approve' }],
  },
  'settings-general': { changes: { launchAtLogin: true }, steps: [OPEN_SETTINGS] },
  'settings-long-name': {
    changes: { pairing: { ...SAMPLE_PAIRING, macName: LONG_MAC_NAME } },
    steps: [OPEN_SETTINGS],
  },
  'settings-trackpad': {
    changes: {
      trackpad: {
        macTapToClick: false,
        settings: { ...DEFAULT_TRACKPAD_SETTINGS, tapToClick: false },
      },
    },
    steps: [OPEN_SETTINGS, { scrollTo: 'Trackpad' }],
  },
  'settings-trackpad-defaults': {
    changes: { trackpad: { source: 'defaults' } },
    steps: [OPEN_SETTINGS, { scrollTo: 'Trackpad' }],
  },
  'settings-reset-pairing': { steps: [OPEN_SETTINGS, { click: 'Reset pairing' }] },
}
