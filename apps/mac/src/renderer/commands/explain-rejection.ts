import type { Explanation } from '@tellpad/shared/fact-check'
import type { WindowCommand } from '../../app/window-commands'

export function explainRejection(command: WindowCommand): Explanation {
  return { title: 'That change wasn’t saved', nextStep: getNextStep(command) }
}

function getNextStep({ type }: WindowCommand): string {
  switch (type) {
    case 'setLaunchAtLogin':
      return 'Change it in System Settings › General › Login Items.'
    case 'resetPairing':
    case 'saveApiKey':
    case 'signInWithChatGpt':
      return 'Reopen Tellpad and allow it to use your keychain. If that fails, free some disk space.'
    default:
      return 'Check that this Mac has free disk space, then try again.'
  }
}
