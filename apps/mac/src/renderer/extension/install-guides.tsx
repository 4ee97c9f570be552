import type { ReactNode } from 'react'
import type { Destination } from '../../app/window-commands'
import type { ApprovalRequest } from '../../fact-check/types'

export type BrowserName = ApprovalRequest['browserName']

interface InstallGuide {
  destination: Destination
  steps: ReactNode
  footnote?: string
}

export const installGuides: Record<BrowserName, InstallGuide> = {
  Chrome: {
    destination: 'chromeExtensionDirectory',
    steps: (
      <>
        <li>
          Go to <b>chrome://extensions</b> and turn on <b>Developer mode</b>
        </li>
        <li>
          Click <b>Load unpacked</b>, then drag the folder into the dialog
        </li>
      </>
    ),
  },
  Safari: {
    destination: 'safariExtensionDirectory',
    steps: (
      <>
        <li>
          In <b>Settings › Advanced</b>, turn on <b>Show features for web developers</b>
        </li>
        <li>
          In <b>Settings › Developer</b>, click <b>Add Temporary Extension</b>, then drag the folder
          into the dialog
        </li>
      </>
    ),
    footnote:
      'Needs Safari 18.4 or later. Safari removes a temporary extension when it quits, or after 24 hours.',
  },
}
