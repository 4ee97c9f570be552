import type { Segmentation, SegmentedParagraph } from '../messages'
import type { BackgroundLink } from './background-link'
import type { Point } from './geometry'
import { PageSentence } from './page-sentence'
import type { PageParagraph, ParagraphStore } from './paragraph-store'
import type { FlatTree } from './text/flat-tree'
import { isCovered } from './text/layers'
import { lookUpText, type TextLookup } from './text/text-lookup'

export interface SentenceMatch {
  sentence: PageSentence
  paragraph: PageParagraph
  nextParagraphs: PageParagraph[]
}

/** Reads the text at a point, and has the background split it into paragraphs and sentences. */
export class SentenceFinder {
  private requestId = 0
  private resolveRequest: ((segmentation: Segmentation | null) => void) | null = null

  constructor(
    private readonly link: BackgroundLink,
    private readonly tree: FlatTree,
    private readonly store: ParagraphStore,
  ) {
    link.events.on('disconnect', () => this.resolveRequest?.(null))
    link.events.on('message', (message) => {
      if (message.t !== 'segmented' || message.requestId !== this.requestId) return
      this.resolveRequest?.(message.segmentation)
    })
  }

  async findSentence(point: Point): Promise<SentenceMatch | null> {
    const lookup = lookUpText(point, this.tree)
    const segmentation = lookup && (await this.requestSegmentation(lookup))
    if (!lookup || !segmentation) return null

    const addParagraph = ({ blockIndex, sentences }: SegmentedParagraph): PageParagraph => {
      const pieces = lookup.blocks[blockIndex]?.pieces ?? []
      return this.store.addParagraph(sentences.map((span) => new PageSentence(pieces, span)))
    }
    const paragraph = addParagraph(segmentation.paragraph)
    const nextParagraphs = this.takeUntilCovered(segmentation.nextParagraphs.map(addParagraph))
    const sentence = paragraph.sentences[segmentation.sentenceIndex]
    return sentence ? { sentence, paragraph, nextParagraphs } : null
  }

  /** A cover, such as a paywall, may continue below the viewport, where no hit test finds it. */
  private takeUntilCovered(paragraphs: PageParagraph[]): PageParagraph[] {
    const coveredIndex = paragraphs.findIndex(({ sentences }) => {
      const ranges = sentences.flatMap((sentence) => sentence.createRanges())
      // A hit test is slow on a large page, so only the two ends are tested.
      return [ranges.at(0), ranges.at(-1)].some((range) => range && isCovered(range, this.tree))
    })
    return coveredIndex === -1 ? paragraphs : paragraphs.slice(0, coveredIndex)
  }

  /** Resolves with null if a later request replaces this one. */
  private requestSegmentation({ blocks, offset }: TextLookup): Promise<Segmentation | null> {
    this.resolveRequest?.(null)
    this.requestId += 1
    return new Promise((resolve) => {
      this.resolveRequest = resolve
      const contents = blocks.map(({ content }) => content)
      this.link.send({ t: 'segment', requestId: this.requestId, blocks: contents, offset })
    })
  }
}
