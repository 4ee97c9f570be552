import type { AiAccount } from '../../fact-check/types'

export type ConfiguredAccount = Extract<AiAccount, { kind: 'chatGpt' | 'apiKey' }>

export function getProviderName(account: ConfiguredAccount): string {
  if (account.kind === 'chatGpt') return 'ChatGPT'
  return account.baseUrl === null ? 'OpenAI' : new URL(account.baseUrl).host
}
