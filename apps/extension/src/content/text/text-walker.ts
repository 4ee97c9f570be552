import { LINE_BREAK } from '../../messages'
import type { TextPosition } from './character-at-point'
import { getElementRole, type ElementRole } from './element-role'
import type { Direction, FlatTree } from './flat-tree'
import { sliceTextNode, type TextPiece } from './text-pieces'
import { getPageRect, isTextLegible, measureClipping, type Clipping } from './visibility'

/** Every visited node gives a token, so that a reader can bound its work by counting them. */
export type TextToken = TextPiece | 'boundary' | 'none'

interface StyledElement {
  element: Element
  style: CSSStyleDeclaration
  role: ElementRole
  clipping: Clipping
}

function styleElement(element: Element, parentClipping: Clipping): StyledElement {
  const style = getComputedStyle(element)
  const { display } = style
  const hasBlockBox = display !== 'inline' && display !== 'contents' && display !== 'none'
  return {
    element,
    style,
    role: getElementRole(element, style, display),
    clipping: hasBlockBox
      ? measureClipping(element, style, parentClipping.clipRect)
      : parentClipping,
  }
}

function hasVisibleText({ style, clipping }: StyledElement): boolean {
  return clipping.isBoxVisible && isTextLegible(style)
}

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
    const pageClipping = { clipRect: getPageRect(), isBoxVisible: true }
    for (const element of ancestors.toReversed()) {
      this.ancestors.push(styleElement(element, this.ancestors.at(-1)?.clipping ?? pageClipping))
    }
  }

  isStartVisible(): boolean {
    const parent = this.ancestors.at(-1)
    const isOpaque = this.ancestors.every(({ style }) => style.opacity !== '0')
    return parent !== undefined && isOpaque && hasVisibleText(parent)
  }

  *walk(direction: Direction): Generator<TextToken, void> {
    const stack = [...this.ancestors]
    yield* sliceTextNode(this.start.node, stack.at(-1), direction, this.start.offset)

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
        if (parent.role !== 'inline') yield 'boundary'
      } else if (node instanceof Element) {
        const child = styleElement(node, parent.clipping)
        yield ELEMENT_TOKENS[child.role]
        if (child.role !== 'inline' && child.role !== 'block') continue
        stack.push(child)
        previous = null
      } else if (node instanceof Text && node.length > 0 && hasVisibleText(parent)) {
        yield* sliceTextNode(node, parent, direction)
      } else {
        yield 'none'
      }
    }
  }
}
