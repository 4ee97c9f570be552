import { pauseExplanations, type Explanation } from '@tellpad/shared/fact-check'
import type { PopupCommand, PopupState } from '../messages'
import type { SiteStatus } from '../sites/site-policy'

export type Tone = 'success' | 'neutral' | 'warning' | 'error'

export interface Badge {
  label: string
  tone: Tone
}

export interface StatusSummary extends Explanation {
  badge: Badge
  confirmationCode?: string
  action?: { label: string; command: PopupCommand }
}

const NOT_CONNECTED: Badge = { label: 'Not connected', tone: 'error' }

const SITE_EXPLANATIONS: Record<SiteStatus['kind'], Explanation> = {
  on: {
    title: 'Fact alerts are on',
    nextStep: 'Rest the cursor on a sentence. Your phone vibrates if it looks false.',
  },
  off: {
    title: 'This site is off',
    nextStep: 'Turn it on to send the paragraphs near your cursor to your AI for a check.',
  },
  skipped: {
    title: 'This site is skipped',
    nextStep: 'It may hold private text, so “All sites” leaves it out. You can still turn it on.',
  },
  unsupportedPage: {
    title: 'This page can’t be checked',
    nextStep: 'Tellpad works on websites, not on files or the browser’s own pages.',
  },
  privateWindow: {
    title: 'Off in private windows',
    nextStep: 'Nothing is read here. Open the page in a normal window to check it.',
  },
}

const UNREADABLE_SETTINGS: StatusSummary = {
  badge: NOT_CONNECTED,
  title: 'Settings can’t be read',
  nextStep:
    'They are damaged, or come from a newer Tellpad. Update the extension, or reset them and choose your sites again.',
  action: { label: 'Reset settings', command: { t: 'resetSettings' } },
}

/** Chooses the status with the highest priority, and its next step. */
export function summarizeStatus(state: PopupState, site: SiteStatus): StatusSummary {
  if (state.settingsError === 'unreadable') return UNREADABLE_SETTINGS
  const { connection } = state
  switch (connection.status) {
    case 'connecting':
      return {
        badge: { label: 'Connecting', tone: 'neutral' },
        title: 'Looking for the Mac app',
        nextStep: 'This takes only a moment while Tellpad is open on this Mac.',
      }
    case 'unreachable':
      return {
        badge: NOT_CONNECTED,
        title: 'The Mac app isn’t running',
        nextStep: 'Open Tellpad on this Mac. If its window shows another port, enter it below.',
      }
    case 'approvalPending':
      return {
        badge: { label: 'Waiting', tone: 'warning' },
        title: 'Approve this browser',
        nextStep: 'Click Tellpad in the menu bar, and approve if it shows the same code.',
        confirmationCode: connection.confirmationCode,
      }
    case 'denied':
      return {
        badge: NOT_CONNECTED,
        title: 'This browser was denied',
        nextStep: 'Nothing is checked until you ask again and approve it in the Mac app.',
        action: { label: 'Ask again', command: { t: 'requestApproval' } },
      }
    case 'versionMismatch':
      return {
        badge: NOT_CONNECTED,
        title: connection.isMacAppOlder ? 'Update the Mac app' : 'Update this extension',
        nextStep: 'The Mac app and the extension must come from the same version of Tellpad.',
      }
    case 'connected':
      return connection.pauseReason
        ? {
            badge: { label: 'Paused', tone: 'warning' },
            ...pauseExplanations[connection.pauseReason],
          }
        : { badge: { label: 'Connected', tone: 'success' }, ...SITE_EXPLANATIONS[site.kind] }
  }
}
