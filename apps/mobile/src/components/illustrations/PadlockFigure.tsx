import type { ReactElement } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import { useTheme } from '../../theme'

interface Props {
  color: string
  shackleColor: string
  transform?: string
}

/** A padlock, 36 × 50 and centred on the origin before `transform`. */
export default function PadlockFigure({ color, shackleColor, transform }: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <G transform={transform}>
      <Path d="M-10-6V-13a10 10 0 0 1 20 0V-6" stroke={shackleColor} strokeWidth={4} />
      <Rect x={-18} y={-7} width={36} height={32} fill={color} />
      <Circle cy={5} r={4.5} fill={colors.onAccent} />
      <Path d="M0 3 4.5 17h-9Z" fill={colors.onAccent} />
    </G>
  )
}
