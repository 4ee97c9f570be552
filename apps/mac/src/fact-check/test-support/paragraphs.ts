import { SAMPLE_ARTICLE } from '../../../../../dev/samples/article'

function findSentence(level) {
  return SAMPLE_ARTICLE.paragraphs.flat().find(({ verdict }) => verdict?.level === level)
}

export const FALSE_SENTENCE = findSentence('false')
export const UNCERTAIN_SENTENCE = findSentence('uncertain')
export const TRUE_SENTENCE = findSentence('true')
export const OPINION_SENTENCE = findSentence(undefined)

/** Its first sentence is false. Its last is `id`, which makes its text unique. */
export function createParagraph(id) {
  return { id, sentences: [FALSE_SENTENCE.text, id] }
}

export const [A, B, C, D, E] = ['A', 'B', 'C', 'D', 'E'].map(createParagraph)
