import type { ReactElement } from 'react'
import { Circle, Path } from 'react-native-svg'
import { useTheme } from '../../theme'
import CodeFigure from './CodeFigure'
import CrossFigure from './CrossFigure'
import DottedPath from './DottedPath'
import IllustrationLayer from './IllustrationLayer'
import LaptopFigure from './LaptopFigure'

/** The outline of a key, and the code that replaces it. */
export default function SecretMissingIllustration(): ReactElement {
  const { colors } = useTheme()
  return (
    <IllustrationLayer>
      <Circle cx={116} cy={120} r={112} fill={colors.blue} />
      <DottedPath d="M102 96a35 35 0 1 0 0 24h48v26h44V96Z" color="onAccent" />
      <Path d="M236 140l52-90 52 90Z" fill={colors.yellow} />
      <CrossFigure transform="translate(44 206) scale(1.45)" />
      <LaptopFigure transform="translate(208 134) scale(1.07)">
        <CodeFigure />
      </LaptopFigure>
    </IllustrationLayer>
  )
}
