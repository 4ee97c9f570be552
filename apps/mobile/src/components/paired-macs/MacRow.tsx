import { formatDistanceToNow } from 'date-fns/formatDistanceToNow'
import { useState, type ReactElement } from 'react'
import { usePairedMacs, useSession } from '../../contexts/app-context'
import { useAppNavigation } from '../../navigation/routes'
import type { PairedMac } from '../../services/storage/pairing-storage'
import DeletableRow from './DeletableRow'
import DeleteDialog from './DeleteDialog'
import MacBadge from './MacBadge'

function describeLastConnection({ lastConnectedAt }: PairedMac): string {
  if (lastConnectedAt === null) return 'Never connected'
  return `Last connected ${formatDistanceToNow(lastConnectedAt)} ago`
}

export default function MacRow({ mac }: { mac: PairedMac }): ReactElement {
  const navigation = useAppNavigation()
  const isConnected = useSession(({ macId, state }) => macId === mac.id && state === 'connected')
  const connectToMac = useSession((session) => session.connectToMac)
  const deleteMac = usePairedMacs((state) => state.deleteMac)
  const [isConfirming, setIsConfirming] = useState(false)

  function selectMac(): void {
    if (!isConnected) connectToMac(mac.id)
    navigation.popToTop()
  }

  const confirmDeletion = (): void => void deleteMac(mac.id)

  return (
    <>
      <DeletableRow
        leading={<MacBadge status={isConnected ? 'connected' : 'paired'} />}
        title={mac.name}
        description={isConnected ? 'Connected now' : describeLastConnection(mac)}
        descriptionColor={isConnected ? 'green' : 'textMuted'}
        onPress={selectMac}
        onDelete={isConnected ? () => setIsConfirming(true) : confirmDeletion}
      />
      {isConfirming && (
        <DeleteDialog
          macName={mac.name}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
