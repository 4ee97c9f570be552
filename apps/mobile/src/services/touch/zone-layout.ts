import type { TouchZone } from '@tellpad/shared/protocol'

interface SurfaceSize {
  width: number
  height: number
}

interface SafeAreaInsets {
  top: number
  right: number
  bottom: number
  left: number
}

/** The touch surface's geometry, in points from its top-left corner. */
export interface ZoneLayout extends SurfaceSize {
  /** The scroll strip extends from this x to the right edge, above the button strip. */
  scrollStripLeft: number
  /** The button strip extends from this y to the bottom edge, across the whole width. */
  buttonStripTop: number
  /** The left button ends, and the right button starts, at this x. */
  buttonSplitX: number
  /** The top-left part of the pad in which a two-finger hold opens the menu. */
  menuCorner: SurfaceSize
}

/** A strip's thickness inside the safe area: a fraction of the surface, within limits. */
interface StripThickness {
  fraction: number
  minPt: number
  maxPt: number
}

const SCROLL_STRIP: StripThickness = { fraction: 0.13, minPt: 44, maxPt: 72 }
const BUTTON_STRIP: StripThickness = { fraction: 0.12, minPt: 64, maxPt: 120 }

/** About 28 × 23 mm. The centres of two adjacent fingertips are about 20 mm apart. */
const MENU_CORNER_PT: SurfaceSize = { width: 176, height: 144 }

function computeThickness({ fraction, minPt, maxPt }: StripThickness, surfacePt: number): number {
  return Math.min(Math.max(Math.round(surfacePt * fraction), minPt), maxPt)
}

/** The zones reach the edges of the surface, and grow by the insets that they overlap. */
export function computeZoneLayout(
  { width, height }: SurfaceSize,
  insets: SafeAreaInsets,
): ZoneLayout {
  return {
    width,
    height,
    scrollStripLeft: width - insets.right - computeThickness(SCROLL_STRIP, width),
    buttonStripTop: height - insets.bottom - computeThickness(BUTTON_STRIP, height),
    buttonSplitX: width / 2,
    menuCorner: {
      width: insets.left + MENU_CORNER_PT.width,
      height: insets.top + MENU_CORNER_PT.height,
    },
  }
}

export function getZoneAtPoint(layout: ZoneLayout, x: number, y: number): TouchZone {
  if (y >= layout.buttonStripTop) return x < layout.buttonSplitX ? 'left' : 'right'
  return x >= layout.scrollStripLeft ? 'scroll' : 'pad'
}

export function isInMenuCorner({ menuCorner }: ZoneLayout, x: number, y: number): boolean {
  return x < menuCorner.width && y < menuCorner.height
}
