import { getExclusion } from './excluded-elements'

/** How an element affects the text that surrounds it. */
export type ElementRole =
  /** Its text is a part of the surrounding text. */
  | 'inline'
  /** It ends the surrounding text, and has its own. */
  | 'block'
  /** It ends the surrounding text, and is not read. */
  | 'separator'
  /** The surrounding text continues after it. */
  | 'omitted'
  | 'lineBreak'

const MAX_DROP_CAP_LENGTH = 2

function isNonBlankText(node: Node | null): boolean {
  return node instanceof Text && /\S/.test(node.data)
}

/** Tells a link or an animated word from a caption or a column, when all are inline blocks. */
function isInRunningText(element: Element): boolean {
  if (isNonBlankText(element.previousSibling) || isNonBlankText(element.nextSibling)) return true
  return !element.firstElementChild && /^\s*\S*\s*$/.test(element.textContent)
}

function isDropCap(element: Element): boolean {
  return !element.firstElementChild && element.textContent.length <= MAX_DROP_CAP_LENGTH
}

export function isPositioned({ position }: CSSStyleDeclaration): boolean {
  return position === 'absolute' || position === 'fixed'
}

/** `display` is `style.display`, which is slow to read twice. */
export function getElementRole(
  element: Element,
  style: CSSStyleDeclaration,
  display: string,
): ElementRole {
  const isRendered = display === 'contents' || element.checkVisibility({ opacityProperty: true })
  if (!isRendered) return 'omitted'
  if (element.localName === 'br') return 'lineBreak'

  const exclusion = getExclusion(element)
  if (exclusion) return exclusion
  if (element.role === 'button' || element.localName === 'figcaption') return 'block'
  if (/^(inline|contents|ruby)$|math/.test(display)) return 'inline'
  if (display.startsWith('inline')) return isInRunningText(element) ? 'inline' : 'block'
  if (style.float !== 'none') return isDropCap(element) ? 'inline' : 'omitted'
  return isPositioned(style) ? 'omitted' : 'block'
}
