import type { ReactNode } from 'react'
import styles from './ButtonGroup.module.css'

/** Buttons of equal width, side by side. */
export default function ButtonGroup({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.group}>{children}</div>
}
