import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { Browser, Page } from 'playwright-core'
import { LOAD_TIMEOUT_MS, runWithVitePages } from '../../browser/vite-pages'
import type { CaptureScreenshots } from '../types'
import { DEVICES, type Device } from './devices'
import { PhoneDriver } from './phone-driver'
import { SCENARIOS, type Scenario } from './scenarios'

const PAGE_DIRECTORY = fileURLToPath(new URL('.', import.meta.url))
const COLOR_SCHEMES = ['light', 'dark'] as const
/** The Welcome shapes have entered by now, and a played pattern is still highlighted. */
const ANIMATION_TIME_MS = 700

async function openPage(browser: Browser, url: string, device: Device): Promise<Page> {
  const page = await browser.newPage({
    viewport: device.viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
  })
  page.on('pageerror', (error) => console.error(error))
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) console.error(message.text())
  })
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets })
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS })
  if (device.fontScale) {
    await page.evaluate(
      (fontScale) => window.phonePage.emulateFontScale(fontScale),
      device.fontScale,
    )
  }
  return page
}

async function captureScenario(page: Page, scenario: Scenario, pathPrefix: string): Promise<void> {
  const services = await page.evaluateHandle(
    (macs) => window.phonePage.createServices(macs),
    scenario.macs ?? [],
  )
  const phone = new PhoneDriver(page, services)
  for (const runStep of scenario.steps) await runStep(phone)

  await page.evaluate((timeMs) => window.phonePage.pauseAnimations(timeMs), ANIMATION_TIME_MS)
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme })
    await page.evaluate(() => window.phonePage.waitForRender())
    await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png` })
  }
}

export const captureScreenshots: CaptureScreenshots = async (outputDirectory, nameFilter) => {
  await runWithVitePages(PAGE_DIRECTORY, async (browser, baseUrl) => {
    for (const device of DEVICES) {
      const scenarios = Object.entries(SCENARIOS).filter(
        ([name]) =>
          `${name}-${device.name}`.includes(nameFilter) &&
          (device.scenarioPattern?.test(name) ?? true),
      )
      if (scenarios.length === 0) continue
      const page = await openPage(browser, baseUrl, device)
      for (const [name, scenario] of scenarios) {
        await captureScenario(page, scenario, join(outputDirectory, `${name}-${device.name}`))
      }
      await page.close()
    }
  })
}
