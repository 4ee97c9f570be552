import { ArrowUpRight, CircleHelp } from 'lucide-react'
import type { ReactNode } from 'react'
import WindowArtwork from '../artwork/WindowArtwork'
import CommandButton from '../commands/CommandButton'
import { useSetViewName } from '../navigation'
import Card from '../ui/Card'
import CardActions from '../ui/CardActions'
import Headline from '../ui/Headline'
import Row from '../ui/Row'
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
      <Headline
        artwork={<WindowArtwork content={isGranted ? 'switchOn' : 'switchOff'} />}
        title={isGranted ? 'Accessibility is allowed' : 'Allow Accessibility'}
      >
        It lets your phone move the cursor and click.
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
      <Card>
        <Row
          icon={<CircleHelp />}
          title={isGranted ? 'Cursor still not moving?' : 'Already turned on?'}
          detail="An update can undo the permission. Remove Tellpad from the Accessibility list, add it again, then relaunch."
        />
        <CardActions>
          <CommandButton variant="link" command={{ type: 'relaunch' }}>
            Relaunch Tellpad
          </CommandButton>
        </CardActions>
      </Card>
    </View>
  )
}
