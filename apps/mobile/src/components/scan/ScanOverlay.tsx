import Camera from 'lucide-react-native/icons/camera'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import type { CodeError } from '../../hooks/useCodePairing'
import { useLayout } from '../../hooks/useLayout'
import { useSafeAreaPadding } from '../../hooks/useSafeAreaPadding'
import { cameraTheme, columnStyle, scrimColors, spacing, ThemeContext } from '../../theme'
import AppText from '../ui/AppText'
import BackBar from '../ui/BackBar'
import Icon from '../ui/Icon'
import Notice, { type NoticeText } from '../ui/Notice'
import ScreenHeading from '../ui/ScreenHeading'
import ScreenStatusBar from '../ui/ScreenStatusBar'
import Viewfinder from './Viewfinder'

const ASKING_HEADING = {
  title: 'Allow the camera',
  description: 'It reads the pairing code on your Mac.',
}
const LIVE_HEADING = {
  title: 'Scan the code',
  description: 'On your Mac, click Tellpad in the menu bar.',
}

const CODE_ERROR_NOTICES: Record<CodeError, NoticeText> = {
  invalid: {
    title: 'That isn’t a Tellpad code',
    message: 'Aim at the code on your Mac.',
  },
  newerVersion: {
    title: 'That code is too new',
    message: 'Update Tellpad on this phone.',
  },
}

interface Props {
  isAsking: boolean
  codeError: CodeError | null
  /** The camera view, which fills the screen behind the overlay. */
  children: ReactNode
}

export default function ScanOverlay({ isAsking, codeError, children }: Props): ReactElement {
  const { isLandscape } = useLayout()
  const { paddingTop, paddingRight, paddingBottom, paddingLeft } = useSafeAreaPadding()
  const panelStyle = [styles.scrim, styles.panel, isLandscape && styles.landscapePanel]

  return (
    <ThemeContext value={cameraTheme}>
      <View style={styles.screen}>
        <ScreenStatusBar />
        <View style={StyleSheet.absoluteFill}>{children}</View>
        <View style={[styles.scrim, { paddingTop, paddingRight, paddingLeft }]}>
          <BackBar />
        </View>
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.panels, isLandscape && styles.row]}
        >
          <View style={[panelStyle, { paddingLeft }]}>
            <View style={styles.text}>
              <ScreenHeading overline="Pair" {...(isAsking ? ASKING_HEADING : LIVE_HEADING)} />
            </View>
          </View>
          <Viewfinder>{isAsking && <Icon glyph={Camera} size={64} color="textMuted" />}</Viewfinder>
          <View style={[panelStyle, { paddingBottom, paddingRight }]}>
            <View style={[styles.text, styles.footer]}>
              {codeError ? (
                <Notice {...CODE_ERROR_NOTICES[codeError]} />
              ) : (
                <AppText variant="caption" color="textMuted" style={styles.footnote}>
                  {'The camera only reads the code.\nNothing is saved.'}
                </AppText>
              )}
            </View>
          </View>
        </ScrollView>
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: cameraTheme.colors.background },
  panels: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  scrim: { backgroundColor: scrimColors.camera },
  panel: { flexGrow: 1 },
  landscapePanel: { flexBasis: 0, justifyContent: 'center' },
  text: { ...columnStyle, paddingVertical: spacing[3] },
  // Tall enough for a notice, so that the viewfinder does not move when one appears.
  footer: { flexGrow: 1, justifyContent: 'center', minHeight: 136 },
  footnote: { textAlign: 'center' },
})
