import { Dimensions } from 'react-native'

/** Like both phone platforms, the emulation scales large type less than body text. */
const LARGE_TYPE_SIZE_PX = 24
const MAX_LARGE_TYPE_SCALE = 1.5

function scaleText(element: HTMLElement, fontScale: number): void {
  const style = getComputedStyle(element)
  const fontSize = parseFloat(style.fontSize)
  const scale =
    fontSize < LARGE_TYPE_SIZE_PX ? fontScale : Math.min(fontScale, MAX_LARGE_TYPE_SCALE)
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
