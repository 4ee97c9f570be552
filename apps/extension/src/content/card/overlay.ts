import { createThemeCss } from '@tellpad/shared/theme'
import { createStyleSheet } from '../../style-sheet'
import type { PageSentence } from '../page-sentence'
import type { FlatTree } from '../text/flat-tree'
import cardCss from './card.css?inline'

const styleSheet = createStyleSheet(createThemeCss('[popover]') + cardCss)

/** A page would take these for a click outside its dialog or menu, and close it. */
const CONTAINED_EVENT_TYPES = ['pointerdown', 'pointerup', 'mousedown', 'mouseup', 'click']

/** Everything outside a modal dialog is inert, even in the top layer. */
function findContainer(sentence: PageSentence, tree: FlatTree): Element {
  const [range] = sentence.createRanges()
  const ancestors = range ? tree.getAncestors(range.startContainer) : []
  return ancestors.find((element) => element.matches(':modal')) ?? document.documentElement
}

/**
 * Shows `view` in the top layer, inside a closed shadow root, where it can be used together with
 * `sentence`. Returns a function that removes it.
 */
export function showOverlay(view: HTMLElement, sentence: PageSentence, tree: FlatTree): () => void {
  // A page can define a custom element of any name, so the host is a built-in one.
  const host = document.createElement('div')
  const shadowRoot = host.attachShadow({ mode: 'closed' })
  shadowRoot.adoptedStyleSheets = [styleSheet]
  shadowRoot.append(view)
  for (const type of CONTAINED_EVENT_TYPES) {
    shadowRoot.addEventListener(type, (event) => event.stopPropagation())
  }

  const container = findContainer(sentence, tree)
  container.append(host)
  // `zoom` multiplies through shadow roots, and no reset undoes it. Safari reports no zoom.
  view.style.zoom = String(1 / (container.currentCSSZoom ?? 1))
  view.popover = 'manual'
  view.showPopover()
  return () => host.remove()
}
