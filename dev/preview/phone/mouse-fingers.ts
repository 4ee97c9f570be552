const FINGER_SPACING_PT = 60

function getFingerCount(event: MouseEvent): number {
  return 1 + (event.shiftKey ? 1 : 0) + (event.altKey ? 2 : 0)
}

/** Dispatches a row of `fingerCount` touches, centred on the mouse. */
function dispatchTouches(
  type: string,
  target: EventTarget,
  event: MouseEvent,
  fingerCount: number,
): void {
  event.stopImmediatePropagation()
  const changedTouches = Array.from({ length: fingerCount }, (_, identifier) => {
    const pageX = event.pageX + (identifier - (fingerCount - 1) / 2) * FINGER_SPACING_PT
    return new Touch({ identifier, target, pageX, pageY: event.pageY })
  })
  const touches = type === 'touchend' ? [] : changedTouches
  target.dispatchEvent(new TouchEvent(type, { touches, changedTouches, bubbles: true }))
}

/** Turns a mouse drag into two fingers with Shift, three with Alt, and four with both. */
export function enableMouseFingers(): void {
  function handleMouseDown(downEvent: MouseEvent): void {
    const { target } = downEvent
    const fingerCount = getFingerCount(downEvent)
    if (fingerCount === 1 || !target) return

    const drag = new AbortController()
    const options = { capture: true, signal: drag.signal }
    const handleMouseUp = (event: MouseEvent): void => {
      dispatchTouches('touchend', target, event, fingerCount)
      drag.abort()
      // After a touch, react-native-web ignores the mouse until the next mouseup.
      target.dispatchEvent(new MouseEvent('mouseup', { bubbles: true }))
    }
    dispatchTouches('touchstart', target, downEvent, fingerCount)
    addEventListener(
      'mousemove',
      (event) => dispatchTouches('touchmove', target, event, fingerCount),
      options,
    )
    addEventListener('mouseup', handleMouseUp, options)
  }
  addEventListener('mousedown', handleMouseDown, { capture: true })
}
