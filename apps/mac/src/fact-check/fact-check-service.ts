import { isDeepStrictEqual } from 'node:util'
import type { CheckerMessage, PauseReason, RestMessage } from '@tellpad/shared/fact-check'
import { createNanoEvents, type Unsubscribe } from 'nanoevents'
import { AccountSetup } from './ai/account/account-setup'
import { AccountStore } from './ai/account/account-store'
import { CredentialFile } from './ai/account/credential-file'
import { Checker } from './checker/checker'
import { DailyUsage } from './checker/daily-usage'
import { RequestGate } from './checker/request-gate'
import { SettingsStore } from './checker/settings-store'
import type { CheckerClient } from './checker/types'
import type { FactCheckCommand } from './commands'
import { ApprovedTokens } from './extension-server/approved-tokens'
import { ExtensionServer } from './extension-server/extension-server'
import type { FactCheckOptions, FactCheckService, FactCheckState } from './types'

type StatusMessage = Extract<CheckerMessage, { t: 'status' }>

/** Connects the extension server, the checker and the chosen AI. */
class MacFactCheckService implements FactCheckService {
  private readonly events = createNanoEvents<{ change: () => void }>()
  private readonly settingsStore: SettingsStore
  private readonly usage: DailyUsage
  private readonly accountStore: AccountStore
  private readonly accountSetup: AccountSetup
  private readonly gate: RequestGate
  private readonly checker: Checker
  private readonly extensionServer: ExtensionServer
  private publishedStatus: StatusMessage | null = null
  private unsubscribeFromPhones: Unsubscribe | null = null

  constructor(private readonly options: FactCheckOptions) {
    const { dataDirectory, secretCipher, endpoints, phoneServer } = options
    const emitChange = (): void => this.events.emit('change')
    const credentialFile = new CredentialFile(dataDirectory, secretCipher)

    this.settingsStore = new SettingsStore(dataDirectory, () => this.publishStatus())
    this.usage = new DailyUsage(dataDirectory, () => this.settingsStore.getSettings().dailyLimit)
    this.accountStore = new AccountStore(credentialFile, endpoints, () => this.handleAiChange())
    this.accountSetup = new AccountSetup(options, this.accountStore, emitChange)
    this.gate = new RequestGate({
      usage: this.usage,
      getModelAccess: () => this.accountStore.getModelAccess(),
      isPaused: () => this.getPauseReason() !== null,
      onChange: emitChange,
    })
    this.checker = new Checker(this.gate, phoneServer)
    this.extensionServer = new ExtensionServer(new ApprovedTokens(dataDirectory), {
      onClientConnect: (client) => client.sendMessage(this.getStatus()),
      onRest: (client, message) => this.handleRest(client, message),
      onLeave: (client) => this.checker.handleLeave(client),
      onStatusChange: emitChange,
    })
  }

  async start(): Promise<void> {
    this.unsubscribeFromPhones = this.options.phoneServer.onPhonesChange(() => this.publishStatus())
    this.accountStore.loadCredentials()
    await this.extensionServer.start(this.options.extensionPort)
  }

  async stop(): Promise<void> {
    this.unsubscribeFromPhones?.()
    this.accountSetup.cancelAttempt()
    this.checker.reset()
    await this.extensionServer.stop()
  }

  getState(): FactCheckState {
    const { checkAhead, dailyLimit } = this.settingsStore.getSettings()
    return {
      account: this.accountStore.getAccount(),
      setup: this.accountSetup.getState(),
      pauseReason: this.getPauseReason(),
      lastError: this.gate.getLastError(),
      checkAhead,
      dailyLimit,
      requestCountToday: this.usage.getRequestCount(),
      extension: this.extensionServer.getStatus(),
    }
  }

  onStateChange(listener: () => void): Unsubscribe {
    return this.events.on('change', listener)
  }

  async handleCommand(command: FactCheckCommand): Promise<void> {
    switch (command.type) {
      case 'signInWithChatGpt':
        return this.accountSetup.signInWithChatGpt()
      case 'saveApiKey':
        return this.accountSetup.saveApiKey(command)
      case 'cancelAiSetup':
        return this.accountSetup.cancelAttempt()
      case 'removeAi':
        return this.accountSetup.removeAccount()
      case 'selectModel':
        return this.accountStore.selectModel(command.model)
      case 'retryAiCredentials':
        return this.accountStore.loadCredentials()
      case 'setCheckAhead':
        return this.settingsStore.updateSettings({ checkAhead: command.isEnabled })
      case 'setDailyLimit':
        return this.settingsStore.updateSettings({ dailyLimit: command.dailyLimit })
      case 'answerApproval':
        return this.extensionServer.answerApproval(command.requestId, command.isApproved)
      case 'revokeExtensions':
        return this.extensionServer.revokeApprovals()
    }
  }

  private getPauseReason(): PauseReason | null {
    if (!this.accountStore.hasCredentials()) return 'noAi'
    const phones = this.options.phoneServer.getPhones()
    if (phones.length === 0) return 'noPhone'
    return phones.some((phone) => phone.hasFactAlerts) ? null : 'alertsOff'
  }

  private getStatus(): StatusMessage {
    const { checkAhead } = this.settingsStore.getSettings()
    return { t: 'status', pauseReason: this.getPauseReason(), checkAhead }
  }

  private publishStatus(): void {
    const status = this.getStatus()
    if (!isDeepStrictEqual(status, this.publishedStatus)) {
      this.publishedStatus = status
      // The queued jobs were chosen under the previous pause reason and Check ahead setting.
      if (status.pauseReason) this.checker.endRest()
      else this.checker.requeueRest()
      this.extensionServer.broadcastMessage(status)
    }
    this.events.emit('change')
  }

  /** The previous AI's requests, verdicts and errors do not apply to the new one. */
  private handleAiChange(): void {
    this.checker.reset()
    this.gate.clearErrors()
    this.publishStatus()
    this.checker.requeueRest()
  }

  private handleRest(client: CheckerClient, message: RestMessage): void {
    const status = this.getStatus()
    if (status.pauseReason) return client.sendMessage(status)
    const nextParagraphs = status.checkAhead ? message.nextParagraphs : []
    this.checker.handleRest(client, { ...message, nextParagraphs })
  }
}

export function createFactCheckService(options: FactCheckOptions): FactCheckService {
  return new MacFactCheckService(options)
}
