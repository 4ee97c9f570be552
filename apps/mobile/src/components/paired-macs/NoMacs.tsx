import type { ReactElement } from 'react'
import PairButton from '../scan/PairButton'
import BackBar from '../ui/BackBar'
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
        description="Click Tellpad in your Mac’s menu bar and scan the code. You only do it once."
      />
      <PairingsNotice />
    </ScreenLayout>
  )
}
