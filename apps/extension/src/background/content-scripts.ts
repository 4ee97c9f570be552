import { CONTENT_SCRIPT_FILE } from '../file-names'
import { SENSITIVE_DOMAINS } from '../sites/sensitive-domains'
import {
  ALL_SITES_PATTERN,
  createSitePattern,
  getSiteStatus,
  type SiteChoices,
} from '../sites/site-policy'

export type ScriptingApi = Pick<typeof chrome, 'scripting' | 'tabs'>

const SENSITIVE_PATTERNS = Object.values(SENSITIVE_DOMAINS)
  .flat()
  .map((domain) => createSitePattern(`*.${domain}`))

/** Match patterns cannot express every skipped site. The relay stops the script on the others. */
function listContentScripts(choices: SiteChoices): chrome.scripting.RegisteredContentScript[] {
  const script = { js: [CONTENT_SCRIPT_FILE], allFrames: true, runAt: 'document_end' as const }
  return [
    { ...script, id: 'enabled-sites', matches: choices.enabledHostnames.map(createSitePattern) },
    {
      ...script,
      id: 'all-sites',
      matches: choices.isAllSitesOn ? [ALL_SITES_PATTERN] : [],
      excludeMatches: [...SENSITIVE_PATTERNS, ...choices.disabledHostnames.map(createSitePattern)],
    },
  ].filter(({ matches }) => matches.length > 0)
}

async function updateTab(
  { scripting, tabs }: ScriptingApi,
  { id: tabId, url, incognito }: chrome.tabs.Tab,
  choices: SiteChoices,
): Promise<void> {
  if (tabId === undefined) return
  const isOn = getSiteStatus({ url, isPrivateWindow: incognito }, choices).kind === 'on'
  const injection = {
    target: { tabId, allFrames: true },
    files: [CONTENT_SCRIPT_FILE],
    injectImmediately: true,
  }
  // Both calls reject for a tab that has closed, and the first for a tab with no content script.
  await Promise.allSettled([
    tabs.sendMessage(tabId, 'siteChoicesChanged'),
    isOn && scripting.executeScript(injection),
  ])
}

/** Applies `choices` to pages that load later, and to open tabs. */
export async function syncContentScripts(api: ScriptingApi, choices: SiteChoices): Promise<void> {
  await api.scripting.unregisterContentScripts()
  await api.scripting.registerContentScripts(listContentScripts(choices))
  // Not awaited: a frozen tab answers only when the user returns to it.
  for (const tab of await api.tabs.query({})) void updateTab(api, tab, choices)
}
