import type { ReactElement } from 'react'
import TrackpadPatterns from '../components/haptic-preview/TrackpadPatterns'
import VerdictPatterns from '../components/haptic-preview/VerdictPatterns'
import BackBar from '../components/ui/BackBar'
import ScreenHeading from '../components/ui/ScreenHeading'
import ScreenLayout from '../components/ui/ScreenLayout'

export default function HapticPreviewScreen(): ReactElement {
  return (
    <ScreenLayout topBar={<BackBar />}>
      <ScreenHeading
        overline="No Mac needed"
        title="Feel each vibration"
        description="Tap one to play it."
      />
      <TrackpadPatterns />
      <VerdictPatterns />
    </ScreenLayout>
  )
}
