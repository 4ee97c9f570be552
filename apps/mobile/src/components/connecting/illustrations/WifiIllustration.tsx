import type { ReactElement } from 'react'
import { G, Path } from 'react-native-svg'
import { useTheme } from '../../../theme'
import CrossFigure from '../../illustrations/CrossFigure'
import CursorFigure from '../../illustrations/CursorFigure'
import IllustrationLayer from '../../illustrations/IllustrationLayer'
import LaptopFigure from '../../illustrations/LaptopFigure'
import PhoneFigure from '../../illustrations/PhoneFigure'

/** A crossed-out Wi-Fi signal between the phone and the Mac. */
export default function WifiIllustration(): ReactElement {
  const { colors } = useTheme()
  return (
    <IllustrationLayer>
      <G strokeWidth={28}>
        <Path d="M67 71a160 160 0 0 1 226 0" stroke={colors.blue} />
        <Path d="M100 104a113 113 0 0 1 160 0" stroke={colors.yellow} />
        <Path d="M133 137a66 66 0 0 1 94 0" stroke={colors.text} />
      </G>
      <CrossFigure transform="translate(180 180) scale(1.45)" />
      <PhoneFigure transform="translate(30 120) scale(0.5)" />
      <LaptopFigure transform="translate(246 158) scale(0.8)">
        <CursorFigure color="divider" />
      </LaptopFigure>
    </IllustrationLayer>
  )
}
