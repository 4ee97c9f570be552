import type { CheckerMessage, PauseReason } from '@tellpad/shared/fact-check'
import type { Page } from 'playwright-core'
import { READY_STATUS } from '../../extension/fake-mac-server'
import type { Scenario, ScenarioContext } from './scenario'

async function openPopupWithText({ browser, page }: ScenarioContext, text: string): Promise<Page> {
  const popup = await browser.openPopup(page)
  await popup.setViewportSize({ width: 360, height: 200 })
  await popup.getByText(text).waitFor()
  return popup
}

function createConnectionScenario(
  helloReply: CheckerMessage | null,
  expectedText: string,
): Scenario {
  return async (context) => {
    const { browser, mac, page, pageServer } = context
    mac.setHelloReply(helloReply)
    await page.goto(pageServer.addPage('', 'news.example.test'))
    await browser.setSiteEnabled(page, true)
    return openPopupWithText(context, expectedText)
  }
}

function createPauseScenario(pauseReason: PauseReason): Scenario {
  return createConnectionScenario({ t: 'status', pauseReason, checkAhead: true }, 'Paused')
}

function createSiteScenario(hostname: string, isAllSitesOn: boolean): Scenario {
  return async (context) => {
    await context.page.goto(context.pageServer.addPage('', hostname))
    await context.browser.setAllSitesEnabled(context.page, isAllSitesOn)
    return openPopupWithText(context, 'This site is')
  }
}

const showConnectedPopup = createConnectionScenario(READY_STATUS, 'Fact alerts are on')

export const popupScenarios: Record<string, Scenario> = {
  'popup-site-on': showConnectedPopup,
  'popup-site-off': createSiteScenario('blog.example.test', false),
  'popup-site-long-name': createSiteScenario(
    'research.department-of-astronomy.university.example.test',
    false,
  ),
  'popup-permission-refused': async (context) => {
    const popup = await createSiteScenario('blog.example.test', false)(context)
    // Automation cannot answer the browser's prompt.
    await popup.evaluate('chrome.permissions.request = async () => false')
    await popup.getByRole('switch').first().click()
    await popup.getByRole('alert').waitFor()
    return popup
  },
  'popup-private-window': async (context) => {
    const popup = await showConnectedPopup(context)
    // Automation cannot open the popup in a private window.
    await popup.addInitScript('chrome.tabs.query = async () => [{ incognito: true }]')
    await popup.reload()
    await popup.getByText('Off in private windows').waitFor()
    return popup
  },
  'popup-site-skipped': createSiteScenario('mail.example.test', true),
  'popup-unsupported-page': async (context) => {
    await context.page.goto('chrome://version/')
    return openPopupWithText(context, 'This page can’t be checked')
  },
  'popup-connecting': createConnectionScenario({ t: 'pong' }, 'Connecting'),
  'popup-unreachable': createConnectionScenario(null, 'isn’t running'),
  'popup-approval': createConnectionScenario(
    { t: 'approvalPending', confirmationCode: '482731' },
    '482731',
  ),
  'popup-denied': createConnectionScenario({ t: 'approvalDenied' }, 'was denied'),
  'popup-version-mismatch': createConnectionScenario({ t: 'unsupportedVersion', v: 2 }, 'Update'),
  'popup-paused-no-ai': createPauseScenario('noAi'),
  'popup-paused-no-phone': createPauseScenario('noPhone'),
  'popup-paused-alerts-off': createPauseScenario('alertsOff'),
  'popup-invalid-port': async (context) => {
    const popup = await showConnectedPopup(context)
    await popup.getByLabel('Mac app port').fill('80')
    await popup.keyboard.press('Enter')
    return popup
  },
  'popup-unreadable-settings': async (context) => {
    await context.browser.overwriteSettings({ version: 2 })
    await context.page.goto(context.pageServer.addPage('', 'news.example.test'))
    return openPopupWithText(context, 'Settings can’t be read')
  },
}
