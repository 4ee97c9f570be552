import { DEFAULT_EXTENSION_PORT } from '@tellpad/shared/fact-check'
import { createNanoEvents, type Unsubscribe } from 'nanoevents'
import type { WindowApi } from '../../apps/mac/src/app/window-api'
import { windowCommandSchema, type WindowCommand } from '../../apps/mac/src/app/window-commands'
import type { PairingState, TrackpadState, WindowState } from '../../apps/mac/src/app/window-state'
import type {
  AiAccount,
  ApprovalRequest,
  ExtensionStatus,
  FactCheckState,
} from '../../apps/mac/src/fact-check/types'
import { DEFAULT_TRACKPAD_SETTINGS } from '../../apps/mac/src/gestures/trackpad-settings'

export const SAMPLE_PAIRING = {
  status: 'ready',
  macName: 'Studio MacBook Air',
  lanAddress: '192.168.1.20',
  port: 52_114,
  bonjour: 'advertising',
  hasPairedPhone: true,
  pairingCode: null,
} satisfies PairingState

const SAMPLE_MODELS = { model: 'gpt-5.4-mini', models: ['gpt-5.4-mini', 'gpt-5.6-luna'] }

export const SAMPLE_KEY_ACCOUNT = {
  kind: 'apiKey',
  keySuffix: '7Qx2',
  baseUrl: null,
  ...SAMPLE_MODELS,
} satisfies AiAccount

export const SAMPLE_APPROVAL_REQUEST: ApprovalRequest = {
  requestId: 'request-1',
  browserName: 'Chrome',
  confirmationCode: '482913',
}

export interface WindowStateChanges extends Partial<Omit<WindowState, 'trackpad' | 'factCheck'>> {
  trackpad?: Partial<TrackpadState>
  factCheck?: Partial<FactCheckState>
  extension?: Partial<ExtensionStatus>
}

/** Returns the state of a Mac that is fully set up and has one phone connected, with `changes`. */
export function createWindowState(changes: WindowStateChanges = {}): WindowState {
  const { trackpad, factCheck, extension, ...topLevelChanges } = changes
  return {
    pairing: SAMPLE_PAIRING,
    isAccessibilityGranted: true,
    phones: [{ sessionId: 1, address: '192.168.1.31', hasFactAlerts: true }],
    launchAtLogin: false,
    trackpad: {
      settings: DEFAULT_TRACKPAD_SETTINGS,
      source: 'mac',
      macTapToClick: true,
      alwaysTapToClick: false,
      ...trackpad,
    },
    factCheck: {
      account: { kind: 'chatGpt', email: 'reader@example.com', ...SAMPLE_MODELS },
      setup: { status: 'idle' },
      pauseReason: null,
      lastError: null,
      checkAhead: true,
      dailyLimit: 200,
      requestCountToday: 12,
      extension: {
        port: DEFAULT_EXTENSION_PORT,
        connectedCount: 1,
        approvedCount: 1,
        approvalRequests: [],
        ...extension,
      },
      ...factCheck,
    },
    ...topLevelChanges,
  }
}

/** Validates and records commands. The state changes only through `setState`. */
export class FakeWindowApi implements WindowApi {
  readonly commands: WindowCommand[] = []
  /** Replace it to delay or reject commands. */
  handleCommand = (): Promise<void> => Promise.resolve()

  readonly #events = createNanoEvents<{ change: (state: WindowState) => void }>()
  #state: WindowState

  constructor(state: WindowState) {
    this.#state = state
  }

  getState(): Promise<WindowState> {
    return Promise.resolve(this.#state)
  }

  setState(state: WindowState): void {
    this.#state = state
    this.#events.emit('change', state)
  }

  onStateChange(listener: (state: WindowState) => void): Unsubscribe {
    return this.#events.on('change', listener)
  }

  async sendCommand(command: WindowCommand): Promise<void> {
    this.commands.push(windowCommandSchema.parse(command))
    await this.handleCommand()
  }
}
