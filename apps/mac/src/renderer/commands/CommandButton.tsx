import type { ReactNode } from 'react'
import type { WindowCommand } from '../../app/window-commands'
import Button, { type ButtonProps } from '../ui/Button'
import { useSendCommand } from './useSendCommand'

interface Props extends Omit<ButtonProps, 'onClick'> {
  command: WindowCommand
}

export default function CommandButton({ command, ...buttonProps }: Props): ReactNode {
  const sendCommand = useSendCommand()
  return <Button {...buttonProps} onClick={() => void sendCommand(command)} />
}
