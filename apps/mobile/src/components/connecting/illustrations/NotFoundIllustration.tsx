import type { ReactElement } from 'react'
import { Circle, Path } from 'react-native-svg'
import { palette, useTheme } from '../../../theme'
import CrossFigure from '../../illustrations/CrossFigure'
import DottedPath from '../../illustrations/DottedPath'
import IllustrationLayer from '../../illustrations/IllustrationLayer'
import LaptopFigure from '../../illustrations/LaptopFigure'
import PhoneFigure from '../../illustrations/PhoneFigure'

/** A Mac that is asleep under the moon. */
export default function NotFoundIllustration(): ReactElement {
  const { colors } = useTheme()
  return (
    <IllustrationLayer>
      <Circle cx={258} cy={110} r={102} fill={colors.blue} />
      <Path d="M276 28a32 32 0 1 0 34 44 27 27 0 0 1-34-44Z" fill={colors.yellow} />
      <Path d="M204 62l6 6-6 6-6-6ZM230 36l4 4-4 4-4-4ZM330 84l4 4-4 4-4-4Z" fill={palette.white} />
      <DottedPath d="M88 178H190" />
      <PhoneFigure transform="translate(4 93) scale(0.62)" />
      <LaptopFigure transform="translate(180 116) scale(1.26)">
        <Path
          d="M-26-4h20l-20 22h20M6-17h15L6-1h15"
          stroke={colors.text}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </LaptopFigure>
      <CrossFigure transform="translate(134 178)" />
    </IllustrationLayer>
  )
}
