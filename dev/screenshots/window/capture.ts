import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { Page } from 'playwright-core'
import { WINDOW_SIZE } from '../../../apps/mac/src/app/window-position'
import { launchChromium } from '../../browser/chromium'
import { startViteServer } from '../../browser/vite-server'
import type { CaptureScreenshots } from '../types'
import { scenarios } from './scenarios'
import type { Step } from './types'

export const captureScreenshots: CaptureScreenshots = async (outputDirectory, nameFilter) => {
  const browser = await launchChromium()
  const server = await startViteServer(fileURLToPath(new URL('.', import.meta.url)))
  try {
    const page = await browser.newPage({
      baseURL: server.resolvedUrls?.local[0],
      viewport: WINDOW_SIZE,
      deviceScaleFactor: 2,
      reducedMotion: 'reduce',
    })
    for (const [name, { steps = [] }] of Object.entries(scenarios)) {
      if (!name.includes(nameFilter)) continue
      await page.goto(`/?scenario=${name}`)
      await page.getByRole('main').waitFor()
      for (const step of steps) await performStep(page, step)
      await page.mouse.move(0, 0)
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme })
        await page.screenshot({ path: join(outputDirectory, `${name}-${colorScheme}.png`) })
      }
    }
  } finally {
    await browser.close()
    await server.close()
  }
}

function performStep(page: Page, step: Step): Promise<void> {
  if ('click' in step) {
    return page.getByRole('button', { name: new RegExp(`^${step.click}`) }).click()
  }
  if ('select' in step) return page.getByRole('radio', { name: step.select }).check()
  if ('fill' in step) return page.getByRole('textbox', { name: step.fill }).fill(step.text)
  if ('press' in step) return page.keyboard.press(step.press)
  return page
    .getByRole('region', { name: step.scrollTo })
    .evaluate((section) => section.scrollIntoView())
}
