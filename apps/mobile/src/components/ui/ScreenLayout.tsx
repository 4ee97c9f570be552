import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useLayout } from '../../hooks/useLayout'
import { useSafeAreaPadding } from '../../hooks/useSafeAreaPadding'
import { columnStyle, sizes, spacing, useTheme } from '../../theme'
import ButtonGroup from './ButtonGroup'
import ScreenStatusBar from './ScreenStatusBar'

/** On a tablet, this keeps an illustration, its text and its buttons together. */
const MAX_ILLUSTRATED_HEIGHT_PT = 860

interface Props {
  topBar?: ReactElement
  /** Above the content in portrait, and beside it in landscape. */
  illustration?: ReactElement
  /** Fixed at the bottom. They scroll with the content if there is too little room for both. */
  buttons?: ReactElement | ReactElement[]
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
  const { paddingBottom, ...topAndSidePadding } = useSafeAreaPadding()
  const hasFixedButtons = buttons !== undefined && !hasLargeText && !isLandscape
  const buttonGroup = buttons && <ButtonGroup>{buttons}</ButtonGroup>
  const bottomEdge = { paddingBottom: paddingBottom + spacing[3] }

  return (
    <View style={[styles.fill, topAndSidePadding, { backgroundColor: colors.background }]}>
      <ScreenStatusBar />
      {topBar}
      <View style={[styles.body, illustration && styles.illustratedBody]}>
        {illustration && isLandscape && <View style={styles.sideIllustration}>{illustration}</View>}
        <View style={styles.fill}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              columnStyle,
              isCompact ? styles.compactContent : styles.content,
              illustration && styles.illustratedContent,
              !hasFixedButtons && bottomEdge,
            ]}
          >
            {illustration && !isLandscape && (
              <View style={styles.topIllustration}>{illustration}</View>
            )}
            {children}
            {!hasFixedButtons && buttonGroup}
          </ScrollView>
          {hasFixedButtons && (
            <View style={[columnStyle, styles.footer, bottomEdge]}>{buttonGroup}</View>
          )}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
  illustratedBody: { maxHeight: MAX_ILLUSTRATED_HEIGHT_PT, marginVertical: 'auto' },
  sideIllustration: { width: '42%', margin: sizes.screenMargin, marginRight: spacing[2] },
  topIllustration: { flexGrow: 1, minHeight: 104, maxHeight: 340 },
  content: { flexGrow: 1, gap: spacing[5], paddingTop: spacing[3], paddingBottom: spacing[4] },
  compactContent: { flexGrow: 1, gap: spacing[3], paddingVertical: spacing[2] },
  illustratedContent: { justifyContent: 'center' },
  footer: { paddingTop: spacing[2] },
})
