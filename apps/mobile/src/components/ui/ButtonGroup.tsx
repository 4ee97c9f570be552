import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout'
import { spacing } from '../../theme'

/** Buttons that are not full-width share a row where they fit, with the first at the right. */
export default function ButtonGroup({ children }: { children: ReactNode }): ReactElement {
  const { isCompact } = useLayout()
  return <View style={[styles.group, isCompact && styles.compactGroup]}>{children}</View>
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: spacing[3] },
  compactGroup: { gap: spacing[2] },
})
