import type { ReactElement } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import { palette, useTheme } from '../../theme'

/** A phone that shows the Trackpad, 116 × 224 before `transform`. */
export default function PhoneFigure({ transform }: { transform: string }): ReactElement {
  const { colors } = useTheme()
  return (
    <G transform={transform}>
      <Rect x={-5} y={-5} width={126} height={234} rx={27} fill={colors.background} />
      <Rect
        x={2}
        y={2}
        width={112}
        height={220}
        rx={20}
        fill={palette.black}
        stroke={colors.text}
        strokeWidth={4}
      />
      <Path
        d="M92 16V182M12 182H106M58 188V214"
        stroke={palette.stone400}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray="0.1 6"
      />
      <Circle cx={49} cy={96} r={32} stroke={palette.ink700} strokeWidth={2.5} />
      <Circle cx={49} cy={96} r={21} stroke={palette.stone500} strokeWidth={2.5} />
      <Circle cx={49} cy={96} r={10} fill={palette.paper100} />
    </G>
  )
}
