import { DEFAULT_EXTENSION_PORT } from '@tellpad/shared/fact-check'
import type { ExtensionStatus } from '../../fact-check/types'
import { formatQuantity } from '../format-count'
import type { SetupSummary } from '../ui/StatusIcon'

export function formatConnectedCount(connectedCount: number): string {
  return `${formatQuantity(connectedCount, 'browser')} connected`
}

export function summarizeExtension({
  port,
  connectedCount,
  approvedCount,
}: ExtensionStatus): SetupSummary {
  if (port === null) return { status: 'failed', detail: 'Browsers can’t connect' }
  if (connectedCount > 0) return { status: 'done', detail: formatConnectedCount(connectedCount) }
  if (port !== DEFAULT_EXTENSION_PORT) return { status: 'pending', detail: `Needs port ${port}` }
  if (approvedCount > 0) return { status: 'done', detail: 'Approved · Not connected now' }
  return { status: 'pending', detail: 'Not connected' }
}
