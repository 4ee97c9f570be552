import { useRef, type RefObject } from 'react'
import type { GestureResponderHandlers, ViewProps } from 'react-native'
import { useSession } from '../contexts/app-context'
import type { TouchSender } from '../services/touch/touch-sender'

interface TouchHandlers {
  responderHandlers: GestureResponderHandlers
  /**
   * React Native releases the responder when any finger lifts, even if others are still down.
   * Until the next finger lands, those produce only `onTouch*` events, which bubble from the view
   * that they landed on.
   */
  remainingTouchHandlers: Pick<ViewProps, 'onTouchMove' | 'onTouchEnd' | 'onTouchCancel'>
}

/** Returns the handlers that pass touches to `senderRef`. Touching causes no render. */
export function useTouchHandlers(senderRef: RefObject<TouchSender | null>): TouchHandlers {
  const retryConnection = useSession((session) => session.retryConnection)
  const wasReleasedEarly = useRef(false)

  return {
    responderHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderStart: ({ nativeEvent }) => {
        wasReleasedEarly.current = false
        retryConnection()
        senderRef.current?.handleStart(nativeEvent)
      },
      onResponderMove: ({ nativeEvent }) => senderRef.current?.handleMove(nativeEvent),
      onResponderEnd: ({ nativeEvent }) => senderRef.current?.handleEnd(nativeEvent),
      onResponderTerminate: () => senderRef.current?.cancelTouches(),
      onResponderRelease: ({ nativeEvent }) => {
        wasReleasedEarly.current = nativeEvent.touches.length > 0
      },
    },
    remainingTouchHandlers: {
      onTouchMove: ({ nativeEvent }) => {
        if (wasReleasedEarly.current) senderRef.current?.handleMove(nativeEvent)
      },
      // This also repeats the lift that caused the release, which the sender ignores.
      onTouchEnd: ({ nativeEvent }) => {
        if (wasReleasedEarly.current) senderRef.current?.handleEnd(nativeEvent)
      },
      onTouchCancel: () => {
        if (wasReleasedEarly.current) senderRef.current?.cancelTouches()
      },
    },
  }
}
