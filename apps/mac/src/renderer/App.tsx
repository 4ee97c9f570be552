import type { Explanation } from '@tellpad/shared/fact-check'
import { useState, type ReactNode } from 'react'
import type { WindowApi } from '../app/window-api'
import type { WindowCommand } from '../app/window-commands'
import type { WindowState } from '../app/window-state'
import LinkArtwork from './artwork/LinkArtwork'
import { explainRejection } from './commands/explain-rejection'
import { CommandContext } from './commands/useSendCommand'
import ApprovalDialog from './extension/ApprovalDialog'
import Headline from './ui/Headline'
import Toast from './ui/Toast'
import View from './ui/View'
import { useCloseOnEscape } from './useCloseOnEscape'
import { useWindowState } from './useWindowState'
import ViewRouter from './ViewRouter'

export default function App({ api }: { api: WindowApi }): ReactNode {
  const state = useWindowState(api)
  const [rejection, setRejection] = useState<Explanation | null>(null)
  useCloseOnEscape(api)

  async function sendCommand(command: WindowCommand): Promise<WindowState | null> {
    setRejection(null)
    try {
      await api.sendCommand(command)
      return await api.getState()
    } catch {
      setRejection(explainRejection(command))
      return null
    }
  }

  if (state === 'loading') return null
  if (state === 'unavailable') {
    return (
      <View title="Tellpad">
        <Headline artwork={<LinkArtwork status="failed" />} title="Tellpad isn’t responding">
          Press ⌘Q to quit, then open Tellpad again.
        </Headline>
      </View>
    )
  }

  const [approvalRequest] = state.factCheck.extension.approvalRequests
  const toast = rejection && <Toast explanation={rejection} onDismiss={() => setRejection(null)} />
  return (
    <CommandContext value={sendCommand}>
      <ViewRouter state={state} />
      {approvalRequest ? (
        // Everything outside a modal dialog is inert, so the toast goes inside it.
        <ApprovalDialog key={approvalRequest.requestId} request={approvalRequest}>
          {toast}
        </ApprovalDialog>
      ) : (
        toast
      )}
    </CommandContext>
  )
}
