import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import { useTheme, type ColorName } from '../../theme'

const DOT_SPACING_RATIO = 2.6

interface Props {
  d: string
  color?: ColorName
  dotSize?: number
}

export default function DottedPath({ d, color = 'text', dotSize = 4 }: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <Path
      d={d}
      fill="none"
      stroke={colors[color]}
      strokeWidth={dotSize}
      strokeLinecap="round"
      strokeDasharray={[0.1, dotSize * DOT_SPACING_RATIO]}
    />
  )
}
