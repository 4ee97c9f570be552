import type { PairingState } from '../../app/window-state'

export type ReadyPairing = Extract<PairingState, { status: 'ready' }>
