import { palette } from '@tellpad/shared/theme'
import type { ReactNode } from 'react'
import Artwork from './Artwork'
import Cursor from './Cursor'
import styles from './LinkArtwork.module.css'
import Shape from './Shape'

interface Props {
  status: 'starting' | 'idle' | 'failed'
}

/** A phone and a Mac, joined by a dotted line. */
export default function LinkArtwork({ status }: Props): ReactNode {
  return (
    <Artwork>
      {status !== 'failed' && (
        <>
          <Shape level="uncertain" x={-2} y={61} size={92} />
          <Shape level="true" x={212} y={2} size={112} />
        </>
      )}
      <g stroke="var(--text)" strokeWidth={3} strokeLinecap="round">
        <rect x={44} y={42} width={54} height={102} rx={11} fill={palette.black} />
        <rect x={184} y={58} width={106} height={76} rx={7} fill="var(--card)" />
        <path d="M173 143h128" strokeWidth={5} />
        <path d="M109 96h65" className={styles.dottedLine} data-status={status} />
      </g>
      <path
        d="M88 52v70M52 122h39M71 122v16"
        stroke={palette.stone400}
        strokeDasharray="1 4"
        strokeLinecap="round"
      />
      <Cursor transform="translate(229 81) scale(.62)" fill="var(--text)" />
      {status === 'failed' && (
        <>
          <Shape level="false" x={123} y={78} size={36} />
          <path
            d="m135 90 12 12m0-12-12 12"
            stroke="var(--on-accent)"
            strokeWidth={3}
            strokeLinecap="round"
          />
        </>
      )}
    </Artwork>
  )
}
