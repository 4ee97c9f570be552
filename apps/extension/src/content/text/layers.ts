import { getCenter } from '../geometry'
import { blendBackground, getPageBackground, hasContrast, isTransparent } from './colors'
import type { FlatTree } from './flat-tree'
import { createTextRange } from './text-ranges'

const PICTURE_SELECTOR = 'img, video, canvas, svg, iframe'
const OPAQUE_ELEMENT_SELECTOR = `${PICTURE_SELECTOR}, input, textarea, select, :modal`

/** True if `element` paints over what lies behind it. */
export function isOpaque(element: Element): boolean {
  const { backgroundColor, backgroundImage } = getComputedStyle(element)
  const hasBackground = !isTransparent(backgroundColor) || backgroundImage !== 'none'
  return hasBackground || element.matches(OPAQUE_ELEMENT_SELECTOR)
}

/** The elements at the centre of the first line of `range`, topmost first. Empty outside the viewport. */
function listLayers(range: Range): Element[] {
  const [lineRect] = range.getClientRects()
  if (!lineRect) return []
  const { x, y } = getCenter(lineRect)
  return (range.startContainer.getRootNode() as Document | ShadowRoot).elementsFromPoint(x, y)
}

/** True if an opaque element lies in front of `range`, which is within one text node. */
export function isCovered(range: Range, tree: FlatTree): boolean {
  const ancestors = tree.getAncestors(range.startContainer)
  const topLayer = listLayers(range).find((layer) => ancestors.includes(layer) || isOpaque(layer))
  return topLayer !== undefined && !ancestors.includes(topLayer)
}

/** Tests `textColor` against all that lies behind `node`, a child of `parent`. */
export function hasContrastWithLayers(node: Text, parent: Element, textColor: string): boolean {
  let background = getPageBackground()
  for (const layer of listLayers(createTextRange(node, 0, node.length)).toReversed()) {
    background = layer.matches(PICTURE_SELECTOR)
      ? null
      : blendBackground(getComputedStyle(layer), background)
    if (layer === parent) return hasContrast(textColor, background)
  }
  return false
}
