import type { VerdictLevel } from '../protocol'
import type { ThemeColors } from './colors'

export interface VerdictShape {
  color: keyof ThemeColors
  /** SVG path data in a 24 × 24 view box. */
  path: string
}

/** Red square, yellow triangle, blue circle. */
export const verdictShapes: Record<VerdictLevel, VerdictShape> = {
  false: { color: 'red', path: 'M2 2h20v20H2z' },
  uncertain: { color: 'yellow', path: 'M12 1.5 23.5 22H.5z' },
  true: { color: 'blue', path: 'M12 1a11 11 0 1 0 0 22 11 11 0 0 0 0-22z' },
}
