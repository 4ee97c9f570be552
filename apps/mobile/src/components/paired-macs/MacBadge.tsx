import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Laptop from 'lucide-react-native/icons/laptop'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme'
import Icon from '../ui/Icon'

const SIZE_PT = 44

const BADGES = {
  connected: { glyph: Laptop, fill: 'blue', color: 'onAccent' },
  paired: { glyph: Laptop, fill: 'inset', color: 'text' },
  unreadable: { glyph: CircleAlert, fill: 'inset', color: 'red' },
} as const

export default function MacBadge({ status }: { status: keyof typeof BADGES }): ReactElement {
  const { colors } = useTheme()
  const { glyph, fill, color } = BADGES[status]
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon glyph={glyph} color={color} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE_PT,
    height: SIZE_PT,
    borderRadius: SIZE_PT / 2,
  },
})
