import type { Paragraph, Verdict } from '@tellpad/shared/fact-check'
import type { PageSentence } from './page-sentence'

/** Bounds the memory that an endless page can use. The least recently used paragraph goes first. */
export const MAX_PARAGRAPH_COUNT = 200

export interface PageParagraph {
  id: string
  sentences: PageSentence[]
}

export function serializeParagraph({ id, sentences }: PageParagraph): Paragraph {
  return { id, sentences: sentences.map(({ text }) => text) }
}

/** The paragraphs of this page that were sent for a check, and their verdicts. */
export class ParagraphStore {
  private readonly paragraphs = new Map<string, PageParagraph>()
  private nextId = 1

  /** Returns the stored paragraph that matches `sentences`, at their position, or stores a new one. */
  addParagraph(sentences: PageSentence[]): PageParagraph {
    const paragraph = this.findParagraph(sentences) ?? { id: String(this.nextId++), sentences }
    sentences.forEach((sentence, index) => paragraph.sentences[index]?.copyPosition(sentence))
    this.paragraphs.delete(paragraph.id)
    this.paragraphs.set(paragraph.id, paragraph)
    const [oldestId] = this.paragraphs.keys()
    if (oldestId && this.paragraphs.size > MAX_PARAGRAPH_COUNT) this.removeParagraph(oldestId)
    return paragraph
  }

  setVerdicts(paragraphId: string, verdicts: (Verdict | null)[]): void {
    const sentences = this.paragraphs.get(paragraphId)?.sentences ?? []
    sentences.forEach((sentence, index) => sentence.setVerdict(verdicts[index] ?? null))
  }

  clear(): void {
    for (const paragraphId of this.paragraphs.keys()) this.removeParagraph(paragraphId)
  }

  private findParagraph(sentences: PageSentence[]): PageParagraph | undefined {
    return [...this.paragraphs.values()].find(
      (paragraph) =>
        paragraph.sentences.length === sentences.length &&
        paragraph.sentences.every((sentence, index) => sentence.matches(sentences[index])),
    )
  }

  private removeParagraph(paragraphId: string): void {
    this.setVerdicts(paragraphId, [])
    this.paragraphs.delete(paragraphId)
  }
}
