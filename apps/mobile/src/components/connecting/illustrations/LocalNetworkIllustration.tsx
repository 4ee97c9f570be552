import type { ReactElement } from 'react'
import { Circle, Path, Rect } from 'react-native-svg'
import { useTheme } from '../../../theme'
import CursorFigure from '../../illustrations/CursorFigure'
import DottedPath from '../../illustrations/DottedPath'
import IllustrationLayer from '../../illustrations/IllustrationLayer'
import LaptopFigure from '../../illustrations/LaptopFigure'
import PhoneFigure from '../../illustrations/PhoneFigure'

/** A wall between the phone and the Mac. */
export default function LocalNetworkIllustration(): ReactElement {
  const { colors } = useTheme()
  return (
    <IllustrationLayer>
      <Path
        d="M126 200h54v32h-54ZM154 164h54v32h-54ZM126 128h54v32h-54ZM154 92h54v32h-54Z"
        fill={colors.blue}
      />
      <Path
        d="M184 200h24v32h-24ZM126 164h24v32h-24ZM184 128h24v32h-24ZM126 92h24v32h-24Z"
        fill={colors.yellow}
      />
      <Circle cx={167} cy={47} r={41} fill={colors.red} />
      <Rect x={142} y={40} width={50} height={14} fill={colors.onAccent} />
      <DottedPath d="M86 162h34" />
      <PhoneFigure transform="translate(4 93) scale(0.62)" />
      <LaptopFigure transform="translate(222 143) scale(0.97)">
        <CursorFigure color="divider" />
      </LaptopFigure>
    </IllustrationLayer>
  )
}
