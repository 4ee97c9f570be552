import { useState, type ReactElement } from 'react'
import StatusDot from '../components/trackpad/StatusDot'
import TouchSurface from '../components/trackpad/TouchSurface'
import TrackpadMenu from '../components/trackpad/TrackpadMenu'
import TrackpadMessages from '../components/trackpad/TrackpadMessages'
import ZoneGuides from '../components/trackpad/ZoneGuides'
import ScreenStatusBar from '../components/ui/ScreenStatusBar'
import { useSettings } from '../contexts/app-context'
import { useTrackpadMode } from '../hooks/useTrackpadMode'
import { ThemeContext, trackpadTheme } from '../theme'

export default function TrackpadScreen({ macName }: { macName: string }): ReactElement {
  const hasGuides = useSettings(
    (state) => state.settings.showZoneGuides || state.isIntroductionVisible,
  )
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const openMenu = (): void => setIsMenuOpen(true)
  useTrackpadMode()

  return (
    <ThemeContext value={trackpadTheme}>
      <ScreenStatusBar />
      <TouchSurface isEnabled={!isMenuOpen} onOpenMenu={openMenu}>
        {hasGuides && <ZoneGuides />}
        <StatusDot />
        <TrackpadMessages onOpenMenu={openMenu} />
      </TouchSurface>
      {isMenuOpen && <TrackpadMenu macName={macName} onClose={() => setIsMenuOpen(false)} />}
    </ThemeContext>
  )
}
