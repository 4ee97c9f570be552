/** Calls the handler `name` of `element` and of each host ancestor, as a bubbling event does. */
function bubbleEvent(element, name, event) {
  for (let current = element; current; current = current.parent) {
    if (typeof current.type === 'string') current.props[name]?.(event)
  }
}

/** Calls a view's responder and touch handlers in the order that React Native's renderer does. */
export class TouchDispatcher {
  /** The fingers that are down, by identifier. */
  touches = new Map()
  isResponder = false

  /** `phase` is Start, Move, End or Cancel. `points` maps each changed finger's id to `[x, y]`. */
  dispatchTouches(element, phase, points) {
    const event = this.createEvent(phase, points)
    if (phase === 'Start' && !this.isResponder) {
      this.isResponder = element.props.onStartShouldSetResponder(event)
    }
    if (this.isResponder) this.dispatchResponderEvents(element.props, phase, event)
    bubbleEvent(element, `onTouch${phase}`, event)
  }

  createEvent(phase, points) {
    const changedTouches = Object.entries(points).map(([id, [pageX, pageY]]) => ({
      identifier: Number(id),
      pageX,
      pageY,
    }))
    for (const touch of changedTouches) {
      if (phase === 'Start' || phase === 'Move') this.touches.set(touch.identifier, touch)
      else this.touches.delete(touch.identifier)
    }
    const touches = [...this.touches.values()]
    return { nativeEvent: { timestamp: performance.now(), touches, changedTouches } }
  }

  /** Any End releases the responder, even while other fingers are down. */
  dispatchResponderEvents(props, phase, event) {
    const handlerNames = {
      Start: ['onResponderStart'],
      Move: ['onResponderMove'],
      End: ['onResponderEnd', 'onResponderRelease'],
      Cancel: ['onResponderEnd', 'onResponderTerminate'],
    }
    for (const name of handlerNames[phase]) props[name]?.(event)
    this.isResponder = phase === 'Start' || phase === 'Move'
  }
}
