import type { ReactNode } from 'react'
import type { FactCheckState } from '../../fact-check/types'
import SettingField from '../commands/SettingField'
import { formatCount } from '../format-count'
import Caption from '../ui/Caption'
import CardBody from '../ui/CardBody'
import Section from '../ui/Section'
import CheckAheadRow from './CheckAheadRow'
import { parseDailyLimit } from './parse-daily-limit'

export default function SpendingSection({ factCheck }: { factCheck: FactCheckState }): ReactNode {
  return (
    <Section title="Spending">
      <CardBody>
        <SettingField
          label="Daily limit"
          accessory={<Caption>One check is one paragraph</Caption>}
          inputMode="numeric"
          savedText={formatCount(factCheck.dailyLimit)}
          parseText={parseDailyLimit}
        />
      </CardBody>
      <CheckAheadRow isOn={factCheck.checkAhead} />
    </Section>
  )
}
