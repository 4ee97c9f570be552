import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppNavigation } from '../../navigation/routes'
import { spacing } from '../../theme'
import IconButton from './IconButton'
import TopBar from './TopBar'
import VerdictShape from './VerdictShape'

const LOGO_SHAPE_SIZE_PT = 15

export default function BackBar(): ReactElement {
  const navigation = useAppNavigation()
  return (
    <TopBar>
      <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      <View aria-hidden style={styles.logo}>
        <VerdictShape level="false" size={LOGO_SHAPE_SIZE_PT} />
        <VerdictShape level="uncertain" size={LOGO_SHAPE_SIZE_PT} />
        <VerdictShape level="true" size={LOGO_SHAPE_SIZE_PT} />
      </View>
    </TopBar>
  )
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', gap: spacing[1] },
})
