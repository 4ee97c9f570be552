import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'
import App from '../../../apps/mobile/src/App'
import { storeSampleMac, type SampleMacOptions } from '../../fakes/paired-mac'
import { createFakePhoneServices, type FakePhoneServices } from '../../fakes/phone-services'
import { emulateFontScale } from './font-scale'

/** Chromium may never report an idle period on a page that draws no frames. */
const IDLE_TIMEOUT_MS = 200

const root = createRoot(document.getElementById('root') as HTMLElement)

async function waitForRender(): Promise<void> {
  await new Promise(requestAnimationFrame)
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }))
}

async function pauseAnimations(timeMs: number): Promise<void> {
  await waitForRender()
  for (const animation of document.getAnimations()) {
    animation.pause()
    animation.currentTime = timeMs
  }
}

const phonePage = {
  emulateFontScale,
  waitForRender,
  pauseAnimations,
  async createServices(macs: SampleMacOptions[]): Promise<FakePhoneServices> {
    const services = createFakePhoneServices()
    for (const mac of macs) await storeSampleMac(services, mac)
    return services
  },
  renderApp(services: FakePhoneServices): void {
    flushSync(() => root.render(<App key={crypto.randomUUID()} services={services} />))
  },
}

declare global {
  interface Window {
    phonePage: typeof phonePage
  }
}

window.phonePage = phonePage
