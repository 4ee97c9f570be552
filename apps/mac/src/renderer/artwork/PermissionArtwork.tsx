import type { ReactNode } from 'react'
import Artwork from './Artwork'
import Cursor from './Cursor'
import Shape from './Shape'

/** The switch beside Tellpad in System Settings. */
export default function PermissionArtwork({ isOn }: { isOn: boolean }): ReactNode {
  const knobX = isOn ? 208 : 118
  return (
    <Artwork>
      <Shape level="uncertain" x={-2} y={40} size={126} />
      <Shape level="false" x={228} y={0} size={92} />
      <rect
        x={64}
        y={30}
        width={198}
        height={108}
        rx={54}
        fill={isOn ? 'var(--blue)' : 'var(--divider)'}
        stroke="var(--background)"
        strokeWidth={4}
      />
      <circle cx={knobX} cy={84} r={42} fill="var(--card)" />
      <Cursor transform={`translate(${knobX - 12} 60)`} fill="var(--text)" />
    </Artwork>
  )
}
