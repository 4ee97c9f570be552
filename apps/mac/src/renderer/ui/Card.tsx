import type { ReactNode } from 'react'
import styles from './Card.module.css'

/** A bordered panel with a divider between its children. */
export default function Card({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.card}>{children}</div>
}
