import { ALL_SITES_PATTERN, createSitePattern, type SiteChoices } from '../sites/site-policy'

type PermissionsApi = typeof chrome.permissions

/** Omits each choice whose host permission the user has revoked in the browser's own settings. */
export async function filterGrantedChoices(
  permissions: PermissionsApi,
  choices: SiteChoices,
): Promise<SiteChoices> {
  const patterns = [ALL_SITES_PATTERN, ...choices.enabledHostnames.map(createSitePattern)]
  const [hasAllSitesPermission = false, ...sitePermissions] = await Promise.all(
    patterns.map((pattern) => permissions.contains({ origins: [pattern] })),
  )
  return {
    isAllSitesOn: choices.isAllSitesOn && hasAllSitesPermission,
    enabledHostnames: choices.enabledHostnames.filter((_, index) => sitePermissions[index]),
    disabledHostnames: choices.disabledHostnames,
  }
}

export async function removeUnusedPermissions(
  permissions: PermissionsApi,
  choices: SiteChoices,
): Promise<void> {
  if (choices.isAllSitesOn) return
  const usedPatterns = choices.enabledHostnames.map(createSitePattern)
  // Chrome removes the permission of every single site together with ALL_SITES_PATTERN.
  if (usedPatterns.length > 0) usedPatterns.push(ALL_SITES_PATTERN)
  const { origins = [] } = await permissions.getAll()
  const unusedPatterns = origins.filter((pattern) => !usedPatterns.includes(pattern))
  if (unusedPatterns.length > 0) await permissions.remove({ origins: unusedPatterns })
}
