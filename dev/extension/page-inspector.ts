import type { Page } from 'playwright-core'
import type { Point, Rect } from '../../apps/extension/src/content/geometry'
import { waitUntil } from '../wait-until'

interface OverlaySnapshot {
  text: string
  rect: Rect
  /** The close button, then the links. */
  controls: { name: string; href: string | null; center: Point }[]
}

/** Runs in the page. */
function describeOverlay(this: HTMLElement): OverlaySnapshot {
  const { left, top, right, bottom } = this.getBoundingClientRect()
  return {
    text: this.innerText.replace(/\n+/g, '\n'),
    rect: { left, top, right, bottom },
    controls: [...this.querySelectorAll('button, a')].map((control) => {
      const { x, y, width, height } = control.getBoundingClientRect()
      return {
        name: control.ariaLabel ?? control.textContent,
        href: control.getAttribute('href'),
        center: { x: x + width / 2, y: y + height / 2 },
      }
    }),
  }
}

/**
 * Reads the card (`dialog`) or the status indicator (`status`), or returns null if it is not shown.
 * They are in closed shadow roots, which the accessibility tree reaches and locators do not.
 */
export async function readOverlay(
  page: Page,
  role: 'dialog' | 'status',
): Promise<OverlaySnapshot | null> {
  const session = await page.context().newCDPSession(page)
  try {
    const { root } = await session.send('DOM.getDocument')
    const { nodes } = await session.send('Accessibility.queryAXTree', { nodeId: root.nodeId, role })
    const node = nodes.find(({ name }) => String(name?.value).startsWith('Tellpad:'))
    if (!node) return null
    const { object } = await session.send('DOM.resolveNode', {
      backendNodeId: node.backendDOMNodeId,
    })
    const { result } = await session.send('Runtime.callFunctionOn', {
      objectId: object.objectId,
      functionDeclaration: describeOverlay.toString(),
      returnByValue: true,
    })
    return result.value as OverlaySnapshot
  } finally {
    await session.detach()
  }
}

export async function waitForOverlay(
  page: Page,
  role: 'dialog' | 'status',
): Promise<OverlaySnapshot> {
  await waitUntil(() => readOverlay(page, role))
  const overlay = await readOverlay(page, role)
  if (!overlay) throw new Error(`The overlay with role "${role}" closed as soon as it opened`)
  return overlay
}

/** The text of each range that is underlined as `kind`. */
export function readUnderlines(
  page: Page,
  kind: 'false' | 'uncertain' | 'checking',
): Promise<string[]> {
  return page.evaluate((name) => {
    const ranges = [...(CSS.highlights.get(name) ?? [])] as Range[]
    return ranges.map((range) => range.toString())
  }, `tellpad-${kind}`)
}

/** The centre of the first line of `text`, which must be within one text node of the document. */
export function findTextPoint(page: Page, text: string): Promise<Point> {
  return page.evaluate((text) => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
    while (walker.nextNode()) {
      const offset = (walker.currentNode as Text).data.indexOf(text)
      if (offset === -1) continue
      const range = new Range()
      range.setStart(walker.currentNode, offset)
      range.setEnd(walker.currentNode, offset + text.length)
      const [rect] = range.getClientRects()
      if (rect) return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 }
    }
    throw new Error(`No rendered text node contains "${text}"`)
  }, text)
}

export async function moveCursorToText(page: Page, text: string): Promise<void> {
  const { x, y } = await findTextPoint(page, text)
  await page.mouse.move(x, y)
}
