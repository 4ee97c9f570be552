import type { ReactElement } from 'react'
import { useSettings } from '../../contexts/app-context'
import type { HapticSettings } from '../../services/haptics/haptic-player'
import type { RowProps } from '../ui/Row'
import SwitchRow from '../ui/SwitchRow'

interface Props extends Pick<RowProps, 'title' | 'description' | 'leading'> {
  name: Exclude<keyof HapticSettings, 'clickStrength'>
}

export default function SettingSwitch({ name, ...rowProps }: Props): ReactElement {
  const isOn = useSettings((state) => state.settings[name])
  const updateSettings = useSettings((state) => state.updateSettings)
  return (
    <SwitchRow isOn={isOn} onChange={(value) => updateSettings({ [name]: value })} {...rowProps} />
  )
}
