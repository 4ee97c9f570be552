export type Phase = 'began' | 'changed' | 'ended' | 'cancelled'

export type MouseButton = 'left' | 'right'

export type SystemCommand =
  | 'missionControl'
  | 'appExpose'
  | 'spaceLeft'
  | 'spaceRight'
  | 'pageBack'
  | 'pageForward'
  | 'lookUp'
  | 'smartZoom'

export type InputAction =
  /** In Mac points; y grows downward. */
  | { type: 'move'; dx: number; dy: number }
  | { type: 'button'; button: MouseButton; isDown: boolean; clickCount: number }
  /** In Mac points; dy > 0 moves the content down, and dx > 0 moves it right. */
  | { type: 'scroll'; dx: number; dy: number; phase: Phase; isMomentum: boolean }
  /** delta > 0 zooms in. */
  | { type: 'magnify'; delta: number; phase: Phase }
  | { type: 'system'; command: SystemCommand }

export interface InputDriver {
  performAction(action: InputAction): void
}
