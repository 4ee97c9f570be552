import type { ReactElement } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import { useTheme } from '../../theme'
import CursorFigure from '../illustrations/CursorFigure'
import IllustrationLayer from '../illustrations/IllustrationLayer'
import PhoneFigure from '../illustrations/PhoneFigure'
import type { Motion } from '../ui/MotionView'

function createEntrance(delayMs: number, translateX: number, translateY: number): Motion {
  return {
    animationName: { from: { opacity: 0, transform: [{ translateX }, { translateY }] } },
    animationDelay: delayMs,
    animationDuration: 420,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-out',
  }
}

const CIRCLE_ENTRANCE = createEntrance(0, 20, 0)
const TRIANGLE_ENTRANCE = createEntrance(80, -20, 0)
const SQUARE_ENTRANCE = createEntrance(160, 0, -24)
const PHONE_ENTRANCE = createEntrance(260, 0, 12)

export default function WelcomeIllustration(): ReactElement {
  const { colors } = useTheme()
  return (
    <>
      <IllustrationLayer motion={CIRCLE_ENTRANCE}>
        <Circle cx={244} cy={120} r={116} fill={colors.blue} />
        <G transform="translate(290 88) scale(1.55)">
          <CursorFigure color="onAccent" />
        </G>
      </IllustrationLayer>
      <IllustrationLayer motion={TRIANGLE_ENTRANCE}>
        <Path d="M0 236 76 104l76 132Z" fill={colors.yellow} />
      </IllustrationLayer>
      <IllustrationLayer motion={SQUARE_ENTRANCE}>
        <Rect x={280} y={156} width={80} height={80} fill={colors.red} />
      </IllustrationLayer>
      <IllustrationLayer motion={PHONE_ENTRANCE}>
        <PhoneFigure transform="translate(108 8) rotate(-8 58 112)" />
        <Path
          d="M79 36q-6 18 5 34M63 28q-10 28 8 54"
          stroke={colors.text}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </IllustrationLayer>
    </>
  )
}
