import type { ReactElement } from 'react'
import FactAlertSettings from '../components/settings/FactAlertSettings'
import HelpLinks from '../components/settings/HelpLinks'
import SettingsNotice from '../components/settings/SettingsNotice'
import TrackpadSettings from '../components/settings/TrackpadSettings'
import BackBar from '../components/ui/BackBar'
import ScreenHeading from '../components/ui/ScreenHeading'
import ScreenLayout from '../components/ui/ScreenLayout'

export default function SettingsScreen(): ReactElement {
  return (
    <ScreenLayout topBar={<BackBar />}>
      <ScreenHeading overline="Tellpad" title="Settings" />
      <SettingsNotice />
      <TrackpadSettings />
      <FactAlertSettings />
      <HelpLinks />
    </ScreenLayout>
  )
}
