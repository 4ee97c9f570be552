import { MAX_PARAGRAPH_LENGTH } from '@tellpad/shared/fact-check'
import type { TextSpan } from '../../messages'

const HASHED_PREFIX_LENGTH = 48
const FNV_OFFSET_BASIS = 0x811c9dc5
const FNV_PRIME = 0x01000193

interface MeasuredSpan {
  span: TextSpan
  length: number
  hash: number
}

/** FNV-1a. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME)
  }
  return hash
}

function measureSpan(span: TextSpan): MeasuredSpan {
  const text = span.text.replace(/\s+/g, ' ')
  return { span, length: text.length, hash: hashText(text.slice(0, HASHED_PREFIX_LENGTH)) }
}

function splitAtLowestHash(spans: MeasuredSpan[]): MeasuredSpan[][] {
  const totalLength = spans.reduce((sum, { length }) => sum + length, 0)
  if (totalLength <= MAX_PARAGRAPH_LENGTH || spans.length === 1) return [spans]
  const hashes = spans.slice(1).map(({ hash }) => hash)
  const splitIndex = 1 + hashes.indexOf(Math.min(...hashes))
  return [spans.slice(0, splitIndex), spans.slice(splitIndex)].flatMap(splitAtLowestHash)
}

/**
 * Groups consecutive `spans` so that each group is one span or at most `MAX_PARAGRAPH_LENGTH` long.
 *
 * This is content-defined chunking: whether a boundary is used depends only on the text within
 * `MAX_PARAGRAPH_LENGTH` of it. Any window into a long text therefore gives the same groups, apart
 * from its first and last, and the Mac app's cache hits wherever the cursor is.
 */
export function partitionSpans(spans: TextSpan[]): TextSpan[][] {
  return splitAtLowestHash(spans.map(measureSpan)).map((group) => group.map(({ span }) => span))
}
