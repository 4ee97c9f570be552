import { CHECK_AHEAD_PARAGRAPH_COUNT, MAX_PARAGRAPH_LENGTH } from '@tellpad/shared/fact-check'
import { LINE_BREAK, type Segmentation, type TextBlock, type TextSpan } from '../../messages'
import { partitionSpans } from './partition'
import { cleanSpan, createSpans, splitSentences, type Segmenter } from './sentences'

/** The group makes `split` keep the separators, and with them the offsets. */
const BLANK_LINES = new RegExp(`([\\n${LINE_BREAK}]\\s*[\\n${LINE_BREAK}])`)
const BEFORE_WORD = /(?<=\s)(?=\S)/

/** A shorter text is a label, such as "Read more", and is not worth a request. */
const MIN_WORD_COUNT = 3
const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' })

function hasMinimumWordCount(sentences: TextSpan[]): boolean {
  let wordCount = 0
  for (const { isWordLike } of wordSegmenter.segment(sentences.map(({ text }) => text).join(' '))) {
    if (isWordLike) wordCount += 1
    if (wordCount === MIN_WORD_COUNT) return true
  }
  return false
}

/** Splits a sentence between words if it is too long for one request. */
function splitLongSentence(sentence: TextSpan): TextSpan[][] {
  const words = createSpans(sentence.text.split(BEFORE_WORD), sentence.start)
  const parts = partitionSpans(words).map((group) => group.map(({ text }) => text).join(''))
  return createSpans(parts, sentence.start).map((part) => [part])
}

function isSendable({ text }: TextSpan): boolean {
  return text.length > 0 && text.length <= MAX_PARAGRAPH_LENGTH
}

/** Returns the sentences of each complete paragraph in `block`. */
function splitParagraphs(block: TextBlock, segmenter: Segmenter): TextSpan[][] {
  return createSpans(block.text.split(BLANK_LINES), 0)
    .flatMap((span) => partitionSpans(splitSentences(span, block.language, segmenter)))
    .flatMap((group) => (group.length === 1 ? group.flatMap(splitLongSentence) : [group]))
    .slice(block.isStartTruncated ? 1 : 0, block.isEndTruncated ? -1 : undefined)
    .map((group) => group.map(cleanSpan).filter(isSendable))
    .filter(hasMinimumWordCount)
}

/** Finds the sentence at `offset` in the first block, its paragraph, and the paragraphs after it. */
export function segmentBlocks(
  blocks: TextBlock[],
  offset: number,
  segmenter: Segmenter,
): Segmentation | null {
  const paragraphs = blocks.flatMap((block, blockIndex) =>
    splitParagraphs(block, segmenter).map((sentences) => ({ blockIndex, sentences })),
  )
  for (const [index, paragraph] of paragraphs.entries()) {
    if (paragraph.blockIndex > 0) break
    const sentenceIndex = paragraph.sentences.findIndex(
      ({ start, end }) => start <= offset && offset < end,
    )
    if (sentenceIndex === -1) continue
    const nextParagraphs = paragraphs.slice(index + 1, index + 1 + CHECK_AHEAD_PARAGRAPH_COUNT)
    return { paragraph, sentenceIndex, nextParagraphs }
  }
  return null
}
