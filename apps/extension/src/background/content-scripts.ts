import { CONTENT_SCRIPT_FILE } from '../file-names'
import {
  ALL_SITES_PATTERN,
  createSitePattern,
  getSiteStatus,
  type SiteChoices,
} from '../sites/site-policy'

export type ScriptingApi = Pick<typeof chrome, 'scripting' | 'tabs'>

async function registerContentScript(
  { scripting }: ScriptingApi,
  choices: SiteChoices,
): Promise<void> {
  const script = {
    id: 'content',
    js: [CONTENT_SCRIPT_FILE],
    allFrames: true,
    runAt: 'document_end' as const,
    matches: choices.isAllSitesOn
      ? [ALL_SITES_PATTERN]
      : choices.enabledHostnames.map(createSitePattern),
    excludeMatches: choices.disabledHostnames.map(createSitePattern),
  }
  await scripting.unregisterContentScripts()
  if (script.matches.length > 0) await scripting.registerContentScripts([script])
}

async function updateTab(
  { scripting, tabs }: ScriptingApi,
  { id: tabId, url, incognito }: chrome.tabs.Tab,
  choices: SiteChoices,
): Promise<void> {
  if (tabId === undefined) return
  const isOn = getSiteStatus({ url, isPrivateWindow: incognito }, choices).kind === 'on'
  const injection = { target: { tabId, allFrames: true }, files: [CONTENT_SCRIPT_FILE] }
  // Both calls reject for a tab that has closed, and the first for a tab with no content script.
  await Promise.allSettled([
    tabs.sendMessage(tabId, 'siteChoicesChanged'),
    isOn && scripting.executeScript(injection),
  ])
}

/** Applies `choices` to pages that load later, and to open tabs. */
export async function syncContentScripts(api: ScriptingApi, choices: SiteChoices): Promise<void> {
  await registerContentScript(api, choices)
  // Not awaited: a frozen tab answers only when the user returns to it.
  for (const tab of await api.tabs.query({})) void updateTab(api, tab, choices)
}
