import { DEFAULT_EXTENSION_PORT } from '@tellpad/shared/fact-check'
import type { WindowState } from '../../app/window-state'
import type { ExtensionStatus, FactCheckState } from '../../fact-check/types'
import { formatConnectedBrowsers, formatUsage } from '../format-count'
import type { ViewName } from '../navigation'

export type ItemStatus = 'done' | 'pending' | 'failed'

interface ItemSummary {
  status: ItemStatus
  detail: string
}

interface ChecklistItem extends ItemSummary {
  title: string
  viewName: ViewName
}

export function listChecklistItems({
  isAccessibilityGranted,
  factCheck,
}: WindowState): ChecklistItem[] {
  return [
    {
      title: 'Accessibility',
      viewName: 'accessibility',
      ...summarizeAccessibility(isAccessibilityGranted),
    },
    { title: 'AI', viewName: 'ai', ...summarizeAi(factCheck) },
    {
      title: 'Browser extension',
      viewName: 'extension',
      ...summarizeExtension(factCheck.extension),
    },
  ]
}

function summarizeAccessibility(isGranted: boolean): ItemSummary {
  return isGranted
    ? { status: 'done', detail: 'Allowed' }
    : { status: 'pending', detail: 'Needed to move the cursor' }
}

function summarizeAi(factCheck: FactCheckState): ItemSummary {
  const { kind } = factCheck.account
  if (kind === 'none') return { status: 'pending', detail: 'Needed for fact alerts' }
  if (kind === 'unreadable') return { status: 'failed', detail: 'Can’t read your sign-in or key' }
  return {
    status: factCheck.lastError ? 'failed' : 'done',
    detail: `${kind === 'chatGpt' ? 'ChatGPT' : 'API key'} · ${formatUsage(factCheck)}`,
  }
}

function summarizeExtension({ port, connectedCount, approvedCount }: ExtensionStatus): ItemSummary {
  if (port === null) return { status: 'failed', detail: 'Browsers can’t connect' }
  if (connectedCount > 0) return { status: 'done', detail: formatConnectedBrowsers(connectedCount) }
  if (port !== DEFAULT_EXTENSION_PORT) return { status: 'pending', detail: `Needs port ${port}` }
  if (approvedCount > 0) return { status: 'done', detail: 'Approved · Not connected now' }
  return { status: 'pending', detail: 'Not connected' }
}
