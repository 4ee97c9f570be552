import { useEffect, useEffectEvent, useRef, type RefObject } from 'react'
import { useServices } from '../contexts/app-context'
import { TouchSender } from '../services/touch/touch-sender'
import { useIsScreenActive } from './useIsScreenActive'
import { useZoneLayout } from './useZoneLayout'

/** The returned ref holds a sender only while `isEnabled` is true and the screen is active. */
export function useTouchSender(
  isEnabled: boolean,
  onMenuGesture: () => void,
): RefObject<TouchSender | null> {
  const { macLink } = useServices()
  const layout = useZoneLayout()
  const isSending = useIsScreenActive() && isEnabled
  const senderRef = useRef<TouchSender | null>(null)
  const handleMenuGesture = useEffectEvent(onMenuGesture)

  useEffect(() => {
    if (!isSending) return
    const sender = new TouchSender(macLink, () => handleMenuGesture())
    sender.setLayout(layout)
    senderRef.current = sender
    return () => {
      senderRef.current = null
      sender.dispose()
    }
  }, [isSending, layout, macLink])

  return senderRef
}
