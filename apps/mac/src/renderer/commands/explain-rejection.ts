import type { Explanation } from '@tellpad/shared/fact-check'
import type { Destination, WindowCommand } from '../../app/window-commands'

const manualSteps: Record<Destination, string> = {
  localNetworkSettings: 'Go to System Settings › Privacy & Security › Local Network.',
  trackpadSettings: 'Go to System Settings › Trackpad.',
  chatGptUsage: 'Go to chatgpt.com/settings/usage in your browser.',
  openAiApiKeys: 'Go to platform.openai.com/api-keys in your browser.',
  chromeExtensionDirectory: 'Build the Chrome extension with “npm run build”, then try again.',
  safariExtensionDirectory: 'Build the Safari extension with “npm run build”, then try again.',
}

export function explainRejection(command: WindowCommand): Explanation {
  switch (command.type) {
    case 'openDestination':
      return { title: 'That didn’t open', nextStep: manualSteps[command.destination] }
    case 'requestAccessibility':
      return {
        title: 'That didn’t open',
        nextStep: 'Go to System Settings › Privacy & Security › Accessibility.',
      }
    default:
      return {
        title: 'That change wasn’t saved',
        nextStep: 'Check that this Mac has free disk space, then try again.',
      }
  }
}
