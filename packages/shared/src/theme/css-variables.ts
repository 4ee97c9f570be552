import { darkColors, lightColors, type ThemeColors } from './colors'

const SYSTEM_FONT_STACK = 'system-ui, -apple-system, sans-serif'

function formatColorVariables(colors: ThemeColors): string {
  return Object.entries({ ...colors })
    .map(([name, value]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${value};`)
    .join(' ')
}

/**
 * Returns CSS that declares `--font-family` and each colour token (`textMuted` becomes
 * `--text-muted`) on `selector`, following the system's light or dark appearance.
 */
export function createThemeCss(selector: string): string {
  return `
    ${selector} { color-scheme: light dark; --font-family: ${SYSTEM_FONT_STACK}; }
    ${selector} { ${formatColorVariables(lightColors)} }
    @media (prefers-color-scheme: dark) { ${selector} { ${formatColorVariables(darkColors)} } }`
}
