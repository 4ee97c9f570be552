import type { ReactNode } from 'react'
import styles from './Eyebrow.module.css'

/** One line of small spaced capitals. */
export default function Eyebrow({ children }: { children: string }): ReactNode {
  return <span className={styles.eyebrow}>{children}</span>
}
