import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'
import { useZoneLayout } from '../../hooks/useZoneLayout'
import DottedPath from '../illustrations/DottedPath'

export default function ZoneGuides(): ReactElement {
  const { width, height, scrollStripLeft, buttonStripTop, buttonSplitX } = useZoneLayout()
  const lines = [
    `M${scrollStripLeft} ${buttonStripTop}V0`,
    `M0 ${buttonStripTop}H${width}`,
    `M${buttonSplitX} ${buttonStripTop}V${height}`,
  ]

  return (
    <View testID="zone-guides" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={width} height={height}>
        <DottedPath d={lines.join('')} color="border" dotSize={1.75} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
})
