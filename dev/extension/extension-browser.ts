import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from 'playwright-core'
import { ALL_SITES_PATTERN, createSitePattern } from '../../apps/extension/src/sites/site-policy'
import { getChromiumOptions } from '../browser/chromium'
import { waitUntil } from '../wait-until'
import { evaluateInContentScript } from './content-script-driver'
import { allowHostPermission, openPopup, setPopupSwitch } from './popup-driver'
import { overwriteSettings } from './worker-driver'

const EXTENSION_DIRECTORY = fileURLToPath(new URL('../../apps/extension', import.meta.url))
const IS_RUNNING_EXPRESSION = 'window.contentScriptLifetime?.aborted === false'

export interface ExtensionBrowser {
  context: BrowserContext
  /** Opens the toolbar popup for the tab of `page`. */
  openPopup(page: Page): Promise<Page>
  /** Sets the popup's switch for the site that `page` shows. */
  setSiteEnabled(page: Page, isOn: boolean): Promise<void>
  setAllSitesEnabled(page: Page, isOn: boolean): Promise<void>
  /** Merges `changes` into the stored settings, and stops the worker so that it reads them. */
  overwriteSettings(changes: object): Promise<void>
  close(): Promise<void>
}

interface ExtensionBrowserOptions extends BrowserContextOptions {
  /** The port of the Mac app's extension server. */
  port: number
}

/** Builds in a child process, because Vite cannot load inside Jest. */
export async function buildExtension(outputDirectory: string): Promise<void> {
  const nodeArguments = ['--import', 'tsx', 'scripts/build.ts', outputDirectory]
  await promisify(execFile)(process.execPath, nodeArguments, {
    cwd: EXTENSION_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
  })
}

/** Builds the extension, and launches Chromium with it. Every site is off. */
export async function launchExtensionBrowser({
  port,
  ...contextOptions
}: ExtensionBrowserOptions): Promise<ExtensionBrowser> {
  const buildDirectory = await mkdtemp(join(tmpdir(), 'tellpad-extension-'))
  await buildExtension(buildDirectory)
  const chromeDirectory = join(buildDirectory, 'chrome')
  const context = await chromium.launchPersistentContext('', {
    ...contextOptions,
    ...getChromiumOptions([
      `--disable-extensions-except=${chromeDirectory}`,
      `--load-extension=${chromeDirectory}`,
      // Enables the DevTools command that clicks the toolbar button.
      '--enable-unsafe-extension-debugging',
    ]),
  })
  const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'))
  const extensionId = new URL(worker.url()).host
  await overwriteSettings(context, extensionId, { port })

  async function setSwitch(
    page: Page,
    name: string,
    pattern: string,
    isOn: boolean,
  ): Promise<void> {
    if (isOn) await allowHostPermission(context, extensionId, pattern)
    const popup = await openPopup(page, extensionId)
    await setPopupSwitch(popup, name, isOn)
    await popup.close()
  }

  return {
    context,
    openPopup: (page) => openPopup(page, extensionId),
    async setSiteEnabled(page, isOn) {
      const { hostname } = new URL(page.url())
      await setSwitch(page, hostname, createSitePattern(hostname), isOn)
      if (isOn) await waitUntil(() => evaluateInContentScript(page, IS_RUNNING_EXPRESSION))
    },
    setAllSitesEnabled: (page, isOn) => setSwitch(page, 'All sites', ALL_SITES_PATTERN, isOn),
    overwriteSettings: (changes) => overwriteSettings(context, extensionId, changes),
    async close() {
      await context.close()
      await rm(buildDirectory, { recursive: true, force: true })
    },
  }
}
