import { startMacApp, type MacApp } from '../../apps/mac/src/app/mac-app'
import type { WindowApi } from '../../apps/mac/src/app/window-api'
import type { PairingState } from '../../apps/mac/src/app/window-state'
import { startStubAiServer, type StubAiServer } from '../ai/stub-ai-server'
import { STUB_API_KEY } from '../ai/stub-credentials'
import { startStubIssuer } from '../ai/stub-issuer'
import { FakeMacPlatform } from '../fakes/mac-platform'

/** The whole Mac app on a fake platform, with the stub AI chosen and every extension approved. */
export interface SampleMac {
  app: MacApp
  platform: FakeMacPlatform
  aiServer: StubAiServer
  phonePort: number
  extensionPort: number
  /** Shows the QR code, and resolves its text. */
  showPairingCode: () => Promise<string>
  stop: () => Promise<void>
}

async function getPairing(windowApi: WindowApi): Promise<PairingState & { status: 'ready' }> {
  const { pairing } = await windowApi.getState()
  if (pairing.status !== 'ready') throw new Error(`pairing.status is "${pairing.status}"`)
  return pairing
}

function approveExtensions(windowApi: WindowApi): void {
  windowApi.onStateChange(({ factCheck }) => {
    for (const { requestId } of factCheck.extension.approvalRequests) {
      setImmediate(
        () => void windowApi.sendCommand({ type: 'answerApproval', requestId, isApproved: true }),
      )
    }
  })
}

export async function startSampleMac(dataDirectory: string): Promise<SampleMac> {
  const [aiServer, issuer] = await Promise.all([startStubAiServer(), startStubIssuer()])
  const platform = new FakeMacPlatform(dataDirectory)
  platform.aiEndpoints = { issuerUrl: issuer.issuerUrl, apiBaseUrl: aiServer.baseUrl }
  const app = await startMacApp(platform)
  const { windowApi } = app

  approveExtensions(windowApi)
  await windowApi.sendCommand({ type: 'saveApiKey', apiKey: STUB_API_KEY, baseUrl: '', model: '' })
  const extensionPort = (await windowApi.getState()).factCheck.extension.port
  if (extensionPort === null) throw new Error('The extension server is not listening')

  return {
    app,
    platform,
    aiServer,
    phonePort: (await getPairing(windowApi)).port,
    extensionPort,
    async showPairingCode() {
      await windowApi.sendCommand({ type: 'setPairingCodeVisible', isVisible: true })
      return (await getPairing(windowApi)).pairingCode ?? ''
    },
    async stop() {
      await Promise.all([app.stop(), aiServer.close(), issuer.close()])
    },
  }
}
