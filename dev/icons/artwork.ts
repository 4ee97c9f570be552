import { lightColors, type ThemeColors } from '@tellpad/shared/theme'

// Every drawing is SVG content for a 100 × 100 view box.

/** 24 wide and 37 high, with its tip at the origin. */
const CURSOR_PATH = 'M0 0v32l7.7-7 5.1 11.7 6.4-2.8-5.1-11.3h9.1z'

/** Draws the three verdict shapes, with a cursor on the circle. */
export function drawLogo(colors: ThemeColors): string {
  return `
    <circle cx="58" cy="42" r="40" fill="${colors.blue}"/>
    <path d="M0 96 29 42 58 96z" fill="${colors.yellow}"/>
    <path d="M65 61h35v35H65z" fill="${colors.red}"/>
    <path d="${CURSOR_PATH}" transform="translate(48 18)" fill="${colors.onAccent}"/>`
}

/** Draws the logo's four shapes apart and in black, on an 18-unit grid, for a system to tint. */
export function drawMonochromeLogo(): string {
  return `
    <svg viewBox="0 0 18 18">
      <path d="M1 1h7v7H1z"/>
      <path d="M9.2 8 13.4 0.5 17.6 8z"/>
      <circle cx="4.5" cy="13.5" r="3.8"/>
      <path d="${CURSOR_PATH}" transform="translate(11 9.2) scale(0.235)"/>
    </svg>`
}

export function scaleAboutCenter(drawing: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g>`
}

/** Draws the logo on a paper tile that fills the view box. */
export function drawTile(cornerRadius: number, logoScale = 0.72): string {
  return `
    <rect width="100" height="100" rx="${cornerRadius}" fill="${lightColors.background}"/>
    ${scaleAboutCenter(drawLogo(lightColors), logoScale)}`
}

/** Follows the macOS icon grid: an 824 px tile with a shadow, on a 1024 px canvas. */
export function drawMacIcon(): string {
  return `
    <filter id="shadow">
      <feDropShadow dx="0" dy="1" stdDeviation="1" flood-opacity="0.3"/>
    </filter>
    <g filter="url(#shadow)">${scaleAboutCenter(drawTile(22.5), 824 / 1024)}</g>`
}
