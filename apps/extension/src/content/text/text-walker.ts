import { LINE_BREAK } from '../../messages'
import type { TextPosition } from './character-at-point'
import type { ElementRole } from './element-role'
import type { Direction, FlatTree } from './flat-tree'
import { sliceTextNode, type TextPiece } from './text-pieces'
import { createStyledElement, isTextVisible, type StyledElement } from './visibility'

/** Every visited node gives a token, so that a reader can bound its work by counting them. */
export type TextToken = TextPiece | 'boundary' | 'none'

const ELEMENT_TOKENS: Record<ElementRole, TextToken> = {
  inline: 'none',
  omitted: 'none',
  block: 'boundary',
  separator: 'boundary',
  lineBreak: { text: LINE_BREAK, source: null },
}

/** Lists the visible text on either side of a position, lazily and nearest first. */
export class TextWalker {
  /** Outermost first. */
  private readonly ancestors: StyledElement[] = []

  /** `ancestors` are those of `start.node`, innermost first. */
  constructor(
    private readonly tree: FlatTree,
    private readonly start: TextPosition,
    ancestors: Element[],
  ) {
    for (const element of ancestors.toReversed()) {
      this.ancestors.push(createStyledElement(element, this.ancestors.at(-1)))
    }
  }

  isStartVisible(): boolean {
    const parent = this.ancestors.at(-1)
    return parent !== undefined && isTextVisible(this.start.node, parent)
  }

  *walkTokens(direction: Direction): Generator<TextToken, void> {
    const stack = [...this.ancestors]
    const startParent = stack.at(-1)
    if (!startParent) return
    yield* sliceTextNode(this.start.node, startParent, direction, this.start.offset)

    /** Null before the first child of `parent`. */
    let previous: Node | null = this.start.node
    for (let parent = stack.at(-1); parent; parent = stack.at(-1)) {
      const node: Node | null = previous
        ? this.tree.getSibling(previous, parent.element, direction)
        : this.tree.getFirstChild(parent.element, direction)
      previous = node

      if (!node) {
        stack.pop()
        previous = parent.element
        if (parent.role === 'inline') continue
        // The text around a fixed element, such as a dialog, lies behind it.
        if (parent.style.position === 'fixed') return
        yield 'boundary'
      } else if (node instanceof Element) {
        const child = createStyledElement(node, parent)
        yield ELEMENT_TOKENS[child.role]
        if (child.role !== 'inline' && child.role !== 'block') continue
        stack.push(child)
        previous = null
      } else if (node instanceof Text && node.length > 0 && isTextVisible(node, parent)) {
        yield* sliceTextNode(node, parent, direction)
      } else {
        yield 'none'
      }
    }
  }
}
