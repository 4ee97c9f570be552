import { renderWindow } from '../../../apps/mac/src/renderer/render-window'

renderWindow(document.body, window.parent.previewWindowApi)
