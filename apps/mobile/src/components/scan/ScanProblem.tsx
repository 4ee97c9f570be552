import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import SecretMissingIllustration from '../illustrations/SecretMissingIllustration'
import BackBar from '../ui/BackBar'
import Button from '../ui/Button'
import Instructions from '../ui/Instructions'
import ScreenHeading from '../ui/ScreenHeading'
import ScreenLayout from '../ui/ScreenLayout'
import ScanIllustration from './ScanIllustration'

const PROBLEM_CONTENT = {
  denied: {
    illustration: <ScanIllustration badge="padlock" />,
    title: 'Camera access is off',
    description: 'Tellpad only uses the camera to read the code on your Mac. Nothing is saved.',
    steps: ['Open Tellpad in Settings', 'Allow the camera and return'],
    button: { label: 'Open Settings', icon: Settings },
  },
  unavailable: {
    illustration: <ScanIllustration badge="cross" />,
    title: 'No camera available',
    description: 'Pairing needs a working camera to read the code on your Mac.',
    steps: ['Close other camera apps', 'Check it isn’t restricted'],
    button: { label: 'Try again', icon: RotateCw },
  },
  saveFailed: {
    illustration: <SecretMissingIllustration />,
    title: 'Couldn’t save the key',
    description: 'The code was fine, but this phone couldn’t store it securely.',
    steps: ['Free up some storage space', 'Keep the phone unlocked'],
    button: { label: 'Scan again', icon: RotateCw },
  },
}

interface Props {
  problem: keyof typeof PROBLEM_CONTENT
  onRecover: () => void
}

export default function ScanProblem({ problem, onRecover }: Props): ReactElement {
  const { illustration, title, description, steps, button } = PROBLEM_CONTENT[problem]
  useAnnouncement(title)

  return (
    <ScreenLayout
      topBar={<BackBar />}
      illustration={illustration}
      buttons={<Button {...button} onPress={onRecover} />}
    >
      <ScreenHeading overline="Pair" title={title} description={description} />
      <Instructions steps={steps} />
    </ScreenLayout>
  )
}
