import type { ReactElement } from 'react'
import TrackpadPatterns from '../components/haptic-preview/TrackpadPatterns'
import VerdictPatterns from '../components/haptic-preview/VerdictPatterns'
import BackBar from '../components/ui/BackBar'
import ScreenHeading from '../components/ui/ScreenHeading'
import ScreenLayout from '../components/ui/ScreenLayout'

export default function HapticPreviewScreen(): ReactElement {
  return (
    <ScreenLayout topBar={<BackBar />}>
      <ScreenHeading overline="Tap to play" title="Feel each vibration" />
      <TrackpadPatterns />
      <VerdictPatterns />
    </ScreenLayout>
  )
}
