import type { CheckErrorCode, Explanation, PauseReason } from '@tellpad/shared/fact-check'
import type { Unsubscribe } from 'nanoevents'
import type { PhoneServer } from '../link/types'
import type { SecretCipher } from '../storage/secret-cipher'
import type { FactCheckCommand } from './commands'

/** The chosen AI as the window shows it. It holds no credential. */
export type AiAccount =
  | { kind: 'none' }
  /** Stored credentials exist but cannot be read. They are kept until `removeAi` or a new choice. */
  | { kind: 'unreadable' }
  | { kind: 'chatGpt'; email: string | null; model: string; models: string[] }
  | { kind: 'apiKey'; keySuffix: string; baseUrl: string | null; model: string; models: string[] }

/** The progress of `signInWithChatGpt` or `saveApiKey`. */
export type AiSetup =
  | { status: 'idle' | 'waitingForBrowser' | 'verifyingKey' }
  | { status: 'failed'; field: 'apiKey' | 'baseUrl' | 'model' | null; explanation: Explanation }

export interface ApprovalRequest {
  requestId: string
  browserName: 'Chrome' | 'Safari'
  confirmationCode: string
}

export interface ExtensionStatus {
  /** Null while the server is not listening. The popup needs it if it is not the default. */
  port: number | null
  connectedCount: number
  approvedCount: number
  approvalRequests: ApprovalRequest[]
}

export interface FactCheckState {
  account: AiAccount
  setup: AiSetup
  pauseReason: PauseReason | null
  /** The error of the latest check. A successful check or a new AI choice clears it. */
  lastError: CheckErrorCode | null
  checkAhead: boolean
  dailyLimit: number
  requestCountToday: number
  extension: ExtensionStatus
}

export interface FactCheckOptions {
  dataDirectory: string
  secretCipher: SecretCipher
  phoneServer: Pick<PhoneServer, 'broadcastMessage' | 'getPhones' | 'onPhonesChange'>
  openExternalUrl: (url: string) => void
  /** The preferred loopback port of the extension server. 0 picks a free port. */
  extensionPort: number
  /** OpenAI's addresses. The entry point supplies them. */
  endpoints: { issuerUrl: string; apiBaseUrl: string }
}

export interface FactCheckService {
  start(): Promise<void>
  stop(): Promise<void>
  getState(): FactCheckState
  onStateChange(listener: () => void): Unsubscribe
  /** Rejects only if a change cannot be saved. Other failures appear in the state. */
  handleCommand(command: FactCheckCommand): Promise<void>
}
