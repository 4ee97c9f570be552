import type { Browser } from 'playwright-core'
import { launchChromium } from './chromium'
import { getServerUrl, startViteServer } from './vite-server'

/** The first load waits for Vite to bundle the dependencies. */
export const LOAD_TIMEOUT_MS = 180_000

/** Serves the pages in `rootDirectory` and runs Chromium, until `callback` settles. */
export async function runWithVitePages<Result>(
  rootDirectory: string,
  callback: (browser: Browser, baseUrl: string) => Promise<Result>,
): Promise<Result> {
  const browser = await launchChromium()
  const server = await startViteServer(rootDirectory)
  try {
    return await callback(browser, getServerUrl(server))
  } finally {
    await browser.close()
    await server.close()
  }
}
