import type { ReactNode } from 'react'
import type { WindowState } from '../../app/window-state'
import CheckErrorNotice from '../ai/CheckErrorNotice'
import CommandButton from '../commands/CommandButton'
import Notice from '../ui/Notice'

/** Explains a checklist item that stops the user now. */
export default function SetupErrors({ state }: { state: WindowState }): ReactNode {
  const { lastError } = state.factCheck
  return (
    <>
      {!state.isAccessibilityGranted && state.phones.length > 0 && (
        <Notice
          tone="error"
          title="Your phone can’t move the cursor"
          nextStep="Turn on Tellpad under Accessibility. If it’s already on, relaunch Tellpad."
        >
          <CommandButton variant="link" command={{ type: 'requestAccessibility' }}>
            Open System Settings
          </CommandButton>
          <CommandButton variant="link" command={{ type: 'relaunch' }}>
            Relaunch
          </CommandButton>
        </Notice>
      )}
      {lastError && <CheckErrorNotice errorCode={lastError} currentViewName="home" />}
    </>
  )
}
