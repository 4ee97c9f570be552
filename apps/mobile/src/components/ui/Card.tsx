import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, sizes, useTheme } from '../../theme'

/** A bordered group with a divider between each two children. */
export default function Card({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}>
      {Children.map(children, (child, index) => (
        <View style={index > 0 && [styles.divided, { borderColor: colors.divider }]}>{child}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderWidth: sizes.borderWidth, borderRadius: radii.card },
  divided: { borderTopWidth: 1 },
})
