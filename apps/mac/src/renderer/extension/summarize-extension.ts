import type { ExtensionStatus } from '../../fact-check/types'
import { formatQuantity } from '../format-count'
import type { SetupSummary } from '../ui/StatusIcon'

export function summarizeExtension({
  port,
  connectedCount,
  approvedCount,
}: ExtensionStatus): SetupSummary {
  if (port === null) return { status: 'failed', detail: 'Browsers can’t connect' }
  if (connectedCount > 0)
    return { status: 'done', detail: `${formatQuantity(connectedCount, 'browser')} connected` }
  if (approvedCount > 0) return { status: 'done', detail: 'Approved · Not connected now' }
  return { status: 'pending', detail: 'Not connected' }
}
