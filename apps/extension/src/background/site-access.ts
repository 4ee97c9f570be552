import { createNanoEvents, type Unsubscribe } from 'nanoevents'
import PQueue from 'p-queue'
import type { SiteCommand } from '../messages'
import { applySiteCommand, getRequiredPermission } from '../sites/site-commands'
import type { SiteChoices } from '../sites/site-policy'
import { syncContentScripts, type ScriptingApi } from './content-scripts'
import { filterGrantedChoices, removeUnusedPermissions } from './host-permissions'
import type { SettingsStore } from './settings-store'

export type SiteAccessApi = ScriptingApi & Pick<typeof chrome, 'permissions'>

/** Keeps the stored choices, the host permissions and the content scripts in agreement. */
export interface SiteAccess {
  /** The stored choices for which the browser has granted permission. */
  getChoices(): SiteChoices
  handleCommand(command: SiteCommand): Promise<void>
  syncPermissions(): Promise<void>
  onChange(listener: () => void): Unsubscribe
}

export async function createSiteAccess(
  api: SiteAccessApi,
  store: SettingsStore,
): Promise<SiteAccess> {
  const events = createNanoEvents<{ change: () => void }>()
  const queue = new PQueue({ concurrency: 1 })
  let choices = await loadChoices()
  /** The browser's permission prompt can close the popup, so its command waits here. */
  let pendingCommand: SiteCommand | null = null

  function loadChoices(): Promise<SiteChoices> {
    return filterGrantedChoices(api.permissions, store.getSettings().siteChoices)
  }

  async function saveCommandIfPermitted(command: SiteCommand): Promise<void> {
    pendingCommand = command
    if (command.isOn && !(await api.permissions.contains(getRequiredPermission(command)))) return
    pendingCommand = null
    await store.updateSettings({ siteChoices: applySiteCommand(choices, command) })
  }

  async function updateChoices(command: SiteCommand | null): Promise<void> {
    if (command) await saveCommandIfPermitted(command)
    choices = await loadChoices()
    try {
      await syncContentScripts(api, choices)
      if (command?.isOn === false) await removeUnusedPermissions(api.permissions, choices)
    } finally {
      events.emit('change')
    }
  }

  return {
    getChoices: () => choices,
    handleCommand: (command) => queue.add(() => updateChoices(command)),
    syncPermissions: () => queue.add(() => updateChoices(pendingCommand)),
    onChange: (listener) => events.on('change', listener),
  }
}
