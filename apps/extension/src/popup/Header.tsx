import { verdictShapes } from '@tellpad/shared/theme'
import type { ReactNode } from 'react'
import styles from './Header.module.css'
import type { Badge } from './status-summary'

export default function Header({ label, tone }: Badge): ReactNode {
  return (
    <header className={styles.header}>
      {Object.values(verdictShapes).map(({ color, path }) => (
        <svg key={color} width={13} height={13} viewBox="0 0 24 24" aria-hidden>
          <path d={path} fill={`var(--${color})`} />
        </svg>
      ))}
      <h1>Tellpad</h1>
      <p className={styles.badge} data-tone={tone}>
        {label}
      </p>
    </header>
  )
}
