import type { AiAccount } from '../../fact-check/types'

export type ConfiguredAccount = Extract<AiAccount, { kind: 'chatGpt' | 'apiKey' }>

/** Returns the name of the company or host that receives the checked text. */
export function getProviderName(account: ConfiguredAccount): string {
  return account.kind === 'apiKey' && account.baseUrl ? new URL(account.baseUrl).host : 'OpenAI'
}
