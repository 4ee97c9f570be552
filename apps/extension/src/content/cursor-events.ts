import type { Point } from './geometry'

export interface CursorListener {
  /** The user moved the cursor to `point`, or scrolled with the cursor there. */
  handleMove(point: Point): void
  /** The content under the cursor scrolled, whether the user or the page scrolled it. */
  handleScroll(): void
  /** The user is dragging, or has switched to another tab or window. */
  handleInterrupt(): void
  /** The cursor left this frame. */
  handleExit(): void
}

const SCROLL_KEYS = new Set([' ', 'ArrowUp', 'ArrowDown', 'PageUp', 'PageDown', 'Home', 'End'])
/** A scroll that starts this soon after one of `SCROLL_KEYS` is the user's. */
const KEY_SCROLL_TIMEOUT_MS = 250

/** Listens in the capture phase on the window, and ignores events that a script dispatched. */
export function addTrustedListener<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
  options: AddEventListenerOptions,
): void {
  window.addEventListener(
    type,
    (event) => {
      if (event.isTrusted) listener(event)
    },
    { capture: true, ...options },
  )
}

/** Reports the user's cursor to `listener` until `signal` aborts. It reads no layout. */
export function watchCursor(listener: CursorListener, signal: AbortSignal): void {
  const options = { passive: true, signal }
  let lastEvent: MouseEvent | null = null
  let isOnPage = false
  let scrollKeyTimeMs = -Infinity

  function reportMove(event: MouseEvent): void {
    lastEvent = event
    isOnPage = true
    listener.handleMove({ x: event.clientX, y: event.clientY })
  }

  function reportInterrupt(): void {
    isOnPage = false
    listener.handleInterrupt()
  }

  function reportExit(): void {
    isOnPage = false
    listener.handleExit()
  }

  function handlePointerMove(event: PointerEvent): void {
    // Browsers repeat the last position when the layout changes under a still cursor.
    if (event.screenX === lastEvent?.screenX && event.screenY === lastEvent.screenY) return
    if (event.buttons === 0) reportMove(event)
    else reportInterrupt()
  }

  function handlePointerOut({ relatedTarget }: PointerEvent): void {
    if (!relatedTarget || relatedTarget instanceof HTMLIFrameElement) reportExit()
  }

  function handleKeyDown({ key, timeStamp }: KeyboardEvent): void {
    if (SCROLL_KEYS.has(key)) scrollKeyTimeMs = timeStamp
  }

  function handleScroll({ target, timeStamp }: Event): void {
    if (target instanceof Element && !target.matches(':hover')) return
    const isKeyScroll = timeStamp - scrollKeyTimeMs < KEY_SCROLL_TIMEOUT_MS
    scrollKeyTimeMs = -Infinity
    if (isKeyScroll && isOnPage && lastEvent) reportMove(lastEvent)
    listener.handleScroll()
  }

  function handleBlur({ target }: FocusEvent): void {
    if (target === window) reportInterrupt()
  }

  addTrustedListener('pointermove', handlePointerMove, options)
  addTrustedListener('wheel', reportMove, options)
  addTrustedListener('keydown', handleKeyDown, options)
  addTrustedListener('scroll', handleScroll, options)
  addTrustedListener('pointerout', handlePointerOut, options)
  addTrustedListener('blur', handleBlur, options)
  document.addEventListener('visibilitychange', reportInterrupt, options)
}
