import { Dimensions } from 'react-native'
import { MAX_FONT_SCALE, MAX_TITLE_FONT_SCALE, textStyles } from '../../../apps/mobile/src/theme'

function scaleText(element: HTMLElement, fontScale: number): void {
  const style = getComputedStyle(element)
  const fontSize = parseFloat(style.fontSize)
  const isTitle = fontSize >= textStyles.compactTitle.fontSize
  const scale = Math.min(fontScale, isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE)
  element.style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`
  element.style.fontSize = `${fontSize * scale}px`
  element.dataset.scaled = ''
}

/** Emulates the system's text size, which react-native-web lacks. Call it before the first render. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')) {
      scaleText(element, fontScale)
    }
  }).observe(document.body, { childList: true, subtree: true })
}
