import type { ReactElement } from 'react'
import { Path, Rect } from 'react-native-svg'
import { useTheme } from '../../../theme'
import CursorFigure from '../../illustrations/CursorFigure'
import IllustrationLayer from '../../illustrations/IllustrationLayer'
import LaptopFigure from '../../illustrations/LaptopFigure'
import PhoneFigure from '../../illustrations/PhoneFigure'

/** The phone and the Mac on steps of different heights. */
export default function VersionIllustration(): ReactElement {
  const { colors } = useTheme()
  return (
    <IllustrationLayer>
      <Rect x={20} y={188} width={156} height={44} fill={colors.yellow} />
      <Rect x={180} y={112} width={160} height={120} fill={colors.blue} />
      <Path d="M142 56l32 50h-21v58h-22v-58h-21Z" fill={colors.red} />
      <PhoneFigure transform="translate(32 60) scale(0.55)" />
      <LaptopFigure transform="translate(190 16)">
        <CursorFigure color="text" />
      </LaptopFigure>
    </IllustrationLayer>
  )
}
