import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import MacList from '../components/paired-macs/MacList'
import NoMacs from '../components/paired-macs/NoMacs'
import PairingsNotice from '../components/paired-macs/PairingsNotice'
import BackBar from '../components/ui/BackBar'
import Button from '../components/ui/Button'
import ScreenHeading from '../components/ui/ScreenHeading'
import ScreenLayout from '../components/ui/ScreenLayout'
import { usePairedMacs } from '../contexts/app-context'
import { useAppNavigation } from '../navigation/routes'

export default function PairedMacsScreen(): ReactElement {
  const navigation = useAppNavigation()
  const rowCount = usePairedMacs((state) => state.macs.length + state.unreadableIds.length)
  if (rowCount === 0) return <NoMacs />

  return (
    <ScreenLayout
      topBar={<BackBar />}
      buttons={<Button label="Add Mac" icon={Plus} onPress={() => navigation.navigate('Scan')} />}
    >
      <ScreenHeading overline="Tellpad" title="Paired Macs" />
      <PairingsNotice />
      <MacList />
    </ScreenLayout>
  )
}
