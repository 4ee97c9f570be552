import type { ReactNode } from 'react'
import type { FactCheckState } from '../../fact-check/types'
import SettingField from '../commands/SettingField'
import { formatCount } from '../format-count'
import Caption from '../ui/Caption'
import CardBody from '../ui/CardBody'
import Section from '../ui/Section'
import CheckAheadRow from './CheckAheadRow'
import { parseDailyLimit } from './parse-daily-limit'
import styles from './SpendingSection.module.css'
import { formatUsage } from './summarize-ai'

export default function SpendingSection({ factCheck }: { factCheck: FactCheckState }): ReactNode {
  const { dailyLimit, requestCountToday } = factCheck
  return (
    <Section title="Spending">
      <CardBody>
        <SettingField
          label="Daily limit"
          accessory={<Caption>{formatUsage(factCheck)}</Caption>}
          inputMode="numeric"
          savedText={formatCount(dailyLimit)}
          parseText={parseDailyLimit}
        />
        <meter
          className={styles.meter}
          aria-label="Checks today"
          value={requestCountToday}
          max={dailyLimit}
          data-full={requestCountToday >= dailyLimit}
        />
      </CardBody>
      <CheckAheadRow isOn={factCheck.checkAhead} />
    </Section>
  )
}
