import { darkColors, lightColors } from './colors'

/** WCAG 2 relative luminance. */
function getLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'blue', 'red'].flatMap((text) => [
    [text, 'background'],
    [text, 'card'],
  ]),
  ['text', 'inset'],
  ['textMuted', 'inset'],
  ['green', 'card'],
  ['onAccent', 'blue'],
  ['onAccent', 'red'],
]

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5:1', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5)
  })
})
