import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import Button from '../ui/Button'
import ButtonGroup from '../ui/ButtonGroup'
import Dialog from '../ui/Dialog'
import ScreenHeading from '../ui/ScreenHeading'

interface Props {
  macName: string
  onConfirm: () => void
  onCancel: () => void
}

export default function DeleteDialog({ macName, onConfirm, onCancel }: Props): ReactElement {
  return (
    <Dialog onDismiss={onCancel}>
      <ScreenHeading
        overline={macName}
        title="Delete this Mac?"
        description="It’s connected now. Tellpad will disconnect, and you’ll need to scan its code to pair again."
      />
      <ButtonGroup>
        <Button variant="destructive" label="Delete" icon={Trash} onPress={onConfirm} />
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      </ButtonGroup>
    </Dialog>
  )
}
