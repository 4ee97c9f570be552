import type { ReactElement } from 'react'
import { Circle, Path, Rect } from 'react-native-svg'
import { palette, useTheme } from '../../theme'
import CrossFigure from '../illustrations/CrossFigure'
import IllustrationLayer from '../illustrations/IllustrationLayer'
import PadlockFigure from '../illustrations/PadlockFigure'

/** A camera, with `badge` beside it. */
export default function ScanIllustration({ badge }: { badge: 'padlock' | 'cross' }): ReactElement {
  const { colors } = useTheme()
  return (
    <IllustrationLayer>
      <Circle cx={248} cy={108} r={104} fill={colors.yellow} />
      <Rect x={25} y={83} width={222} height={154} rx={23} fill={colors.background} />
      <Path
        d="M48 90h44l16-26h56l16 26h44a16 16 0 0 1 16 16v108a16 16 0 0 1-16 16H48a16 16 0 0 1-16-16V106a16 16 0 0 1 16-16Z"
        fill={palette.black}
        stroke={colors.text}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Rect x={50} y={108} width={18} height={18} fill={colors.red} />
      <Circle
        cx={136}
        cy={158}
        r={48}
        fill={colors.blue}
        stroke={palette.paper100}
        strokeWidth={6}
      />
      <Circle cx={136} cy={158} r={20} fill={palette.black} />
      <Circle cx={150} cy={144} r={7} fill={palette.paper100} />
      {badge === 'padlock' ? (
        <PadlockFigure
          color={colors.red}
          shackleColor={palette.ink900}
          transform="translate(288 174) scale(2.3)"
        />
      ) : (
        <CrossFigure transform="translate(286 194) scale(2.1)" />
      )}
    </IllustrationLayer>
  )
}
