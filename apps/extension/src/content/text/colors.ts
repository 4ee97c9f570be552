/** Red, green and blue, each from 0 to 255. */
type Rgb = number[]

/** The colour behind an element's text. Null for a picture, whose colours are unknown. */
export type Background = Rgb | null

interface ParsedColor {
  rgb: Rgb
  /** From 0 to 1. */
  alpha: number
}

const MAX_CHANNEL_VALUE = 255
/** Text can be read if one of its channels differs from the background's by this much. */
const MIN_CHANNEL_DIFFERENCE = 16

const parsedColors = new Map<string, ParsedColor>()

/** A computed colour can be in any colour space, such as `oklch`. A canvas converts it to sRGB. */
function parseColor(color: string): ParsedColor {
  const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })
  if (!context) throw new Error('OffscreenCanvas has no 2d context')
  context.fillStyle = color
  context.fillRect(0, 0, 1, 1)
  const [red = 0, green = 0, blue = 0, alpha = 0] = context.getImageData(0, 0, 1, 1).data
  return { rgb: [red, green, blue], alpha: alpha / MAX_CHANNEL_VALUE }
}

function getParsedColor(color: string): ParsedColor {
  const parsedColor = parsedColors.get(color) ?? parseColor(color)
  parsedColors.set(color, parsedColor)
  return parsedColor
}

export function isTransparent(color: string): boolean {
  return getParsedColor(color).alpha === 0
}

/** The browser's own background, which no style reports: black under light text, or else white. */
export function getPageBackground(): Background {
  const { rgb } = getParsedColor(getComputedStyle(document.documentElement).color)
  const hasLightText = Math.min(...rgb) > MAX_CHANNEL_VALUE / 2
  return getParsedColor(hasLightText ? 'black' : 'white').rgb
}

/** Paints the background of `style` over `backdrop`. */
export function blendBackground(style: CSSStyleDeclaration, backdrop: Background): Background {
  if (style.backgroundImage !== 'none') return null
  const { rgb, alpha } = getParsedColor(style.backgroundColor)
  if (alpha === 0) return backdrop
  if (alpha === 1) return rgb
  return backdrop && backdrop.map((value, index) => value * (1 - alpha) + (rgb[index] ?? 0) * alpha)
}

export function hasContrast(textColor: string, background: Background): boolean {
  if (!background) return !isTransparent(textColor)
  const { rgb, alpha } = getParsedColor(textColor)
  return background.some(
    (value, index) => Math.abs(value - (rgb[index] ?? 0)) * alpha >= MIN_CHANNEL_DIFFERENCE,
  )
}
