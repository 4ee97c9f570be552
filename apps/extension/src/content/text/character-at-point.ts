import { containsPoint, type Point } from '../geometry'
import type { FlatTree } from './flat-tree'
import { isOpaque } from './layers'
import { createTextRange, getLineRects } from './text-ranges'

/** The character at `node.data[offset]`. */
export interface TextPosition {
  node: Text
  offset: number
}

const MAX_SEARCHED_LAYER_COUNT = 4
const MAX_SEARCHED_CHILD_COUNT = 100
const MAX_SEARCHED_TEXT_LENGTH = 20_000

function isTextAtPoint(node: Text, start: number, end: number, point: Point): boolean {
  if (start < 0 || end > node.length) return false
  return containsPoint(getLineRects(createTextRange(node, start, end)), point)
}

/** Outermost first. */
function findShadowRoots(point: Point, tree: FlatTree): ShadowRoot[] {
  const shadowRoots: ShadowRoot[] = []
  for (;;) {
    const element = (shadowRoots.at(-1) ?? document).elementFromPoint(point.x, point.y)
    const shadowRoot = element && tree.getShadowRoot(element)
    if (!shadowRoot || shadowRoots.includes(shadowRoot)) return shadowRoots
    shadowRoots.push(shadowRoot)
  }
}

function findByCaret(point: Point, shadowRoots: ShadowRoot[]): TextPosition | null {
  // Safari has this method from version 26.2.
  const caret = document.caretPositionFromPoint?.(point.x, point.y, { shadowRoots })
  const node = caret?.offsetNode
  if (!caret || !(node instanceof Text)) return null
  // The caret is the nearest gap between characters, however far from the point that is.
  const offset = [caret.offset, caret.offset - 1].find((start) =>
    isTextAtPoint(node, start, start + 1, point),
  )
  return offset === undefined ? null : { node, offset }
}

function searchTextNode(node: Text, point: Point): TextPosition {
  let start = 0
  let end = node.length
  while (end - start > 1) {
    const middle = Math.floor((start + end) / 2)
    if (isTextAtPoint(node, start, middle, point)) end = middle
    else start = middle
  }
  return { node, offset: start }
}

function searchChildren(parent: Node, point: Point): TextPosition | null {
  let node = parent.firstChild
  for (let index = 0; node && index < MAX_SEARCHED_CHILD_COUNT; index++) {
    if (isSearchableText(node) && isTextAtPoint(node, 0, node.length, point)) {
      return searchTextNode(node, point)
    }
    node = node.nextSibling
  }
  return null
}

function isSearchableText(node: Node): node is Text {
  return node instanceof Text && node.length <= MAX_SEARCHED_TEXT_LENGTH && /\S/.test(node.data)
}

/** Finds text that has no caret position, such as text under a link that covers its whole card. */
function findByGeometry(point: Point, root: DocumentOrShadowRoot): TextPosition | null {
  const layers = root.elementsFromPoint(point.x, point.y).slice(0, MAX_SEARCHED_LAYER_COUNT)
  for (const element of layers) {
    const position = searchChildren(element, point)
    if (position || isOpaque(element)) return position
  }
  return null
}

export function findCharacterAtPoint(point: Point, tree: FlatTree): TextPosition | null {
  const shadowRoots = findShadowRoots(point, tree)
  return findByCaret(point, shadowRoots) ?? findByGeometry(point, shadowRoots.at(-1) ?? document)
}
