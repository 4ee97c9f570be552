import Laptop from 'lucide-react-native/icons/laptop'
import Settings from 'lucide-react-native/icons/settings'
import Unplug from 'lucide-react-native/icons/unplug'
import type { ReactElement } from 'react'
import { useSession } from '../../contexts/app-context'
import { useAppNavigation, type RouteName } from '../../navigation/routes'
import { darkTheme, ThemeContext } from '../../theme'
import AppText from '../ui/AppText'
import Button from '../ui/Button'
import Card from '../ui/Card'
import Dialog from '../ui/Dialog'
import Icon from '../ui/Icon'
import LinkRow from '../ui/LinkRow'
import Row from '../ui/Row'

interface Props {
  macName: string
  onClose: () => void
}

export default function TrackpadMenu({ macName, onClose }: Props): ReactElement {
  const navigation = useAppNavigation()
  const disconnectFromMac = useSession((session) => session.disconnectFromMac)

  function openScreen(routeName: RouteName): void {
    onClose()
    navigation.navigate(routeName)
  }

  return (
    <ThemeContext value={darkTheme}>
      <Dialog onDismiss={onClose}>
        <AppText role="heading" variant="heading">
          {macName}
        </AppText>
        <Card>
          <LinkRow
            leading={<Icon glyph={Settings} />}
            title="Settings"
            onPress={() => openScreen('Settings')}
          />
          <LinkRow
            leading={<Icon glyph={Laptop} />}
            title="Paired Macs"
            onPress={() => openScreen('PairedMacs')}
          />
          <Row
            leading={<Icon glyph={Unplug} color="red" />}
            title="Disconnect"
            titleColor="red"
            onPress={disconnectFromMac}
          />
        </Card>
        <Button label="Back to trackpad" onPress={onClose} />
      </Dialog>
    </ThemeContext>
  )
}
