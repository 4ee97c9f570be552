import { readFileSync } from 'node:fs'
import { MAX_PARAGRAPH_LENGTH } from '@tellpad/shared/fact-check'
import fc from 'fast-check'
import { initSync, segment } from 'sentencex-wasm'
import { LINE_BREAK } from '../../messages'
import { segmentBlocks } from './paragraphs'

initSync({ module: readFileSync(require.resolve('sentencex-wasm/sentencex_wasm_bg.wasm')) })

function findParagraph(text, offset = 0, changes = {}) {
  const block = { text, language: 'en', isStartTruncated: false, isEndTruncated: false, ...changes }
  return segmentBlocks([block], offset, segment)?.paragraph.sentences.map((span) => span.text)
}

test.each([
  ['an elided century', ['The ‘90s were fun.', 'It’s all over.']],
  ['inch marks', ['A 5" nail is long.', 'A 6" nail is longer.']],
  ['a quotation', ['He said "No. Never" and left.', 'She stayed.']],
  ['initials and dates', ['John F. Kennedy spoke on Jan. 5 in Rome.', 'He left.']],
])('splits sentences with %s', (_, sentences) => {
  expect(findParagraph(sentences.join(' '))).toEqual(sentences)
})

test('applies the rules of a language that has a region', () => {
  const sentences = ['Am 3. Oktober kam z.B. Dr. Lee.', 'Gut.']
  expect(findParagraph(sentences.join(' '), 0, { language: 'de-AT' })).toEqual(sentences)
})

test('removes typed footnote marks and soft hyphens', () => {
  expect(findParagraph('It is an\u00adcient.[12] It is long[3].')).toEqual([
    'It is ancient.',
    'It is long.',
  ])
})

test.each([
  ['preformatted text', '\n\n'],
  ['two line breaks', `${LINE_BREAK} ${LINE_BREAK}`],
])('ends a paragraph at the blank line of %s', (_, separator) => {
  expect(findParagraph(`The wall is long.${separator}It is old.`)).toEqual(['The wall is long.'])
})

test('continues a sentence after a line break before a lowercase word', () => {
  expect(findParagraph(`The wall${LINE_BREAK} is long.`)).toEqual(['The wall is long.'])
})

test('finds no paragraph in a label', () => {
  expect(findParagraph('Read more')).toBeUndefined()
})

test('does not count indentation towards the length limit', () => {
  expect(findParagraph(`The wall is long.${' '.repeat(500)}`.repeat(10))).toHaveLength(10)
})

test('splits an overlong sentence between words', () => {
  const text = Array.from({ length: 1_000 }, (_, index) => `word${index}`).join(' ')
  const [part] = findParagraph(text, text.indexOf('word500'))
  expect(part.split(' ')).toContain('word500')
  expect(part.length).toBeLessThanOrEqual(MAX_PARAGRAPH_LENGTH)
})

describe('in a long text', () => {
  const word = fc.constantFrom('wall', 'tower', 'Dr. Lee', '"old"', "isn't", '3.5 m', '🌕')
  const sentence = fc
    .array(word, { minLength: 2, maxLength: 30, size: 'max' })
    .map((words) => `The ${words.join(' ')} stands.`)
  const sentences = fc.array(sentence, { minLength: 100, maxLength: 150 })

  function assertForAnyCursor(assertion) {
    const property = fc.property(sentences, fc.nat(99), (allSentences, index) => {
      const offset = allSentences.slice(0, index).join(' ').length + 1
      assertion(allSentences, offset)
    })
    fc.assert(property, { seed: 5, numRuns: 50 })
  }

  test('a paragraph is whole sentences within the length limit', () => {
    assertForAnyCursor((allSentences, offset) => {
      const paragraph = findParagraph(allSentences.join(' '), offset)
      expect(allSentences).toEqual(expect.arrayContaining(paragraph))
      expect(paragraph.join('').length).toBeLessThanOrEqual(MAX_PARAGRAPH_LENGTH)
    })
  })

  test('a window around the cursor gives the same paragraph as the whole text', () => {
    const radius = MAX_PARAGRAPH_LENGTH + 100
    assertForAnyCursor((allSentences, offset) => {
      const text = allSentences.join(' ')
      const [start, end] = [Math.max(offset - radius, 0), offset + radius]
      const truncation = { isStartTruncated: start > 0, isEndTruncated: end < text.length }
      expect(findParagraph(text.slice(start, end), offset - start, truncation)).toEqual(
        findParagraph(text, offset),
      )
    })
  })
})
