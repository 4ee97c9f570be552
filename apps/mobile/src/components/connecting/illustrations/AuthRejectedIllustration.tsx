import type { ReactElement } from 'react'
import { Circle, G, Path } from 'react-native-svg'
import { palette, useTheme } from '../../../theme'
import IllustrationLayer from '../../illustrations/IllustrationLayer'
import PadlockFigure from '../../illustrations/PadlockFigure'

/** A broken key beside the padlock that it used to open. */
export default function AuthRejectedIllustration(): ReactElement {
  const { colors } = useTheme()
  return (
    <IllustrationLayer>
      <Circle cx={246} cy={120} r={112} fill={colors.yellow} />
      <PadlockFigure
        color={colors.red}
        shackleColor={palette.ink900}
        transform="translate(252 116) scale(3)"
      />
      <Circle cx={44} cy={150} r={30} stroke={colors.blue} strokeWidth={22} />
      <Path d="M76 139h40l-9 8 10 6-8 8H76Z" fill={colors.blue} />
      <G transform="translate(122 150) rotate(28)">
        <Path d="M9 0h62v44H56V22H46v15H32V22H2l8-8L0 8Z" fill={colors.blue} />
      </G>
      <Path
        d="M112 122l-4-16M127 125l9-14M103 178l-6 14"
        stroke={colors.text}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </IllustrationLayer>
  )
}
