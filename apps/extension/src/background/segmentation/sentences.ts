import { LINE_BREAK, type TextSpan } from '../../messages'

/** Returns the sentences of `text`. Joined, they equal `text`. */
export type Segmenter = (language: string, text: string) => string[]

const FOOTNOTE_MARK = /\[\d{1,3}\]/g
const SOFT_HYPHEN_OR_ZERO_WIDTH_SPACE = /[\u00ad\u200b]/g
/** A `<br>` ends a sentence, unless it follows a comma or precedes a lowercase letter. */
const AFTER_FINAL_LINE_BREAK = new RegExp(`(?<=(?<!,\\s*)${LINE_BREAK})(?!\\s*\\p{Ll})`, 'u')

/**
 * Replaces what misleads the segmenter, and keeps every offset. The segmenter splits nothing
 * between two quotation marks, so an apostrophe or an inch mark must not look like an opening one.
 */
function maskText(text: string): string {
  return text
    .replace(FOOTNOTE_MARK, (mark) => ' '.repeat(mark.length))
    .replace(/\s/g, ' ')
    .replace(/(?<=\p{L})['’](?=\p{L})|['‘’](?=\d)/gu, 'ʼ')
    .replace(/(?<=^|[ ([—])"(?! )/g, '“')
    .replace(/"/g, '”')
}

function cleanText(text: string): string {
  return text
    .replace(FOOTNOTE_MARK, '')
    .replace(SOFT_HYPHEN_OR_ZERO_WIDTH_SPACE, '')
    .replace(/\s+/g, ' ')
    .trim()
}

/** Gives consecutive `parts` their offsets, counting from `start`. */
export function createSpans(parts: string[], start: number): TextSpan[] {
  let end = start
  return parts.map((text) => {
    end += text.length
    return { text, start: end - text.length, end }
  })
}

/** Narrows `span` to exclude outer whitespace, and gives it the text that a reader sees. */
export function cleanSpan({ text, start, end }: TextSpan): TextSpan {
  return {
    text: cleanText(text),
    start: end - text.trimStart().length,
    end: start + text.trimEnd().length,
  }
}

/** Splits `span` into consecutive sentences, whose text is unchanged. */
export function splitSentences(span: TextSpan, language: string, segmenter: Segmenter): TextSpan[] {
  const primaryLanguage = language.toLowerCase().replace(/[-_].*/, '')
  const maskedSentences = span.text
    .split(AFTER_FINAL_LINE_BREAK)
    .flatMap((line) => segmenter(primaryLanguage, maskText(line)))
  return createSpans(maskedSentences, span.start).map(({ start, end }) => ({
    text: span.text.slice(start - span.start, end - span.start),
    start,
    end,
  }))
}
