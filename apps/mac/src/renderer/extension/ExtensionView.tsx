import { FolderOpen } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import type { ExtensionStatus } from '../../fact-check/types'
import WindowArtwork from '../artwork/WindowArtwork'
import CommandButton from '../commands/CommandButton'
import { formatConnectedBrowsers } from '../format-count'
import { useSetViewName } from '../navigation'
import CardBody from '../ui/CardBody'
import Headline from '../ui/Headline'
import Section from '../ui/Section'
import SegmentedControl from '../ui/SegmentedControl'
import Steps from '../ui/Steps'
import View from '../ui/View'
import ApprovedBrowsersCard from './ApprovedBrowsersCard'
import { installGuides, type BrowserName } from './install-guides'
import PortNotice from './PortNotice'

const BROWSER_OPTIONS = [
  { value: 'Chrome', label: 'Chrome' },
  { value: 'Safari', label: 'Safari' },
] as const

export default function ExtensionView({ extension }: { extension: ExtensionStatus }): ReactNode {
  const { port, connectedCount, approvedCount } = extension
  const setViewName = useSetViewName()
  const [browserName, setBrowserName] = useState<BrowserName>('Chrome')
  const { steps, footnote, destination } = installGuides[browserName]

  return (
    <View
      title="Browser extension"
      onBack={() => setViewName('home')}
      footer={
        <CommandButton
          variant={approvedCount === 0 ? 'primary' : 'secondary'}
          icon={FolderOpen}
          command={{ type: 'openDestination', destination }}
        >
          Show the {browserName} folder
        </CommandButton>
      }
    >
      <Headline
        isCompact
        artwork={<WindowArtwork content="article" />}
        eyebrow="Status"
        title={formatConnectedBrowsers(connectedCount)}
      >
        The extension finds the sentence under the cursor and shows its verdict on the page.
      </Headline>
      <PortNotice port={port} />
      {approvedCount > 0 && <ApprovedBrowsersCard approvedCount={approvedCount} />}
      <Section title="Install" footnote={footnote}>
        <CardBody>
          <SegmentedControl
            label="Browser"
            options={BROWSER_OPTIONS}
            value={browserName}
            onChange={setBrowserName}
          />
        </CardBody>
        <Steps>
          {steps}
          <li>Click Tellpad in the toolbar, approve its code here, then turn on a site</li>
        </Steps>
      </Section>
    </View>
  )
}
