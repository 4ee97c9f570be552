import './base.css'
import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import type { WindowApi } from '../app/window-api'
import App from './App'
import { createTokenStyleSheet } from './token-style-sheet'

/** Renders the menu bar window in `element`. It fills the viewport and styles the whole document. */
export function renderWindow(element: Element, api: WindowApi): void {
  document.adoptedStyleSheets.push(createTokenStyleSheet())
  createRoot(element).render(
    <StrictMode>
      <App api={api} />
    </StrictMode>,
  )
}
