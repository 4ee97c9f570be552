import { useState, type ReactNode } from 'react'
import type { WindowCommand } from '../../app/window-commands'
import Button, { type ButtonProps } from '../ui/Button'
import ButtonGroup from '../ui/ButtonGroup'
import Dialog from '../ui/Dialog'
import { useSendCommand } from './useSendCommand'

interface Props {
  label: string
  variant: ButtonProps['variant']
  question: string
  consequence: string
  command: WindowCommand
  onSuccess?: () => void
}

/** Sends a destructive `command` after the user confirms it. */
export default function ConfirmButton({
  label,
  variant,
  question,
  consequence,
  command,
  onSuccess,
}: Props): ReactNode {
  const sendCommand = useSendCommand()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  function closeDialog(): void {
    setIsDialogOpen(false)
  }

  async function confirmCommand(): Promise<void> {
    closeDialog()
    if (await sendCommand(command)) onSuccess?.()
  }

  return (
    <>
      <Button variant={variant} aria-haspopup="dialog" onClick={() => setIsDialogOpen(true)}>
        {label}…
      </Button>
      {isDialogOpen && (
        <Dialog title={question} description={consequence} onCancel={closeDialog}>
          <ButtonGroup>
            <Button variant="secondary" onClick={closeDialog}>
              Cancel
            </Button>
            <Button variant="danger" onClick={() => void confirmCommand()}>
              {label}
            </Button>
          </ButtonGroup>
        </Dialog>
      )}
    </>
  )
}
