import type { TextSpan } from '../../messages'
import { inflateRect, type Rect } from '../geometry'
import type { TextPiece } from './text-pieces'

const HIT_TOLERANCE_PX = 1

export function createTextRange(node: Text, start: number, end: number): Range {
  const range = new Range()
  range.setStart(node, start)
  range.setEnd(node, end)
  return range
}

/** The rectangles of `range`, each as high as its line, so that no gap is left between lines. */
export function getLineRects(range: Range): Rect[] {
  const { parentElement } = range.startContainer
  // `line-height: normal` gives NaN, and leaves no gap.
  const lineHeight = (parentElement && parseFloat(getComputedStyle(parentElement).lineHeight)) || 0
  return [...range.getClientRects()].map((rect) => {
    const halfLeading = Math.max(0, lineHeight - rect.height) / 2
    return inflateRect(rect, HIT_TOLERANCE_PX, halfLeading + HIT_TOLERANCE_PX)
  })
}

/** Maps `span` of the joined `pieces` to the page. Returns no range if that text has changed. */
export function createSpanRanges(pieces: TextPiece[], span: TextSpan): Range[] {
  const ranges = []
  let pieceStart = 0
  for (const { text, source } of pieces) {
    const start = Math.max(span.start - pieceStart, 0)
    const end = Math.min(span.end - pieceStart, text.length)
    pieceStart += text.length
    if (!source || start >= end) continue

    const { node, offset, data } = source
    if (!node.isConnected || !node.data.startsWith(data, offset)) return []
    ranges.push(createTextRange(node, offset + start, offset + end))
  }
  return ranges
}
