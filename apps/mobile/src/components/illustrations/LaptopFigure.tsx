import type { ReactElement, ReactNode } from 'react'
import { G, Rect } from 'react-native-svg'
import { useTheme } from '../../theme'

interface Props {
  transform: string
  /** Drawn with its origin at the centre of the display. */
  children: ReactNode
}

/** A laptop, 140 × 92 before `transform`. */
export default function LaptopFigure({ transform, children }: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <G transform={transform}>
      <Rect x={7} y={-3} width={126} height={92} rx={11} fill={colors.background} />
      <Rect x={-3} y={83} width={146} height={12} rx={6} fill={colors.background} />
      <Rect
        x={11.5}
        y={1.5}
        width={117}
        height={80}
        rx={7}
        fill={colors.card}
        stroke={colors.text}
        strokeWidth={3}
      />
      <Rect y={86} width={140} height={6} rx={3} fill={colors.text} />
      <G transform="translate(70 41.5)">{children}</G>
    </G>
  )
}
