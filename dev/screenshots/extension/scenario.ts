import type { Page } from 'playwright-core'
import type { ExtensionBrowser } from '../../extension/extension-browser'
import type { FakeMacServer } from '../../extension/fake-mac-server'
import type { PageServer } from '../../extension/page-server'

export interface ScenarioContext {
  browser: ExtensionBrowser
  mac: FakeMacServer
  pageServer: PageServer
  page: Page
}

/** Brings the extension into one state, and returns the page that shows it. */
export type Scenario = (context: ScenarioContext) => Promise<Page>
