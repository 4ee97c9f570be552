import { useEffect } from 'react'
import type { WindowApi } from '../app/window-api'

/** Escape closes the window, unless a dialog, an input method or a text field handles it. */
export function useCloseOnEscape(api: WindowApi): void {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key !== 'Escape' || event.isComposing || event.defaultPrevented) return
      if (!document.querySelector('dialog[open]')) void api.sendCommand({ type: 'closeWindow' })
    }
    document.addEventListener('keydown', handleKeyDown)
    return () => document.removeEventListener('keydown', handleKeyDown)
  }, [api])
}
