import Vibrate from 'lucide-react-native/icons/vibrate'
import type { ReactElement } from 'react'
import PairingsNotice from '../components/paired-macs/PairingsNotice'
import PairButton from '../components/scan/PairButton'
import Button from '../components/ui/Button'
import ScreenHeading from '../components/ui/ScreenHeading'
import ScreenLayout from '../components/ui/ScreenLayout'
import Requirements from '../components/welcome/Requirements'
import WelcomeIllustration from '../components/welcome/WelcomeIllustration'
import { useAppNavigation } from '../navigation/routes'

export default function WelcomeScreen(): ReactElement {
  const navigation = useAppNavigation()
  const openPreview = (): void => navigation.navigate('HapticPreview')
  const buttons = (
    <>
      <PairButton />
      <Button variant="secondary" label="Try haptics" icon={Vibrate} onPress={openPreview} />
    </>
  )

  return (
    <ScreenLayout illustration={<WelcomeIllustration />} buttons={buttons}>
      <PairingsNotice />
      <ScreenHeading
        overline="Tellpad"
        title="A trackpad that tells you what’s false."
        description="Control your Mac without looking, and feel it when you point at a false claim."
      />
      <Requirements />
    </ScreenLayout>
  )
}
