import type { BrowserContext, Page } from 'playwright-core'
import { waitUntil } from '../wait-until'

/** Stops the background worker, as the browser does when it is idle. */
export async function stopWorker(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page)
  await session.send('ServiceWorker.enable')
  await session.send('ServiceWorker.stopAllWorkers')
  await session.detach()
}

/** Edits the stored settings from an extension page that, unlike the popup, opens no socket. */
export async function overwriteSettings(
  context: BrowserContext,
  extensionId: string,
  changes: object,
): Promise<void> {
  const page = await context.newPage()
  await page.goto(`chrome-extension://${extensionId}/manifest.json`)
  await waitUntil(() => page.evaluate(async () => (await chrome.storage.local.get()).settings))
  await page.evaluate(async (changes) => {
    const { settings } = await chrome.storage.local.get<{ settings: object }>()
    await chrome.storage.local.set({ settings: { ...settings, ...changes } })
  }, changes)
  await stopWorker(page)
  await page.close()
}
