import {
  SENSITIVE_DOMAINS,
  SENSITIVE_HOSTNAME_PATTERNS,
  type SensitiveCategory,
} from './sensitive-domains'

export interface SiteChoices {
  isAllSitesOn: boolean
  enabledHostnames: string[]
  disabledHostnames: string[]
}

export interface PageAddress {
  /** Undefined if the browser withholds it, as it does for its own pages. */
  url: string | undefined
  isPrivateWindow: boolean
}

export interface FrameAddress extends PageAddress {
  url: string
  /** The URL of the tab's top frame. */
  tabUrl: string | undefined
}

export type SkipReason = SensitiveCategory | 'local'

export type SiteStatus =
  | { kind: 'unsupportedPage' }
  | { kind: 'privateWindow' }
  | { kind: 'on' | 'off'; hostname: string }
  | { kind: 'skipped'; hostname: string; reason: SkipReason }

export const ALL_SITES_PATTERN = '*://*/*'

/** Chrome runs no content script on its store. */
const EXTENSION_STORE_HOSTNAME = 'chromewebstore.google.com'

/** An IPv4 address, a name without a dot (IPv6 addresses included), or a private-use suffix. */
const LOCAL_HOSTNAME_PATTERN =
  /^[\d.]+$|^[^.]+$|\.(localhost|local|localdomain|internal|intranet|lan|home|corp|home\.arpa|ts\.net)$/

export function createSitePattern(hostname: string): string {
  return `*://${hostname}/*`
}

function findSkipReason(hostname: string): SkipReason | undefined {
  const name = hostname.replace(/\.$/, '')
  if (LOCAL_HOSTNAME_PATTERN.test(name)) return 'local'
  const categories = Object.keys(SENSITIVE_DOMAINS) as SensitiveCategory[]
  return categories.find(
    (category) =>
      SENSITIVE_HOSTNAME_PATTERNS[category].test(name) ||
      SENSITIVE_DOMAINS[category].some((domain) => `.${name}`.endsWith(`.${domain}`)),
  )
}

export function getSiteStatus(page: PageAddress, choices: SiteChoices): SiteStatus {
  if (page.isPrivateWindow) return { kind: 'privateWindow' }
  if (!page.url || !/^https?:/.test(page.url)) return { kind: 'unsupportedPage' }

  const { hostname } = new URL(page.url)
  if (hostname === EXTENSION_STORE_HOSTNAME) return { kind: 'unsupportedPage' }
  if (choices.enabledHostnames.includes(hostname)) return { kind: 'on', hostname }
  if (!choices.isAllSitesOn) return { kind: 'off', hostname }

  const reason = findSkipReason(hostname)
  if (reason) return { kind: 'skipped', hostname, reason }
  return { kind: choices.disabledHostnames.includes(hostname) ? 'off' : 'on', hostname }
}

/** A frame is read only if its own site and the site of its tab are both on. */
export function isFrameAllowed(frame: FrameAddress, choices: SiteChoices): boolean {
  return [frame.url, frame.tabUrl].every(
    (url) => getSiteStatus({ ...frame, url }, choices).kind === 'on',
  )
}
