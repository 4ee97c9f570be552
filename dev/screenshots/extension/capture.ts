import { join } from 'node:path'
import { launchExtensionBrowser } from '../../extension/extension-browser'
import { READY_STATUS, startFakeMacServer } from '../../extension/fake-mac-server'
import { startPageServer } from '../../extension/page-server'
import type { CaptureScreenshots } from '../types'
import { cardScenarios } from './card-scenarios'
import { popupScenarios } from './popup-scenarios'

const VIEWPORT = { width: 640, height: 540 }
const NO_SITES = { isAllSitesOn: false, enabledHostnames: [], disabledHostnames: [] }

export const captureScreenshots: CaptureScreenshots = async (outputDirectory, nameFilter) => {
  const mac = await startFakeMacServer()
  const pageServer = await startPageServer()
  const browser = await launchExtensionBrowser({
    port: mac.port,
    viewport: VIEWPORT,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  })
  try {
    for (const [name, runScenario] of Object.entries({ ...cardScenarios, ...popupScenarios })) {
      if (!name.includes(nameFilter)) continue
      await browser.overwriteSettings({ version: 1, isDenied: false, siteChoices: NO_SITES })
      mac.setHelloReply(READY_STATUS)
      const page = await browser.context.newPage()
      const capturedPage = await runScenario({ browser, mac, pageServer, page })
      for (const colorScheme of ['light', 'dark'] as const) {
        await capturedPage.emulateMedia({ colorScheme })
        const path = join(outputDirectory, `${name}-${colorScheme}.png`)
        await capturedPage.screenshot({ path, fullPage: true })
      }
      await capturedPage.close()
      await page.close()
    }
  } finally {
    await browser.close()
    pageServer.close()
    mac.close()
  }
}
