import type { WindowStateChanges } from '../../fakes/window-api'

/** One user action. `press` takes a key; the others take the start of an accessible name. */
export type Step =
  | { click: string }
  | { select: string }
  | { fill: string; text: string }
  | { press: string }
  | { scrollTo: string }

export interface Scenario {
  changes?: WindowStateChanges
  steps?: Step[]
  rejectingMethod?: 'getState' | 'sendCommand'
}
