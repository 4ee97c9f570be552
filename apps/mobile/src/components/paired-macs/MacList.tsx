import type { ReactElement } from 'react'
import { usePairedMacs } from '../../contexts/app-context'
import { useAppNavigation } from '../../navigation/routes'
import Card from '../ui/Card'
import Section from '../ui/Section'
import DeletableRow from './DeletableRow'
import MacBadge from './MacBadge'
import MacRow from './MacRow'

export default function MacList(): ReactElement {
  const navigation = useAppNavigation()
  const { macs, unreadableIds, deleteMac } = usePairedMacs((state) => state)

  return (
    <Section footnote="Tap to connect. Swipe left to delete.">
      <Card>
        {macs.map((mac) => (
          <MacRow key={mac.id} mac={mac} />
        ))}
        {unreadableIds.map((macId) => (
          <DeletableRow
            key={macId}
            leading={<MacBadge status="unreadable" />}
            title="Unknown Mac"
            description="Unreadable. Tap to re-scan."
            descriptionColor="red"
            onPress={() => navigation.navigate('Scan')}
            onDelete={() => void deleteMac(macId)}
          />
        ))}
      </Card>
    </Section>
  )
}
