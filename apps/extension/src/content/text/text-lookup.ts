import { CHECK_AHEAD_PARAGRAPH_COUNT, MAX_PARAGRAPH_LENGTH } from '@tellpad/shared/fact-check'
import type { TextBlock } from '../../messages'
import type { Point } from '../geometry'
import { findCharacterAtPoint } from './character-at-point'
import { getExclusion } from './excluded-elements'
import type { FlatTree } from './flat-tree'
import type { TextPiece } from './text-pieces'
import { TextWalker, type TextToken } from './text-walker'

/** The window around the cursor, without whitespace. It holds a whole paragraph on each side. */
const BACKWARD_LENGTH = MAX_PARAGRAPH_LENGTH + 100
/** One paragraph more, for the look-ahead. */
const FORWARD_LENGTH = BACKWARD_LENGTH + MAX_PARAGRAPH_LENGTH

const MAX_WINDOW_NODE_COUNT = 5_000
const MAX_LOOK_AHEAD_NODE_COUNT = 1_000

/** The look-ahead skips headings and labels, which have no sentence punctuation. */
const PROSE = /\p{Sentence_Terminal}(?![\dA-Za-z])|(\S\s*){120}/u

interface PageBlock {
  content: TextBlock
  pieces: TextPiece[]
}

export interface TextLookup {
  /** The block under the cursor, then the blocks of the look-ahead. */
  blocks: PageBlock[]
  /** The index of the character under the cursor in the text of the first block. */
  offset: number
}

interface TextRun {
  pieces: TextPiece[]
  isTruncated: boolean
  nodeCount: number
}

type Tokens = Iterator<TextToken, void>

const EMPTY_RUN: TextRun = { pieces: [], isTruncated: false, nodeCount: 0 }

/** Reads `tokens` up to the next boundary or limit. */
function readRun(tokens: Tokens, maxLength: number, maxNodeCount: number): TextRun {
  const pieces = []
  let length = 0
  let nodeCount = 0
  while (length < maxLength && nodeCount < maxNodeCount) {
    const token = tokens.next().value ?? 'boundary'
    nodeCount += 1
    if (token === 'boundary') return { pieces, isTruncated: false, nodeCount }
    if (token === 'none') continue
    pieces.push(token)
    length += token.text.replace(/\s+/g, '').length
  }
  return { pieces, isTruncated: true, nodeCount }
}

function joinPieces(pieces: TextPiece[]): string {
  return pieces.map(({ text }) => text).join('')
}

function createBlock(before: TextRun, after: TextRun, language: string): PageBlock {
  const pieces = [...before.pieces.toReversed(), ...after.pieces]
  const content = {
    text: joinPieces(pieces),
    language,
    isStartTruncated: before.isTruncated,
    isEndTruncated: after.isTruncated,
  }
  return { content, pieces }
}

function readNextBlocks(tokens: Tokens, language: string): PageBlock[] {
  const blocks = []
  let remainingNodeCount = MAX_LOOK_AHEAD_NODE_COUNT
  while (blocks.length < CHECK_AHEAD_PARAGRAPH_COUNT) {
    const run = readRun(tokens, FORWARD_LENGTH, remainingNodeCount)
    remainingNodeCount -= run.nodeCount
    if (PROSE.test(joinPieces(run.pieces))) blocks.push(createBlock(EMPTY_RUN, run, language))
    if (run.isTruncated) break
  }
  return blocks
}

/** Reads the text at and after `point`. Its work has a bound that is independent of the page. */
export function lookUpText(point: Point, tree: FlatTree): TextLookup | null {
  const position = findCharacterAtPoint(point, tree)
  if (!position) return null
  const ancestors = tree.getAncestors(position.node)
  if (ancestors.some(getExclusion)) return null
  const walker = new TextWalker(tree, position, ancestors)
  if (!walker.isStartVisible()) return null

  const language = ancestors.map((element) => element.getAttribute('lang')).find(Boolean) ?? ''
  const forwardTokens = walker.walkTokens('forward')
  const before = readRun(walker.walkTokens('backward'), BACKWARD_LENGTH, MAX_WINDOW_NODE_COUNT)
  const after = readRun(forwardTokens, FORWARD_LENGTH, MAX_WINDOW_NODE_COUNT)
  const nextBlocks = after.isTruncated ? [] : readNextBlocks(forwardTokens, language)
  return {
    blocks: [createBlock(before, after, language), ...nextBlocks],
    offset: joinPieces(before.pieces).length,
  }
}
