import type { ReactNode } from 'react'
import Artwork from './Artwork'
import Shape from './Shape'

/** Three sentences, each with one of the verdicts. */
export default function VerdictArtwork(): ReactNode {
  return (
    <Artwork>
      <rect
        x={50}
        y={3}
        width={267}
        height={154}
        rx={22}
        fill="var(--card)"
        stroke="var(--border)"
        strokeWidth={4.3}
      />
      <Shape level="false" x={72} y={21} size={36} />
      <Shape level="uncertain" x={72} y={62} size={36} />
      <Shape level="true" x={72} y={104} size={36} />
      <path
        d="M130 39h158M130 81h104M130 122h136"
        stroke="var(--divider)"
        strokeWidth={13}
        strokeLinecap="round"
      />
    </Artwork>
  )
}
