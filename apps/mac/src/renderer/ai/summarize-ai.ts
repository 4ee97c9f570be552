import type { FactCheckState } from '../../fact-check/types'
import { formatCount, formatQuantity } from '../format-count'
import type { SetupSummary } from '../ui/StatusIcon'

export function formatUsage({ requestCountToday, dailyLimit }: FactCheckState): string {
  return `${formatCount(requestCountToday)} of ${formatQuantity(dailyLimit, 'check')} today`
}

export function summarizeAi(factCheck: FactCheckState): SetupSummary {
  const { account, lastError } = factCheck
  if (account.kind === 'none') return { status: 'pending', detail: 'Needed for fact alerts' }
  if (account.kind === 'unreadable')
    return { status: 'failed', detail: 'Can’t read your sign-in or key' }
  return {
    status: lastError ? 'failed' : 'done',
    detail: `${account.kind === 'chatGpt' ? 'ChatGPT' : 'API key'} · ${formatUsage(factCheck)}`,
  }
}
