import { useDeferredValue, type ReactElement } from 'react'
import { usePairedMacs } from '../../contexts/app-context'
import { useAppNavigation } from '../../navigation/routes'
import Card from '../ui/Card'
import Section from '../ui/Section'
import DeletableRow from './DeletableRow'
import MacBadge from './MacBadge'
import MacRow from './MacRow'

/** Enough to fill a phone's screen. Any further rows follow in a background render. */
const INITIAL_ROW_COUNT = 10

export default function MacList(): ReactElement {
  const navigation = useAppNavigation()
  const { macs, unreadableIds, deleteMac } = usePairedMacs((state) => state)
  const maxRowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT)

  return (
    <Section footnote="Tap to connect. Swipe left to delete.">
      <Card>
        {macs.slice(0, maxRowCount).map((mac) => (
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
