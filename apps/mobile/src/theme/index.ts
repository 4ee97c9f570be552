import { darkColors, lightColors, palette, sizes, type ThemeColors } from '@tellpad/shared/theme'
import { createContext, use } from 'react'
import type { TextStyle, ViewStyle } from 'react-native'

export { palette, radii, sizes, spacing, verdictShapes } from '@tellpad/shared/theme'

export type ColorName = keyof ThemeColors

interface Theme {
  isDark: boolean
  colors: ThemeColors
}

export const lightTheme: Theme = { isDark: false, colors: lightColors }
export const darkTheme: Theme = { isDark: true, colors: darkColors }

/** Black in both colour schemes, with dim text that still has a contrast above 4.5:1. */
export const trackpadTheme: Theme = {
  isDark: true,
  colors: {
    ...darkColors,
    background: palette.black,
    text: palette.stone400,
    textMuted: palette.stone500,
  },
}

/** Dark in both colour schemes. Muted text would be unreadable over a bright camera image. */
export const cameraTheme: Theme = {
  isDark: true,
  colors: { ...darkColors, textMuted: darkColors.text },
}

export const scrimColors = {
  dialog: `${palette.black}99`,
  /** Keeps text above a contrast of 4.5:1 over a white camera image. */
  camera: `${palette.ink950}a8`,
}

/** A screen's content: full width on a phone, and a centred column on a tablet. */
export const columnStyle: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: 560,
  paddingHorizontal: sizes.screenMargin,
}

/** iOS scales text up to 3.57 times, at which one word is wider than a button. */
export const MAX_FONT_SCALE = 2
/** Above this scale, one word of a title is wider than a small phone. */
export const MAX_TITLE_FONT_SCALE = 1.5

export const textStyles = {
  title: { fontSize: 32, lineHeight: 36, fontWeight: '800', letterSpacing: -1 },
  compactTitle: { fontSize: 26, lineHeight: 30, fontWeight: '800', letterSpacing: -0.8 },
  heading: { fontSize: 21, lineHeight: 26, fontWeight: '800', letterSpacing: -0.5 },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  label: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  smallLabel: { fontSize: 14, lineHeight: 19, fontWeight: '600', letterSpacing: -0.1 },
  caption: { fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>

export const ThemeContext = createContext(lightTheme)

export function useTheme(): Theme {
  return use(ThemeContext)
}
