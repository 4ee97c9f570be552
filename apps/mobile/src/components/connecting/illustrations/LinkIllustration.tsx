import type { ReactElement } from 'react'
import { Circle, Path, Rect } from 'react-native-svg'
import { useTheme } from '../../../theme'
import CursorFigure from '../../illustrations/CursorFigure'
import IllustrationLayer from '../../illustrations/IllustrationLayer'
import LaptopFigure from '../../illustrations/LaptopFigure'
import PadlockFigure from '../../illustrations/PadlockFigure'
import PhoneFigure from '../../illustrations/PhoneFigure'
import type { Motion } from '../../ui/MotionView'

const DOT_DELAY_MS = 130
const DOT_MOTION: Motion = {
  animationName: { from: { opacity: 0.15 }, '25%': { opacity: 1 }, '70%, 100%': { opacity: 0.15 } },
  animationDuration: 1_200,
  animationFillMode: 'backwards',
  animationIterationCount: 'infinite',
}

/** An arc from the phone to the Mac. */
const DOT_CENTERS = [
  { cx: 84, cy: 70 },
  { cx: 97, cy: 52 },
  { cx: 116, cy: 40 },
  { cx: 138, cy: 36 },
  { cx: 160, cy: 41 },
]

type LinkPhase = 'idle' | 'discovering' | 'handshaking'

export default function LinkIllustration({ phase }: { phase: LinkPhase }): ReactElement {
  const { colors } = useTheme()
  const isIdle = phase === 'idle'

  return (
    <>
      <IllustrationLayer>
        <Circle cx={260} cy={112} r={100} fill={colors.blue} />
        <Path d="M44 232l60-104 60 104Z" fill={colors.yellow} />
        <Rect x={304} y={12} width={52} height={52} fill={colors.red} />
        <PhoneFigure transform="translate(8 84) scale(0.66)" />
        <LaptopFigure transform="translate(180 116) scale(1.26)">
          {phase === 'handshaking' ? (
            <PadlockFigure color={colors.blue} shackleColor={colors.text} />
          ) : (
            <CursorFigure color={isIdle ? 'divider' : 'text'} />
          )}
        </LaptopFigure>
      </IllustrationLayer>
      {DOT_CENTERS.map((center, index) => (
        <IllustrationLayer
          key={center.cx}
          motion={isIdle ? undefined : { ...DOT_MOTION, animationDelay: index * DOT_DELAY_MS }}
        >
          <Circle {...center} r={5} fill={isIdle ? colors.divider : colors.text} />
        </IllustrationLayer>
      ))}
    </>
  )
}
