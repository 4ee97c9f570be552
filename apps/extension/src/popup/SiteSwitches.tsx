import { AppWindow, Globe } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import type { SiteCommand } from '../messages'
import type { SiteStatus, SkipReason } from '../sites/site-policy'
import styles from './SiteSwitches.module.css'
import SwitchRow from './SwitchRow'

interface Props {
  site: SiteStatus
  isAllSitesOn: boolean
  /** Resolves with false if the user refuses the browser's permission prompt. */
  onCommand: (command: SiteCommand) => Promise<boolean>
}

const SITE_DESCRIPTIONS: Record<SkipReason | 'on' | 'off', string> = {
  on: 'On for this site',
  off: 'Nothing is read on this site',
  local: 'Skipped as a local address',
  mail: 'Skipped as a mail site',
  chat: 'Skipped as a chat site',
  documents: 'Skipped as a document site',
  banking: 'Skipped as a banking site',
}

export default function SiteSwitches({ site, isAllSitesOn, onCommand }: Props): ReactNode {
  const [isPermitted, setIsPermitted] = useState(true)

  function sendCommand(command: SiteCommand): void {
    onCommand(command).then(setIsPermitted, () => setIsPermitted(false))
  }

  return (
    <>
      <section className={styles.card} aria-label="Sites">
        {'hostname' in site && (
          <SwitchRow
            icon={AppWindow}
            title={site.hostname}
            description={SITE_DESCRIPTIONS[site.kind === 'skipped' ? site.reason : site.kind]}
            isOn={site.kind === 'on'}
            onChange={(isOn) => sendCommand({ t: 'setSite', hostname: site.hostname, isOn })}
          />
        )}
        <SwitchRow
          icon={Globe}
          title="All sites"
          description="Except local and well-known mail, chat, document and banking sites"
          isOn={isAllSitesOn}
          onChange={(isOn) => sendCommand({ t: 'setAllSites', isOn })}
        />
      </section>
      {!isPermitted && (
        <p role="alert">The browser didn’t give Tellpad access. Try again, and choose Allow.</p>
      )}
    </>
  )
}
