import type { ReactNode } from 'react'

/** A decorative drawing in a 320 × 160 view box. */
export default function Artwork({ children }: { children: ReactNode }): ReactNode {
  return (
    <svg viewBox="0 0 320 160" aria-hidden>
      {children}
    </svg>
  )
}
