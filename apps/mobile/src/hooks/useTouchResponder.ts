import { useEffect, useEffectEvent, useRef } from 'react'
import type { GestureResponderHandlers } from 'react-native'
import { useServices, useSession } from '../contexts/app-context'
import { TouchSender } from '../services/touch/touch-sender'
import { useIsScreenActive } from './useIsScreenActive'
import { useZoneLayout } from './useZoneLayout'

/** Returns the handlers that send a view's touches to the Mac. Touching causes no render. */
export function useTouchResponder(onMenuGesture: () => void): GestureResponderHandlers {
  const { macLink } = useServices()
  const retryConnection = useSession((session) => session.retryConnection)
  const layout = useZoneLayout()
  const isActive = useIsScreenActive()
  const senderRef = useRef<TouchSender | null>(null)
  const handleMenuGesture = useEffectEvent(onMenuGesture)

  useEffect(() => {
    if (!isActive) return
    const sender = new TouchSender(macLink, () => handleMenuGesture())
    sender.setLayout(layout)
    senderRef.current = sender
    return () => {
      senderRef.current = null
      sender.dispose()
    }
  }, [isActive, layout, macLink])

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderStart: (event) => {
      retryConnection()
      senderRef.current?.handleStart(event.nativeEvent)
    },
    onResponderMove: (event) => senderRef.current?.handleMove(event.nativeEvent),
    onResponderEnd: (event) => senderRef.current?.handleEnd(event.nativeEvent),
    onResponderTerminate: () => senderRef.current?.cancelTouches(),
  }
}
