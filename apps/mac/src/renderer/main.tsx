import type { WindowApi } from '../app/window-api'
import { renderWindow } from './render-window'

declare global {
  interface Window {
    /** Exposed by the preload script. */
    tellpad: WindowApi
  }
}

const rootElement = document.getElementById('root')
if (!rootElement) throw new Error('index.html has no element with id "root"')

renderWindow(rootElement, window.tellpad)
