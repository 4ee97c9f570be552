import { palette } from '@tellpad/shared/theme'
import { createStyleSheet } from '../style-sheet'

type UnderlineKind = 'false' | 'uncertain' | 'checking'

// A page's colours need not follow the system's appearance, so these suit light and dark pages.
const UNDERLINE_CSS = `
  ::highlight(tellpad-false) {
    background-color: color-mix(in srgb, ${palette.red300} 20%, transparent);
    text-decoration: underline 2px color-mix(in srgb, ${palette.red600} 70%, ${palette.red300});
    text-underline-offset: 0.2em;
  }
  ::highlight(tellpad-uncertain) {
    background-color: color-mix(in srgb, ${palette.yellow600} 20%, transparent);
    text-decoration: underline dashed 2px ${palette.yellow600};
    text-underline-offset: 0.2em;
  }
  ::highlight(tellpad-checking) {
    text-decoration: underline dotted 2px ${palette.stone500};
    text-underline-offset: 0.2em;
  }`

const styleSheet = createStyleSheet(UNDERLINE_CSS)

/** Highlight styles apply only within the document or shadow root that has them. */
function adoptStyleSheet(node: Node): void {
  const root = node.getRootNode() as Document | ShadowRoot
  if (!root.adoptedStyleSheets.includes(styleSheet)) root.adoptedStyleSheets.push(styleSheet)
}

/** Underlines `ranges` without changing the DOM. Returns a function that removes the underline. */
export function addUnderline(kind: UnderlineKind, ranges: Range[]): () => void {
  const name = `tellpad-${kind}`
  const highlight = CSS.highlights.get(name) ?? new Highlight()
  CSS.highlights.set(name, highlight)
  for (const range of ranges) {
    adoptStyleSheet(range.startContainer)
    highlight.add(range)
  }
  return () => ranges.forEach((range) => highlight.delete(range))
}
