import { FolderOpen } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import type { ExtensionStatus } from '../../fact-check/types'
import BrowserArtwork from '../artwork/BrowserArtwork'
import CommandButton from '../commands/CommandButton'
import { useSetViewName } from '../navigation'
import CardBody from '../ui/CardBody'
import Section from '../ui/Section'
import SegmentedControl from '../ui/SegmentedControl'
import Steps from '../ui/Steps'
import View from '../ui/View'
import ConnectionCard from './ConnectionCard'
import { installGuides, type BrowserName } from './install-guides'
import PortNotice from './PortNotice'

const BROWSER_OPTIONS = [
  { value: 'Chrome', label: 'Chrome' },
  { value: 'Safari', label: 'Safari' },
] as const

export default function ExtensionView({ extension }: { extension: ExtensionStatus }): ReactNode {
  const setViewName = useSetViewName()
  const [browserName, setBrowserName] = useState<BrowserName>('Chrome')
  const { steps, footnote, destination } = installGuides[browserName]

  return (
    <View
      title="Browser extension"
      onBack={() => setViewName('home')}
      footer={
        <CommandButton
          variant={extension.approvedCount === 0 ? 'primary' : 'secondary'}
          icon={FolderOpen}
          command={{ type: 'openDestination', destination }}
        >
          Show the {browserName} folder
        </CommandButton>
      }
    >
      <BrowserArtwork page="article" />
      <PortNotice port={extension.port} />
      <ConnectionCard extension={extension} />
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
