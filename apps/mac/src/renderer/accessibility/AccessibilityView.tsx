import { ArrowUpRight } from 'lucide-react'
import type { ReactNode } from 'react'
import PermissionArtwork from '../artwork/PermissionArtwork'
import CommandButton from '../commands/CommandButton'
import { useSetViewName } from '../navigation'
import Card from '../ui/Card'
import Headline from '../ui/Headline'
import Notice from '../ui/Notice'
import Steps from '../ui/Steps'
import View from '../ui/View'

export default function AccessibilityView({ isGranted }: { isGranted: boolean }): ReactNode {
  const setViewName = useSetViewName()
  return (
    <View
      title="Accessibility"
      onBack={() => setViewName('home')}
      footer={
        <CommandButton
          variant={isGranted ? 'secondary' : 'primary'}
          icon={ArrowUpRight}
          command={{ type: 'requestAccessibility' }}
        >
          Open System Settings
        </CommandButton>
      }
    >
      <PermissionArtwork isOn={isGranted} />
      <Headline title={isGranted ? 'Accessibility is allowed' : 'Allow Accessibility'}>
        Tellpad uses it to move the cursor, click and scroll for your phone.
      </Headline>
      {!isGranted && (
        <Card>
          <Steps>
            <li>
              Open <b>Privacy & Security › Accessibility</b>
            </li>
            <li>
              Turn on <b>Tellpad</b>
            </li>
          </Steps>
        </Card>
      )}
      {/* A rebuilt or updated app loses its grant, although macOS can still report it. */}
      <Notice
        tone="info"
        title={isGranted ? 'Cursor still not moving?' : 'Already turned on?'}
        nextStep="An update can cancel the permission. Remove Tellpad from the list, add it again, then relaunch."
      >
        <CommandButton variant="link" command={{ type: 'relaunch' }}>
          Relaunch Tellpad
        </CommandButton>
      </Notice>
    </View>
  )
}
