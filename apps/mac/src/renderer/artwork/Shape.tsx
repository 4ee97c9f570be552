import type { VerdictLevel } from '@tellpad/shared/protocol'
import { verdictShapes } from '@tellpad/shared/theme'
import type { ReactNode } from 'react'

interface Props {
  level: VerdictLevel
  x: number
  y: number
  size: number
}

/** A verdict's shape, positioned in the coordinates of a parent `svg`. */
export default function Shape({ level, x, y, size }: Props): ReactNode {
  const { color, path } = verdictShapes[level]
  return (
    <svg x={x} y={y} width={size} height={size} viewBox="0 0 24 24">
      <path d={path} fill={`var(--${color})`} />
    </svg>
  )
}
