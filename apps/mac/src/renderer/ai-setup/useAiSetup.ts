import { useRef, useState } from 'react'
import type { FactCheckCommand } from '../../fact-check/commands'
import type { AiAccount, FactCheckState } from '../../fact-check/types'
import { useSendCommand } from '../commands/useSendCommand'
import { useSetViewName } from '../navigation'

export type ApiKeyFields = Omit<Extract<FactCheckCommand, { type: 'saveApiKey' }>, 'type'>

export interface AiSetupValues extends ApiKeyFields {
  method: 'chatGpt' | 'apiKey'
}

interface AiSetupForm {
  values: AiSetupValues
  changeValues: (changes: Partial<AiSetupValues>) => void
  startSetup: () => Promise<void>
  cancelSetup: () => void
}

/** Holds what the user has typed until a setup succeeds. */
export function useAiSetup({ account, setup }: FactCheckState): AiSetupForm {
  const sendCommand = useSendCommand()
  const setViewName = useSetViewName()
  const [edits, setEdits] = useState<Partial<AiSetupValues>>({})
  const cancelCountRef = useRef(0)
  const values = { ...getInitialValues(account), ...edits }

  function changeValues(changes: Partial<AiSetupValues>): void {
    setEdits({ ...edits, ...changes })
    // An attempt or a failure applies only to the values that were submitted.
    if (setup.status !== 'idle') cancelSetup()
  }

  async function startSetup(): Promise<void> {
    const { method, ...fields } = values
    const cancelCount = cancelCountRef.current
    const state = await sendCommand(
      method === 'chatGpt' ? { type: 'signInWithChatGpt' } : { type: 'saveApiKey', ...fields },
    )
    // The command resolves when the attempt ends. A cancelled attempt also ends as `idle`.
    if (state?.factCheck.setup.status === 'idle' && cancelCount === cancelCountRef.current) {
      setEdits({})
      setViewName((viewName) => (viewName === 'aiSetup' ? 'ai' : viewName))
    }
  }

  function cancelSetup(): void {
    cancelCountRef.current += 1
    void sendCommand({ type: 'cancelAiSetup' })
  }

  return { values, changeValues, startSetup, cancelSetup }
}

/** A replacement key starts with the current base URL, so that it goes to the same service. */
function getInitialValues(account: AiAccount): AiSetupValues {
  return account.kind === 'apiKey'
    ? { method: 'apiKey', apiKey: '', model: account.model, baseUrl: account.baseUrl ?? '' }
    : { method: 'chatGpt', apiKey: '', model: '', baseUrl: '' }
}
