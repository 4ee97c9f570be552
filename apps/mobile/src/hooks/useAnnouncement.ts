import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Makes a screen reader speak `text` on mount and whenever it changes. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
