import type { SiteCommand } from '../messages'
import { ALL_SITES_PATTERN, createSitePattern, type SiteChoices } from './site-policy'

/** The host permission that `command` needs in order to turn its sites on. */
export function getRequiredPermission(command: SiteCommand): chrome.permissions.Permissions {
  const pattern = command.t === 'setSite' ? createSitePattern(command.hostname) : ALL_SITES_PATTERN
  return { origins: [pattern] }
}

export function applySiteCommand(choices: SiteChoices, command: SiteCommand): SiteChoices {
  if (command.t === 'setAllSites') return { ...choices, isAllSitesOn: command.isOn }
  const isOtherSite = (hostname: string): boolean => hostname !== command.hostname
  const enabledHostnames = choices.enabledHostnames.filter(isOtherSite)
  const disabledHostnames = choices.disabledHostnames.filter(isOtherSite)
  if (command.isOn) enabledHostnames.push(command.hostname)
  else disabledHostnames.push(command.hostname)
  return { ...choices, enabledHostnames, disabledHostnames }
}
