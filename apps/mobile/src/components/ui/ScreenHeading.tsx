import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout'
import { MAX_TITLE_FONT_SCALE, spacing } from '../../theme'
import AppText from './AppText'

interface Props {
  overline: string
  title: string
  description?: string
}

export default function ScreenHeading({ overline, title, description }: Props): ReactElement {
  const { isCompact } = useLayout()
  return (
    <View style={isCompact ? styles.compactHeading : styles.heading}>
      <AppText variant="overline" color="textMuted">
        {overline}
      </AppText>
      <AppText
        role="heading"
        variant={isCompact ? 'compactTitle' : 'title'}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted">
          {description}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing[2] },
  compactHeading: { gap: spacing[1] },
})
