import { useMemo } from 'react'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { computeZoneLayout, type ZoneLayout } from '../services/touch/zone-layout'

/** Returns the zones of a touch surface that fills the root view. */
export function useZoneLayout(): ZoneLayout {
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  return useMemo(() => computeZoneLayout(frame, insets), [frame, insets])
}
