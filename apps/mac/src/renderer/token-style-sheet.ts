import { createThemeCss, radii, sizes, spacing } from '@tellpad/shared/theme'

/** Declares the shared tokens as CSS variables. The CSP blocks a `<style>` element, but not this. */
export function createTokenStyleSheet(): CSSStyleSheet {
  const spacingVariables = Object.entries(spacing).map(([step, px]) => `--space-${step}: ${px}px;`)
  const styleSheet = new CSSStyleSheet()
  styleSheet.replaceSync(`
    ${createThemeCss(':root')}
    :root {
      ${spacingVariables.join(' ')}
      --radius-control: ${radii.control}px;
      --radius-card: ${radii.card}px;
      --screen-margin: ${sizes.screenMargin}px;
      --border-width: ${sizes.borderWidth}px;
      --target-size: ${sizes.minTouchTarget}px;
    }`)
  return styleSheet
}
