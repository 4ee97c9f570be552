import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useServices } from '../../contexts/app-context'
import type { HapticPattern } from '../../services/haptics/types'
import { useTheme, type ColorName } from '../../theme'
import MotionView, { type Motion } from '../ui/MotionView'
import Row, { type RowProps } from '../ui/Row'
import PatternBars from './PatternBars'

const HIGHLIGHT_MOTION: Motion = {
  animationName: { '0%, 60%': { opacity: 0.18 } },
  animationDuration: 1_000,
  animationTimingFunction: 'ease-in',
}

interface Props extends Pick<RowProps, 'title' | 'description' | 'leading'> {
  /** An empty pattern disables the row. */
  pattern: HapticPattern
  color: ColorName
}

export default function PatternRow({ pattern, color, ...rowProps }: Props): ReactElement {
  const { hapticEngine } = useServices()
  const { colors } = useTheme()
  // Used as a key, which restarts the animations on each press.
  const [playCount, setPlayCount] = useState(0)
  const hasPlayed = playCount > 0

  function playPattern(): void {
    hapticEngine.playPattern(pattern)
    setPlayCount(playCount + 1)
  }

  return (
    <Row
      accessibilityHint="Plays this vibration."
      disabled={pattern.length === 0}
      onPress={playPattern}
      background={
        hasPlayed && (
          <MotionView
            key={`highlight-${playCount}`}
            motion={HIGHLIGHT_MOTION}
            style={[StyleSheet.absoluteFill, styles.highlight, { backgroundColor: colors[color] }]}
          />
        )
      }
      trailing={
        <PatternBars
          key={`bars-${playCount}`}
          pattern={pattern}
          color={color}
          isPlaying={hasPlayed}
        />
      }
      {...rowProps}
    />
  )
}

const styles = StyleSheet.create({
  highlight: { opacity: 0 },
})
