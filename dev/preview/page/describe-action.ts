import type { InputAction, SystemCommand } from '../../../apps/mac/src/gestures/input-action'

const COMMAND_NAMES: Record<SystemCommand, string> = {
  missionControl: 'Mission Control',
  appExpose: 'App Exposé',
  spaceLeft: 'Space to the left',
  spaceRight: 'Space to the right',
  pageBack: 'Page back',
  pageForward: 'Page forward',
  lookUp: 'Look Up',
  smartZoom: 'Smart zoom',
}

export function describeAction(action: InputAction): string {
  switch (action.type) {
    case 'move':
      return 'Move'
    case 'button':
      return `${action.isDown ? 'Press' : 'Release'} ${action.button}, click ${action.clickCount}`
    case 'scroll':
      return `${action.isMomentum ? 'Momentum' : 'Scroll'} ${action.phase}`
    case 'magnify':
      return `Zoom ${action.phase}`
    case 'system':
      return COMMAND_NAMES[action.command]
  }
}
