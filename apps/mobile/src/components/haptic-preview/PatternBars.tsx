import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import Svg from 'react-native-svg'
import type { HapticPattern, HapticPulse } from '../../services/haptics/types'
import { useTheme, type ColorName } from '../../theme'
import DottedPath from '../illustrations/DottedPath'
import MotionView, { type Motion } from '../ui/MotionView'

const WIDTH_PT = 60
const HEIGHT_PT = 36
const LEAD_IN_PT = 8
const PT_PER_MS = 0.24
const MIN_BAR_WIDTH_PT = 6
const PULSE_KEYFRAMES = { '30%': { transform: [{ scale: 1.4 }] } }

function computeBarStyle({ startMs, durationMs, intensity }: HapticPulse): ViewStyle {
  const height = intensity * HEIGHT_PT
  return {
    left: LEAD_IN_PT + startMs * PT_PER_MS,
    top: (HEIGHT_PT - height) / 2,
    width: Math.max(durationMs * PT_PER_MS, MIN_BAR_WIDTH_PT),
    height,
  }
}

function createPulseMotion({ startMs }: HapticPulse): Motion {
  return { animationName: PULSE_KEYFRAMES, animationDelay: startMs, animationDuration: 240 }
}

interface Props {
  pattern: HapticPattern
  color: ColorName
  isPlaying: boolean
}

/** Draws each pulse on a time axis: its width is its duration, and its height its intensity. */
export default function PatternBars({ pattern, color, isPlaying }: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <View>
      <Svg aria-hidden width={WIDTH_PT} height={HEIGHT_PT}>
        <DottedPath d={`M1 ${HEIGHT_PT / 2}H${WIDTH_PT}`} color="textMuted" dotSize={1.5} />
      </Svg>
      {pattern.map((pulse) => (
        <MotionView
          key={pulse.startMs}
          motion={isPlaying ? createPulseMotion(pulse) : undefined}
          style={[styles.bar, computeBarStyle(pulse), { backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', borderRadius: MIN_BAR_WIDTH_PT / 2 },
})
