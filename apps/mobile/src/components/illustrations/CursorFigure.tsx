import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import { useTheme, type ColorName } from '../../theme'

/** A mouse cursor, centred on the origin. */
export default function CursorFigure({ color }: { color: ColorName }): ReactElement {
  const { colors } = useTheme()
  return <Path d="M-11-20V14L-2 6 4 20 11 17 5 3 17 2Z" fill={colors[color]} />
}
