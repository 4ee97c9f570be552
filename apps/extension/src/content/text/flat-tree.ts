export type Direction = 'forward' | 'backward'

/** Custom elements and `div`. */
const USUAL_SHADOW_HOST_NAME = /-|^div$/

function getSlotName(node: Node): string {
  return node instanceof Element ? node.slot : ''
}

function getDomSibling(node: Node, direction: Direction): Node | null {
  return direction === 'forward' ? node.nextSibling : node.previousSibling
}

function getFirstDomChild(parent: Node, direction: Direction): Node | null {
  return direction === 'forward' ? parent.firstChild : parent.lastChild
}

/** Returns `start` or the nearest of its siblings that goes into the slot named `slotName`. */
function findSlottedNode(start: Node | null, slotName: string, direction: Direction): Node | null {
  let node = start
  while (node && getSlotName(node) !== slotName) node = getDomSibling(node, direction)
  return node
}

/** Navigates the tree that is rendered: into shadow roots, and from slots to their content. */
export class FlatTree {
  constructor(readonly getShadowRoot: (element: Element) => ShadowRoot | null) {}

  getParent(node: Node): Element | null {
    const { parentNode, parentElement } = node
    if (!parentElement) return parentNode instanceof ShadowRoot ? parentNode.host : null
    const shadowRoot = this.getLikelyShadowRoot(parentElement)
    if (!shadowRoot) return parentElement
    const slots = [...shadowRoot.querySelectorAll('slot')]
    return slots.find(({ name }) => name === getSlotName(node)) ?? null
  }

  /** Innermost first. */
  getAncestors(node: Node): Element[] {
    const ancestors = []
    for (let parent = this.getParent(node); parent; parent = this.getParent(parent)) {
      ancestors.push(parent)
    }
    return ancestors
  }

  /** The last child if `direction` is backward. */
  getFirstChild(element: Element, direction: Direction): Node | null {
    const root = element instanceof HTMLSlotElement && element.getRootNode()
    if (root instanceof ShadowRoot) {
      const slotName = element.getAttribute('name') ?? ''
      const child = findSlottedNode(getFirstDomChild(root.host, direction), slotName, direction)
      if (child) return child
    }
    return getFirstDomChild(this.getLikelyShadowRoot(element) ?? element, direction)
  }

  /** `parent` is the result of `getParent(node)`. */
  getSibling(node: Node, parent: Element, direction: Direction): Node | null {
    const sibling = getDomSibling(node, direction)
    const isSlotted = parent instanceof HTMLSlotElement && node.parentNode !== parent
    return isSlotted ? findSlottedNode(sibling, parent.name, direction) : sibling
  }

  /** Asking for a closed root is too slow to do for each element of a walk. */
  private getLikelyShadowRoot(element: Element): ShadowRoot | null {
    const isUsualHost = USUAL_SHADOW_HOST_NAME.test(element.localName)
    return isUsualHost ? this.getShadowRoot(element) : element.shadowRoot
  }
}
