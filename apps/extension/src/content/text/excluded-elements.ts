/** These editors show their text in ordinary elements, and take input through a hidden field. */
const CODE_EDITOR_SELECTOR = '.monaco-editor, .CodeMirror, .ace_editor, .xterm'

const CONTROL_SELECTOR = `input, textarea, select, button, nav, [role=textbox], [role=searchbox],
  [role=combobox], [role=navigation], [role=menu], [role=menubar], [role=tablist], [role=toolbar],
  ${CODE_EDITOR_SELECTOR}`

/** Ruby readings, struck-out text, and embedded content, whose children are only a fallback. */
const OMITTED_SELECTOR = `rt, rp, del, s, [role=doc-noteref],
  svg, canvas, video, audio, iframe, object, noscript`

const FOOTNOTE_CANDIDATE_SELECTOR = 'sup, a, button'
const CANDIDATE_SELECTOR = `${CONTROL_SELECTOR}, ${OMITTED_SELECTOR}, ${FOOTNOTE_CANDIDATE_SELECTOR}`

/** "[1]", "[citation needed]" or "†". */
const FOOTNOTE_TEXT = /^\s*(\[[^\]]{1,30}\]|[*†‡]+)\s*$/

function isFootnoteMark(element: Element): boolean {
  if (!element.matches(FOOTNOTE_CANDIDATE_SELECTOR)) return false
  if (FOOTNOTE_TEXT.test(element.textContent)) return true
  if (element.localName !== 'sup') return false
  // Any other superscript is an exponent or an ordinal, unless it is a link or follows punctuation.
  const followsPunctuation = /[.,;:!?”"。]$/.test(element.previousSibling?.textContent ?? '')
  return followsPunctuation || element.matches('a[href^="#"] > *, :has(a, button)')
}

/**
 * Tells whether the text in `element` is never read, whatever its style. A `separator` ends the
 * text before it, and a sentence continues after an element that is `omitted`.
 */
export function getExclusion(element: Element): 'separator' | 'omitted' | null {
  if (element instanceof HTMLElement && element.isContentEditable) return 'separator'
  if (!element.matches(CANDIDATE_SELECTOR)) return null
  if (element.matches(OMITTED_SELECTOR) || isFootnoteMark(element)) return 'omitted'
  return element.matches(CONTROL_SELECTOR) ? 'separator' : null
}
