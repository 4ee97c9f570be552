import type { ReactNode } from 'react'
import Shape from './Shape'

export default function Logo(): ReactNode {
  return (
    <svg width={47} height={14} aria-hidden>
      <Shape level="false" x={-1} y={0} size={14} />
      <Shape level="uncertain" x={15.5} y={0} size={14} />
      <Shape level="true" x={33} y={0} size={14} />
    </svg>
  )
}
