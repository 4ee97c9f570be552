import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme'

interface Props {
  armLength: number
  thickness: number
}

/** Marks the four corners of its parent. */
export default function CornerBrackets({ armLength, thickness }: Props): ReactElement {
  const { colors } = useTheme()
  const bracket = [
    styles.bracket,
    { width: armLength, height: armLength, borderColor: colors.yellow },
  ]
  const top = { top: 0, borderTopWidth: thickness }
  const right = { right: 0, borderRightWidth: thickness }
  const bottom = { bottom: 0, borderBottomWidth: thickness }
  const left = { left: 0, borderLeftWidth: thickness }

  return (
    <>
      <View style={[bracket, top, left]} />
      <View style={[bracket, top, right]} />
      <View style={[bracket, bottom, left]} />
      <View style={[bracket, bottom, right]} />
    </>
  )
}

const styles = StyleSheet.create({
  bracket: { position: 'absolute' },
})
