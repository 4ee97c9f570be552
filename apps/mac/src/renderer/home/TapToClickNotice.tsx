import type { ReactNode } from 'react'
import type { TrackpadState } from '../../app/window-state'
import CommandButton from '../commands/CommandButton'
import Notice from '../ui/Notice'

export default function TapToClickNotice({ trackpad }: { trackpad: TrackpadState }): ReactNode {
  if (trackpad.macTapToClick || trackpad.alwaysTapToClick) return null
  return (
    <Notice
      tone="info"
      title="This Mac has tap to click off"
      nextStep="So a tap on the pad won’t click either."
    >
      <CommandButton variant="link" command={{ type: 'setAlwaysTapToClick', isEnabled: true }}>
        Always tap to click on the phone
      </CommandButton>
    </Notice>
  )
}
