import { useSyncExternalStore, type ReactNode } from 'react'
import { getSiteStatus, type PageAddress } from '../sites/site-policy'
import Header from './Header'
import type { PopupClient } from './popup-client'
import PortForm from './PortForm'
import SiteSwitches from './SiteSwitches'
import StatusPanel from './StatusPanel'
import { summarizeStatus } from './status-summary'

interface Props {
  client: PopupClient
  page: PageAddress
}

export default function Popup({ client, page }: Props): ReactNode {
  const state = useSyncExternalStore(client.onStateChange, client.getState)
  if (!state) return <Header label="Starting" tone="neutral" />

  const site = getSiteStatus(page, state.siteChoices)
  const summary = summarizeStatus(state, site)
  return (
    <>
      <Header {...summary.badge} />
      <main>
        <StatusPanel summary={summary} onCommand={client.sendCommand} />
        {state.settingsError !== 'unreadable' && (
          <>
            <SiteSwitches
              site={site}
              isAllSitesOn={state.siteChoices.isAllSitesOn}
              onCommand={client.sendSiteCommand}
            />
            {state.settingsError === 'saveFailed' && (
              <p role="alert">That change wasn’t saved. Try again.</p>
            )}
            <PortForm
              port={state.port}
              onSave={(port) => client.sendCommand({ t: 'setPort', port })}
            />
          </>
        )}
      </main>
    </>
  )
}
