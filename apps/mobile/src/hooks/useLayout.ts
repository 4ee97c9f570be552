import { useWindowDimensions } from 'react-native'

const COMPACT_HEIGHT_PT = 700
/** Includes Android's 1.3 step, at which the Trackpad's zone labels no longer fit. */
const LARGE_FONT_SCALE = 1.25

interface Layout {
  isLandscape: boolean
  /** A small phone, or any phone in landscape. */
  isCompact: boolean
  hasLargeText: boolean
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions()
  return {
    isLandscape: width > height,
    isCompact: height < COMPACT_HEIGHT_PT,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  }
}
