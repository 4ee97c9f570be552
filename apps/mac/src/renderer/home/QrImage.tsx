import { palette } from '@tellpad/shared/theme'
import { useMemo, type ReactNode } from 'react'
import { encode } from 'uqr'

/** The light margin that the QR standard requires. */
const QUIET_ZONE_MODULES = 4
const PREFERRED_SIZE_PX = 228
/** A long Mac name makes a dense code, which is drawn larger so that a camera can resolve it. */
const MIN_MODULE_SIZE_PX = 2.4

interface Props {
  text: string
  label: string
}

/** Dark on white in both themes, because some scanners cannot read an inverted code. */
export default function QrImage({ text, label }: Props): ReactNode {
  const { moduleCount, path } = useMemo(() => createQrPath(text), [text])
  const sizePx = Math.max(PREFERRED_SIZE_PX, moduleCount * MIN_MODULE_SIZE_PX)
  return (
    <svg
      role="img"
      aria-label={label}
      width={sizePx}
      height={sizePx}
      viewBox={`0 0 ${moduleCount} ${moduleCount}`}
      shapeRendering="crispEdges"
    >
      <rect width="100%" height="100%" fill={palette.white} />
      <path d={path} fill={palette.ink900} />
    </svg>
  )
}

function createQrPath(text: string): { moduleCount: number; path: string } {
  const { size, data } = encode(text, { border: QUIET_ZONE_MODULES })
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  )
  return { moduleCount: size, path: squares.join('') }
}
