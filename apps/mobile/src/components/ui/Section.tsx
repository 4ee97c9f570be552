import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import AppText from './AppText'

interface Props {
  title?: string
  footnote?: string
  children: ReactNode
}

export default function Section({ title, footnote, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="textMuted">
          {title}
        </AppText>
      )}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textMuted">
          {footnote}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing[2] },
})
