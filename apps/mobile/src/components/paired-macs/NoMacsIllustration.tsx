import type { ReactElement } from 'react'
import { Circle, Path, Rect } from 'react-native-svg'
import { useTheme } from '../../theme'
import CodeFigure from '../illustrations/CodeFigure'
import IllustrationLayer from '../illustrations/IllustrationLayer'
import LaptopFigure from '../illustrations/LaptopFigure'

/** A Mac that shows its pairing code. */
export default function NoMacsIllustration(): ReactElement {
  const { colors } = useTheme()
  return (
    <IllustrationLayer>
      <Circle cx={262} cy={100} r={92} fill={colors.blue} />
      <Path d="M0 232 72 108l72 124Z" fill={colors.yellow} />
      <Rect x={44} y={44} width={68} height={68} fill={colors.red} />
      <LaptopFigure transform="translate(68 80) scale(1.65)">
        <CodeFigure />
        <Path
          d="M-31-21v-10h10M21-31h10v10M31 21v10H21M-21 31h-10V21"
          stroke={colors.blue}
          strokeWidth={2}
        />
      </LaptopFigure>
    </IllustrationLayer>
  )
}
