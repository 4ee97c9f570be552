import { palette } from '@tellpad/shared/theme'
import type { ReactNode } from 'react'
import Artwork from './Artwork'
import Shape from './Shape'

/** The three verdicts' shapes, with a check mark, a question mark and a cross. */
export default function VerdictArtwork(): ReactNode {
  return (
    <Artwork>
      <Shape level="true" x={108} y={-14} size={180} />
      <Shape level="uncertain" x={6} y={20} size={156} />
      <Shape level="false" x={217} y={57} size={118} />
      <g fill="none" strokeWidth={10} strokeLinecap="round" strokeLinejoin="round">
        <path d="m166 72 20 20 38-44" stroke="var(--on-accent)" />
        <path d="M71 98c0-17 26-17 26 0 0 11-13 10-13 22m0 19v.1" stroke={palette.ink900} />
        <path d="m260 100 32 32m0-32-32 32" stroke="var(--on-accent)" />
      </g>
    </Artwork>
  )
}
