import { MAX_PARAGRAPH_COUNT, ParagraphStore } from './paragraph-store'

function createSentence(text) {
  return {
    text,
    matches: (other) => other.text === text,
    copyPosition: () => {},
    setVerdict: jest.fn(),
  }
}

test('returns the stored paragraph for the same sentences', () => {
  const store = new ParagraphStore()
  const paragraph = store.addParagraph([createSentence('A')])
  expect(store.addParagraph([createSentence('A')])).toBe(paragraph)
})

test('clears the least recently used paragraph when it is full', () => {
  const store = new ParagraphStore()
  const sentences = Array.from({ length: MAX_PARAGRAPH_COUNT }, (_, index) => createSentence(index))
  for (const sentence of [...sentences, sentences[0], createSentence('new')]) {
    store.addParagraph([sentence])
  }
  expect(sentences[0].setVerdict).not.toHaveBeenCalled()
  expect(sentences[1].setVerdict).toHaveBeenCalledWith(null)
})
