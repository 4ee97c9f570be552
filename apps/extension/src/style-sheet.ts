/** A constructed style sheet, which a content security policy does not block. */
export function createStyleSheet(css: string): CSSStyleSheet {
  const styleSheet = new CSSStyleSheet()
  styleSheet.replaceSync(css)
  return styleSheet
}
