import { maskClippedText } from './clipping'
import type { Direction } from './flat-tree'
import type { StyledElement } from './visibility'

/** A part of a text node, or a line break, which has no `source`. */
export interface TextPiece {
  /** As long as the part of the node that it stands for. */
  text: string
  source: { node: Text; offset: number; data: string } | null
}

/** A long text node is read in slices, so that a reader can stop early. */
const SLICE_LENGTH = 512
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹'

function formatText(data: string, parent: StyledElement): string {
  if (parent.element.localName === 'sup') {
    // 10<sup>6</sup> is not 106.
    return data
      .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)))
      .replace(/[-−]/g, '⁻')
  }
  const collapsesNewlines = data.includes('\n') && parent.style.whiteSpaceCollapse === 'collapse'
  return collapsesNewlines ? data.replaceAll('\n', ' ') : data
}

/** Yields the text of `node` from `startOffset` to the end that `direction` leads to. */
export function* sliceTextNode(
  node: Text,
  parent: StyledElement,
  direction: Direction,
  startOffset = direction === 'forward' ? 0 : node.length,
): Generator<TextPiece, void> {
  const isForward = direction === 'forward'
  const endOffset = isForward ? node.length : 0
  for (let position = startOffset; position !== endOffset;) {
    const length = Math.min(SLICE_LENGTH, Math.abs(endOffset - position))
    const offset = isForward ? position : position - length
    const data = node.substringData(offset, length)
    const visibleText = maskClippedText(node, offset, offset + length, parent.clipping.clipRect)
    // The remainder of the node is cut off too, and can be too long to measure.
    if (visibleText.trim() === '' && data.trim() !== '') return
    yield { text: formatText(visibleText, parent), source: { node, offset, data } }
    position += isForward ? length : -length
  }
}
