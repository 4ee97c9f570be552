import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Makes a screen reader speak `text` whenever it appears or changes on the focused screen. */
export function useAnnouncement(text: string): void {
  useFocusEffect(
    useCallback(() => {
      AccessibilityInfo.announceForAccessibility(text)
    }, [text]),
  )
}
