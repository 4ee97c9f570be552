import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { Page } from 'playwright-core'
import { WINDOW_SIZE } from '../../../apps/mac/src/app/window-position'
import { LOAD_TIMEOUT_MS, runWithVitePages } from '../../browser/vite-pages'
import type { CaptureScreenshots } from '../types'
import { scenarios } from './scenarios'
import type { Step } from './types'

const PAGE_DIRECTORY = fileURLToPath(new URL('.', import.meta.url))

export const captureScreenshots: CaptureScreenshots = async (outputDirectory, nameFilter) => {
  await runWithVitePages(PAGE_DIRECTORY, async (browser, baseUrl) => {
    const page = await browser.newPage({
      viewport: WINDOW_SIZE,
      deviceScaleFactor: 2,
      reducedMotion: 'reduce',
    })
    for (const [name, { steps = [] }] of Object.entries(scenarios)) {
      if (!name.includes(nameFilter)) continue
      await page.goto(`${baseUrl}?scenario=${name}`, { timeout: LOAD_TIMEOUT_MS })
      await page.getByRole('main').waitFor()
      for (const step of steps) await performStep(page, step)
      await page.mouse.move(0, 0)
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme })
        await page.screenshot({ path: join(outputDirectory, `${name}-${colorScheme}.png`) })
      }
    }
  })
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
