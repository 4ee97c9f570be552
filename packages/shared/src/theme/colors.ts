import { palette } from './palette'

export interface ThemeColors {
  background: string
  card: string
  /** The track of a segmented control, an input field, a pressed row. */
  inset: string
  text: string
  textMuted: string
  border: string
  divider: string
  blue: string
  /** Text and icons on `blue` or `red`. */
  onAccent: string
  red: string
  /** For shapes only: yellow text does not reach 4.5:1 on a light background. */
  yellow: string
  green: string
}

export const lightColors: ThemeColors = {
  background: palette.paper100,
  card: palette.paper50,
  inset: palette.paper200,
  text: palette.ink900,
  textMuted: palette.stone700,
  border: palette.ink900,
  divider: palette.paper300,
  blue: palette.blue600,
  onAccent: palette.white,
  red: palette.red600,
  yellow: palette.yellow600,
  green: palette.green600,
}

export const darkColors: ThemeColors = {
  background: palette.ink950,
  card: palette.ink800,
  inset: palette.ink750,
  text: palette.paper100,
  textMuted: palette.stone400,
  border: palette.stone600,
  divider: palette.ink700,
  blue: palette.blue300,
  onAccent: palette.ink950,
  red: palette.red300,
  yellow: palette.yellow300,
  green: palette.green300,
}
