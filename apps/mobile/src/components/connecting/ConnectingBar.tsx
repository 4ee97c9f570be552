import Laptop from 'lucide-react-native/icons/laptop'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { useLayout } from '../../hooks/useLayout'
import { useAppNavigation } from '../../navigation/routes'
import IconButton from '../ui/IconButton'
import TopBar from '../ui/TopBar'

export default function ConnectingBar(): ReactElement {
  const navigation = useAppNavigation()
  const { hasLargeText } = useLayout()
  return (
    <TopBar>
      <IconButton
        icon={Laptop}
        label="Paired Macs"
        isLabelVisible={!hasLargeText}
        onPress={() => navigation.navigate('PairedMacs')}
      />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </TopBar>
  )
}
