import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme, type ColorName } from '../../theme'

interface Props {
  glyph: LucideIcon
  color?: ColorName
  size?: number
}

/** Decorative: the control or row that holds it carries the label. */
export default function Icon({ glyph: Glyph, color = 'text', size = 24 }: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  )
}
