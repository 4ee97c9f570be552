import { DEFAULT_EXTENSION_PORT } from '@tellpad/shared/fact-check'
import type { ReactNode } from 'react'
import CommandButton from '../commands/CommandButton'
import Notice from '../ui/Notice'

export default function PortNotice({ port }: { port: number | null }): ReactNode {
  if (port === DEFAULT_EXTENSION_PORT) return null
  if (port === null) {
    return (
      <Notice
        tone="error"
        title="Browsers can’t connect"
        nextStep="Allow Tellpad in your firewall or security app, then relaunch."
      >
        <CommandButton variant="link" command={{ type: 'relaunch' }}>
          Relaunch Tellpad
        </CommandButton>
      </Notice>
    )
  }
  return (
    <Notice
      tone="info"
      title={`Use port ${port}`}
      nextStep="Another app has the usual port. Enter this one in the extension’s popup."
    />
  )
}
