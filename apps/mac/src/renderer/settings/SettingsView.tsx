import { Pointer, Power, Sunrise } from 'lucide-react'
import type { ReactNode } from 'react'
import type { WindowState } from '../../app/window-state'
import CommandButton from '../commands/CommandButton'
import { useSendCommand } from '../commands/useSendCommand'
import { useSetViewName } from '../navigation'
import Section from '../ui/Section'
import SwitchRow from '../ui/SwitchRow'
import View from '../ui/View'
import PairingSection from './PairingSection'
import TrackpadSection from './TrackpadSection'

export default function SettingsView({ state }: { state: WindowState }): ReactNode {
  const sendCommand = useSendCommand()
  const setViewName = useSetViewName()
  return (
    <View
      title="Settings"
      onBack={() => setViewName('home')}
      footer={
        <CommandButton variant="secondary" icon={Power} command={{ type: 'quit' }}>
          Quit Tellpad
        </CommandButton>
      }
    >
      <Section title="General">
        <SwitchRow
          icon={<Sunrise />}
          title="Launch at login"
          detail="Ready whenever this Mac is"
          isOn={state.launchAtLogin}
          onChange={(isEnabled) => void sendCommand({ type: 'setLaunchAtLogin', isEnabled })}
        />
        <SwitchRow
          icon={<Pointer />}
          title="Always tap to click on the phone"
          detail="Even when this Mac has it off"
          isOn={state.trackpad.alwaysTapToClick}
          onChange={(isEnabled) => void sendCommand({ type: 'setAlwaysTapToClick', isEnabled })}
        />
      </Section>
      <PairingSection pairing={state.pairing} />
      <TrackpadSection trackpad={state.trackpad} />
    </View>
  )
}
