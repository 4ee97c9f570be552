import type { ReactNode } from 'react'
import type { AiSetup } from '../../fact-check/types'
import Button from '../ui/Button'
import Caption from '../ui/Caption'
import Notice from '../ui/Notice'
import Progress from '../ui/Progress'
import type { AiSetupValues } from './useAiSetup'

interface Props {
  formId: string
  method: AiSetupValues['method']
  setup: AiSetup
  onCancel: () => void
}

export default function SetupFooter({ formId, method, setup, onCancel }: Props): ReactNode {
  return (
    <>
      {setup.status === 'failed' && setup.field === null && (
        <Notice tone="error" {...setup.explanation} />
      )}
      {setup.status === 'verifyingKey' ? (
        <Progress label="Verifying the key…" onCancel={onCancel} />
      ) : (
        <Button variant="primary" type="submit" form={formId}>
          {method === 'chatGpt' ? 'Continue with ChatGPT' : 'Save key'}
        </Button>
      )}
      <Caption>
        You agree that Tellpad uses this account to check page text automatically, on the sites you
        turn on.
      </Caption>
    </>
  )
}
