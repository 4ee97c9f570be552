import { measureClipping, MIN_LEGIBLE_SIZE_PX, NO_CLIPPING, type Clipping } from './clipping'
import { blendBackground, getPageBackground, hasContrast, type Background } from './colors'
import { getElementRole, type ElementRole } from './element-role'
import { hasContrastWithLayers } from './layers'

const MIN_LEGIBLE_OPACITY = 0.1
const MAX_LEGIBLE_BLUR_PX = 1.5
const BLUR_RADIUS = /blur\(([\d.]+)px/

/** An element, with all that it and its ancestors do to the visibility of its text. */
export interface StyledElement {
  element: Element
  style: CSSStyleDeclaration
  role: ElementRole
  clipping: Clipping
  background: Background
  isFadedOrBlurred: boolean
}

function isFadedOrBlurred({ opacity, filter }: CSSStyleDeclaration): boolean {
  const blurRadiusPx = Number(BLUR_RADIUS.exec(filter)?.[1] ?? 0)
  return Number(opacity) < MIN_LEGIBLE_OPACITY || blurRadiusPx > MAX_LEGIBLE_BLUR_PX
}

/** `parent` is undefined for the root element. */
export function createStyledElement(
  element: Element,
  parent: StyledElement | undefined,
): StyledElement {
  const style = getComputedStyle(element)
  const { display } = style
  return {
    element,
    style,
    role: getElementRole(element, style, display),
    clipping: measureClipping(element, style, display, parent?.clipping ?? NO_CLIPPING),
    background: blendBackground(style, parent ? parent.background : getPageBackground()),
    isFadedOrBlurred: parent?.isFadedOrBlurred || isFadedOrBlurred(style),
  }
}

function hasVisibleColor(node: Text, { element, style, background }: StyledElement): boolean {
  const color = style.webkitTextFillColor
  if (hasContrast(color, background) || style.backgroundClip === 'text') return true
  // A picture that is not an ancestor can lie behind the text. Only a slow hit test finds it.
  return hasContrastWithLayers(node, element, color)
}

/** Tests `node` as a whole. `maskClippedText` finds the characters of it that are cut off. */
export function isTextVisible(node: Text, parent: StyledElement): boolean {
  const { style, clipping } = parent
  return (
    clipping.isBoxVisible &&
    !parent.isFadedOrBlurred &&
    style.visibility === 'visible' &&
    parseFloat(style.fontSize) >= MIN_LEGIBLE_SIZE_PX &&
    style.getPropertyValue('-webkit-text-security') === 'none' &&
    hasVisibleColor(node, parent)
  )
}
