import type { ReactElement } from 'react'
import { G, Path, Rect } from 'react-native-svg'
import { useTheme } from '../../theme'

/** A red square with a cross, 36 × 36 and centred on the origin before `transform`. */
export default function CrossFigure({ transform }: { transform: string }): ReactElement {
  const { colors } = useTheme()
  return (
    <G transform={transform}>
      <Rect x={-21} y={-21} width={42} height={42} fill={colors.background} />
      <Rect x={-18} y={-18} width={36} height={36} fill={colors.red} />
      <Path d="M-7-7 7 7M7-7-7 7" stroke={colors.onAccent} strokeWidth={4} strokeLinecap="round" />
    </G>
  )
}
