import { formatPairingCode, MAX_MAC_NAME_LENGTH } from '@tellpad/shared/protocol'
import { createMacNames } from '../../../apps/mac/src/pairing/mac-names'
import { SAMPLE_PAIRING, type WindowStateChanges } from '../../fakes/window-api'
import type { Scenario } from './types'

export const LONG_MAC_NAME = '🎧 The upstairs recording studio’s 16-inch MacBook Pro (2026) 🎹🎸🥁'

function createPairingCode(computerName: string): string {
  const { macName, serviceName } = createMacNames(computerName)
  return formatPairingCode({
    v: 1,
    id: '6f1c2b7e-3d54-4a89-9c10-52e7b8a4d3f6',
    name: macName,
    svc: serviceName,
    port: SAMPLE_PAIRING.port,
    secret: btoa('sample secret for the screenshot'),
    host: SAMPLE_PAIRING.lanAddress,
  })
}

const visiblePairing = { ...SAMPLE_PAIRING, pairingCode: createPairingCode(SAMPLE_PAIRING.macName) }
const firstPairing = { ...visiblePairing, hasPairedPhone: false }

const firstRun: WindowStateChanges = {
  pairing: firstPairing,
  phones: [],
  isAccessibilityGranted: false,
  trackpad: { macTapToClick: false },
  factCheck: { account: { kind: 'none' }, pauseReason: 'noAi' },
  extension: { connectedCount: 0, approvedCount: 0 },
}

export const homeScenarios: Record<string, Scenario> = {
  'home-starting': { changes: { pairing: { status: 'starting' }, phones: [] } },
  'home-first-run': { changes: firstRun },
  'home-first-run-no-network': {
    changes: { ...firstRun, pairing: { ...firstPairing, lanAddress: null } },
  },
  'home-first-connection': {
    changes: {
      ...firstRun,
      pairing: SAMPLE_PAIRING,
      phones: [{ sessionId: 1, address: '192.168.1.31', hasFactAlerts: true }],
    },
  },
  'home-code-on-request': { changes: { pairing: visiblePairing } },
  'home-code-longest-name': {
    changes: {
      pairing: {
        ...SAMPLE_PAIRING,
        pairingCode: createPairingCode('🎧'.repeat(MAX_MAC_NAME_LENGTH)),
      },
    },
  },
  'home-waiting': { changes: { phones: [], extension: { connectedCount: 0 } } },
  'home-unpaired': { changes: { ...firstRun, pairing: { ...firstPairing, pairingCode: null } } },
  'home-connected': {},
  'home-keyboard-focus': { steps: [{ press: 'Tab' }, { press: 'Tab' }] },
  'home-two-phones-long-name': {
    changes: {
      pairing: { ...SAMPLE_PAIRING, macName: LONG_MAC_NAME },
      phones: [
        { sessionId: 1, address: '192.168.1.31', hasFactAlerts: true },
        { sessionId: 2, address: '192.168.100.142', hasFactAlerts: false },
      ],
      factCheck: { requestCountToday: 1_284, dailyLimit: 5_000 },
    },
  },
  'home-tap-to-click-off': { changes: { trackpad: { macTapToClick: false } } },
  'home-accessibility-missing': { changes: { isAccessibilityGranted: false } },
  'home-no-network': { changes: { pairing: { ...SAMPLE_PAIRING, lanAddress: null }, phones: [] } },
  'home-bonjour-denied': {
    changes: { pairing: { ...SAMPLE_PAIRING, bonjour: 'denied' }, phones: [] },
  },
  'home-bonjour-failed': {
    changes: { pairing: { ...SAMPLE_PAIRING, bonjour: 'failed' }, phones: [] },
  },
  'home-secret-unreadable': {
    changes: { pairing: { status: 'error', errorCode: 'secretUnreadable' }, phones: [] },
  },
  'home-save-failed': {
    changes: { pairing: { status: 'error', errorCode: 'saveFailed' }, phones: [] },
  },
  'home-listen-failed': {
    changes: { pairing: { status: 'error', errorCode: 'listenFailed' }, phones: [] },
  },
  'home-ai-error': {
    changes: { factCheck: { lastError: 'dailyLimitReached', requestCountToday: 200 } },
  },
  'home-every-notice': {
    changes: {
      pairing: { ...SAMPLE_PAIRING, macName: LONG_MAC_NAME, bonjour: 'denied' },
      isAccessibilityGranted: false,
      trackpad: { macTapToClick: false },
      factCheck: { lastError: 'signInExpired' },
    },
  },
  'home-command-rejected': {
    changes: { trackpad: { macTapToClick: false } },
    rejectingMethod: 'sendCommand',
    steps: [{ click: 'Always tap' }],
  },
  'home-state-unavailable': { rejectingMethod: 'getState' },
}
