import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout'
import { useSafeAreaPadding } from '../../hooks/useSafeAreaPadding'
import { sizes, spacing, useTheme } from '../../theme'
import ButtonGroup from './ButtonGroup'
import ScreenStatusBar from './ScreenStatusBar'

const MAX_COLUMN_WIDTH_PT = 560
const MAX_TABLET_BODY_HEIGHT_PT = 880

interface Props {
  topBar?: ReactNode
  /** Above the content in portrait, and beside it in landscape. */
  illustration?: ReactNode
  /** Fixed at the bottom. With large text they scroll, to leave room for the content. */
  buttons?: ReactNode
  children: ReactNode
}

export default function ScreenLayout({
  topBar,
  illustration,
  buttons,
  children,
}: Props): ReactElement {
  const { colors } = useTheme()
  const { isLandscape, isCompact, hasLargeText } = useLayout()
  const safeAreaPadding = useSafeAreaPadding()
  const hasIllustration = Boolean(illustration)
  const isSplit = isLandscape && hasIllustration
  const buttonGroup = buttons && <ButtonGroup>{buttons}</ButtonGroup>

  return (
    <View style={[styles.fill, safeAreaPadding, { backgroundColor: colors.background }]}>
      <ScreenStatusBar />
      {topBar}
      <View style={[styles.body, hasIllustration && styles.centeredBody]}>
        {isSplit && <View style={styles.sideIllustration}>{illustration}</View>}
        <View style={styles.fill}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.column,
              styles.content,
              isCompact && styles.compactContent,
              isSplit && styles.splitContent,
            ]}
          >
            {hasIllustration && !isSplit && (
              <View style={styles.topIllustration}>{illustration}</View>
            )}
            {children}
            {hasLargeText && buttonGroup}
          </ScrollView>
          {buttonGroup && !hasLargeText && (
            <View style={[styles.column, styles.footer]}>{buttonGroup}</View>
          )}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
  centeredBody: { maxHeight: MAX_TABLET_BODY_HEIGHT_PT, marginVertical: 'auto' },
  sideIllustration: { width: '44%', marginLeft: sizes.screenMargin, marginVertical: spacing[4] },
  topIllustration: { flexGrow: 1, minHeight: 112 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH_PT,
    paddingHorizontal: sizes.screenMargin,
  },
  content: { flexGrow: 1, gap: spacing[5], paddingVertical: spacing[3] },
  compactContent: { gap: spacing[3], paddingVertical: spacing[2] },
  splitContent: { justifyContent: 'center' },
  footer: { paddingTop: spacing[2], paddingBottom: spacing[3] },
})
