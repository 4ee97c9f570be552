import type { FingerEvent } from '../touch/finger-event'
import { handleDragArmed, handleDragging, handleDragLocked } from './drag-states'
import { handleFinished, handleLifting } from './lift-states'
import { handleMultiTouching, handlePartlyMoving } from './multi-finger-states'
import {
  handleHolding,
  handleIdle,
  handlePointing,
  handleTapOrDrag,
  handleTapped,
  handleTouching,
} from './one-finger-states'
import type { PadContext, PadState } from './pad-state'
import { handlePinching, handleScrolling, handleStripTouching } from './scroll-pinch-states'

/** Runs the handler of `state`, and returns the next state. */
export function runTransition(state: PadState, event: FingerEvent, context: PadContext): PadState {
  switch (state.name) {
    case 'idle':
      return handleIdle(event, context)
    case 'touching':
      return handleTouching(state, event, context)
    case 'tapped':
      return handleTapped(state, event, context)
    case 'holding':
      return handleHolding(state, event, context)
    case 'pointing':
      return handlePointing(state, event, context)
    case 'tapOrDrag':
      return handleTapOrDrag(state, event, context)
    case 'dragArmed':
      return handleDragArmed(state, event, context)
    case 'dragging':
      return handleDragging(state, event, context)
    case 'dragLocked':
      return handleDragLocked(event, context)
    case 'stripTouching':
      return handleStripTouching(state, event, context)
    case 'multiTouching':
      return handleMultiTouching(event, context)
    case 'partlyMoving':
      return handlePartlyMoving(state, event, context)
    case 'scrolling':
      return handleScrolling(state, event, context)
    case 'pinching':
      return handlePinching(state, event, context)
    case 'lifting':
      return handleLifting(state, event, context)
    case 'finished':
      return handleFinished(event, context)
  }
}
