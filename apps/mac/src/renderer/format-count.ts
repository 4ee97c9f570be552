import type { FactCheckState } from '../fact-check/types'

export function formatCount(count: number): string {
  return count.toLocaleString('en-US')
}

/** `noun` is singular, and its plural must end in a plain "s". */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`
}

export function formatUsage({ requestCountToday, dailyLimit }: FactCheckState): string {
  return `${formatCount(requestCountToday)} of ${formatQuantity(dailyLimit, 'check')} today`
}

export function formatConnectedBrowsers(count: number): string {
  return `${count === 0 ? 'No browser' : formatQuantity(count, 'browser')} connected`
}
