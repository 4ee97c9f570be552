import type { VerdictLevel } from '@tellpad/shared/protocol'
import type { ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'
import { useTheme, verdictShapes } from '../../theme'

interface Props {
  level: VerdictLevel
  size?: number
}

export default function VerdictShape({ level, size = 24 }: Props): ReactElement {
  const { colors } = useTheme()
  const { path, color } = verdictShapes[level]
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={path} fill={colors[color]} />
    </Svg>
  )
}
