import ScanLine from 'lucide-react-native/icons/scan-line'
import type { ReactElement } from 'react'
import { useAppNavigation } from '../../navigation/routes'
import Button from '../ui/Button'

export default function PairButton(): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Button label="Pair with Mac" icon={ScanLine} onPress={() => navigation.navigate('Scan')} />
  )
}
