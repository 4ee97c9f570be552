import type { BrowserContext, Page } from 'playwright-core'
import { POPUP_FILE } from '../../apps/extension/src/file-names'
import { waitUntil } from '../wait-until'

/** Answers the permission prompt for `pattern` in advance, because automation cannot reach it. */
export async function allowHostPermission(
  context: BrowserContext,
  extensionId: string,
  pattern: string,
): Promise<void> {
  const page = await context.newPage()
  await page.goto('chrome://extensions')
  await page.evaluate(`chrome.developerPrivate.addHostPermission('${extensionId}', '${pattern}')`)
  await page.close()
}

/**
 * Clicks the toolbar button, which grants `activeTab`. Playwright cannot attach to the bubble that
 * opens, so the same document is then opened in a background tab, with `page` still the active one.
 */
export async function openPopup(page: Page, extensionId: string): Promise<Page> {
  const context = page.context()
  const session = await context.browser()?.newBrowserCDPSession()
  if (!session) throw new Error('The context of page has no browser')
  const popupUrl = `chrome-extension://${extensionId}/${POPUP_FILE}`
  const popup = await context.newPage()
  await page.bringToFront()

  const findTargetId = async (type: string, url: string): Promise<string> => {
    let targetId = ''
    await waitUntil(async () => {
      const { targetInfos } = await session.send('Target.getTargets', { filter: [{ type }] })
      targetId = targetInfos.find((target) => target.url === url)?.targetId ?? ''
      return targetId
    })
    return targetId
  }
  const tabTargetId = await findTargetId('tab', page.url())
  await session.send('Extensions.triggerAction', { id: extensionId, targetId: tabTargetId })
  await session.send('Target.closeTarget', { targetId: await findTargetId('page', popupUrl) })
  await session.detach()

  await popup.goto(popupUrl)
  return popup
}

/** Resolves once the background has applied the change. */
export async function setPopupSwitch(popup: Page, name: string, isOn: boolean): Promise<void> {
  const control = popup.getByRole('switch', { name, exact: true })
  if ((await control.isChecked()) !== isOn) await control.click()
  await popup.getByRole('switch', { name, exact: true, checked: isOn }).waitFor()
}
