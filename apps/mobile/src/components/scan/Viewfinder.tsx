import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout'
import { scrimColors } from '../../theme'
import CornerBrackets from '../ui/CornerBrackets'

/** The frame's side, as a fraction of the window's longer side. */
const FRAME_FRACTION = 0.3

/** A clear square in a dimmed band that crosses the screen. */
export default function Viewfinder({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions()
  const { isLandscape } = useLayout()
  const frameSize = Math.round(Math.max(width, height) * FRAME_FRACTION)

  return (
    <View style={!isLandscape && styles.horizontalBand}>
      <View style={styles.scrim} />
      <View style={[styles.frame, { width: frameSize, height: frameSize }]}>
        <CornerBrackets armLength={44} thickness={4} />
        {children}
      </View>
      <View style={styles.scrim} />
    </View>
  )
}

const styles = StyleSheet.create({
  horizontalBand: { flexDirection: 'row' },
  scrim: { flex: 1, backgroundColor: scrimColors.camera },
  frame: { alignItems: 'center', justifyContent: 'center' },
})
