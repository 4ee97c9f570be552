import type { MouseEvent, ReactNode } from 'react'
import type { ApprovalRequest } from '../../fact-check/types'
import { useSendCommand } from '../commands/useSendCommand'
import Brackets from '../ui/Brackets'
import Button from '../ui/Button'
import ButtonGroup from '../ui/ButtonGroup'
import Dialog from '../ui/Dialog'
import styles from './ApprovalDialog.module.css'

interface Props {
  request: ApprovalRequest
  children: ReactNode
}

export default function ApprovalDialog({ request, children }: Props): ReactNode {
  const sendCommand = useSendCommand()

  function sendAnswer(isApproved: boolean): void {
    void sendCommand({ type: 'answerApproval', requestId: request.requestId, isApproved })
  }

  function handleApprove(event: MouseEvent): void {
    // The second click of a double click would approve the next request, unread.
    if (event.detail < 2) sendAnswer(true)
  }

  return (
    <Dialog
      title={`Connect ${request.browserName}?`}
      description={`Approve only if Tellpad’s popup in ${request.browserName} shows this code. It can then send page text to your AI.`}
      onCancel={() => sendAnswer(false)}
    >
      <Brackets>
        <p className={styles.code}>{request.confirmationCode}</p>
      </Brackets>
      {children}
      <ButtonGroup>
        <Button variant="secondary" onClick={() => sendAnswer(false)}>
          Deny
        </Button>
        <Button variant="primary" onClick={handleApprove}>
          Approve
        </Button>
      </ButtonGroup>
    </Dialog>
  )
}
