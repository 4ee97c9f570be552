import type { ReactElement } from 'react'
import PairButton from '../scan/PairButton'
import BackBar from '../ui/BackBar'
import Instructions from '../ui/Instructions'
import ScreenHeading from '../ui/ScreenHeading'
import ScreenLayout from '../ui/ScreenLayout'
import NoMacsIllustration from './NoMacsIllustration'
import PairingsNotice from './PairingsNotice'

export default function NoMacs(): ReactElement {
  return (
    <ScreenLayout
      topBar={<BackBar />}
      illustration={<NoMacsIllustration />}
      buttons={<PairButton />}
    >
      <ScreenHeading
        overline="Paired Macs"
        title="No Mac paired"
        description="Pair once, and it connects by itself."
      />
      <PairingsNotice />
      <Instructions steps={['Click Tellpad in the menu bar', 'Scan the code it shows']} />
    </ScreenLayout>
  )
}
