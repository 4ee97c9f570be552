import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout'
import { spacing } from '../../theme'

/** Stacks its buttons, or on a compact screen puts them in a row with the first at the right. */
export default function ButtonGroup({ children }: { children: ReactNode }): ReactElement {
  const { isCompact } = useLayout()
  return <View style={[styles.group, isCompact && styles.row]}>{children}</View>
}

const styles = StyleSheet.create({
  group: { gap: spacing[3] },
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: spacing[2] },
})
