import { palette } from '@tellpad/shared/theme'
import { Check, Ellipsis, Pause, X, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import type { Tone } from './status-summary'

const TONE_ICONS: Record<Tone, LucideIcon> = {
  success: Check,
  neutral: Ellipsis,
  warning: Pause,
  error: X,
}

/** A browser window and a Mac, with the state of the connection between them. */
export default function ConnectionArtwork({ tone }: { tone: Tone }): ReactNode {
  const Icon = TONE_ICONS[tone]
  const iconStyle =
    tone === 'warning'
      ? { fill: palette.ink900, strokeWidth: 0 }
      : { color: 'var(--on-accent)', strokeWidth: 3 }
  return (
    <svg width={300} height={76} viewBox="0 0 300 76" data-tone={tone} aria-hidden>
      <g fill="var(--card)" stroke="var(--text)" strokeWidth={2.5} strokeLinecap="round">
        <rect x={4} y={5} width={88} height={66} rx={7} />
        <path d="M4 21h88" strokeWidth={2} />
        <path d="M14 13.5h0M21 13.5h0M28 13.5h0" strokeWidth={4} />
        <path d="M16 34h64M16 46h14M16 58h44" stroke="var(--divider)" strokeWidth={5} />
        <path d="M39 46h41" stroke="var(--red)" strokeWidth={5} />
        <path d="M102 38h25M174 38h25" strokeWidth={3} strokeDasharray="0 8" />
        <rect x={210} y={9} width={78} height={52} rx={5} />
        <path d="M202 68h94" strokeWidth={5} />
      </g>
      <circle cx={261} cy={33} r={15} fill="var(--blue)" />
      <path d="M234 25l14 27h-28z" fill="var(--yellow)" />
      <rect x={263} y={37} width={15} height={15} fill="var(--red)" />
      <circle cx={150} cy={38} r={16} fill="var(--tone)" />
      <Icon x={141} y={29} size={18} {...iconStyle} />
    </svg>
  )
}
