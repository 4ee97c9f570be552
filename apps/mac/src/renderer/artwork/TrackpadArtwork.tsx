import { palette } from '@tellpad/shared/theme'
import type { ReactNode } from 'react'
import Artwork from './Artwork'
import Cursor from './Cursor'
import Shape from './Shape'

/** A phone under a finger, among the three verdict shapes. */
export default function TrackpadArtwork(): ReactNode {
  return (
    <Artwork>
      <Shape level="uncertain" x={-2} y={44} size={124} />
      <Shape level="true" x={140} y={-5} size={170} />
      <Shape level="false" x={254} y={92} size={72} />
      <Cursor transform="translate(222 40)" fill="var(--on-accent)" />
      <g transform="translate(90 14) rotate(-8)" fill="none">
        <rect x={-4} y={-4} width={86} height={152} rx={18} fill="var(--background)" />
        <rect
          width={78}
          height={144}
          rx={14}
          fill={palette.black}
          stroke="var(--border)"
          strokeWidth={2}
        />
        <path
          d="M65 12v104M8 116h63M39 116v22"
          stroke={palette.stone400}
          strokeDasharray="1 4"
          strokeLinecap="round"
        />
        <circle cx={33} cy={58} r={22} stroke={palette.ink700} strokeWidth={1.5} />
        <circle cx={33} cy={58} r={14} stroke={palette.stone400} strokeWidth={1.5} />
        <circle cx={33} cy={58} r={7} fill={palette.paper100} />
      </g>
    </Artwork>
  )
}
