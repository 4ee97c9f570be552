import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '../../theme'

export default function TopBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing[2],
  },
})
