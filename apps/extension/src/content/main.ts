import { createRuntimeLink } from './background-link'
import { startContentScript } from './content-script'
import { watchCursor } from './cursor-events'

declare global {
  interface Window {
    /** Set in the extension's isolated world, where the page cannot see it. */
    contentScriptLifetime?: AbortSignal
  }
}

function getShadowRoot(element: Element): ShadowRoot | null {
  if (!(element instanceof HTMLElement)) return null
  // Safari has `chrome.dom` from version 26.
  return element.shadowRoot ?? chrome.dom?.openOrClosedShadowRoot(element) ?? null
}

// The background injects this script into open tabs after each change of the site choices.
if (!window.contentScriptLifetime || window.contentScriptLifetime.aborted) {
  const link = createRuntimeLink(chrome.runtime)
  window.contentScriptLifetime = startContentScript({ link, watchCursor, getShadowRoot })
}
